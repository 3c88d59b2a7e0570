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
from cvs.models import CvDocument
from cvs.serializers.documents import CvDocumentSerializer, CvSummarySerializer, UpdateCvSerializer
from cvs.serializers.uploads import CreateCvSerializer
from cvs.services.documents import delete_cv, get_cv, list_cvs, update_cv
from cvs.services.processing import recover_if_overdue
from cvs.services.uploads import create_cv


class CvListView(ListAPIView[CvDocument]):
    serializer_class = CvDocumentSerializer
    # A failed import counts no usage, so only this limits the work that one user can queue.
    throttle_scope = "cv_import"

    def get_queryset(self) -> QuerySet[CvDocument]:
        return list_cvs(user=get_request_user(self.request))

    @extend_schema(
        request=CreateCvSerializer,
        responses={201: CvDocumentSerializer, **describe_errors(402, 422)},
    )
    def post(self, request: Request) -> Response:
        """Start parsing and scoring an uploaded file."""
        data = validate_input(CreateCvSerializer, request.data)
        cv = create_cv(user=get_request_user(request), **data)
        return Response(CvDocumentSerializer(cv).data, status=201)


class CvSummaryListView(ListAPIView[CvDocument]):
    """List CVs without their text."""

    serializer_class = CvSummarySerializer

    def get_queryset(self) -> QuerySet[CvDocument]:
        return list_cvs(user=get_request_user(self.request)).defer("sections", "layout")


class CvDetailView(APIView):
    @extend_schema(responses=CvDocumentSerializer)
    def get(self, request: Request, cv_id: UUID) -> Response:
        cv = get_cv(user=get_request_user(request), cv_id=cv_id)
        recover_if_overdue(cv)
        return Response(CvDocumentSerializer(cv).data)

    @extend_schema(
        request=UpdateCvSerializer, responses={200: CvDocumentSerializer, **describe_errors(409)}
    )
    def patch(self, request: Request, cv_id: UUID) -> Response:
        data = validate_input(UpdateCvSerializer, request.data)
        cv = update_cv(user=get_request_user(request), cv_id=cv_id, **data)
        return Response(CvDocumentSerializer(cv).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, cv_id: UUID) -> Response:
        delete_cv(user=get_request_user(request), cv_id=cv_id)
        return Response(status=204)
