from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from accounts.models import User
from billing.plans import GRACE_DAYS, BillingPeriod, Tier


class EntitlementStatus(models.TextChoices):
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class Entitlement(models.Model):
    """A user's membership. Its status follows from timestamps, so it ends without a sync."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="+")
    tier = models.CharField(max_length=10, choices=Tier, default=Tier.NONE)
    period = models.CharField(max_length=5, choices=BillingPeriod, default=BillingPeriod.MONTH)
    trial_ends_at = models.DateTimeField(null=True)
    # The end of the paid period; null until the first charge.
    renews_at = models.DateTimeField(null=True)
    # When access ends with no grace period: the store reported an expiry, or a grant runs out.
    expires_at = models.DateTimeField(null=True)
    # The subscription and the issue time of the last receipt that was applied.
    subscription = models.ForeignKey(
        "StoreSubscription", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    receipt_issued_at = models.DateTimeField(null=True)

    @property
    def grace_ends_at(self) -> datetime | None:
        return self.renews_at + timedelta(days=GRACE_DAYS) if self.renews_at else None

    @property
    def status(self) -> EntitlementStatus:
        now = timezone.now()
        if self.expires_at and self.expires_at <= now:
            return EntitlementStatus.EXPIRED
        if self.renews_at and now < self.renews_at:
            return EntitlementStatus.ACTIVE
        if self.grace_ends_at and now < self.grace_ends_at:
            return EntitlementStatus.GRACE
        if self.renews_at is None and self.trial_ends_at and now < self.trial_ends_at:
            return EntitlementStatus.TRIAL
        return EntitlementStatus.EXPIRED

    @property
    def effective_tier(self) -> Tier:
        return Tier.NONE if self.status == EntitlementStatus.EXPIRED else Tier(self.tier)

    @property
    def is_trial_available(self) -> bool:
        return self.trial_ends_at is None


class StoreSubscription(models.Model):
    """Binds a store subscription to the first account that sent one of its receipts."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    store = models.CharField(max_length=20)
    transaction_id = models.CharField(max_length=200)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_account_per_subscription", fields=["store", "transaction_id"]
            )
        ]


class UsageCounter(models.Model):
    """One user's usage in one UTC month. There is one column for each core.choices.Counter."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    month_key = models.CharField(max_length=7)
    ats_scores = models.PositiveIntegerField(default=0)
    optimizations = models.PositiveIntegerField(default=0)
    tailored_cvs = models.PositiveIntegerField(default=0)
    cover_letters = models.PositiveIntegerField(default=0)
    interviews = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_counter_per_month", fields=["user", "month_key"])
        ]
