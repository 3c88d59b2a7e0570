"""The login e-mail, and the translated text that it shares with the login page."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

from core.choices import Language
from core.errors import ApiError, ErrorCode

TRANSLATIONS_PATH = Path(__file__).parent.parent / "translations.toml"


@cache
def load_translations() -> dict[str, dict[str, str]]:
    return tomllib.loads(TRANSLATIONS_PATH.read_text(encoding="utf-8"))


def build_template_context(language: str) -> dict[str, Any]:
    return {
        "language": language,
        "direction": "rtl" if language == Language.ARABIC else "ltr",
        "text": load_translations()[language],
    }


def send_login_email(*, email: str, language: str, token: str, code: str) -> None:
    query = urlencode({"language": language, "token": token})
    context = build_template_context(language)
    context |= {"login_url": f"{settings.PUBLIC_URL}/login?{query}", "code": code}
    try:
        send_mail(
            subject=context["text"]["title"],
            message=render_to_string("accounts/login_email.txt", context),
            html_message=render_to_string("accounts/login_email.html", context),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:  # Includes smtplib.SMTPException.
        raise ApiError(
            ErrorCode.EMAIL_UNAVAILABLE, "The SMTP server did not accept the message"
        ) from error
    except ValueError as error:  # EmailValidator accepts some domains that IDNA cannot encode.
        message = "Not an address that SMTP can encode."
        raise ApiError(ErrorCode.VALIDATION_ERROR, message, fields={"email": [message]}) from error
