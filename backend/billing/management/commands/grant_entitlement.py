from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User
from billing.plans import PERIODS_BY_TIER, Tier
from billing.services.entitlements import grant_entitlement


class Command(BaseCommand):
    help = "Give an existing user a tier without a store purchase. --days 0 ends their access."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument(
            "--tier", required=True, choices=[tier.value for tier in PERIODS_BY_TIER]
        )
        parser.add_argument("--days", type=int, default=30)

    def handle(self, *, email: str, tier: str, days: int, **options: Any) -> None:
        user = User.objects.filter(email=email.strip().lower()).first()
        if user is None:
            raise CommandError(f"No user has email={email}; the user must sign in once first")
        entitlement = grant_entitlement(user=user, tier=Tier(tier), duration=timedelta(days=days))
        self.stdout.write(
            f"{user.email} has tier={tier} until {entitlement.expires_at:%Y-%m-%d %H:%M} UTC"
        )
