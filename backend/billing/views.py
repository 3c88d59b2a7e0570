from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from billing.plans import list_plans
from billing.serializers import (
    EntitlementSerializer,
    PlanListSerializer,
    SyncEntitlementSerializer,
    UsageSerializer,
)
from billing.services.entitlements import get_entitlement, sync_entitlement
from billing.services.usage import get_usage
from core.openapi import describe_errors
from core.serializers import validate_input
from core.views import PublicView


class PlanListView(PublicView):
    @extend_schema(responses=PlanListSerializer)
    def get(self, request: Request) -> Response:
        """List the tiers and their monthly limits. Prices come from the store."""
        return Response(PlanListSerializer({"results": list_plans(), "next": None}).data)


class CurrentEntitlementView(APIView):
    @extend_schema(responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        return Response(EntitlementSerializer(get_entitlement(user=get_request_user(request))).data)


class SyncEntitlementView(APIView):
    @extend_schema(
        request=SyncEntitlementSerializer,
        responses={200: EntitlementSerializer, **describe_errors(409)},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(SyncEntitlementSerializer, request.data)
        entitlement = sync_entitlement(user=get_request_user(request), **data)
        return Response(EntitlementSerializer(entitlement).data)


class UsageView(APIView):
    @extend_schema(responses=UsageSerializer)
    def get(self, request: Request) -> Response:
        return Response(UsageSerializer(get_usage(user=get_request_user(request))).data)
