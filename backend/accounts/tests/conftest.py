import re

import pytest


@pytest.fixture
def request_login(anonymous_client, mailoutbox):
    """Return a function that requests a login e-mail and returns its URL, token and code."""

    def request(email="maya@example.com", **fields):
        anonymous_client.post("/auth/link", {"email": email, **fields})
        pattern = r"(?P<url>http\S+token=(?P<token>\S+)).*\n(?P<code>\d{6})\n"
        return re.search(pattern, mailoutbox[-1].body, re.DOTALL).groupdict()

    return request
