import json
from datetime import UTC, datetime, timedelta

import pytest
from django.core.management import CommandError, call_command

from accounts.tests.clients import build_api_client
from accounts.tests.factories import UserFactory
from config import settings as production_settings

START_TIME = datetime(2030, 3, 1, tzinfo=UTC)


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture(autouse=True)
def move_to_day(time_machine):
    time_machine.move_to(START_TIME, tick=False)
    return lambda day: time_machine.move_to(START_TIME + timedelta(days=day))


def sync_receipt(user, state, *, issued_day, expiry_day, **fields):
    receipt = {
        "transactionId": "subscription-1",
        "tier": "pro",
        "period": "month",
        "state": state,
        "issuedAt": (START_TIME + timedelta(days=issued_day)).isoformat(),
        "expiresAt": (START_TIME + timedelta(days=expiry_day)).isoformat(),
        **fields,
    }
    return build_api_client(user).post(
        "/entitlements/sync", {"store": "fake", "receipt": json.dumps(receipt)}
    )


def get_entitlement(user):
    return build_api_client(user).get("/entitlements/current").json()


def test_new_user_has_no_tier_and_can_start_a_trial(user):
    entitlement = get_entitlement(user)

    assert (entitlement["tier"], entitlement["isTrialAvailable"]) == ("none", True)


@pytest.mark.parametrize(("day", "expected_status"), [(2.99, "trial"), (3, "expired")])
def test_trial_ends_after_three_days_without_a_sync(user, move_to_day, day, expected_status):
    sync_receipt(user, "trial", issued_day=0, expiry_day=30)

    move_to_day(day)

    assert get_entitlement(user)["status"] == expected_status


@pytest.mark.parametrize(
    ("day", "expected_status"),
    [(29.99, "active"), (30, "grace"), (32.99, "grace"), (33, "expired")],
)
def test_paid_period_ends_through_grace_without_a_sync(user, move_to_day, day, expected_status):
    sync_receipt(user, "active", issued_day=0, expiry_day=30)

    move_to_day(day)

    assert get_entitlement(user)["status"] == expected_status


@pytest.mark.parametrize(
    ("first_state", "next_state"),
    [
        ("trial", "active"),
        ("trial", "grace"),
        ("trial", "expired"),
        ("active", "grace"),
        ("active", "expired"),
        ("grace", "active"),
        ("grace", "expired"),
        ("expired", "active"),
    ],
)
def test_newer_receipt_changes_the_status(user, move_to_day, first_state, next_state):
    sync_receipt(user, first_state, issued_day=0, expiry_day=3)
    move_to_day(1)

    response = sync_receipt(user, next_state, issued_day=1, expiry_day=31)

    assert response.json()["status"] == next_state


def test_later_grace_receipt_does_not_extend_grace(user, move_to_day):
    sync_receipt(user, "grace", issued_day=0, expiry_day=0)
    move_to_day(2)

    response = sync_receipt(user, "grace", issued_day=2, expiry_day=0)

    assert response.json()["graceEndsAt"] == "2030-03-04T00:00:00Z"


def test_older_receipt_does_not_replace_a_newer_state(user, move_to_day):
    move_to_day(5)
    sync_receipt(user, "expired", issued_day=5, expiry_day=5)

    response = sync_receipt(user, "active", issued_day=0, expiry_day=30)

    assert response.json()["status"] == "expired"


@pytest.mark.parametrize("state", ["grace", "expired"])
def test_end_of_a_former_subscription_keeps_the_current_one(user, move_to_day, state):
    sync_receipt(user, "active", issued_day=0, expiry_day=30)
    move_to_day(5)

    response = sync_receipt(user, state, issued_day=5, expiry_day=5, transactionId="former")

    assert response.json()["status"] == "active"


def test_receipt_belongs_to_one_account(user):
    sync_receipt(user, "active", issued_day=0, expiry_day=30)

    response = sync_receipt(UserFactory(), "active", issued_day=0, expiry_day=30)

    assert (response.status_code, response.json()["code"]) == (409, "receipt_in_use")


def test_account_gets_one_trial(user, move_to_day):
    sync_receipt(user, "trial", issued_day=0, expiry_day=3)
    move_to_day(10)

    response = sync_receipt(
        user, "trial", issued_day=10, expiry_day=13, transactionId="subscription-2"
    )

    assert response.json()["code"] == "trial_already_used"


def test_changing_tier_during_the_trial_keeps_its_end(user, move_to_day):
    sync_receipt(user, "trial", issued_day=0, expiry_day=3)
    move_to_day(2)

    entitlement = sync_receipt(user, "trial", issued_day=2, expiry_day=5, tier="premium").json()

    assert (entitlement["tier"], entitlement["trialEndsAt"]) == ("premium", "2030-03-04T00:00:00Z")


def test_starter_is_not_sold_yearly(user):
    response = sync_receipt(
        user, "trial", issued_day=0, expiry_day=3, tier="starter", period="year"
    )

    assert response.json()["code"] == "invalid_receipt"


def test_production_settings_refuse_every_receipt(user, settings):
    settings.RECEIPT_VERIFIERS = production_settings.RECEIPT_VERIFIERS

    response = sync_receipt(user, "trial", issued_day=0, expiry_day=3)

    assert response.json()["code"] == "invalid_receipt"


@pytest.mark.parametrize(("day", "expected_status"), [(9, "active"), (10, "expired")])
def test_granted_entitlement_lasts_the_given_days(user, move_to_day, day, expected_status):
    call_command("grant_entitlement", email=user.email.upper(), tier="premium", days=10)

    move_to_day(day)

    assert get_entitlement(user)["status"] == expected_status


def test_grant_names_an_unknown_email(db):
    with pytest.raises(CommandError, match=r"email=nobody@example\.com"):
        call_command("grant_entitlement", email="nobody@example.com", tier="pro")
