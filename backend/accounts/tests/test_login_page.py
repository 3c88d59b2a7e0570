import pytest


def test_page_button_opens_the_app(client, request_login):
    login = request_login()

    response = client.get(login["url"])

    assert f'href="hirelight://verify?token={login["token"]}"' in response.text


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_loading_the_page_does_not_consume_the_token(anonymous_client, request_login, method):
    login = request_login()

    anonymous_client.generic(method, login["url"])

    assert anonymous_client.post("/auth/verify", {"token": login["token"]}).status_code == 200


def test_arabic_page_is_right_to_left(client):
    response = client.get("/login", {"language": "ar", "token": "abc"})

    assert '<html lang="ar" dir="rtl">' in response.text


def test_page_escapes_query_parameters(client):
    response = client.get("/login", {"language": "<script>", "token": '"><script>'})

    assert "<script>" not in response.text
