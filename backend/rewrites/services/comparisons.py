"""Shows and reverts the changes of a tailored CV. None of this needs an entitlement."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.ownership import get_owned
from ai.facts.validator import FactWarning
from core.errors import ApiError, ErrorCode
from cvs.models import CvDocument
from cvs.services.documents import lock_ready_cv
from cvs.services.matches import calculate_match
from cvs.services.reports import calculate_report, get_latest_report, store_report
from rewrites.lines import get_text_by_line_id, save_line
from rewrites.models import Tailoring
from rewrites.tailoring.changes import ChangeStatus, LineChange


@dataclass(frozen=True)
class ComparedLine:
    change: LineChange
    status: ChangeStatus


@dataclass(frozen=True)
class Comparison:
    cv: CvDocument
    match_percent_before: int
    match_percent_after: int
    changes: list[ComparedLine]
    warnings: list[FactWarning]


def get_comparison(*, user: User, cv_id: UUID) -> Comparison:
    """Compare the current text of a tailored CV with the text that it was made from."""
    tailorings = Tailoring.objects.select_related("cv__job_description", "cv__latest_report")
    tailoring = get_owned(tailorings, user=user, resource_id=cv_id)
    cv = tailoring.cv
    if cv.job_description is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The job description of cvId={cv_id} was deleted")
    text_by_line_id = get_text_by_line_id(cv.get_content())
    return Comparison(
        cv=cv,
        match_percent_before=tailoring.match_percent_before,
        match_percent_after=calculate_match(cv, cv.job_description).percent,
        changes=[
            ComparedLine(change, change.get_status(text_by_line_id.get(change.line_id)))
            for change in tailoring.get_changes()
        ],
        warnings=tailoring.warnings,
    )


@transaction.atomic
def revert_line(*, user: User, cv_id: UUID, line_id: str) -> None:
    """Restore one line. A report that was current stays current, at no count."""
    tailoring = get_owned(Tailoring.objects.all(), user=user, resource_id=cv_id)
    change = next((item for item in tailoring.get_changes() if item.line_id == line_id), None)
    if change is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Tailoring did not change lineId={line_id}")
    cv = lock_ready_cv(user=user, cv_id=cv_id)
    report = get_latest_report(cv)
    was_outdated = report.is_outdated_for(cv)
    save_line(cv=cv, line_id=line_id, expected_text=change.tailored, new_text=change.original)
    if report.is_outdated_for(cv) and not was_outdated:
        store_report(cv=cv, result=calculate_report(cv))
