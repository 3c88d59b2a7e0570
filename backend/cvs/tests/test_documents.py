import pytest

from billing.plans import Tier
from core.pagination import NewestFirstPagination
from cvs.models import AtsReport, CvDocument
from cvs.tests.factories import CvFactory, build_edited_sections, build_sections, create_scored_cv
from cvs.tests.uploads import import_cv
from dev.logins import prepare_test_user
from dev.sample_cvs import build_sample_docx


def save_bullet(client, cv, text, base_revision):
    return client.patch(
        f"/cvs/{cv.id}", {"sections": build_edited_sections(text), "baseRevision": base_revision}
    )


def get_bullet_text(client, cv):
    return client.get(f"/cvs/{cv.id}").json()["sections"][1]["items"][2]["text"]


def test_list_pages_hold_every_cv_newest_first(api_client, user, monkeypatch):
    monkeypatch.setattr(NewestFirstPagination, "page_size", 2)
    for index in range(3):
        CvFactory(user=user, title=str(index))

    first_page = api_client.get("/cvs").json()
    last_page = api_client.get(first_page["next"]).json()

    titles = [cv["title"] for cv in first_page["results"] + last_page["results"]]
    assert titles == ["2", "1", "0"]
    assert last_page["next"] is None


@pytest.mark.parametrize("path", ["/cvs", "/cv-summaries"])
def test_list_has_a_constant_query_count(api_client, user, django_assert_num_queries, path):
    for _ in range(3):
        create_scored_cv(user=user)

    with django_assert_num_queries(2):
        api_client.get(path)


def test_rename_keeps_the_report_current(api_client, cv):
    body = api_client.patch(f"/cvs/{cv.id}", {"title": "Payments CV"}).json()

    assert (body["title"], body["isReportOutdated"]) == ("Payments CV", False)


@pytest.mark.parametrize("title", ["", "  ", "x" * 81])
def test_invalid_title_is_rejected(api_client, cv, title):
    assert list(api_client.patch(f"/cvs/{cv.id}", {"title": title}).json()["fields"]) == ["title"]


def test_edit_creates_a_revision_and_outdates_the_report(api_client, cv):
    body = save_bullet(api_client, cv, "Built 3 tools", base_revision=1).json()

    assert (body["revision"], body["isReportOutdated"]) == (2, True)


def test_stale_save_overwrites_nothing(api_client, cv):
    save_bullet(api_client, cv, "From the phone", base_revision=1)

    response = save_bullet(api_client, cv, "From the tablet", base_revision=1)

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert get_bullet_text(api_client, cv) == "From the phone"


def test_repeated_save_is_not_a_conflict(api_client, cv):
    save_bullet(api_client, cv, "Built 3 tools", base_revision=1)

    assert save_bullet(api_client, cv, "Built 3 tools", base_revision=1).json()["revision"] == 2


def test_editing_needs_no_entitlement(api_client, user, cv):
    prepare_test_user(email=user.email, tier=Tier.NONE)

    save_bullet(api_client, cv, "Built 3 tools", base_revision=1)

    assert get_bullet_text(api_client, cv) == "Built 3 tools"


@pytest.mark.parametrize(
    ("sections", "expected_field"),
    [
        pytest.param(build_sections() * 2, "sections", id="duplicate ids"),
        pytest.param(build_edited_sections("x" * 100_001), "sections", id="too much text"),
    ],
)
def test_invalid_sections_name_the_field(api_client, cv, sections, expected_field):
    response = api_client.patch(f"/cvs/{cv.id}", {"sections": sections})

    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.django_db(transaction=True)
def test_delete_removes_file_reports_and_versions(api_client, user, list_stored_files):
    cv_id = import_cv(api_client, build_sample_docx())["id"]
    create_scored_cv(user=user, parent_cv_id=cv_id)

    api_client.delete(f"/cvs/{cv_id}")

    assert (CvDocument.objects.count(), AtsReport.objects.count()) == (0, 0)
    assert list_stored_files() == []


def test_sections_without_ids_get_distinct_ids(api_client, cv):
    section = {"heading": "Projects", "kind": "projects", "items": []}

    saved_cv = api_client.patch(f"/cvs/{cv.id}", {"sections": [section, section]}).json()

    assert len({saved_section["id"] for saved_section in saved_cv["sections"]}) == 2
