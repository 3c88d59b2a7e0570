"""Provider responses that every caller must treat as ai_unavailable."""

from dev.mock_provider import MockResponse, build_chat_response


def build_failures(valid_reply):
    return {
        "rate_limit": MockResponse(status=429),
        "server_error": MockResponse(status=503),
        "rejected_key": MockResponse(status=401),
        "disconnect": MockResponse(is_disconnect=True),
        "html_body": MockResponse(body="<html>Bad gateway</html>"),
        "no_choices": MockResponse(body='{"choices": []}'),
        "refusal": build_chat_response(None, refusal="I cannot help with that."),
        "truncated": build_chat_response(valid_reply, finish_reason="length"),
        "filtered": build_chat_response(valid_reply, finish_reason="content_filter"),
        "not_json": build_chat_response("Here you go!"),
        "wrong_fields": build_chat_response({"unexpected": "field"}),
    }
