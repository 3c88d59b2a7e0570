from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.ownership import find_owned
from ats.keywords import Keyword, get_role, get_role_keywords
from ats.scoring import Report, score_cv
from billing.services.usage import increment_usage
from core.choices import Counter
from cvs.models import REPORT_ADAPTER, AtsReport, CvDocument
from cvs.services.documents import lock_ready_cv


def get_latest_report(cv: CvDocument) -> AtsReport:
    return cv.reports.get(id=str(cv.latest_report_id))


def calculate_report(cv: CvDocument) -> Report:
    return score_cv(
        cv.get_content(),
        keywords=get_target_keywords(cv),
        is_job_linked=cv.job_description is not None,
        today=timezone.now().date(),
    )


def get_target_keywords(cv: CvDocument) -> list[Keyword]:
    if cv.job_description:
        return cv.job_description.get_keywords()
    role = get_role(cv.target_role)
    return get_role_keywords(role, cv.language) if role else []


def store_report(*, cv: CvDocument, result: Report, report_id: UUID | None = None) -> AtsReport:
    """Store result as the latest report of cv. This counts no usage."""
    report = AtsReport.objects.create(
        id=report_id or uuid4(),
        user_id=cv.user_id,
        cv=cv,
        cv_revision=cv.revision,
        target_role=cv.target_role,
        previous_overall=cv.latest_report.overall if cv.latest_report else None,
        **REPORT_ADAPTER.dump_python(result, mode="json"),
    )
    CvDocument.objects.filter(id=cv.id).update(latest_report=report)
    cv.latest_report = report
    return report


@transaction.atomic
def rescore_cv(*, user: User, cv_id: UUID, report_id: UUID) -> AtsReport:
    """Score the CV again. A result equal to the latest report returns that report, uncounted."""
    cv = lock_ready_cv(user=user, cv_id=cv_id)
    if existing := find_owned(AtsReport.objects.all(), user=user, resource_id=report_id):
        return existing
    latest_report = get_latest_report(cv)
    result = calculate_report(cv)
    if latest_report.has_result(result):
        cv.reports.filter(id=latest_report.id).update(
            cv_revision=cv.revision, target_role=cv.target_role
        )
        return get_latest_report(cv)
    report = store_report(cv=cv, result=result, report_id=report_id)
    increment_usage(user=user, counter=Counter.ATS_SCORES)
    return report
