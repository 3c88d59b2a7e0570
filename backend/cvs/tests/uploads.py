import uuid

from django.core.files.uploadedfile import SimpleUploadedFile


def upload_file(client, content, name="cv.docx"):
    return client.post("/files", {"file": SimpleUploadedFile(name, content)}, format="multipart")


def start_import(client, content, name="cv.docx", **fields):
    file_key = upload_file(client, content, name).json()["fileKey"]
    return client.post("/cvs", {"id": uuid.uuid4(), "fileKey": file_key, **fields})


def import_cv(client, content, name="cv.docx"):
    """Return the CV after its task has run. The test must use django_db(transaction=True)."""
    cv_id = start_import(client, content, name).json()["id"]
    return client.get(f"/cvs/{cv_id}").json()
