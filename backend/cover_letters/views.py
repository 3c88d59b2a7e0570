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
from cover_letters.models import CoverLetter
from cover_letters.serializers import (
    CoverLetterSerializer,
    CreateCoverLetterSerializer,
    RegenerateCoverLetterSerializer,
    UpdateCoverLetterSerializer,
)
from cover_letters.services.drafts import create_letter, regenerate_letter
from cover_letters.services.letters import delete_letter, get_letter, list_letters, update_letter


class CoverLetterListView(ListAPIView[CoverLetter]):
    serializer_class = CoverLetterSerializer
    throttle_scope = "ai"

    def get_queryset(self) -> QuerySet[CoverLetter]:
        return list_letters(user=get_request_user(self.request))

    @extend_schema(
        request=CreateCoverLetterSerializer,
        responses={201: CoverLetterSerializer, **describe_errors(402, 409, 504)},
    )
    def post(self, request: Request) -> Response:
        """Generate a letter. This counts one cover letter."""
        data = validate_input(CreateCoverLetterSerializer, request.data)
        letter = create_letter(user=get_request_user(request), **data)
        return Response(CoverLetterSerializer(letter).data, status=201)


class CoverLetterDetailView(APIView):
    @extend_schema(responses=CoverLetterSerializer)
    def get(self, request: Request, letter_id: UUID) -> Response:
        letter = get_letter(user=get_request_user(request), letter_id=letter_id)
        return Response(CoverLetterSerializer(letter).data)

    @extend_schema(
        request=UpdateCoverLetterSerializer,
        responses={200: CoverLetterSerializer, **describe_errors(409)},
    )
    def patch(self, request: Request, letter_id: UUID) -> Response:
        data = validate_input(UpdateCoverLetterSerializer, request.data)
        letter = update_letter(user=get_request_user(request), letter_id=letter_id, **data)
        return Response(CoverLetterSerializer(letter).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, letter_id: UUID) -> Response:
        delete_letter(user=get_request_user(request), letter_id=letter_id)
        return Response(status=204)


class RegenerateCoverLetterView(APIView):
    throttle_scope = "ai"

    @extend_schema(
        request=RegenerateCoverLetterSerializer,
        responses={200: CoverLetterSerializer, **describe_errors(402, 409, 504)},
    )
    def post(self, request: Request, letter_id: UUID) -> Response:
        """Replace the letter with a new draft. This counts one cover letter."""
        data = validate_input(RegenerateCoverLetterSerializer, request.data)
        letter = regenerate_letter(user=get_request_user(request), letter_id=letter_id, **data)
        return Response(CoverLetterSerializer(letter).data)
