from billing.models import UsageCounter
from billing.services.usage import get_month_key, get_usage


def set_used_count(user, counter, used_count):
    UsageCounter.objects.update_or_create(
        user=user, month_key=get_month_key(), defaults={counter.field_name: used_count}
    )


def get_used_count(user, counter):
    return get_usage(user=user).counters[counter.field_name].used
