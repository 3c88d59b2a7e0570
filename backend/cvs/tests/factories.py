import factory

from accounts.tests.factories import UserFactory
from ats.keywords import extract_keywords
from cvs.models import KEYWORDS_ADAPTER, CvDocument, CvStatus, JobDescription, SourceType
from cvs.services.reports import calculate_report, store_report

JOB_TEXT = (
    "We are hiring a backend engineer. Requirements: Python, Django, PostgreSQL, Kubernetes and "
    "Terraform, and strong communication skills."
)


def build_section(section_id, heading, *lines):
    """Return a section whose id is also its kind. Each line is (id, kind, text)."""
    items = [{"id": line_id, "kind": kind, "text": text} for line_id, kind, text in lines]
    return {"id": section_id, "heading": heading, "kind": section_id, "items": items}


def build_sections():
    return [
        build_section(
            "contact",
            "",
            ("name", "name", "Maya Lindqvist"),
            ("details", "text", "maya@example.com | +44 7700 900123"),
        ),
        build_section(
            "experience",
            "Experience",
            ("entry", "entry", "Backend Engineer, Northwind Payments | Mar 2022 - Present"),
            ("bullet-1", "bullet", "Cut checkout latency by 38% by caching rates in Redis"),
            ("bullet-2", "bullet", "Worked on internal tools for the support team"),
        ),
        build_section("skills", "Skills", ("skill-list", "text", "Python, Django, PostgreSQL")),
    ]


class CvFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CvDocument

    user = factory.SubFactory(UserFactory)
    title = "Backend CV"
    source_type = SourceType.DOCX
    status = CvStatus.READY
    language = "en"
    sections = factory.LazyFunction(build_sections)


class JobDescriptionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = JobDescription

    user = factory.SubFactory(UserFactory)
    title = "Backend Engineer"
    company = "Fernway"
    text = JOB_TEXT
    keywords = factory.LazyAttribute(
        lambda job: KEYWORDS_ADAPTER.dump_python(extract_keywords(job.text), mode="json")
    )


def create_scored_cv(**attributes):
    cv = CvFactory(**attributes)
    store_report(cv=cv, result=calculate_report(cv))
    return cv


def build_edited_sections(bullet_text):
    """Return the default sections with bullet_text in the line `bullet-2`."""
    sections = build_sections()
    sections[1]["items"][2]["text"] = bullet_text
    return sections
