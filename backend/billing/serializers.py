from typing import Any

from rest_framework import serializers

from billing.models import Entitlement, EntitlementStatus
from billing.plans import BillingPeriod, Plan, Tier
from billing.services.usage import CounterUsage, Usage
from core.choices import Counter
from core.serializers import EnumField


class PlanLimitsSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        return {counter.field_name: serializers.IntegerField() for counter in Counter}


class PlanSerializer(serializers.Serializer[Plan]):
    tier = EnumField(Tier)
    periods = serializers.ListField(child=EnumField(BillingPeriod))
    limits = PlanLimitsSerializer()
    trial_days = serializers.IntegerField()


class PlanListSerializer(serializers.Serializer[Any]):
    results = PlanSerializer(many=True)
    next = serializers.CharField(allow_null=True)


class EntitlementSerializer(serializers.Serializer[Entitlement]):
    user_id = serializers.UUIDField()
    tier = EnumField(Tier)
    period = EnumField(BillingPeriod)
    status = EnumField(EntitlementStatus)
    trial_ends_at = serializers.DateTimeField(allow_null=True)
    renews_at = serializers.DateTimeField(allow_null=True)
    grace_ends_at = serializers.DateTimeField(allow_null=True)
    expires_at = serializers.DateTimeField(allow_null=True)
    is_trial_available = serializers.BooleanField()


class SyncEntitlementSerializer(serializers.Serializer[Any]):
    store = serializers.CharField(max_length=20)
    receipt = serializers.CharField(max_length=200_000)


class CounterUsageSerializer(serializers.Serializer[CounterUsage]):
    used = serializers.IntegerField()
    limit = serializers.IntegerField()


class UsageCountersSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        return {counter.field_name: CounterUsageSerializer() for counter in Counter}


class UsageSerializer(serializers.Serializer[Usage]):
    reset_date = serializers.DateField()
    counters = UsageCountersSerializer()
