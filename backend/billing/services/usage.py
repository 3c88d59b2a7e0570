"""Monthly limits for all five counters."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta
from typing import TypeVar

from django.db import IntegrityError, connection, transaction
from django.db.models import F
from django.utils import timezone

from accounts.models import User
from billing.models import UsageCounter
from billing.plans import Tier, get_monthly_limit
from billing.services.entitlements import get_entitlement
from core.choices import Counter
from core.connections import release_database_connection
from core.errors import ApiError, ErrorCode

ResultT = TypeVar("ResultT")
ResourceT = TypeVar("ResourceT")


@dataclass(frozen=True)
class CounterUsage:
    used: int
    limit: int


@dataclass(frozen=True)
class Usage:
    reset_date: date
    counters: dict[str, CounterUsage]


def run_metered_action(
    *,
    user: User,
    counter: Counter,
    find_existing: Callable[[], ResourceT | None],
    produce_result: Callable[[], ResultT],
    store_result: Callable[[ResultT], ResourceT],
) -> ResourceT:
    """Create a resource that counts once against counter, however often it is requested.

    produce_result does the slow work, with no lock or database connection held. store_result
    inserts the resource in the transaction that increments the counter.
    """
    if existing := find_existing():
        return existing
    try:
        check_usage(user=user, counter=counter)
        release_database_connection()
        result = produce_result()
        with transaction.atomic():
            resource = store_result(result)
            increment_usage(user=user, counter=counter)
    except (IntegrityError, ApiError):
        # A concurrent duplicate may have stored the resource, and taken the last use with it.
        if existing := find_existing():
            return existing
        raise
    return resource


def get_usage(*, user: User) -> Usage:
    tier = get_entitlement(user=user).effective_tier
    row = get_current_row(user)
    counters = {
        counter.field_name: CounterUsage(
            getattr(row, counter.field_name), get_monthly_limit(tier, counter)
        )
        for counter in Counter
    }
    return Usage(get_reset_date(), counters)


def check_usage(*, user: User, counter: Counter) -> None:
    """Raise entitlement_required or limit_reached unless one use of counter remains."""
    limit = get_entitled_limit(user, counter)
    if getattr(get_current_row(user), counter.field_name) >= limit:
        raise build_limit_error(counter, limit)


def increment_usage(*, user: User, counter: Counter) -> None:
    """Count one use, or raise as check_usage does."""
    # Deferred foreign-key checks lock the referenced rows. Running them now makes the counter
    # the last row that every transaction locks, which prevents deadlocks.
    connection.check_constraints()
    limit = get_entitled_limit(user, counter)
    row, _ = UsageCounter.objects.get_or_create(user=user, month_key=get_month_key())
    column = counter.field_name
    row_below_limit = UsageCounter.objects.filter(id=row.id, **{f"{column}__lt": limit})
    if row_below_limit.update(**{column: F(column) + 1}) == 0:
        raise build_limit_error(counter, limit)


def refund_usage(*, user: User, counter: Counter, month_key: str) -> None:
    column = counter.field_name
    charged_row = UsageCounter.objects.filter(
        user=user, month_key=month_key, **{f"{column}__gt": 0}
    )
    charged_row.update(**{column: F(column) - 1})


def get_month_key() -> str:
    return timezone.now().strftime("%Y-%m")


def get_reset_date() -> date:
    """Return the first day of the next UTC month."""
    return (timezone.now().date().replace(day=1) + timedelta(days=31)).replace(day=1)


def get_current_row(user: User) -> UsageCounter:
    return (
        UsageCounter.objects.filter(user=user, month_key=get_month_key()).first() or UsageCounter()
    )


def get_entitled_limit(user: User, counter: Counter) -> int:
    tier = get_entitlement(user=user).effective_tier
    if tier == Tier.NONE:
        raise ApiError(ErrorCode.ENTITLEMENT_REQUIRED, f"counter={counter} requires an entitlement")
    return get_monthly_limit(tier, counter)


def build_limit_error(counter: Counter, limit: int) -> ApiError:
    return ApiError(
        ErrorCode.LIMIT_REACHED,
        f"counter={counter} has reached limit={limit}",
        counter=counter,
        reset_date=get_reset_date().isoformat(),
    )
