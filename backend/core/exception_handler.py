"""Converts every expected exception to the API's one error shape."""

import logging
from collections.abc import Iterator
from typing import Any

from django import db
from django.core import exceptions as django_exceptions
from django.http import Http404
from psycopg.errors import ForeignKeyViolation
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response

from ai.errors import AiError, AiTimeoutError
from core.connections import replace_broken_connections
from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# The first matching type wins.
CODE_BY_EXCEPTION_TYPE: dict[type[Exception], ErrorCode] = {
    exceptions.ParseError: ErrorCode.VALIDATION_ERROR,
    django_exceptions.ValidationError: ErrorCode.VALIDATION_ERROR,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    Http404: ErrorCode.NOT_FOUND,
    exceptions.NotFound: ErrorCode.NOT_FOUND,
    django_exceptions.ObjectDoesNotExist: ErrorCode.NOT_FOUND,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.NotAcceptable: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    AiTimeoutError: ErrorCode.AI_TIMEOUT,
    AiError: ErrorCode.AI_UNAVAILABLE,
}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    if error.status >= 500:
        logger.warning("Request failed with code=%s", error.code, exc_info=exception)
    if isinstance(exception, db.OperationalError):
        replace_broken_connections()

    response = Response(error.body, status=error.status)
    if error.code == ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if error.code == ErrorCode.RATE_LIMITED:
        response["Retry-After"] = str(error.body["retry_after_seconds"])
    return response


def convert_exception(exception: Exception) -> ApiError | None:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        fields = dict(flatten_field_errors(exception.detail))
        return ApiError(ErrorCode.VALIDATION_ERROR, "The request has invalid fields", fields=fields)
    if isinstance(exception, exceptions.AuthenticationFailed):
        return ApiError(ErrorCode.NOT_AUTHENTICATED, "accessToken is invalid, expired or revoked")
    if isinstance(exception.__cause__, ForeignKeyViolation):
        return ApiError(ErrorCode.NOT_FOUND, "A referenced resource was deleted during the request")
    if isinstance(exception, db.OperationalError | db.InterfaceError | RedisError):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL or Redis is unreachable")
    for exception_type, code in CODE_BY_EXCEPTION_TYPE.items():
        if isinstance(exception, exception_type):
            return ApiError(code, str(exception))
    return None


def flatten_field_errors(detail: Any, path: str = "") -> Iterator[tuple[str, list[str]]]:
    """Yield (dotted field path, messages) for each leaf of DRF's nested error detail."""
    if isinstance(detail, list) and all(isinstance(message, str) for message in detail):
        yield path or "non_field_errors", detail
        return
    children = detail.items() if isinstance(detail, dict) else enumerate(detail)
    for key, child in children:
        yield from flatten_field_errors(child, f"{path}.{key}" if path else str(key))
