import logging
import time
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication

from core.events import get_group_name
from core.log_format import assign_request_id

logger = logging.getLogger(__name__)

UNAUTHENTICATED_CLOSE_CODE = 4401


@database_sync_to_async
def authenticate_header(header: bytes) -> tuple[UUID, int]:
    """Return the user id and the expiry timestamp of the bearer token in header."""
    authentication = JWTAuthentication()
    token = authentication.get_validated_token(authentication.get_raw_token(header) or b"")
    return authentication.get_user(token).pk, token["exp"]


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Forwards core.events messages to one client while its access token is valid."""

    async def connect(self) -> None:
        assign_request_id()
        header = dict(self.scope["headers"]).get(b"authorization", b"")
        try:
            user_id, self.expiry_timestamp = await authenticate_header(header)
        except AuthenticationFailed:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        group_name = get_group_name(user_id)
        self.groups = [group_name]  # The base class leaves these groups on disconnect.
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.accept()
        logger.info("WebSocket /events opened")

    async def disconnect(self, code: int) -> None:
        logger.info("WebSocket /events closed with code=%s", code)

    async def receive(self, *args: Any, **kwargs: Any) -> None:
        """Ignore client messages: the socket is one-way."""

    async def forward_event(self, message: dict[str, Any]) -> None:
        if time.time() < self.expiry_timestamp:
            await self.send_json(message["payload"])
        else:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def revoke_access(self, message: dict[str, Any]) -> None:
        await self.close(UNAUTHENTICATED_CLOSE_CODE)
