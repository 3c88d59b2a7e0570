from dataclasses import dataclass

from django.db import models

from core.choices import Counter

TRIAL_DAYS = 3
GRACE_DAYS = 3


class Tier(models.TextChoices):
    NONE = "none"
    STARTER = "starter"
    PRO = "pro"
    PREMIUM = "premium"


class BillingPeriod(models.TextChoices):
    MONTH = "month"
    YEAR = "year"


PERIODS_BY_TIER = {
    Tier.STARTER: [BillingPeriod.MONTH],
    Tier.PRO: [BillingPeriod.MONTH, BillingPeriod.YEAR],
    Tier.PREMIUM: [BillingPeriod.MONTH, BillingPeriod.YEAR],
}

MONTHLY_LIMITS = {
    Counter.ATS_SCORES: {Tier.STARTER: 10, Tier.PRO: 40, Tier.PREMIUM: 150},
    Counter.OPTIMIZATIONS: {Tier.STARTER: 20, Tier.PRO: 100, Tier.PREMIUM: 400},
    Counter.TAILORED_CVS: {Tier.STARTER: 3, Tier.PRO: 15, Tier.PREMIUM: 50},
    Counter.COVER_LETTERS: {Tier.STARTER: 3, Tier.PRO: 15, Tier.PREMIUM: 50},
    Counter.INTERVIEWS: {Tier.STARTER: 2, Tier.PRO: 10, Tier.PREMIUM: 30},
}


@dataclass(frozen=True)
class Plan:
    tier: Tier
    periods: list[BillingPeriod]
    limits: dict[str, int]
    trial_days: int = TRIAL_DAYS


def get_monthly_limit(tier: Tier, counter: Counter) -> int:
    return 0 if tier == Tier.NONE else MONTHLY_LIMITS[counter][tier]


def list_plans() -> list[Plan]:
    return [
        Plan(
            tier,
            periods,
            {counter.field_name: get_monthly_limit(tier, counter) for counter in Counter},
        )
        for tier, periods in PERIODS_BY_TIER.items()
    ]
