"""Routes for the dev menu, screen tests and screenshots."""

import re
from collections.abc import Callable
from typing import Any

from django.http import Http404, HttpResponse
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import LoginLink
from accounts.ownership import get_request_user
from accounts.serializers import LowercaseEmailField
from accounts.views import respond_with_session
from billing.models import EntitlementStatus, UsageCounter
from billing.plans import Tier
from billing.serializers import PlanLimitsSerializer
from billing.services.usage import get_month_key
from core.serializers import EnumField, validate_input
from core.views import PublicView
from dev.logins import prepare_test_user
from dev.outbox import get_latest_body
from dev.sample_audio import build_sample_audio
from dev.sample_cvs import WEAK_CV_MARKDOWN, build_sample_docx, build_sample_pdf, build_scanned_pdf

SAMPLE_BUILDERS: dict[str, Callable[[], bytes]] = {
    "cv.docx": build_sample_docx,
    "weak-cv.docx": lambda: build_sample_docx(WEAK_CV_MARKDOWN),
    "cv.pdf": build_sample_pdf,
    "scanned.pdf": build_scanned_pdf,
    "answer.m4a": lambda: build_sample_audio(20),
}


class EmailSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()


class TestLoginSerializer(EmailSerializer):
    tier = EnumField(Tier)
    status = EnumField(EntitlementStatus, required=False)


class TestLoginView(PublicView):
    def post(self, request: Request) -> Response:
        user = prepare_test_user(**validate_input(TestLoginSerializer, request.data))
        return respond_with_session(user=user, is_new_user=False)


class OutboxView(PublicView):
    def get(self, request: Request) -> Response:
        """Return the token and code of the latest login e-mail to an address."""
        body = get_latest_body(**validate_input(EmailSerializer, request.query_params))
        secrets = re.search(r"token=(?P<token>\S+).*\n(?P<code>\d+)\n", body or "", re.DOTALL)
        if secrets is None:
            raise Http404("No login e-mail was sent to this address")
        return Response(secrets.groupdict())


class ExpireLinksView(PublicView):
    def post(self, request: Request) -> Response:
        links = LoginLink.objects.filter(**validate_input(EmailSerializer, request.data))
        links.update(expires_at=timezone.now())
        return Response(status=204)


class SetUsageView(APIView):
    def post(self, request: Request) -> Response:
        """Set any of the signed-in user's counters for the current month."""
        counts = PlanLimitsSerializer(data=request.data, partial=True)
        counts.is_valid(raise_exception=True)
        UsageCounter.objects.update_or_create(
            user=get_request_user(request),
            month_key=get_month_key(),
            defaults=counts.validated_data,
        )
        return Response(status=204)


class SampleFileView(PublicView):
    def get(self, request: Request, name: str) -> HttpResponse:
        if name not in SAMPLE_BUILDERS:
            raise Http404(f"No sample has name={name}")
        return HttpResponse(SAMPLE_BUILDERS[name](), content_type="application/octet-stream")
