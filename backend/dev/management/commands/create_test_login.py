import json
from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from rest_framework_simplejwt.tokens import AccessToken

from billing.plans import TRIAL_DAYS, Tier
from dev.logins import prepare_test_user


class Command(BaseCommand):
    help = "Give a user a trial of a tier, and print an access token that lasts as long."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument("--tier", required=True, choices=Tier.values)

    def handle(self, *args: Any, **options: Any) -> None:
        user = prepare_test_user(email=options["email"], tier=Tier(options["tier"]))
        token = AccessToken.for_user(user)
        token.set_exp(lifetime=timedelta(days=TRIAL_DAYS))
        self.stdout.write(json.dumps({"accessToken": str(token)}))
