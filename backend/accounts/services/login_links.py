"""One-time login links and their short codes."""

import secrets
from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac

from accounts.models import LoginLink, User
from accounts.services.login_email import send_login_email
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit, refund_rate_limit

LINK_LIFETIME = timedelta(minutes=15)
CODE_LENGTH = 6
MAX_CODE_ATTEMPTS = 5
EMAIL_RATE_SCOPES = ("login_link_by_email", "login_link_by_email_daily")


def send_login_link(*, email: str, language: str) -> None:
    """An unsent link is neither stored nor counted, so retries in an outage lock nobody out."""
    for scope in EMAIL_RATE_SCOPES:
        enforce_rate_limit(scope=scope, identity=email)
    token = secrets.token_urlsafe(32)
    code = get_random_string(CODE_LENGTH, allowed_chars="0123456789")
    try:
        send_login_email(email=email, language=language, token=token, code=code)
    except ApiError:
        for scope in EMAIL_RATE_SCOPES:
            refund_rate_limit(scope=scope, identity=email)
        raise
    LoginLink.objects.create(
        email=email,
        language=language,
        token_hash=hash_secret(token),
        code_hash=hash_secret(code),
        expires_at=timezone.now() + LINK_LIFETIME,
    )


def verify_login_token(*, token: str) -> tuple[User, bool]:
    """Consume the link with this token. Return its user, and whether the user was created."""
    link = filter_unexpired_links().filter(token_hash=hash_secret(token)).first()
    if link is None:
        raise ApiError(ErrorCode.LINK_EXPIRED, "token is unknown, used or expired")
    return consume_link(link)


def verify_login_code(*, email: str, code: str) -> tuple[User, bool]:
    """Consume the link with this code. Return its user, and whether the user was created."""
    links = record_code_attempt(email)
    if not links:
        raise ApiError(ErrorCode.LINK_EXPIRED, "email has no unexpired code with attempts left")
    for link in links:
        if constant_time_compare(link.code_hash, hash_secret(code)):
            return consume_link(link)
    raise ApiError(ErrorCode.INVALID_CODE, "code does not match")


@transaction.atomic
def record_code_attempt(email: str) -> list[LoginLink]:
    """Charge one attempt to each link of email that has one left, and return those links."""
    candidates = filter_unexpired_links().filter(
        email=email, code_attempt_count__lt=MAX_CODE_ATTEMPTS
    )
    links = list(candidates.order_by("id").select_for_update())
    LoginLink.objects.filter(id__in=[link.id for link in links]).update(
        code_attempt_count=F("code_attempt_count") + 1
    )
    return links


@transaction.atomic
def consume_link(link: LoginLink) -> tuple[User, bool]:
    # Of several concurrent requests, only one deletes the row.
    deleted_count, _ = LoginLink.objects.filter(id=link.id).delete()
    if deleted_count == 0:
        raise ApiError(ErrorCode.LINK_EXPIRED, "The link was used by a concurrent request")
    return User.objects.get_or_create(
        email=link.email, defaults={"language": link.language, "password": make_password(None)}
    )


def filter_unexpired_links() -> QuerySet[LoginLink]:
    return LoginLink.objects.filter(expires_at__gt=timezone.now())


def hash_secret(secret: str) -> str:
    """Hash with SECRET_KEY, so that a database copy is not enough to enumerate a short code."""
    return salted_hmac("accounts.login_link", secret, algorithm="sha256").hexdigest()
