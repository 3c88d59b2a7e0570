from unittest.mock import patch

import pytest
from redis import Redis, RedisError

from ats.language import SUPPORTED_LANGUAGES
from core.choices import Language


def test_health_succeeds_when_services_respond(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_fails_when_redis_is_unreachable(anonymous_client):
    with patch.object(Redis, "ping", side_effect=RedisError):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("method", "path", "content_type", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", "application/json", 404, "not_found"),
        ("PUT", "/me", "application/json", 405, "method_not_allowed"),
        ("PATCH", "/me", "application/json", 400, "validation_error"),
        ("PATCH", "/me", "text/plain", 415, "unsupported_media_type"),
    ],
)
def test_framework_errors_use_the_api_error_shape(
    api_client, method, path, content_type, expected_status, expected_code
):
    response = api_client.generic(method, path, "{", content_type=content_type)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


@pytest.mark.parametrize(
    ("body", "content_type"),
    [
        pytest.param("[" * 100_000, "application/json", id="deep nesting"),
        pytest.param(r'{"language": "\ud800"}', "application/json", id="lone surrogate"),
        pytest.param("{", "application/json; charset=zlib", id="binary codec"),
    ],
)
def test_unusable_json_is_a_validation_error(api_client, body, content_type):
    response = api_client.generic("PATCH", "/me", body, content_type=content_type)

    assert response.json()["code"] == "validation_error"


def test_interface_languages_equal_the_document_languages():
    assert tuple(Language.values) == SUPPORTED_LANGUAGES


def test_invalid_access_token_message_names_the_cause(client):
    response = client.get("/me", headers={"Authorization": "Bearer invalid"})

    assert response.json() == {
        "code": "not_authenticated",
        "message": "accessToken is invalid, expired or revoked",
    }
