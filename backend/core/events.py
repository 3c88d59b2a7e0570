"""Sends events to a user's WebSockets. Delivery is best effort; clients also poll."""

from typing import Any, Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_status(
    *, user_id: UUID, resource_type: Literal["cv", "interview"], resource_id: UUID, status: str
) -> None:
    payload = {"type": resource_type, "id": str(resource_id), "status": str(status)}
    send_on_commit(user_id, {"type": "forward_event", "payload": payload})


def close_user_sockets(*, user_id: UUID) -> None:
    send_on_commit(user_id, {"type": "revoke_access"})


def send_on_commit(user_id: UUID, message: dict[str, Any]) -> None:
    group_send = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
    transaction.on_commit(lambda: group_send(get_group_name(user_id), message), robust=True)
