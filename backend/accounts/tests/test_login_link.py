import pytest

from accounts.models import LoginLink
from accounts.services.login_email import load_translations
from config import settings as production_settings
from core.choices import Language
from dev.smtp_server import run_smtp_server
from dev.temporary_server import find_free_port


@pytest.fixture
def smtp_port(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = find_free_port()
    return settings.EMAIL_PORT


@pytest.fixture
def smtp_messages(smtp_port):
    with run_smtp_server(smtp_port) as messages:
        yield messages


def test_login_email_arrives_at_smtp_server(anonymous_client, smtp_messages):
    anonymous_client.post("/auth/link", {"email": "maya@example.com"})

    [message] = smtp_messages
    assert message["To"] == "maya@example.com"
    assert (
        "http://localhost:8000/login?language=en&token=" in message.get_body("plain").get_content()
    )


def test_unreachable_smtp_server_gives_email_unavailable(anonymous_client, smtp_port):
    response = anonymous_client.post("/auth/link", {"email": "maya@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_unsent_links_do_not_count_against_the_rate_limit(anonymous_client, smtp_port):
    responses = [
        anonymous_client.post("/auth/link", {"email": "maya@example.com"}) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [503] * 6


def test_unsent_link_is_not_stored(anonymous_client, smtp_port):
    anonymous_client.post("/auth/link", {"email": "maya@example.com"})

    assert LoginLink.objects.count() == 0


def test_domain_that_smtp_cannot_encode_names_the_field(anonymous_client, smtp_messages):
    response = anonymous_client.post("/auth/link", {"email": f"maya@{'ü' * 63}.example"})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["email"])


@pytest.mark.parametrize("address", ["maya@example.com", "unknown@example.com"])
def test_response_does_not_reveal_whether_account_exists(anonymous_client, user, address):
    response = anonymous_client.post("/auth/link", {"email": address})

    assert (response.status_code, response.content) == (202, b"")


def test_token_and_code_are_stored_hashed(request_login):
    login = request_login()

    stored_values = LoginLink.objects.values_list().get()
    assert login["token"] not in stored_values
    assert login["code"] not in stored_values


def test_email_uses_requested_language(request_login, mailoutbox):
    request_login(language="de")

    assert mailoutbox[0].subject == "Bei Hirelight anmelden"


@pytest.mark.parametrize("language", Language.values)
def test_every_language_translates_every_login_text(language):
    translations = load_translations()

    assert translations[language].keys() == translations["en"].keys()


def test_sixth_link_for_one_email_is_throttled(anonymous_client):
    responses = [
        anonymous_client.post(
            "/auth/link", {"email": "maya@example.com"}, REMOTE_ADDR=f"127.0.0.{index}"
        )
        for index in range(1, 7)
    ]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert 0 < responses[-1].json()["retryAfterSeconds"] <= 900


def test_links_from_one_address_are_throttled(anonymous_client, settings):
    settings.RATE_LIMITS = production_settings.RATE_LIMITS

    responses = [
        anonymous_client.post("/auth/link", {"email": f"user{index}@example.com"})
        for index in range(31)
    ]

    assert [response.status_code for response in responses] == [202] * 30 + [429]


@pytest.mark.parametrize("address", ["maya", "maya@example.com\nBcc: other@example.com", ""])
def test_invalid_email_names_the_field(anonymous_client, address):
    response = anonymous_client.post("/auth/link", {"email": address})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["email"]
