from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.tokens import SESSION_ID_CLAIM


class DeviceSessionAuthentication(JWTAuthentication):
    """Accepts an access token only while its device session exists."""

    def get_user(self, validated_token: Token) -> Any:
        try:
            return User.objects.get(device_sessions=validated_token[SESSION_ID_CLAIM])
        except (KeyError, User.DoesNotExist) as error:
            raise AuthenticationFailed from error


class DeviceSessionScheme(SimpleJWTScheme):
    target_class = "accounts.authentication.DeviceSessionAuthentication"
    name = "bearerAuth"
