from uuid import UUID

from accounts.models import User
from accounts.ownership import get_owned
from ats.keywords import extract_keywords
from cvs.models import KEYWORDS_ADAPTER, JobDescription
from cvs.seniority import infer_seniority


def get_job_description(*, user: User, job_description_id: UUID) -> JobDescription:
    return get_owned(JobDescription.objects.all(), user=user, resource_id=job_description_id)


def build_job_description(
    *, user: User, text: str, title: str = "", company: str = ""
) -> JobDescription:
    """Return the user's identical job description if there is one, else an unsaved new one."""
    values = {"user": user, "text": text, "title": title, "company": company}
    if existing := JobDescription.objects.filter(**values).first():
        return existing
    keywords = extract_keywords(text, title=title, company=company)
    return JobDescription(
        **values,
        keywords=KEYWORDS_ADAPTER.dump_python(keywords, mode="json"),
        seniority=infer_seniority(title) or "",
    )


def save_job_description(job_description: JobDescription) -> JobDescription:
    """Insert a result of build_job_description, unless it is already stored."""
    if job_description._state.adding:
        job_description.save()
    return job_description
