import logging
from unittest.mock import patch

import pytest

from core.log_format import RedactingFormatter, RequestIdFilter
from cvs.tasks import recover_overdue_cvs

CV_TEXT = "Maya Lindqvist"


def test_request_log_carries_the_request_id(client, caplog):
    caplog.handler.addFilter(RequestIdFilter())

    response = client.get("/plans")

    assert [record.request_id for record in caplog.records] == [response["X-Request-Id"]]


def test_request_log_omits_the_query_string(client, caplog):
    client.get("/login", {"token": "secret-token"})

    assert "GET /login status=200" in caplog.text
    assert "secret-token" not in caplog.text


def test_exception_log_omits_the_exception_message():
    with pytest.raises(ValueError, match=CV_TEXT) as error:
        int(CV_TEXT)

    output = RedactingFormatter().formatException((error.type, error.value, error.tb))

    assert "builtins.ValueError" in output
    assert CV_TEXT not in output


def test_exception_in_a_log_argument_is_reduced_to_its_type(caplog):
    logging.getLogger("library").error("Handler raised %s", ValueError(CV_TEXT))

    assert RedactingFormatter().format(caplog.records[0]) == "Handler raised builtins.ValueError"


def test_task_failure_log_omits_the_exception_message(caplog):
    with patch("cvs.tasks.retry_or_fail_cvs", side_effect=ValueError(CV_TEXT)):
        recover_overdue_cvs.apply(throw=False)

    output = "".join(map(RedactingFormatter().format, caplog.records))

    assert "builtins.ValueError" in output
    assert CV_TEXT not in output
