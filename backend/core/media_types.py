"""Parsing, rendering and negotiation for an API whose only structured format is UTF-8 JSON."""

import re
from functools import lru_cache
from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel, underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import JSONParser
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request

# The group consumes an escaped backslash, so that the text after it is not read as an escape.
NUL_ESCAPE_PATTERN = re.compile(rb"(\\\\)|\\u0000")


class CamelCaseJsonParser(JSONParser):
    def parse(self, stream: IO[Any], media_type: Any = None, parser_context: Any = None) -> Any:
        # Text copied from a PDF can hold NUL, which users cannot see and PostgreSQL rejects.
        body = NUL_ESCAPE_PATTERN.sub(rb"\1", stream.read())
        # parser_context is omitted because it holds the client's charset, which can be any codec.
        try:
            return underscoreize(super().parse(BytesIO(body)))
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply") from error


class CamelCaseJsonRenderer(JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(camelize_keys(data), *args, **kwargs)


class IgnoreAcceptNegotiation(DefaultContentNegotiation):
    """Each route has one response type; DRF would refuse `Accept: application/zip` on a file."""

    def select_renderer(self, request: Request, renderers: Any, format_suffix: Any = None) -> Any:
        return renderers[0], renderers[0].media_type


def camelize_keys(data: Any) -> Any:
    """Faster than the library's camelize, which runs a regex on each key of each row."""
    if isinstance(data, dict):
        return {camelize_key(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, (list, tuple)):
        return [camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, key))
