import pytest

from billing.models import EntitlementStatus
from billing.plans import Tier
from cover_letters.tests.factories import CoverLetterFactory
from dev.logins import prepare_test_user


@pytest.fixture
def user(db):
    """An expired user, because saved letters need no entitlement."""
    status = EntitlementStatus.EXPIRED
    return prepare_test_user(email="maya@example.com", tier=Tier.PRO, status=status)


@pytest.fixture
def letter_url(user):
    return f"/cover-letters/{CoverLetterFactory(user=user).id}"


def test_lists_own_letters_with_bodies_newest_first(api_client, user):
    CoverLetterFactory(user=user, body="Older")
    CoverLetterFactory(user=user, body="Newer")
    CoverLetterFactory(body="Another user's")

    results = api_client.get("/cover-letters").json()["results"]

    assert [letter["body"] for letter in results] == ["Newer", "Older"]


@pytest.mark.parametrize("letter_count", [1, 10])
def test_list_has_a_constant_query_count(api_client, user, django_assert_num_queries, letter_count):
    CoverLetterFactory.create_batch(letter_count, user=user)

    with django_assert_num_queries(2):
        api_client.get("/cover-letters")


def test_saves_the_body_exactly_as_typed(api_client, letter_url):
    api_client.patch(letter_url, {"body": "Dear <team>, \n", "baseRevision": 1})

    letter = api_client.get(letter_url).json()
    assert (letter["body"], letter["isEdited"], letter["revision"]) == ("Dear <team>, \n", True, 2)


def test_saves_corrected_contact_lines(api_client, letter_url):
    api_client.patch(letter_url, {"contactLines": ["Leeds"]})

    assert api_client.get(letter_url).json()["contactLines"] == ["Leeds"]


def test_stale_save_overwrites_nothing(api_client, letter_url):
    api_client.patch(letter_url, {"body": "From the tablet", "baseRevision": 1})

    response = api_client.patch(letter_url, {"body": "From the phone", "baseRevision": 1})

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert api_client.get(letter_url).json()["body"] == "From the tablet"


def test_repeated_save_succeeds(api_client, letter_url):
    payload = {"body": "Edited", "baseRevision": 1}
    api_client.patch(letter_url, payload)

    assert api_client.patch(letter_url, payload).json()["revision"] == 2


def test_rejects_an_overlong_body(api_client, letter_url):
    assert list(api_client.patch(letter_url, {"body": "a" * 20_001}).json()["fields"]) == ["body"]


@pytest.mark.parametrize(
    ("body", "expected_body"), [("a\0b 😀", "ab 😀"), (r"C:\u0000", r"C:\u0000"), ("\\\0", "\\")]
)
def test_saves_pasted_text_without_its_nul_characters(api_client, letter_url, body, expected_body):
    assert api_client.patch(letter_url, {"body": body}).json()["body"] == expected_body


def test_edit_clears_only_the_warnings_that_it_resolves(api_client, user):
    name_warning = {"key": "unsupported_name", "value": "Globex"}
    warnings = [{"key": "number_removed", "value": "9"}, name_warning]
    letter = CoverLetterFactory(user=user, body="Led [?] at Globex", warnings=warnings)

    response = api_client.patch(f"/cover-letters/{letter.id}", {"body": "Led 4 at Globex"})

    assert response.json()["warnings"] == [name_warning]


def test_deleted_letter_is_not_found(api_client, letter_url):
    assert api_client.delete(letter_url).status_code == 204
    assert api_client.get(letter_url).status_code == 404


def test_letter_survives_the_deletion_of_its_cv(api_client, user):
    letter = CoverLetterFactory(user=user)

    api_client.delete(f"/cvs/{letter.cv_id}")

    result = api_client.get(f"/cover-letters/{letter.id}").json()
    assert (result["cvId"], result["senderName"]) == (None, "Maya Lindqvist")


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_another_users_letter_is_not_found(other_api_client, letter_url, method):
    assert getattr(other_api_client, method)(letter_url).status_code == 404
