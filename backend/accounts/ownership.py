"""Lookups that treat another user's resource as missing."""

from typing import TypeVar, cast
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.request import Request

from accounts.models import OwnedModel, User
from core.errors import ApiError, ErrorCode

ResourceT = TypeVar("ResourceT", bound=OwnedModel)


def get_request_user(request: Request) -> User:
    """Return the user of a request that passed the IsAuthenticated permission."""
    return cast(User, request.user)


def get_owned(queryset: QuerySet[ResourceT], *, user: User, resource_id: UUID) -> ResourceT:
    resource = queryset.filter(pk=resource_id, user=user).first()
    if resource is None:
        raise build_not_found_error(queryset, resource_id)
    return resource


def find_owned(queryset: QuerySet[ResourceT], *, user: User, resource_id: UUID) -> ResourceT | None:
    """Return the resource stored under a client-generated id, or None if the id is unused."""
    resource = queryset.filter(pk=resource_id).first()
    if resource is not None and resource.user_id != user.id:
        raise build_not_found_error(queryset, resource_id)
    return resource


def build_not_found_error(queryset: QuerySet[ResourceT], resource_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"No {queryset.model.__name__} has id={resource_id}")
