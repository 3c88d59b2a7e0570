import pytest


@pytest.mark.parametrize("path", ["/cvs", "/me/export", "/login"])
def test_response_forbids_caching(api_client, path):
    assert api_client.get(path)["Cache-Control"] == "no-store"
