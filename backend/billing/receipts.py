"""The interface between store receipts and entitlements."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from billing.models import EntitlementStatus
from billing.plans import PERIODS_BY_TIER, BillingPeriod, Tier
from core.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class VerifiedReceipt:
    transaction_id: str  # The same for every renewal of one subscription.
    tier: Tier
    period: BillingPeriod
    state: EntitlementStatus
    issued_at: datetime
    expires_at: datetime  # The end of the trial or of the last paid period.


# A verifier raises ApiError(ErrorCode.INVALID_RECEIPT) for a receipt that its store did not issue.
ReceiptVerifier = Callable[[str], VerifiedReceipt]


def verify_receipt(*, store: str, receipt: str) -> VerifiedReceipt:
    if store not in settings.RECEIPT_VERIFIERS:
        raise ApiError(ErrorCode.INVALID_RECEIPT, f"store={store!r} has no receipt verifier")
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIERS[store])
    verified = verifier(receipt)
    if verified.period not in PERIODS_BY_TIER.get(verified.tier, []):
        raise ApiError(
            ErrorCode.INVALID_RECEIPT,
            f"tier={verified.tier} is not sold with period={verified.period}",
        )
    return verified
