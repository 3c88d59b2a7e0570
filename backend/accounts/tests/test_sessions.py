from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import LoginLink, LoginSession
from accounts.services.sessions import start_session
from accounts.tasks import delete_expired_logins


@pytest.fixture
def tokens(user):
    return start_session(user=user)


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", {"refreshToken": refresh_token})


def get_profile(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def test_expired_access_token_is_rejected(anonymous_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    response = get_profile(anonymous_client, tokens.access_token)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_refresh_issues_a_working_access_token(anonymous_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30))

    access_token = refresh_tokens(anonymous_client, tokens.refresh_token).json()["accessToken"]

    assert get_profile(anonymous_client, access_token).json()["email"] == "maya@example.com"


def test_refresh_can_be_repeated_after_a_lost_response(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens.refresh_token)

    assert refresh_tokens(anonymous_client, tokens.refresh_token).status_code == 200


def test_access_token_is_not_a_refresh_token(anonymous_client, tokens):
    assert refresh_tokens(anonymous_client, tokens.access_token).status_code == 401


def test_logout_revokes_earlier_refresh_tokens_of_the_session(anonymous_client, tokens):
    latest_token = refresh_tokens(anonymous_client, tokens.refresh_token).json()["refreshToken"]

    anonymous_client.post("/auth/logout", {"refreshToken": latest_token})

    assert refresh_tokens(anonymous_client, tokens.refresh_token).status_code == 401


def test_logout_keeps_other_devices_signed_in(anonymous_client, user, tokens):
    other_device_tokens = start_session(user=user)

    anonymous_client.post("/auth/logout", {"refreshToken": tokens.refresh_token})

    assert refresh_tokens(anonymous_client, other_device_tokens.refresh_token).status_code == 200


def test_cleanup_deletes_only_expired_logins(request_login, tokens, time_machine):
    request_login()
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    delete_expired_logins()

    assert (LoginLink.objects.count(), LoginSession.objects.count()) == (0, 1)
