"""Access tokens and revocable refresh tokens."""

from contextlib import suppress
from dataclasses import dataclass
from typing import Any

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import LoginSession, User
from core.errors import ApiError, ErrorCode

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def start_session(*, user: User) -> TokenPair:
    session = LoginSession.objects.create(
        user=user, expires_at=timezone.now() + RefreshToken.lifetime
    )
    return issue_tokens(session)


def refresh_session(*, refresh_token: str) -> TokenPair:
    """Extend the session. refresh_token stays valid, so a lost response signs nobody out."""
    session = find_session(refresh_token)
    if session is None:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "refreshToken is invalid, expired or revoked")
    LoginSession.objects.filter(id=session.id).update(
        expires_at=timezone.now() + RefreshToken.lifetime
    )
    return issue_tokens(session)


def end_session(*, refresh_token: str) -> None:
    if session := find_session(refresh_token):
        session.delete()


def find_session(refresh_token: Any) -> LoginSession | None:
    # refresh_token is a str; simplejwt annotates the encoded token with the wrong type.
    with suppress(TokenError):
        session_id = RefreshToken(refresh_token)[SESSION_ID_CLAIM]
        sessions = LoginSession.objects.select_related("user")
        return sessions.filter(id=session_id, user__is_active=True).first()
    return None


def issue_tokens(session: LoginSession) -> TokenPair:
    token = RefreshToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(access_token=str(token.access_token), refresh_token=str(token))
