import uuid
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from config.urls import websocket_urlpatterns
from core.events import publish_status

pytestmark = pytest.mark.django_db(transaction=True)

CV_ID = uuid.UUID(int=1)


def build_socket(token, path="/events"):
    headers = [(b"authorization", f"Bearer {token}".encode())]
    return WebsocketCommunicator(URLRouter(websocket_urlpatterns), path, headers)


@database_sync_to_async
def publish_cv_status(user, status):
    publish_status(user_id=user.id, resource_type="cv", resource_id=CV_ID, status=status)


@pytest.fixture
async def socket(user):
    socket = build_socket(AccessToken.for_user(user))
    await socket.connect(timeout=10)
    yield socket
    await socket.disconnect()


async def test_socket_receives_status_changes(socket, user):
    await publish_cv_status(user, "ready")

    assert await socket.receive_json_from(timeout=10) == {
        "type": "cv",
        "id": str(CV_ID),
        "status": "ready",
    }


async def test_socket_does_not_receive_events_of_other_users(socket, user, other_user):
    await publish_cv_status(other_user, "failed")
    await publish_cv_status(user, "ready")

    assert (await socket.receive_json_from(timeout=10))["status"] == "ready"


async def test_invalid_token_is_refused():
    assert await build_socket("invalid").connect(timeout=10) == (False, 4401)


async def test_unknown_path_is_refused(user):
    socket = build_socket(AccessToken.for_user(user), "/unknown")

    assert await socket.connect(timeout=10) == (False, 1000)


async def test_socket_closes_once_its_token_has_expired(socket, user, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    await publish_cv_status(user, "ready")

    assert await socket.receive_output(timeout=10) == {"type": "websocket.close", "code": 4401}


async def test_deleting_the_account_closes_its_sockets(socket, api_client):
    await database_sync_to_async(api_client.delete)("/me")

    assert await socket.receive_output(timeout=10) == {"type": "websocket.close", "code": 4401}
