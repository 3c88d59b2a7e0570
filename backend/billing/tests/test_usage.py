from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from accounts.tests.clients import build_api_client
from billing.models import EntitlementStatus
from billing.plans import Tier
from billing.services.usage import check_usage, increment_usage, run_metered_action
from billing.tests.usage import get_used_count, set_used_count
from core.choices import Counter
from core.errors import ApiError, ErrorCode
from core.tests.concurrency import run_concurrently, run_during_transaction
from cvs.services.documents import lock_ready_cv
from cvs.tests.factories import CvFactory
from dev.logins import prepare_test_user


def test_plans_list_periods_and_limits(anonymous_client):
    plans = anonymous_client.get("/plans").json()["results"]

    assert [(plan["tier"], plan["periods"], list(plan["limits"].values())) for plan in plans] == [
        ("starter", ["month"], [10, 20, 3, 3, 2]),
        ("pro", ["month", "year"], [40, 100, 15, 15, 10]),
        ("premium", ["month", "year"], [150, 400, 50, 50, 30]),
    ]


def test_trial_has_the_limits_of_its_tier(api_client):
    assert api_client.get("/usage").json()["counters"] == {
        "atsScores": {"used": 0, "limit": 40},
        "optimizations": {"used": 0, "limit": 100},
        "tailoredCvs": {"used": 0, "limit": 15},
        "coverLetters": {"used": 0, "limit": 15},
        "interviews": {"used": 0, "limit": 10},
    }


@pytest.mark.parametrize(
    ("now", "expected_used_count", "expected_reset_date"),
    [
        (datetime(2030, 12, 31, 23, 59, 59, tzinfo=UTC), 1, "2031-01-01"),
        (datetime(2031, 1, 1, tzinfo=UTC), 0, "2031-02-01"),
    ],
)
def test_usage_resets_at_the_utc_month_boundary(
    db, time_machine, now, expected_used_count, expected_reset_date
):
    time_machine.move_to(datetime(2030, 12, 31, tzinfo=UTC), tick=False)
    user = prepare_test_user(email="maya@example.com", tier=Tier.PRO)
    increment_usage(user=user, counter=Counter.INTERVIEWS)

    time_machine.move_to(now)

    usage = build_api_client(user).get("/usage").json()
    assert usage["counters"]["interviews"]["used"] == expected_used_count
    assert usage["resetDate"] == expected_reset_date


def test_changing_tier_keeps_the_usage_of_the_month(api_client, user):
    set_used_count(user, Counter.COVER_LETTERS, 7)

    prepare_test_user(email=user.email, tier=Tier.PREMIUM)

    assert api_client.get("/usage").json()["counters"]["coverLetters"] == {"used": 7, "limit": 50}


def test_grace_still_allows_metered_actions(user):
    prepare_test_user(email=user.email, tier=Tier.PRO, status=EntitlementStatus.GRACE)

    increment_usage(user=user, counter=Counter.INTERVIEWS)

    assert get_used_count(user, Counter.INTERVIEWS) == 1


def test_expired_entitlement_blocks_metered_actions(user):
    prepare_test_user(email=user.email, tier=Tier.PRO, status=EntitlementStatus.EXPIRED)

    with pytest.raises(ApiError) as error:
        check_usage(user=user, counter=Counter.INTERVIEWS)

    assert error.value.code == "entitlement_required"


def test_failed_action_counts_nothing(user):
    with pytest.raises(ApiError):
        run_metered_action(
            user=user,
            counter=Counter.OPTIMIZATIONS,
            find_existing=lambda: None,
            produce_result=Mock(side_effect=ApiError(ErrorCode.AI_TIMEOUT, "timeout")),
            store_result=Mock(),
        )

    assert get_used_count(user, Counter.OPTIMIZATIONS) == 0


@pytest.mark.django_db(transaction=True)
def test_concurrent_increments_stop_at_the_limit(user):
    def try_increment():
        try:
            increment_usage(user=user, counter=Counter.INTERVIEWS)
        except ApiError:
            return False
        return True

    outcomes = run_concurrently(try_increment, thread_count=15)

    assert sum(outcomes) == 10
    assert get_used_count(user, Counter.INTERVIEWS) == 10


@pytest.mark.django_db(transaction=True)
def test_metered_actions_on_one_cv_do_not_deadlock(user):
    cv = CvFactory(user=user)

    def create_version():
        run_metered_action(
            user=user,
            counter=Counter.TAILORED_CVS,
            find_existing=lambda: None,
            produce_result=lambda: None,
            store_result=lambda _: CvFactory(user=user, parent_cv=cv),
        )

    run_during_transaction(
        create_version,
        begin=lambda: lock_ready_cv(user=user, cv_id=cv.id),
        finish=lambda: increment_usage(user=user, counter=Counter.ATS_SCORES),
    )

    assert get_used_count(user, Counter.ATS_SCORES) == 1
    assert get_used_count(user, Counter.TAILORED_CVS) == 1
