from dataclasses import asdict

from django.utils.translation import get_language
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import AccountView
from accounts.models import User
from accounts.selectors import get_user_locale
from accounts.serializers import (
    PasswordSignInSerializer,
    RefreshTokenSerializer,
    SendCodeSerializer,
    SetPasswordSerializer,
    SignInSerializer,
    TokenPairSerializer,
    VerifyCodeSerializer,
)
from accounts.services import codes, passwords, sessions
from common.attempts import get_client_address
from common.validation import parse_input
from common.views import PublicView


class SendCodeView(PublicView):
    @extend_schema(operation_id="sendCode", request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a 6-digit code. Known and unknown addresses get the same reply."""
        fields = parse_input(SendCodeSerializer, request.data)
        email = fields["email"]
        locale = fields.get("locale") or get_user_locale(email=email, default=get_language())
        codes.send_code(email=email, locale=locale, client_address=get_client_address(request))
        return Response(status=204)


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="verifyCode", request=VerifyCodeSerializer, responses=SignInSerializer
    )
    def post(self, request: Request) -> Response:
        """Sign in, and create the account if the address is new."""
        fields = {"locale": get_language(), **parse_input(VerifyCodeSerializer, request.data)}
        return _build_sign_in_response(codes.verify_code(**fields))


class PasswordSignInView(PublicView):
    @extend_schema(
        operation_id="signInWithPassword",
        request=PasswordSignInSerializer,
        responses=SignInSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(PasswordSignInSerializer, request.data)
        user = passwords.verify_password(**fields, client_address=get_client_address(request))
        return _build_sign_in_response(user)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens", request=RefreshTokenSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """A refresh token stays valid until the one that replaces it is used."""
        tokens = sessions.refresh_session(**parse_input(RefreshTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.end_session(**parse_input(RefreshTokenSerializer, request.data))
        return Response(status=204)


class SignOutOthersView(AccountView):
    @extend_schema(operation_id="signOutOtherDevices", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.end_other_sessions(user=self.user, current_session_id=self.session_id)
        return Response(status=204)


class SetPasswordView(AccountView):
    @extend_schema(operation_id="setPassword", request=SetPasswordSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        passwords.set_password(user=self.user, **parse_input(SetPasswordSerializer, request.data))
        return Response(status=204)


def _build_sign_in_response(user: User) -> Response:
    tokens = sessions.start_session(user=user)
    return Response(SignInSerializer({**asdict(tokens), "user": user}).data)
