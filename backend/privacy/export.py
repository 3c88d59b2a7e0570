"""A copy of everything that is stored about one user."""

import io
import json
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from django.apps import apps
from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import Model
from django.utils.text import get_valid_filename
from djangorestframework_camel_case.util import camelize

from accounts.models import User
from accounts.serializers import UserSerializer
from files.models import StoredFile
from files.services import read_file


def build_export_archive(*, user: User) -> bytes:
    """Return a ZIP archive of data.json and the user's uploaded CVs and recordings."""
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        text = json.dumps(
            camelize(collect_records(user)), cls=DjangoJSONEncoder, ensure_ascii=False, indent=2
        )
        archive.writestr("data.json", text, compress_type=ZIP_DEFLATED)
        for file in StoredFile.objects.filter(user=user):
            archive.writestr(
                f"files/{get_valid_filename(f'{file.id}-{file.name}')}", read_file(file)
            )
    return buffer.getvalue()


def collect_records(user: User) -> dict[str, Any]:
    records: dict[str, Any] = {"User": UserSerializer(user).data}
    for model in list_user_models():
        records[model.__name__] = list(model._default_manager.filter(user=user).values())
    return records


def list_user_models() -> list[type[Model]]:
    """Return every model with a `user` field, so that a new model is exported without a change."""
    return [
        model
        for model in apps.get_models()
        if any(field.name == "user" for field in model._meta.fields)
    ]
