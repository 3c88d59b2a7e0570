from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from core.openapi import describe_errors
from core.serializers import validate_input
from cvs.serializers.uploads import StoredFileSerializer, UploadFileSerializer
from cvs.services.uploads import store_cv_file
from files.services import get_file, read_file


class FileUploadView(APIView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "upload"

    @extend_schema(
        request=UploadFileSerializer, responses={201: StoredFileSerializer, **describe_errors(422)}
    )
    def post(self, request: Request) -> Response:
        """Store a PDF or DOCX. Its type is detected from its content."""
        upload = validate_input(UploadFileSerializer, request.data)["file"]
        file = store_cv_file(
            user=get_request_user(request), file_name=upload.name, content=upload.read()
        )
        return Response(StoredFileSerializer(file).data, status=201)


class FileDownloadView(APIView):
    @extend_schema(responses={(200, "*/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, file_key: UUID) -> HttpResponse:
        file = get_file(user=get_request_user(request), file_id=file_key)
        disposition = content_disposition_header(as_attachment=True, filename=file.name)
        return HttpResponse(
            read_file(file),
            content_type=file.content_type,
            headers={"Content-Disposition": disposition},
        )
