"""Accepts a CV file and queues its processing."""

import re
import unicodedata
from urllib.parse import unquote
from uuid import UUID

from accounts.models import User
from accounts.ownership import find_owned, get_owned
from ats.parsing import DocumentError, FileType, detect_file_type
from billing.services.usage import check_usage
from core.choices import Counter
from core.errors import ApiError, ErrorCode
from cvs.models import MAX_TITLE_LENGTH, CvDocument, CvStatus
from cvs.services.processing import calculate_attempt_deadline, enqueue_processing
from files.models import StoredFile
from files.services import get_file, store_file

MAX_UPLOAD_BYTES = 5 * 1024**2
DEFAULT_TITLE = "CV"
EXTENSION_PATTERN = re.compile(r"(?:\.(?:pdf|docx?))+$", re.IGNORECASE)
# Django truncates a name to 255 characters, which can split the last escape before the extension.
PARTIAL_ESCAPE_PATTERN = re.compile(r"%[0-9A-F]?(?=\.\w+$)")

CONTENT_TYPE_BY_FILE_TYPE = {
    FileType.PDF: "application/pdf",
    FileType.DOCX: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
}
FILE_TYPE_BY_CONTENT_TYPE = {value: key for key, value in CONTENT_TYPE_BY_FILE_TYPE.items()}


def store_cv_file(*, user: User, file_name: str, content: bytes) -> StoredFile:
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(
            ErrorCode.FILE_TOO_LARGE,
            f"size={len(content)} exceeds MAX_UPLOAD_BYTES={MAX_UPLOAD_BYTES}",
        )
    try:
        file_type = detect_file_type(content)
    except DocumentError as error:
        message = f"file cannot be read as a PDF or DOCX: code={error.code}"
        raise ApiError(ErrorCode(error.code), message, params=error.params) from error
    return store_file(
        user=user,
        name=decode_file_name(file_name),
        content_type=CONTENT_TYPE_BY_FILE_TYPE[file_type],
        content=content,
    )


def decode_file_name(file_name: str) -> str:
    """React Native percent-encodes the file name of a multipart part."""
    name = unquote(PARTIAL_ESCAPE_PATTERN.sub("", file_name), errors="ignore")
    return "".join(char for char in name if unicodedata.category(char) != "Cc")


def create_cv(*, user: User, cv_id: UUID, file_key: UUID, title: str = "") -> CvDocument:
    """Create a pending CV. It counts as one ATS score only when its processing succeeds."""
    if existing := find_owned(CvDocument.objects.all(), user=user, resource_id=cv_id):
        return existing
    file = get_file(user=user, file_id=file_key)
    if file.content_type not in FILE_TYPE_BY_CONTENT_TYPE:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, f"fileKey={file_key} is not a PDF or DOCX")
    check_usage(user=user, counter=Counter.ATS_SCORES)

    cv, is_created = CvDocument.objects.get_or_create(
        id=cv_id,
        defaults={
            "user": user,
            "title": title or derive_title(file.name),
            "source_file": file,
            "source_type": FILE_TYPE_BY_CONTENT_TYPE[file.content_type],
            "status": CvStatus.PARSING,
            "attempt_deadline": calculate_attempt_deadline(),
        },
    )
    if is_created:
        enqueue_processing(cv)
    return get_owned(CvDocument.objects.all(), user=user, resource_id=cv_id)


def derive_title(file_name: str) -> str:
    stem = unicodedata.normalize("NFC", EXTENSION_PATTERN.sub("", file_name))
    return " ".join(stem.replace("_", " ").split())[:MAX_TITLE_LENGTH] or DEFAULT_TITLE
