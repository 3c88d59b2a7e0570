from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from accounts.models import User
from billing.models import Entitlement, EntitlementStatus
from billing.plans import TRIAL_DAYS, Tier

# Status -> (trial_ends_at, renews_at), in days from now.
DAY_OFFSETS_BY_STATUS = {
    EntitlementStatus.TRIAL: (TRIAL_DAYS, None),
    EntitlementStatus.ACTIVE: (-1, 29),
    EntitlementStatus.GRACE: (-31, -1),
    EntitlementStatus.EXPIRED: (-40, -10),
}


def prepare_test_user(
    *, email: str, tier: Tier, status: EntitlementStatus = EntitlementStatus.TRIAL
) -> User:
    """Create the user if absent, and replace their entitlement. Their documents and usage stay."""
    user, _ = User.objects.get_or_create(
        email=email.strip().lower(), defaults={"password": make_password(None)}
    )
    if tier == Tier.NONE:
        Entitlement.objects.filter(user=user).delete()
        return user
    now = timezone.now()
    trial_days, renewal_days = DAY_OFFSETS_BY_STATUS[status]
    Entitlement(
        user=user,
        tier=tier,
        trial_ends_at=now + timedelta(days=trial_days),
        renews_at=None if renewal_days is None else now + timedelta(days=renewal_days),
    ).save()
    return user
