"""The one error type that services raise, and the codes that the app translates."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    VALIDATION_ERROR = auto()
    NOT_AUTHENTICATED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    LINK_EXPIRED = auto()
    INVALID_CODE = auto()
    EMAIL_UNAVAILABLE = auto()

    ENTITLEMENT_REQUIRED = auto()
    LIMIT_REACHED = auto()
    INVALID_RECEIPT = auto()
    RECEIPT_IN_USE = auto()
    TRIAL_ALREADY_USED = auto()

    FILE_TOO_LARGE = auto()
    EMPTY_FILE = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    LEGACY_DOC_FILE = auto()
    ENCRYPTED_FILE = auto()
    CORRUPT_FILE = auto()
    NO_TEXT_LAYER = auto()
    TOO_MANY_PAGES = auto()
    TOO_MUCH_TEXT = auto()
    PROCESSING_FAILED = auto()
    STORAGE_UNAVAILABLE = auto()

    CV_NOT_READY = auto()
    EDIT_CONFLICT = auto()
    LINE_CHANGED = auto()
    NO_KEYWORDS = auto()

    AI_TIMEOUT = auto()
    AI_UNAVAILABLE = auto()

    NO_SPEECH = auto()
    INVALID_AUDIO = auto()
    AUDIO_TOO_LONG = auto()
    TOO_MANY_ATTEMPTS = auto()
    INTERVIEW_ENDED = auto()
    QUESTION_CHANGED = auto()


UNPROCESSABLE_STATUS = 422

STATUS_BY_CODE = {
    ErrorCode.VALIDATION_ERROR: 400,
    ErrorCode.LINK_EXPIRED: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.INVALID_RECEIPT: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.ENTITLEMENT_REQUIRED: 402,
    ErrorCode.LIMIT_REACHED: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.RECEIPT_IN_USE: 409,
    ErrorCode.TRIAL_ALREADY_USED: 409,
    ErrorCode.CV_NOT_READY: 409,
    ErrorCode.EDIT_CONFLICT: 409,
    ErrorCode.LINE_CHANGED: 409,
    ErrorCode.TOO_MANY_ATTEMPTS: 409,
    ErrorCode.INTERVIEW_ENDED: 409,
    ErrorCode.QUESTION_CHANGED: 409,
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.EMAIL_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
    ErrorCode.AI_UNAVAILABLE: 503,
    ErrorCode.AI_TIMEOUT: 504,
}


class ApiError(Exception):
    """A refused request. `details` are the optional fields of core.serializers.ErrorSerializer."""

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.status = STATUS_BY_CODE.get(code, UNPROCESSABLE_STATUS)
        self.body = {"code": code, "message": message, **details}
