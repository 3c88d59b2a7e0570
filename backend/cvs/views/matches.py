from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from core.openapi import describe_errors
from core.serializers import validate_input
from cvs.models import JobDescription
from cvs.serializers.matches import (
    CreateJobDescriptionSerializer,
    CreateMatchSerializer,
    JobDescriptionSerializer,
    MatchResultSerializer,
)
from cvs.services.job_descriptions import (
    build_job_description,
    get_job_description,
    save_job_description,
)
from cvs.services.matches import create_match, get_match


class JobDescriptionListView(ListAPIView[JobDescription]):
    serializer_class = JobDescriptionSerializer
    throttle_scope = "analysis"

    def get_queryset(self) -> QuerySet[JobDescription]:
        return JobDescription.objects.filter(user=get_request_user(self.request))

    @extend_schema(
        request=CreateJobDescriptionSerializer, responses={201: JobDescriptionSerializer}
    )
    def post(self, request: Request) -> Response:
        """Save a job post. Repeating the same text, title and company returns the stored one."""
        data = validate_input(CreateJobDescriptionSerializer, request.data)
        job_description = save_job_description(
            build_job_description(user=get_request_user(request), **data)
        )
        return Response(JobDescriptionSerializer(job_description).data, status=201)


class JobDescriptionDetailView(APIView):
    @extend_schema(responses=JobDescriptionSerializer)
    def get(self, request: Request, job_description_id: UUID) -> Response:
        job_description = get_job_description(
            user=get_request_user(request), job_description_id=job_description_id
        )
        return Response(JobDescriptionSerializer(job_description).data)


class MatchCreateView(APIView):
    throttle_scope = "analysis"

    @extend_schema(
        request=CreateMatchSerializer,
        responses={201: MatchResultSerializer, **describe_errors(409, 422)},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(CreateMatchSerializer, request.data)
        match = create_match(user=get_request_user(request), **data)
        return Response(MatchResultSerializer(match).data, status=201)


class MatchDetailView(APIView):
    @extend_schema(responses=MatchResultSerializer)
    def get(self, request: Request, match_id: UUID) -> Response:
        match = get_match(user=get_request_user(request), match_id=match_id)
        return Response(MatchResultSerializer(match).data)
