from unittest.mock import AsyncMock

import httpx
import pytest
from django.core.asgi import get_asgi_application

from core.body_limit import BodyLimitMiddleware


async def post_chunks(content_type, mebibyte_count):
    async def generate_chunks():
        for _ in range(mebibyte_count):
            yield bytes(1024**2)

    transport = httpx.ASGITransport(BodyLimitMiddleware(get_asgi_application()))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        return await client.post(
            "/files", content=generate_chunks(), headers={"Content-Type": content_type}
        )


@pytest.mark.parametrize(
    ("content_type", "mebibyte_count", "expected_code"),
    [
        ("application/json", 1, "not_authenticated"),
        ("application/json", 2, "request_too_large"),
        ("multipart/form-data; boundary=x", 6, "not_authenticated"),
        ("multipart/form-data; boundary=x", 7, "file_too_large"),
    ],
)
async def test_only_a_body_within_the_limit_reaches_the_view(
    content_type, mebibyte_count, expected_code
):
    response = await post_chunks(content_type, mebibyte_count)

    assert response.json()["code"] == expected_code


async def test_no_part_of_a_body_with_an_oversized_length_reaches_django():
    application = AsyncMock()
    transport = httpx.ASGITransport(BodyLimitMiddleware(application))

    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.post("http://localhost/matches", content=bytes(2 * 1024**2))

    assert response.status_code == 413
    application.assert_not_called()
