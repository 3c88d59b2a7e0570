from uuid import uuid4

import pytest
from django.db import connection

from billing.tests.usage import get_used_count
from core.choices import Counter
from cover_letters.services.letters import update_letter
from cover_letters.tests.factories import CoverLetterFactory
from cvs.tests.factories import CvFactory, JobDescriptionFactory
from dev.mock_provider import build_chat_response


@pytest.fixture
def create_letter(api_client, user, mock_provider):
    def post_letter(body, language="en", title="Backend Engineer"):
        mock_provider.chat.enqueue(build_chat_response({"body": body}))
        job = JobDescriptionFactory(
            user=user, title=title, text="Run Kubernetes for our 12 stores."
        )
        payload = {
            "id": uuid4(),
            "cvId": CvFactory(user=user, language=language).id,
            "jobDescriptionId": job.id,
            "tone": "friendly",
            "length": "short",
        }
        return api_client.post("/cover-letters", payload).json()

    return post_letter


@pytest.fixture
def regenerate_letter(api_client, mock_provider):
    mock_provider.chat.default_response = build_chat_response({"body": "New draft"})

    def post_regeneration(letter, **payload):
        return api_client.post(f"/cover-letters/{letter.id}/regenerate", {"id": uuid4(), **payload})

    return post_regeneration


def test_letter_has_all_parts_of_a_formatted_letter(create_letter):
    expected_fields = {
        "body": "Hello,\n\nI am applying.\n\nBest wishes,\nMaya Lindqvist",
        "language": "en",
        "senderName": "Maya Lindqvist",
        "contactLines": ["maya@example.com | +44 7700 900123"],
        "jobTitle": "Backend Engineer",
        "company": "Fernway",
        "isEdited": False,
        "warnings": [],
    }

    letter = create_letter("Hello,\n\nI am applying.\n\nBest wishes,")

    assert {name: letter[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize("signature", ["[Your Name]", "[contact-a]", "[Name]\n[Phone]"])
def test_senders_name_replaces_the_models_signature(create_letter, signature):
    letter = create_letter(f"I am applying.\n\nBest wishes,\n{signature}")

    assert letter["body"] == "I am applying.\n\nBest wishes,\nMaya Lindqvist"


def test_restores_line_breaks_that_were_escaped_twice(create_letter):
    assert create_letter(r"Hello,\n\nThanks,")["body"] == "Hello,\n\nThanks,\nMaya Lindqvist"


def test_rejects_a_reply_with_only_a_signature(create_letter):
    assert create_letter("[Your Name]")["code"] == "ai_unavailable"


def test_request_has_the_options_and_the_language_of_the_cv(create_letter, mock_provider):
    create_letter("Guten Tag", language="de")

    request = mock_provider.chat.requests[0]
    assert (request.prompt_data["tone"], request.prompt_data["length"]) == ("friendly", "short")
    assert "Write in German." in request.instructions


def test_keeps_only_figures_of_the_cv_and_the_post(create_letter):
    letter = create_letter("I cut latency by 38%, saved $2M and can serve 12 stores.")

    assert letter["body"].startswith("I cut latency by 38%, saved $[?] and can serve 12 stores.")
    assert letter["warnings"] == [{"key": "number_removed", "value": "2M"}]


def test_warns_of_a_skill_that_only_the_post_has(create_letter):
    letter = create_letter("I know Python and Kubernetes.")

    assert letter["warnings"] == [{"key": "unsupported_skill", "value": "Kubernetes"}]


def test_naming_the_job_does_not_claim_the_skill_in_its_title(create_letter):
    letter = create_letter("I am applying as Kubernetes Engineer.", title="Kubernetes Engineer")

    assert letter["warnings"] == []


def test_warns_of_an_invented_employer(create_letter):
    letter = create_letter("I worked at Globex and at Northwind Payments, and admire Fernway.")

    assert letter["warnings"] == [{"key": "unsupported_name", "value": "Globex"}]


def test_regenerate_replaces_an_edited_draft(regenerate_letter, user):
    letter = CoverLetterFactory(user=user, is_edited=True)

    result = regenerate_letter(letter, baseRevision=1).json()

    assert result["body"] == "New draft\nMaya Lindqvist"
    assert (result["isEdited"], result["revision"]) == (False, 2)


def test_regenerate_changes_only_the_given_options(regenerate_letter, user):
    result = regenerate_letter(CoverLetterFactory(user=user), tone="friendly").json()

    assert (result["tone"], result["length"]) == ("friendly", "short")


def test_regenerate_rejects_a_stale_revision(regenerate_letter, user, mock_provider):
    response = regenerate_letter(CoverLetterFactory(user=user, revision=2), baseRevision=1)

    assert response.json()["code"] == "edit_conflict"
    assert mock_provider.chat.requests == []


def test_repeated_regeneration_succeeds_with_its_original_revision(regenerate_letter, user):
    letter = CoverLetterFactory(user=user)
    payload = {"id": uuid4(), "baseRevision": 1}
    regenerate_letter(letter, **payload)

    assert regenerate_letter(letter, **payload).json()["revision"] == 2


@pytest.mark.django_db(transaction=True)
def test_regenerate_keeps_an_edit_made_meanwhile(regenerate_letter, user, mock_provider):
    letter = CoverLetterFactory(user=user)

    def edit_then_respond(_request):
        update_letter(user=user, letter_id=letter.id, body="Edited meanwhile")
        connection.close()
        return build_chat_response({"body": "New draft"})

    mock_provider.chat.default_response = edit_then_respond

    response = regenerate_letter(letter)

    letter.refresh_from_db()
    assert (response.json()["code"], letter.body) == ("edit_conflict", "Edited meanwhile")
    assert get_used_count(user, Counter.COVER_LETTERS) == 0


def test_regenerate_asks_for_a_cv_when_the_letter_has_none(regenerate_letter, user):
    response = regenerate_letter(CoverLetterFactory(user=user, cv=None))

    assert list(response.json()["fields"]) == ["cvId"]
