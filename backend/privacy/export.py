"""A copy of everything that is stored about one user."""

import json
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from django.apps import apps
from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import Model, QuerySet
from django.utils.text import get_valid_filename

from accounts.models import User
from accounts.serializers import UserSerializer
from core.media_types import camelize_keys
from files.models import StoredFile
from files.services import filter_unreferenced, read_file

ROWS_PER_FETCH = 100


def build_export_archive(*, user: User) -> IO[bytes]:
    """Return a temporary ZIP file of data.json and the user's uploaded CVs and recordings."""
    output = TemporaryFile()  # noqa: SIM115 (the caller closes it)
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        with archive.open("data.json", "w") as stream:
            write_records(user, stream)
        for file in list_referenced_files(user):
            name = get_valid_filename(f"{file.id}-{file.name}")
            archive.writestr(f"files/{name}", read_file(file), compress_type=ZIP_STORED)
    output.seek(0)
    return output


def write_records(user: User, stream: IO[bytes]) -> None:
    """Write a JSON object with an array for each model, without loading all of its rows."""
    stream.write(b'{\n"User": ' + encode_record(UserSerializer(user).data))
    for model in list_user_models():
        stream.write(f',\n"{model.__name__}": ['.encode())
        rows = model._default_manager.filter(user=user).values().iterator(ROWS_PER_FETCH)
        for index, row in enumerate(rows):
            stream.write((b", " if index else b"") + encode_record(row))
        stream.write(b"]")
    stream.write(b"\n}\n")


def encode_record(record: object) -> bytes:
    text = json.dumps(camelize_keys(record), cls=DjangoJSONEncoder, ensure_ascii=False, indent=2)
    return text.encode()


def list_referenced_files(user: User) -> QuerySet[StoredFile]:
    """An unreferenced row belongs to an unfinished upload or deletion, and may have no object."""
    files = StoredFile.objects.filter(user=user)
    return files.exclude(id__in=filter_unreferenced(files))


def list_user_models() -> list[type[Model]]:
    """Return every model with a `user` field, so that a new model is exported without a change."""
    return [
        model
        for model in apps.get_models()
        if any(field.name == "user" for field in model._meta.fields)
    ]
