"""Error responses in the OpenAPI document."""

from typing import Any

from core.serializers import ErrorSerializer

ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}


def describe_errors(*statuses: int) -> dict[int, type[ErrorSerializer]]:
    """Return `responses` entries for the error statuses that are particular to one operation."""
    return dict.fromkeys(statuses, ErrorSerializer)


def add_common_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    for operations in result["paths"].values():
        for method, operation in operations.items():
            statuses = [400, 503]
            if any(operation.get("security", [])):
                statuses += [401, 404]
            if method != "get":
                statuses += [413, 415, 429]
            common = {
                str(status): {"content": ERROR_CONTENT, "description": ""} for status in statuses
            }
            operation["responses"] = dict(sorted((common | operation["responses"]).items()))
    return result
