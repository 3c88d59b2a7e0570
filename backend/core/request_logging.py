import logging
import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from core.log_format import assign_request_id

logger = logging.getLogger(__name__)


class RequestLoggingMiddleware:
    """Assigns each request an id, and logs its route pattern instead of its URL."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        request_id = assign_request_id()
        start_time = time.perf_counter()
        response = self.get_response(request)
        response["X-Request-Id"] = request_id
        logger.info(
            "%s /%s status=%d duration_ms=%.0f",
            request.method,
            request.resolver_match.route if request.resolver_match else "<unmatched>",
            response.status_code,
            (time.perf_counter() - start_time) * 1000,
        )
        return response
