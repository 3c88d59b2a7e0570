from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from core.openapi import describe_errors
from core.serializers import validate_input
from cvs.serializers.documents import CvDocumentSerializer
from rewrites.serializers import (
    CreateRewriteSerializer,
    CreateTailoredCvSerializer,
    ResolvedRewriteSerializer,
    RevertLineSerializer,
    RewriteSerializer,
    TailoringSerializer,
    UpdateRewriteSerializer,
)
from rewrites.services.comparisons import get_comparison, revert_line
from rewrites.services.rewrites import create_rewrite, resolve_rewrite
from rewrites.services.tailored_cvs import create_tailored_cv


class RewriteCreateView(APIView):
    throttle_scope = "ai"

    @extend_schema(
        request=CreateRewriteSerializer,
        responses={201: RewriteSerializer, **describe_errors(402, 409, 504)},
    )
    def post(self, request: Request) -> Response:
        """Suggest a new text for one line. This counts one optimization."""
        data = validate_input(CreateRewriteSerializer, request.data)
        rewrite = create_rewrite(user=get_request_user(request), **data)
        return Response(RewriteSerializer(rewrite).data, status=201)


class RewriteDetailView(APIView):
    @extend_schema(
        request=UpdateRewriteSerializer,
        responses={200: ResolvedRewriteSerializer, **describe_errors(409)},
    )
    def patch(self, request: Request, rewrite_id: UUID) -> Response:
        """Accept or discard. Accepting gets line_changed if the line was edited meanwhile."""
        data = validate_input(UpdateRewriteSerializer, request.data)
        rewrite = resolve_rewrite(user=get_request_user(request), rewrite_id=rewrite_id, **data)
        return Response(ResolvedRewriteSerializer(rewrite).data)


class TailoredCvCreateView(APIView):
    throttle_scope = "ai"

    @extend_schema(
        request=CreateTailoredCvSerializer,
        responses={201: CvDocumentSerializer, **describe_errors(402, 409, 422, 504)},
    )
    def post(self, request: Request) -> Response:
        """Create a scored version of a CV for one job. This counts one tailored CV."""
        data = validate_input(CreateTailoredCvSerializer, request.data)
        cv = create_tailored_cv(user=get_request_user(request), **data)
        return Response(CvDocumentSerializer(cv).data, status=201)


class TailoringView(APIView):
    @extend_schema(responses=TailoringSerializer)
    def get(self, request: Request, cv_id: UUID) -> Response:
        """Return the match before and after tailoring, and each changed line."""
        comparison = get_comparison(user=get_request_user(request), cv_id=cv_id)
        return Response(TailoringSerializer(comparison).data)


class RevertLineView(APIView):
    @extend_schema(
        request=RevertLineSerializer, responses={200: TailoringSerializer, **describe_errors(409)}
    )
    def post(self, request: Request, cv_id: UUID) -> Response:
        """Undo one change. This gets line_changed if the line was edited after tailoring."""
        user = get_request_user(request)
        revert_line(user=user, cv_id=cv_id, **validate_input(RevertLineSerializer, request.data))
        return Response(TailoringSerializer(get_comparison(user=user, cv_id=cv_id)).data)
