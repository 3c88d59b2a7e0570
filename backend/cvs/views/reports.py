from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from ats.keywords import list_roles
from core.openapi import describe_errors
from core.serializers import validate_input
from cvs.serializers.reports import (
    AtsReportSerializer,
    CreateReportSerializer,
    RoleListSerializer,
    RoleQuerySerializer,
)
from cvs.services.documents import get_ready_cv
from cvs.services.reports import get_latest_report, rescore_cv


class LatestReportView(APIView):
    @extend_schema(responses={200: AtsReportSerializer, **describe_errors(409)})
    def get(self, request: Request, cv_id: UUID) -> Response:
        cv = get_ready_cv(user=get_request_user(request), cv_id=cv_id)
        return Response(AtsReportSerializer(get_latest_report(cv)).data)


class ReportCreateView(APIView):
    throttle_scope = "analysis"

    @extend_schema(
        request=CreateReportSerializer,
        responses={201: AtsReportSerializer, **describe_errors(402, 409)},
    )
    def post(self, request: Request, cv_id: UUID) -> Response:
        """Score again. An unchanged result returns the latest report and counts nothing."""
        data = validate_input(CreateReportSerializer, request.data)
        report = rescore_cv(user=get_request_user(request), cv_id=cv_id, **data)
        return Response(AtsReportSerializer(report).data, status=201)


class RoleListView(APIView):
    @extend_schema(parameters=[RoleQuerySerializer], responses=RoleListSerializer)
    def get(self, request: Request) -> Response:
        """List the roles that a CV can be scored against."""
        language = validate_input(RoleQuerySerializer, request.query_params)["language"]
        roles = [{"id": role.id, "title": role.get_title(language)} for role in list_roles()]
        return Response(RoleListSerializer({"results": roles, "next": None}).data)
