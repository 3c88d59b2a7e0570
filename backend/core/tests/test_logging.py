import pytest

from core.log_format import RedactingFormatter, RequestIdFilter


def test_request_log_carries_the_request_id(client, caplog):
    caplog.handler.addFilter(RequestIdFilter())

    response = client.get("/plans")

    assert [record.request_id for record in caplog.records] == [response["X-Request-Id"]]


def test_request_log_omits_the_query_string(client, caplog):
    client.get("/login", {"token": "secret-token"})

    assert "GET /login status=200" in caplog.text
    assert "secret-token" not in caplog.text


def test_exception_log_omits_the_exception_message():
    cv_text = "Maya Lindqvist"
    with pytest.raises(ValueError, match=cv_text) as error:
        int(cv_text)

    output = RedactingFormatter().formatException((error.type, error.value, error.tb))

    assert "builtins.ValueError" in output
    assert cv_text not in output
