from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from accounts.models import DeviceSession

SESSION_ID_CLAIM = "sid"
REFRESH_COUNT_CLAIM = "refresh_count"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


@dataclass(frozen=True)
class RefreshClaims:
    user_id: UUID
    session_id: UUID
    refresh_count: int


def issue_tokens(session: DeviceSession) -> TokenPair:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    refresh_token[REFRESH_COUNT_CLAIM] = session.refresh_count
    return TokenPair(str(refresh_token.access_token), str(refresh_token))


def parse_access_token(encoded_token: str) -> UUID:
    """Return the session id, or raise AuthenticationFailed."""
    return UUID(_decode_token(AccessToken, encoded_token)[SESSION_ID_CLAIM])


def parse_refresh_token(encoded_token: str) -> RefreshClaims:
    """Return the token's claims, or raise AuthenticationFailed."""
    token = _decode_token(RefreshToken, encoded_token)
    return RefreshClaims(
        user_id=UUID(token[api_settings.USER_ID_CLAIM]),
        session_id=UUID(token[SESSION_ID_CLAIM]),
        refresh_count=token[REFRESH_COUNT_CLAIM],
    )


def _decode_token(token_class: type[Token], encoded_token: Any) -> Token:
    try:
        return token_class(encoded_token)
    except TokenError as error:
        raise AuthenticationFailed from error
