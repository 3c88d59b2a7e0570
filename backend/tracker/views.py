from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.ownership import get_request_user
from core.serializers import validate_input
from tracker.models import Application
from tracker.serializers import (
    ApplicationSerializer,
    CreateApplicationSerializer,
    UpdateApplicationSerializer,
)
from tracker.services import (
    create_application,
    delete_application,
    get_application,
    list_applications,
    update_application,
)


class ApplicationListView(ListAPIView[Application]):
    serializer_class = ApplicationSerializer

    def get_queryset(self) -> QuerySet[Application]:
        return list_applications(user=get_request_user(self.request))

    @extend_schema(request=CreateApplicationSerializer, responses={201: ApplicationSerializer})
    def post(self, request: Request) -> Response:
        data = validate_input(CreateApplicationSerializer, request.data)
        application = create_application(user=get_request_user(request), **data)
        return Response(ApplicationSerializer(application).data, status=201)


class ApplicationDetailView(APIView):
    @extend_schema(responses=ApplicationSerializer)
    def get(self, request: Request, application_id: UUID) -> Response:
        application = get_application(user=get_request_user(request), application_id=application_id)
        return Response(ApplicationSerializer(application).data)

    @extend_schema(request=UpdateApplicationSerializer, responses=ApplicationSerializer)
    def patch(self, request: Request, application_id: UUID) -> Response:
        """Change each given field, unless an edit with a later `editedAt` has set it."""
        data = validate_input(UpdateApplicationSerializer, request.data)
        application = update_application(
            user=get_request_user(request), application_id=application_id, **data
        )
        return Response(ApplicationSerializer(application).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, application_id: UUID) -> Response:
        delete_application(user=get_request_user(request), application_id=application_id)
        return Response(status=204)
