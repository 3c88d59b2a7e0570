import io
import json
import tracemalloc
from pathlib import PurePosixPath
from zipfile import ZipFile

from asgiref.sync import async_to_sync

from cvs.tests.factories import CvFactory
from files.models import StoredFile
from files.services import store_file

MEBIBYTE = 1024**2


@async_to_sync
async def map_chunks(function, response):
    return [function(chunk) async for chunk in response]


def download_archive(client, **headers):
    chunks = map_chunks(bytes, client.get("/me/export", headers=headers))
    return ZipFile(io.BytesIO(b"".join(chunks)))


def test_export_holds_records_and_files(populated_account, api_client):
    archive = download_archive(api_client)

    records = json.loads(archive.read("data.json"))
    assert records["User"]["email"] == "maya@example.com"
    assert [application["company"] for application in records["Application"]] == ["Fernway"]
    assert {PurePosixPath(name).suffix for name in archive.namelist()} == {".json", ".docx", ".m4a"}


def test_export_holds_nothing_of_other_users(populated_account, other_api_client):
    archive = download_archive(other_api_client)

    records = json.loads(archive.read("data.json"))
    assert {name for name, rows in records.items() if rows} == {"User", "Entitlement"}
    assert archive.namelist() == ["data.json"]


def test_export_accepts_a_request_for_its_media_type(api_client):
    assert download_archive(api_client, accept="application/zip").namelist() == ["data.json"]


def test_export_omits_an_unfinished_upload(api_client, user):
    StoredFile.objects.create(user=user, name="cv.pdf", content_type="application/pdf")

    assert download_archive(api_client).namelist() == ["data.json"]


def test_export_is_not_held_in_memory(api_client, user):
    for _ in range(30):
        file = store_file(user=user, name="cv.pdf", content_type="", content=bytes(MEBIBYTE))
        CvFactory(user=user, source_file=file)
    api_client.get("/me")  # Imports the views before memory is traced.

    tracemalloc.start()
    archive_bytes = sum(map_chunks(len, api_client.get("/me/export")))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert archive_bytes > 30 * MEBIBYTE
    assert peak_bytes < 10 * MEBIBYTE
