from typing import Any

from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.connections import get_redis_client
from core.errors import ApiError, ErrorCode
from core.openapi import describe_errors


class PublicView(APIView):
    """A view that needs no access token."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


class HealthView(PublicView):
    @extend_schema(responses={200: HealthSerializer, **describe_errors(503)})
    def get(self, request: Request) -> Response:
        """Succeed when PostgreSQL and Redis respond."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        get_redis_client().ping()
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ApiError(ErrorCode.VALIDATION_ERROR, "The request is malformed"))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ApiError(ErrorCode.NOT_FOUND, "No route matches the path"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(ApiError(ErrorCode.SERVER_ERROR, "Unexpected server error"))


def render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(error.body, status=error.status)
