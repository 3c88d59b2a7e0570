def test_language_choice_is_stored(api_client):
    api_client.patch("/me", {"language": "ar", "hasChosenLanguage": True})

    profile = api_client.get("/me").json()
    assert (profile["language"], profile["hasChosenLanguage"]) == ("ar", True)


def test_unsupported_language_is_rejected(api_client):
    assert api_client.patch("/me", {"language": "xx"}).status_code == 400


def test_email_cannot_be_changed(api_client):
    response = api_client.patch("/me", {"email": "other@example.com"})

    assert response.json()["email"] == "maya@example.com"
