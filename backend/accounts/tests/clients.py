from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken


def build_api_client(user=None):
    """Return a client that sends JSON, with the bearer token of user if one is given."""
    client = APIClient()
    client.default_format = "json"
    if user:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {AccessToken.for_user(user)}")
    return client
