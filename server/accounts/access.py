from typing import Any, cast
from uuid import UUID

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
