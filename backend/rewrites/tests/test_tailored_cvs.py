import pytest

from billing.tests.usage import get_used_count
from core.choices import Counter
from cvs.tests.factories import CvFactory, JobDescriptionFactory, build_sections
from rewrites.tests.cv_lines import edit_line, read_lines


def test_creates_a_version_linked_to_the_job(tailor_cv, cv):
    version = tailor_cv()

    assert (version["sourceType"], version["parentCvId"]) == ("tailored", str(cv.id))
    assert version["title"] == "Backend Engineer – Fernway"
    assert version["jobDescriptionId"] is not None


def test_version_has_its_own_report_at_no_further_count(tailor_cv, api_client, user):
    version = tailor_cv()

    report = api_client.get(f"/cvs/{version['id']}/report").json()
    assert (report["cvId"], report["isOutdated"]) == (version["id"], False)
    assert get_used_count(user, Counter.ATS_SCORES) == 0


def test_changes_only_the_proposed_line_of_the_version(tailor_cv, cv):
    original_lines = read_lines(cv.id)

    version = tailor_cv("L2: Built Python tools")

    assert read_lines(version["id"]) == original_lines | {"bullet-2": "Built Python tools"}
    assert read_lines(cv.id) == original_lines


@pytest.mark.parametrize(
    "changed_line",
    [
        pytest.param("L2: Built tools on Kubernetes", id="unconfirmed_job_skill"),
        pytest.param("L2: Built tools through teamwork", id="unconfirmed_soft_skill"),
        pytest.param("L2: Built tools in TypeScript", id="other_skill"),
        pytest.param("L2: Built tools at Globex", id="invented_employer"),
        pytest.param("L2:", id="emptied_line"),
        pytest.param("L3: Django, PostgreSQL", id="lost_job_keyword"),
        pytest.param("L1: Cut checkout latency with Redis", id="lost_figure"),
        pytest.param("L1: Cut checkout latency by 40% with Redis", id="changed_figure"),
        pytest.param("L9: Director", id="unknown_line"),
    ],
)
def test_unsafe_proposal_keeps_the_original_text(tailor_cv, cv, changed_line):
    version = tailor_cv(changed_line)

    assert read_lines(version["id"]) == read_lines(cv.id)


def test_proposal_that_drops_a_link_keeps_the_original_text(tailor_cv, cv):
    edit_line(cv.id, "bullet-2", "Wrote github.com/maya/tools")

    version = tailor_cv("L2: Built tools")

    assert read_lines(version["id"]) == read_lines(cv.id)


def test_entry_lines_are_sent_without_an_id(tailor_cv, mock_provider):
    tailor_cv()

    entry_line = mock_provider.chat.requests[0].prompt_data["sections"][0]["lines"][0]
    assert entry_line == {"text": "Backend Engineer, Northwind Payments | Mar 2022 - Present"}


def test_change_without_a_label_is_an_invalid_reply(tailor_cv):
    assert tailor_cv("entry: Director, Globex")["code"] == "ai_unavailable"


def test_replaces_an_invented_figure(tailor_cv):
    version = tailor_cv("L2: Built 14 tools")

    assert read_lines(version["id"])["bullet-2"] == "Built [?] tools"


def test_provider_may_add_a_confirmed_skill(tailor_cv, cv):
    skills = "Python, Kubernetes, Django, PostgreSQL"

    version = tailor_cv(f"L3: {skills}", confirmedKeywords=["kubernetes"])

    assert read_lines(version["id"]) == read_lines(cv.id) | {"skill-list": skills}


def test_adds_confirmed_skills_that_the_provider_omitted(tailor_cv):
    version = tailor_cv(confirmedKeywords=["Kubernetes", "teamwork"])

    skill_lines = [line["text"] for line in version["sections"][-1]["items"]]
    assert skill_lines == ["Python, Django, PostgreSQL", "Kubernetes, teamwork"]


def test_creates_a_skills_section_for_confirmed_skills(tailor_cv, user):
    cv = CvFactory(user=user, sections=build_sections()[:-1])

    section = tailor_cv(cvId=cv.id, confirmedKeywords=["Terraform"])["sections"][-1]

    assert (section["heading"], section["items"][0]["text"]) == ("Skills", "Terraform")


def test_rejects_a_confirmed_keyword_that_the_job_lacks(tailor_cv):
    assert list(tailor_cv(confirmedKeywords=["Haskell"])["fields"]) == ["confirmedKeywords"]


def test_rejects_a_job_with_no_keywords(tailor_cv, user):
    job = JobDescriptionFactory(user=user, keywords=[])

    assert tailor_cv(jobDescriptionId=job.id)["code"] == "no_keywords"


def test_version_of_a_version_belongs_to_the_base_cv(tailor_cv, cv):
    version = tailor_cv()

    assert tailor_cv(cvId=version["id"])["parentCvId"] == str(cv.id)
