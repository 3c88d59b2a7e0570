import httpx

from dev.smtp_server import read_login_token, run_smtp_server
from reliability.client import ScenarioClient
from reliability.deployment import Deployment


def post_login_link(client: ScenarioClient) -> httpx.Response:
    return client.post_resource("/auth/link", email=client.tokens["user"]["email"])


def sign_in_by_email(deployment: Deployment, client: ScenarioClient) -> list[str]:
    """Sign in with a link sent by SMTP. Return the login, access and refresh tokens."""
    with run_smtp_server(deployment.smtp_port) as messages:
        post_login_link(client).raise_for_status()
    token = read_login_token(messages[0])
    client.send_request("GET", "/login", params={"token": token})
    session = client.create_resource("/auth/verify", token=token)
    return [token, session["accessToken"], session["refreshToken"]]
