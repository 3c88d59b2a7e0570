from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from core.openapi import describe_errors
from core.serializers import validate_input
from interviews.models import InterviewSession
from interviews.serializers.answers import (
    InterviewAnswerSerializer,
    SubmitAnswerSerializer,
    UploadAnswerSerializer,
)
from interviews.serializers.progress import InterviewProgressSerializer
from interviews.serializers.sessions import (
    InterviewSessionSerializer,
    InterviewSummarySerializer,
    StartInterviewSerializer,
)
from interviews.services.answers import create_draft, submit_answer
from interviews.services.progress import get_progress, list_history
from interviews.services.sessions import (
    delete_session,
    end_session,
    get_session,
    list_sessions,
    start_session,
)


class InterviewListView(ListAPIView[InterviewSession]):
    serializer_class = InterviewSessionSerializer
    # A refunded interview costs its user nothing, so only this limits its provider calls.
    throttle_scope = "interview_start"

    def get_queryset(self) -> QuerySet[InterviewSession]:
        return list_sessions(user=get_request_user(self.request))

    @extend_schema(
        request=StartInterviewSerializer,
        responses={201: InterviewSessionSerializer, **describe_errors(402, 409, 504)},
    )
    def post(self, request: Request) -> Response:
        """Generate the first question and count one interview."""
        data = validate_input(StartInterviewSerializer, request.data)
        session = start_session(user=get_request_user(request), **data)
        return Response(InterviewSessionSerializer(session).data, status=201)


class InterviewSummaryListView(ListAPIView[InterviewSession]):
    """List unfinished and completed interviews without their answers."""

    serializer_class = InterviewSummarySerializer

    def get_queryset(self) -> QuerySet[InterviewSession]:
        return list_history(user=get_request_user(self.request))


class InterviewProgressView(APIView):
    @extend_schema(responses=InterviewProgressSerializer)
    def get(self, request: Request) -> Response:
        """Return the scores of the latest completed interviews, and the weakest dimension."""
        progress = get_progress(user=get_request_user(request))
        return Response(InterviewProgressSerializer(progress).data)


class InterviewDetailView(APIView):
    @extend_schema(responses=InterviewSessionSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        session = get_session(user=get_request_user(request), session_id=session_id)
        return Response(InterviewSessionSerializer(session).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, session_id: UUID) -> Response:
        delete_session(user=get_request_user(request), session_id=session_id)
        return Response(status=204)


class InterviewEndView(APIView):
    @extend_schema(request=None, responses=InterviewSessionSerializer)
    def post(self, request: Request, session_id: UUID) -> Response:
        """Score the submitted answers, or refund the interview if there are none."""
        session = end_session(user=get_request_user(request), session_id=session_id)
        return Response(InterviewSessionSerializer(session).data)


class AnswerUploadView(APIView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "ai"

    @extend_schema(
        request=UploadAnswerSerializer,
        responses={201: InterviewAnswerSerializer, **describe_errors(409, 422, 504)},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        """Transcribe and grade a recording, and store it as the current question's draft."""
        data = validate_input(UploadAnswerSerializer, request.data)
        draft = create_draft(user=get_request_user(request), session_id=session_id, **data)
        return Response(InterviewAnswerSerializer(draft).data, status=201)


class AnswerSubmitView(APIView):
    @extend_schema(
        request=SubmitAnswerSerializer,
        responses={200: InterviewSessionSerializer, **describe_errors(409, 504)},
    )
    def post(self, request: Request, session_id: UUID, index: int) -> Response:
        """Accept the draft and move on. A corrected transcript is graded again first."""
        data = validate_input(SubmitAnswerSerializer, request.data)
        session = submit_answer(
            user=get_request_user(request), session_id=session_id, index=index, **data
        )
        return Response(InterviewSessionSerializer(session).data)
