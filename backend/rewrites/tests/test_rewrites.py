from uuid import uuid4

import pytest

from billing.models import EntitlementStatus
from billing.plans import Tier
from dev.logins import prepare_test_user
from dev.mock_provider import build_chat_response
from rewrites.tests.cv_lines import edit_line, read_lines

ORIGINAL = "Worked on internal tools for the support team"
SUGGESTION = "Led the work on tools for the support team"


@pytest.fixture
def create_rewrite(api_client, cv, mock_provider):
    def post_rewrite(reply_text=SUGGESTION, **overrides):
        mock_provider.chat.enqueue(build_chat_response({"text": reply_text}))
        payload = {"id": uuid4(), "cvId": cv.id, "lineId": "bullet-2", "prompt": "more leadership"}
        return api_client.post("/rewrites", payload | overrides).json()

    return post_rewrite


@pytest.fixture
def rewrite_url(create_rewrite):
    return f"/rewrites/{create_rewrite()['id']}"


def test_suggests_a_text_without_changing_the_cv(create_rewrite, cv):
    rewrite = create_rewrite()

    assert (rewrite["original"], rewrite["suggestion"]) == (ORIGINAL, SUGGESTION)
    assert read_lines(cv.id)["bullet-2"] == ORIGINAL


def test_sends_only_the_line_and_the_request(create_rewrite, mock_provider):
    create_rewrite()

    expected_data = {"line": ORIGINAL, "request": "more leadership"}
    assert mock_provider.chat.requests[0].prompt_data == expected_data


def test_removes_a_figure_that_only_another_line_has(create_rewrite):
    rewrite = create_rewrite("Cut tickets by 38%")

    assert rewrite["suggestion"] == "Cut tickets by [?]%"
    assert rewrite["warnings"] == [{"key": "number_removed", "value": "38%"}]


def test_warns_of_a_skill_that_the_cv_lacks(create_rewrite):
    rewrite = create_rewrite("Built Django tools on Kubernetes")

    assert rewrite["warnings"] == [{"key": "unsupported_skill", "value": "Kubernetes"}]


def test_warns_of_an_invented_employer(create_rewrite):
    rewrite = create_rewrite("Built tools at Globex")

    assert rewrite["warnings"] == [{"key": "unsupported_name", "value": "Globex"}]


@pytest.mark.parametrize(
    "reply_text",
    [
        "• Built\ntwo-factor login",
        "•Built two-factor login",
        "– Built two-factor login",
        "**Built** two-factor login",
        "Built two\N{NON-BREAKING HYPHEN}factor login",
    ],
)
def test_suggestion_is_one_line_of_plain_text(create_rewrite, reply_text):
    assert create_rewrite(reply_text)["suggestion"] == "Built two-factor login"


@pytest.mark.parametrize("reply_text", ["•", "a" * 6001], ids=["empty", "too_long"])
def test_rejects_an_unusable_suggestion(create_rewrite, reply_text):
    assert create_rewrite(reply_text)["code"] == "ai_unavailable"


def test_restores_contact_data_in_the_suggestion(create_rewrite, cv):
    edit_line(cv.id, "bullet-2", "Answered the hotline +44 20 7946 0958")

    assert create_rewrite("Ran [contact-a]")["suggestion"] == "Ran +44 20 7946 0958"


@pytest.mark.parametrize(
    ("field", "value"),
    [("lineId", "details"), ("lineId", "entry"), ("prompt", " "), ("prompt", "a" * 301)],
    ids=["contact_line", "entry_line", "blank_prompt", "long_prompt"],
)
def test_rejects_invalid_input_before_the_provider_call(
    create_rewrite, mock_provider, field, value
):
    error = create_rewrite(**{field: value})

    assert list(error["fields"]) == [field]
    assert mock_provider.chat.requests == []


def test_unknown_line_is_not_found(create_rewrite):
    assert create_rewrite(lineId="unknown")["code"] == "not_found"


def test_accept_saves_the_suggestion_as_a_new_revision(api_client, rewrite_url, cv):
    rewrite = api_client.patch(rewrite_url, {"accepted": True}).json()

    assert (rewrite["accepted"], rewrite["cv"]["revision"]) == (True, 2)
    assert read_lines(cv.id)["bullet-2"] == SUGGESTION


def test_accept_saves_the_users_edit(api_client, rewrite_url, cv):
    api_client.patch(rewrite_url, {"accepted": True, "text": "Cut tickets by 12%"})

    assert read_lines(cv.id)["bullet-2"] == "Cut tickets by 12%"


def test_repeated_accept_changes_nothing(api_client, rewrite_url):
    api_client.patch(rewrite_url, {"accepted": True})

    assert api_client.patch(rewrite_url, {"accepted": True}).json()["cv"]["revision"] == 2


@pytest.mark.parametrize("new_text", ["Edited on another device", None])
def test_accept_rejects_a_line_that_changed(api_client, rewrite_url, cv, new_text):
    edit_line(cv.id, "bullet-2", new_text)

    response = api_client.patch(rewrite_url, {"accepted": True})

    assert (response.status_code, response.json()["code"]) == (409, "line_changed")
    assert read_lines(cv.id).get("bullet-2") == new_text


def test_discard_leaves_the_line_unchanged(api_client, rewrite_url, cv):
    rewrite = api_client.patch(rewrite_url, {"accepted": False}).json()

    assert rewrite["accepted"] is False
    assert read_lines(cv.id)["bullet-2"] == ORIGINAL


def test_expired_user_can_accept(api_client, rewrite_url, user):
    prepare_test_user(email=user.email, tier=Tier.PRO, status=EntitlementStatus.EXPIRED)

    assert api_client.patch(rewrite_url, {"accepted": True}).status_code == 200


def test_another_users_rewrite_is_not_found(other_api_client, rewrite_url):
    assert other_api_client.patch(rewrite_url, {"accepted": True}).status_code == 404
