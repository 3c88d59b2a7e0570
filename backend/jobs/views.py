from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from core.openapi import describe_errors
from core.rate_limits import enforce_rate_limit
from core.serializers import validate_input
from cvs.serializers.matches import JobDescriptionSerializer
from cvs.services.documents import get_ready_cv
from cvs.services.matches import index_cv
from jobs.models import SavedJob
from jobs.serializers import (
    ChosenCvSerializer,
    JobPostingListSerializer,
    JobPostingSerializer,
    JobSearchSerializer,
    PostingReferenceSerializer,
    SavedJobSerializer,
    SkillGapQuerySerializer,
    SkillGapSummarySerializer,
    encode_cursor,
)
from jobs.services.postings import get_posting, index_chosen_cv, save_as_job_description
from jobs.services.search import SearchCursor, SearchFilters, search_postings
from jobs.services.shortlist import (
    list_saved_jobs,
    remove_saved_job,
    save_job,
    summarize_skill_gaps,
)


def build_match_context(request: Request) -> dict[str, Any]:
    """Return the context from which JobPostingSerializer calculates `matchPercent`."""
    data = validate_input(ChosenCvSerializer, request.query_params)
    return {"cv_index": index_chosen_cv(user=get_request_user(request), **data)}


class JobSearchView(APIView):
    @extend_schema(
        operation_id="jobs_list",
        parameters=[JobSearchSerializer, ChosenCvSerializer],
        responses={200: JobPostingListSerializer, **describe_errors(409, 429)},
    )
    def get(self, request: Request) -> Response:
        enforce_rate_limit(scope="search", identity=get_request_user(request).id)
        data = validate_input(JobSearchSerializer, request.query_params)
        cursor = data.pop("cursor", SearchCursor())
        postings, next_cursor = search_postings(filters=SearchFilters(**data), cursor=cursor)
        next_url = next_cursor and replace_query_param(
            request.build_absolute_uri(), "cursor", encode_cursor(next_cursor)
        )
        page = {"results": postings, "next": next_url}
        return Response(JobPostingListSerializer(page, context=build_match_context(request)).data)


class JobDetailView(APIView):
    @extend_schema(
        parameters=[ChosenCvSerializer],
        responses={200: JobPostingSerializer, **describe_errors(409)},
    )
    def get(self, request: Request, external_id: str) -> Response:
        posting = get_posting(user=get_request_user(request), external_id=external_id)
        return Response(JobPostingSerializer(posting, context=build_match_context(request)).data)


class PostingJobDescriptionView(APIView):
    @extend_schema(request=PostingReferenceSerializer, responses={201: JobDescriptionSerializer})
    def post(self, request: Request) -> Response:
        """Save a posting as a job description, for a match, a letter or an interview."""
        data = validate_input(PostingReferenceSerializer, request.data)
        job_description = save_as_job_description(user=get_request_user(request), **data)
        return Response(JobDescriptionSerializer(job_description).data, status=201)


@extend_schema_view(
    get=extend_schema(
        parameters=[ChosenCvSerializer], responses={200: SavedJobSerializer, **describe_errors(409)}
    )
)
class SavedJobListView(ListAPIView[SavedJob]):
    serializer_class = SavedJobSerializer

    def get_queryset(self) -> QuerySet[SavedJob]:
        return list_saved_jobs(user=get_request_user(self.request))

    def get_serializer_context(self) -> dict[str, Any]:
        return build_match_context(self.request)

    @extend_schema(request=PostingReferenceSerializer, responses={201: SavedJobSerializer})
    def post(self, request: Request) -> Response:
        data = validate_input(PostingReferenceSerializer, request.data)
        saved_job = save_job(user=get_request_user(request), **data)
        return Response(SavedJobSerializer(saved_job).data, status=201)


class SavedJobDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, external_id: str) -> Response:
        remove_saved_job(user=get_request_user(request), external_id=external_id)
        return Response(status=204)


class SkillGapView(APIView):
    @extend_schema(
        parameters=[SkillGapQuerySerializer],
        responses={200: SkillGapSummarySerializer, **describe_errors(409)},
    )
    def get(self, request: Request) -> Response:
        """List the skills that a CV most often lacks across the saved jobs."""
        user = get_request_user(request)
        cv = get_ready_cv(
            user=user, **validate_input(SkillGapQuerySerializer, request.query_params)
        )
        summary = summarize_skill_gaps(user=user, cv_index=index_cv(cv))
        return Response(SkillGapSummarySerializer(summary).data)
