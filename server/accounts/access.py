from typing import Any, cast
from uuid import UUID

from django.db import DatabaseError, IntegrityError
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.tokens import SESSION_ID_CLAIM


class AccountView(APIView):
    """The base of the routes that need a signed-in user."""

    permission_classes = (IsAuthenticated,)

    def finalize_response(self, *args: Any, **kwargs: Any) -> Response:
        response = super().finalize_response(*args, **kwargs)
        # React Native's HTTP client has a disk cache, which would outlive a sign-out.
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def session_id(self) -> UUID:
        return UUID(cast(Token, self.request.auth)[SESSION_ID_CLAIM])

    def handle_exception(self, exc: Exception) -> Response:
        # A write fails with these errors if the account was deleted after its authentication.
        is_missing_row = type(exc) in (DatabaseError, IntegrityError, User.DoesNotExist)
        if is_missing_row and not User.objects.filter(id=self.user.id).exists():
            exc = AuthenticationFailed()
        return super().handle_exception(exc)
