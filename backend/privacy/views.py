from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from accounts.views import ProfileView
from core.downloads import build_download_response
from core.openapi import describe_errors
from core.rate_limits import enforce_rate_limit
from privacy.erasure import request_erasure
from privacy.export import build_export_archive


class AccountView(ProfileView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account. This cancels nothing in the store."""
        request_erasure(user=get_request_user(request))
        return Response(status=204)


class DataExportView(APIView):
    @extend_schema(
        responses={(200, "application/zip"): OpenApiTypes.BINARY, **describe_errors(429)}
    )
    def get(self, request: Request) -> FileResponse:
        """Download all of the user's records and files."""
        user = get_request_user(request)
        enforce_rate_limit(scope="data_export", identity=user.id)
        archive = build_export_archive(user=user)
        return build_download_response(archive, file_name="hirelight-data.zip")
