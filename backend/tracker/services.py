"""Applies edits that may arrive late, twice or out of order. The last edit of a field wins."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Prefetch, QuerySet
from django.utils import timezone

from accounts.models import OwnedModel, User
from accounts.ownership import build_not_found_error, find_owned, get_owned
from core.errors import ApiError, ErrorCode
from cover_letters.models import CoverLetter
from cvs.models import CvDocument, JobDescription
from tracker.models import Application, DeletedApplication

LINKED_MODEL_BY_FIELD: dict[str, type[OwnedModel]] = {
    "cv_id": CvDocument,
    "cover_letter_id": CoverLetter,
    "job_description_id": JobDescription,
}


def list_applications(*, user: User) -> QuerySet[Application]:
    # Without to_attr, Django builds a QuerySet for each application.
    prefetch = Prefetch("stage_changes", to_attr="prefetched_stage_changes")
    return Application.objects.filter(user=user).prefetch_related(prefetch)  # type: ignore[no-redef]


def get_application(*, user: User, application_id: UUID) -> Application:
    return get_owned(list_applications(user=user), user=user, resource_id=application_id)


@transaction.atomic
def create_application(
    *, user: User, application_id: UUID, edited_at: datetime, **values: Any
) -> Application:
    values = resolve_links(user, values)
    application, is_created = Application.objects.get_or_create(
        id=application_id, defaults={"user": user, **values}
    )
    # Checked after the insert, so that it also sees a deletion that committed just before it.
    if DeletedApplication.objects.filter(id=application_id).exists():
        raise ApiError(ErrorCode.NOT_FOUND, f"The application with id={application_id} was deleted")
    if is_created:
        apply_edit(application, values, edited_at)
    return get_application(user=user, application_id=application_id)


@transaction.atomic
def update_application(
    *, user: User, application_id: UUID, edited_at: datetime, **values: Any
) -> Application:
    application = get_owned(
        Application.objects.select_for_update(), user=user, resource_id=application_id
    )
    apply_edit(application, resolve_links(user, values), edited_at)
    return get_application(user=user, application_id=application_id)


@transaction.atomic
def delete_application(*, user: User, application_id: UUID) -> None:
    applications = Application.objects.select_for_update()
    if application := find_owned(applications, user=user, resource_id=application_id):
        application.delete()
        DeletedApplication.objects.create(id=application_id, user=user)
    elif not DeletedApplication.objects.filter(id=application_id, user=user).exists():
        raise build_not_found_error(applications, application_id)


def apply_edit(application: Application, values: dict[str, Any], edited_at: datetime) -> None:
    # A device with a fast clock must not outrank the edits that follow its own.
    edited_at = min(edited_at, timezone.now())
    timestamp = edited_at.timestamp()
    for name, value in values.items():
        if timestamp >= application.edit_timestamps.get(name, timestamp):
            setattr(application, name, value)
            application.edit_timestamps[name] = timestamp
    application.save()
    if "stage" in values:
        application.stage_changes.create(
            user_id=application.user_id, stage=values["stage"], changed_at=edited_at
        )


def resolve_links(user: User, values: dict[str, Any]) -> dict[str, Any]:
    """Return values with None for each linked document that was deleted since the edit."""
    deleted_links = {
        name: None
        for name, model in LINKED_MODEL_BY_FIELD.items()
        if values.get(name)
        and not find_owned(model._default_manager.only("user"), user=user, resource_id=values[name])
    }
    return values | deleted_links
