"""Provider failures. Their messages never contain request or reply text."""


class AiError(Exception):
    """A provider call produced no usable result. The caller may retry."""


class AiTimeoutError(AiError):
    """The deadline expired before the reply was complete."""


class AiUnavailableError(AiError):
    """The provider was unreachable, or its reply was an error, a refusal, truncated or invalid."""
