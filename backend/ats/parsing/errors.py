from enum import StrEnum


class DocumentErrorCode(StrEnum):
    NO_TEXT_LAYER = "no_text_layer"
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"
    LEGACY_DOC_FILE = "legacy_doc_file"
    EMPTY_FILE = "empty_file"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MUCH_TEXT = "too_much_text"
    ENCRYPTED_FILE = "encrypted_file"
    CORRUPT_FILE = "corrupt_file"


class DocumentError(Exception):
    """The file cannot be read as a CV. params holds the values for the user's message."""

    def __init__(self, code: DocumentErrorCode, params: dict[str, int] | None = None) -> None:
        self.code = code
        self.params = params or {}
        super().__init__(code, self.params)
