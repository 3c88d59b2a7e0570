"""Parsing and negotiation for an API whose only structured format is UTF-8 JSON."""

from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import JSONParser
from rest_framework.request import Request


class CamelCaseJsonParser(JSONParser):
    def parse(self, stream: IO[Any], media_type: Any = None, parser_context: Any = None) -> Any:
        # parser_context is omitted because it holds the client's charset, which can be any codec.
        try:
            return underscoreize(super().parse(stream))
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply") from error


class IgnoreAcceptNegotiation(DefaultContentNegotiation):
    """Each route has one response type; DRF would refuse `Accept: application/zip` on a file."""

    def select_renderer(self, request: Request, renderers: Any, format_suffix: Any = None) -> Any:
        return renderers[0], renderers[0].media_type
