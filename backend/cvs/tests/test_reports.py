import uuid

import pytest

from accounts.tests.clients import build_api_client
from billing.tests.usage import get_used_count, set_used_count
from core.choices import Counter
from core.tests.concurrency import run_concurrently
from cvs.tests.factories import build_edited_sections, create_scored_cv


def improve_bullet(client, cv):
    sections = build_edited_sections("Built 3 internal tools that cut ticket handling time by 25%")
    client.patch(f"/cvs/{cv.id}", {"sections": sections})


def score_again(client, cv, report_id=None):
    return client.post(f"/cvs/{cv.id}/reports", {"id": report_id or uuid.uuid4()}).json()


def test_scoring_an_edit_counts_once_and_shows_the_change(api_client, user, cv):
    improve_bullet(api_client, cv)

    report = score_again(api_client, cv)

    assert report["overall"] > report["previousOverall"] == cv.latest_report.overall
    assert get_used_count(user, Counter.ATS_SCORES) == 1


def test_new_report_becomes_the_latest(api_client, cv):
    improve_bullet(api_client, cv)

    report = score_again(api_client, cv)

    assert api_client.get(f"/cvs/{cv.id}/report").json() == report


def test_scoring_an_unchanged_cv_counts_nothing(api_client, user, cv):
    report = score_again(api_client, cv)

    assert report["id"] == str(cv.latest_report_id)
    assert get_used_count(user, Counter.ATS_SCORES) == 0


def test_repeated_request_for_the_last_use_returns_the_stored_report(api_client, user, cv):
    set_used_count(user, Counter.ATS_SCORES, 39)
    improve_bullet(api_client, cv)
    first_report = score_again(api_client, cv)

    assert score_again(api_client, cv, first_report["id"]) == first_report


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_to_score_one_edit_count_once(api_client, user, cv):
    improve_bullet(api_client, cv)

    run_concurrently(lambda: score_again(build_api_client(user), cv), 4)

    assert get_used_count(user, Counter.ATS_SCORES) == 1


def test_edited_cv_is_scored_without_the_risks_of_its_file(api_client, user):
    cv = create_scored_cv(user=user, layout={"parser_risks": ["columns"]})
    improve_bullet(api_client, cv)

    report = score_again(api_client, cv)

    assert report["formatting"] > cv.latest_report.formatting


def test_changing_the_role_outdates_the_report(api_client, cv):
    role_id = api_client.get("/roles").json()["results"][0]["id"]

    api_client.patch(f"/cvs/{cv.id}", {"targetRole": role_id})

    assert api_client.get(f"/cvs/{cv.id}/report").json()["isOutdated"] is True


def test_unknown_role_is_rejected(api_client, cv):
    response = api_client.patch(f"/cvs/{cv.id}", {"targetRole": "unknown"})

    assert list(response.json()["fields"]) == ["targetRole"]
