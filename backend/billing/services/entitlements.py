from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from billing.models import Entitlement, EntitlementStatus, StoreSubscription
from billing.plans import TRIAL_DAYS, BillingPeriod, Tier
from billing.receipts import VerifiedReceipt, verify_receipt
from core.errors import ApiError, ErrorCode

CURRENT_STATUSES = (EntitlementStatus.TRIAL, EntitlementStatus.ACTIVE)


def get_entitlement(*, user: User) -> Entitlement:
    """Return the stored entitlement, or an unsaved one with tier `none`."""
    return Entitlement.objects.filter(user=user).first() or Entitlement(user=user)


def sync_entitlement(*, user: User, store: str, receipt: str) -> Entitlement:
    """Apply a store receipt, unless the entitlement supersedes it."""
    verified = verify_receipt(store=store, receipt=receipt)
    with transaction.atomic():
        subscription = claim_subscription(
            user=user, store=store, transaction_id=verified.transaction_id
        )
        entitlement, _ = Entitlement.objects.select_for_update().get_or_create(user=user)
        if not is_receipt_superseded(verified, subscription, entitlement):
            apply_receipt(entitlement, verified)
            entitlement.subscription = subscription
            entitlement.save()
    return entitlement


def grant_entitlement(*, user: User, tier: Tier, duration: timedelta) -> Entitlement:
    """Give tier for duration without a store purchase."""
    end_time = timezone.now() + duration
    values = {
        "tier": tier,
        "period": BillingPeriod.MONTH,
        "renews_at": end_time,
        "expires_at": end_time,
    }
    entitlement, _ = Entitlement.objects.update_or_create(user=user, defaults=values)
    return entitlement


def claim_subscription(*, user: User, store: str, transaction_id: str) -> StoreSubscription:
    subscription, _ = StoreSubscription.objects.get_or_create(
        store=store, transaction_id=transaction_id, defaults={"user": user}
    )
    if subscription.user_id != user.id:
        raise ApiError(ErrorCode.RECEIPT_IN_USE, "receipt belongs to another account")
    return subscription


def is_receipt_superseded(
    receipt: VerifiedReceipt, subscription: StoreSubscription, entitlement: Entitlement
) -> bool:
    if entitlement.receipt_issued_at and receipt.issued_at <= entitlement.receipt_issued_at:
        return True
    # A user who changes stores has two subscriptions. The end of one must not end the other.
    return (
        subscription.id != entitlement.subscription_id
        and entitlement.status in CURRENT_STATUSES
        and receipt.state not in CURRENT_STATUSES
    )


def apply_receipt(entitlement: Entitlement, receipt: VerifiedReceipt) -> None:
    match receipt.state:
        case EntitlementStatus.TRIAL:
            apply_trial(entitlement, receipt)
        case EntitlementStatus.ACTIVE:
            entitlement.renews_at = receipt.expires_at
        case EntitlementStatus.GRACE:
            # Grace runs from the failed renewal, which cannot be in the future.
            entitlement.renews_at = min(receipt.expires_at, timezone.now())
    is_expired = receipt.state == EntitlementStatus.EXPIRED
    entitlement.expires_at = min(receipt.issued_at, timezone.now()) if is_expired else None
    entitlement.tier = receipt.tier
    entitlement.period = receipt.period
    entitlement.receipt_issued_at = receipt.issued_at


def apply_trial(entitlement: Entitlement, receipt: VerifiedReceipt) -> None:
    """Start the account's one trial. Changing tier during the trial keeps its end time."""
    if entitlement.is_trial_available:
        entitlement.trial_ends_at = min(
            receipt.expires_at, timezone.now() + timedelta(days=TRIAL_DAYS)
        )
        entitlement.renews_at = None
    elif entitlement.status != EntitlementStatus.TRIAL:
        raise ApiError(ErrorCode.TRIAL_ALREADY_USED, "The account has already had its trial")
