import uuid
from datetime import timedelta
from urllib.parse import quote

import pytest
from django.utils import timezone

from cvs.tests.factories import CvFactory
from jobs.models import JobPosting
from jobs.services import search
from jobs.tasks import delete_expired_postings
from jobs.tests.postings import create_posting


def search_ids(client, **parameters):
    """Return the externalId of every result on every page."""
    pages = [client.get("/jobs", parameters).json()]
    while pages[-1]["next"]:
        pages.append(client.get(pages[-1]["next"]).json())
    return [posting["externalId"] for page in pages for posting in page["results"]]


@pytest.mark.parametrize(
    ("query", "matching_text", "other_text"),
    [
        ("DEVELOPPEUR", "Développeur web", "Vendeur"),
        ("c++", "Modern C++, Linux", "C and C#"),
        ("java", "Java services", "JavaScript pages"),
        ("数据分析", "负责数据分析工作", "负责数据库"),
        ("税", "负责报税工作", "负责销售"),
        ("エンジニア", "バックエンドエンジニア募集", "営業"),
        ("개발자", "백엔드 개발자를 찾습니다", "간호사"),
        ("nurses", "A nurse on the ward", "A nursery assistant"),
        ("محاسب", "مهام المحاسب", "مهام المهندس"),
        ("night nurse", "Nurse on the night shift", "Nurse on the day shift"),
        ("o'neil | !(", "Report to O'Neil", "Report to Kim"),
    ],
)
def test_query_finds_only_matching_postings(api_client, query, matching_text, other_text):
    create_posting("match", description=matching_text)
    create_posting("other", description=other_text)

    assert search_ids(api_client, q=query) == ["match"]


@pytest.mark.parametrize(
    ("query", "matching_title", "other_title"),
    [
        ("Pflege", "Pflegefachkraft (m/w/d)", "Koch"),
        ("Entwicklerin", "Softwareentwickler", "Entwicklungshelfer"),
        ("intern", "Sales Intern", "International Buyer"),
    ],
)
def test_query_finds_parts_of_long_compound_titles(api_client, query, matching_title, other_title):
    create_posting("match", title=matching_title)
    create_posting("other", title=other_title)

    assert search_ids(api_client, q=query) == ["match"]


@pytest.mark.parametrize(
    ("parameters", "matching_values", "other_values"),
    [
        ({"location": "zurich"}, {"location": "Zürich"}, {"description": "Trips to Zürich"}),
        ({"remote": "true"}, {"remote": True}, {"description": "No remote work"}),
        ({"remote": "false"}, {}, {"remote": True}),
        ({"seniority": "senior"}, {"title": "Senior Analyst"}, {"title": "Junior Analyst"}),
        ({"days": 7}, {"age_days": 6}, {"age_days": 8}),
    ],
)
def test_filter_keeps_only_matching_postings(api_client, parameters, matching_values, other_values):
    create_posting("match", **matching_values)
    create_posting("other", **other_values)

    assert search_ids(api_client, **parameters) == ["match"]


@pytest.mark.parametrize("text", ["", " "])
def test_empty_parameters_filter_nothing(api_client, text):
    create_posting("older", age_days=2, remote=True)
    create_posting("newer", age_days=1)

    result_ids = search_ids(
        api_client, q=text, location=text, remote="", seniority="", days="", cvId=""
    )

    assert result_ids == ["newer", "older"]


def test_title_match_outranks_a_newer_description_match(api_client):
    create_posting("description", age_days=1, description="Work with a nurse")
    create_posting("title", age_days=5, title="Nurse")

    assert search_ids(api_client, q="nurse") == ["title", "description"]


@pytest.mark.parametrize("query", ["", "python"])
@pytest.mark.parametrize("posting_count", [8, 9, 13])
def test_pages_cross_windows_without_gaps_or_repeats(api_client, monkeypatch, query, posting_count):
    monkeypatch.setattr(search, "PAGE_SIZE", 2)
    monkeypatch.setattr(search, "WINDOW_SIZE", 4)
    monkeypatch.setattr(search, "RECENT_POSTING_COUNT", 6)
    expected_ids = [str(index) for index in range(posting_count)]
    for index, external_id in enumerate(expected_ids):
        create_posting(external_id, age_days=index)

    assert search_ids(api_client, q=query) == expected_ids


def test_rare_term_is_found_beyond_the_recent_postings(api_client, monkeypatch):
    monkeypatch.setattr(search, "RECENT_POSTING_COUNT", 1)
    create_posting("first")
    create_posting("second", age_days=1)
    create_posting("oldest", age_days=9, title="Farrier")

    assert search_ids(api_client, q="farrier") == ["oldest"]


@pytest.mark.parametrize(("import_age_days", "expected_ids"), [(59, ["j1"]), (61, [])])
def test_posting_expires_60_days_after_its_import(api_client, import_age_days, expected_ids):
    create_posting()

    JobPosting.objects.update(imported_at=timezone.now() - timedelta(days=import_age_days))

    assert search_ids(api_client) == expected_ids


def test_cleanup_deletes_only_expired_postings(db, time_machine):
    create_posting("expired")
    time_machine.move_to(timezone.now() + timedelta(days=61))
    create_posting("current")

    delete_expired_postings()

    assert JobPosting.objects.get().external_id == "current"


def test_card_and_job_match_show_the_same_percent(api_client, user):
    cv = CvFactory(user=user)
    create_posting(description="Requirements: Python and Terraform.\n" * 3)
    post = api_client.post("/job-descriptions/from-posting", {"externalId": "j1"}).json()

    [card] = api_client.get("/jobs", {"cvId": cv.id}).json()["results"]
    match = api_client.post("/matches", post | {"id": uuid.uuid4(), "cvId": cv.id}).json()

    assert card["matchPercent"] == match["matchPercent"] == 50


@pytest.mark.parametrize("path", ["/jobs", "/jobs/j1", "/saved-jobs", "/skill-gaps"])
def test_cv_of_another_user_is_404(api_client, other_user, path):
    create_posting()

    assert api_client.get(path, {"cvId": CvFactory(user=other_user).id}).status_code == 404


def test_external_id_may_contain_url_characters(api_client):
    create_posting("feed/a?b#1")

    response = api_client.get(f"/jobs/{quote('feed/a?b#1', safe='')}")

    assert response.json()["externalId"] == "feed/a?b#1"


def test_search_has_a_constant_query_count(api_client, user, django_assert_num_queries):
    cv = CvFactory(user=user)
    for index in range(3):
        create_posting(str(index))

    with django_assert_num_queries(5):
        api_client.get("/jobs", {"q": "python", "cvId": cv.id})
