"""Fixed-window rate limits, shared by all API processes.

DRF's own throttles read and then write the cache, so concurrent requests can exceed them.
"""

import hashlib

from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.connections import get_redis_client
from core.errors import ApiError, ErrorCode


def enforce_rate_limit(*, scope: str, identity: object) -> None:
    """Count one request by identity, and raise rate_limited above settings.RATE_LIMITS[scope]."""
    max_request_count, window = settings.RATE_LIMITS[scope]
    request_count, remaining_seconds = add_request_count(scope, identity, 1)
    if request_count > max_request_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"scope={scope} allows {max_request_count} requests in {window}",
            retry_after_seconds=max(remaining_seconds, 1),
        )


def refund_rate_limit(*, scope: str, identity: object) -> None:
    """Undo one enforce_rate_limit, for a request that failed because of the server."""
    add_request_count(scope, identity, -1)


def add_request_count(scope: str, identity: object, amount: int) -> tuple[int, int]:
    """Return the new request count of the current window, and the window's remaining seconds."""
    _, window = settings.RATE_LIMITS[scope]
    identity_hash = hashlib.sha256(str(identity).encode()).hexdigest()
    key = f"{settings.REDIS_KEY_PREFIX}rate:{scope}:{identity_hash}"

    pipeline = get_redis_client().pipeline()
    pipeline.set(key, 0, ex=window, nx=True)
    pipeline.incrby(key, amount)
    pipeline.ttl(key)
    _, request_count, remaining_seconds = pipeline.execute()
    return request_count, remaining_seconds


class WriteThrottle(BaseThrottle):
    """Limits writes by the view's `throttle_scope`: per user, or per address when signed out."""

    def allow_request(self, request: Request, view: object) -> bool:
        if request.method not in ("GET", "HEAD", "OPTIONS"):
            enforce_rate_limit(
                scope=getattr(view, "throttle_scope", "write"),
                identity=request.user.pk or request.META.get("REMOTE_ADDR"),
            )
        return True
