import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from boto3.exceptions import Boto3Error
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Exists, ForeignObjectRel, OuterRef, QuerySet

from accounts.models import User
from core.connections import release_database_connection
from core.errors import ApiError, ErrorCode
from files.models import StoredFile

logger = logging.getLogger(__name__)

STORAGE_ERRORS = (OSError, Boto3Error, BotoCoreError, ClientError)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except STORAGE_ERRORS as error:
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, "File storage failed") from error


def store_file(*, user: User, name: str, content_type: str, content: bytes) -> StoredFile:
    """Store content. Call this outside a transaction: a rollback would orphan the object."""
    file = StoredFile.objects.create(user=user, name=name, content_type=content_type)
    release_database_connection()
    try:
        with convert_storage_errors():
            default_storage.save(file.storage_path, ContentFile(content))
    except ApiError:
        release_files([file.id])
        raise
    return file


def get_file(*, user: User, file_id: UUID) -> StoredFile:
    return StoredFile.objects.get(id=file_id, user=user)


def read_file(file: StoredFile) -> bytes:
    release_database_connection()
    with convert_storage_errors(), default_storage.open(file.storage_path) as stream:
        return bytes(stream.read())


def release_files(file_ids: Iterable[UUID | None]) -> None:
    """After the current transaction commits, delete those files that no row refers to."""
    files = StoredFile.objects.filter(id__in=[file_id for file_id in file_ids if file_id])
    transaction.on_commit(lambda: delete_unreferenced_files(files), robust=True)


def delete_unreferenced_files(files: QuerySet[StoredFile]) -> None:
    """Delete those of files that no row refers to. A failed deletion keeps its row for a retry."""
    for file_id in filter_unreferenced(files).values_list("id", flat=True):
        try:
            delete_if_unreferenced(file_id)
        except STORAGE_ERRORS:
            logger.exception("Storage did not delete file_id=%s", file_id)


@transaction.atomic
def delete_if_unreferenced(file_id: UUID) -> None:
    # The lock blocks new references, so the check after it holds until the deletion commits.
    files = StoredFile.objects.filter(id=file_id)
    file = files.select_for_update().first()
    if file and filter_unreferenced(files).exists():
        default_storage.delete(file.storage_path)
        file.delete()


def filter_unreferenced(files: QuerySet[StoredFile]) -> QuerySet[StoredFile]:
    for relation in StoredFile._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel):
            referring_rows = relation.field.model._default_manager.filter(
                **{relation.field.name: OuterRef("id")}
            )
            files = files.filter(~Exists(referring_rows))
    return files
