import io
import json
from pathlib import PurePosixPath
from zipfile import ZipFile


def download_archive(client):
    return ZipFile(io.BytesIO(client.get("/me/export").content))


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
