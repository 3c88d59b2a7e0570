from dataclasses import asdict
from urllib.parse import urlencode

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.ownership import get_request_user
from accounts.serializers import (
    LoginLinkSerializer,
    LoginResultSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
    UpdateUserSerializer,
    UserSerializer,
    VerifyLoginSerializer,
)
from accounts.services.login_email import build_template_context
from accounts.services.login_links import send_login_link, verify_login_code, verify_login_token
from accounts.services.sessions import end_session, refresh_session, start_session
from accounts.services.users import update_user
from core.choices import Language
from core.openapi import describe_errors
from core.serializers import validate_input
from core.views import PublicView

APP_VERIFY_URL = "hirelight://verify"


class LoginLinkView(PublicView):
    throttle_scope = "login_link_by_address"

    @extend_schema(request=LoginLinkSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        """Send a login e-mail. The response is the same whether or not the account exists."""
        send_login_link(**validate_input(LoginLinkSerializer, request.data))
        return Response(status=202)


class VerifyLoginView(PublicView):
    throttle_scope = "login_verify_by_address"

    @extend_schema(request=VerifyLoginSerializer, responses=LoginResultSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a login token, or an e-mail address and code, for session tokens."""
        data = validate_input(VerifyLoginSerializer, request.data)
        if "token" in data:
            user, is_new_user = verify_login_token(token=data["token"])
        else:
            user, is_new_user = verify_login_code(email=data["email"], code=data["code"])
        return respond_with_session(user=user, is_new_user=is_new_user)


def respond_with_session(*, user: User, is_new_user: bool) -> Response:
    result = {**asdict(start_session(user=user)), "is_new_user": is_new_user, "user": user}
    return Response(LoginResultSerializer(result).data)


class RefreshView(PublicView):
    @extend_schema(
        request=RefreshTokenSerializer, responses={200: TokenPairSerializer, **describe_errors(401)}
    )
    def post(self, request: Request) -> Response:
        """Issue new tokens for the same session."""
        tokens = refresh_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class LogoutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke every refresh token of the session."""
        end_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=204)


class ProfileView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_request_user(request)).data)

    @extend_schema(request=UpdateUserSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(UpdateUserSerializer, request.data)
        user = update_user(user=get_request_user(request), changes=changes)
        return Response(UserSerializer(user).data)


@require_safe
def render_login_page(request: HttpRequest) -> HttpResponse:
    """Show the button that opens the app. Mail scanners load this, so it consumes nothing."""
    language = request.GET.get("language", "")
    context = build_template_context(language if language in Language.values else Language.ENGLISH)
    context["app_url"] = f"{APP_VERIFY_URL}?{urlencode({'token': request.GET.get('token', '')})}"
    return render(request, "accounts/login_page.html", context)
