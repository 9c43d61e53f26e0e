from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from accounts.models import DeviceSession

SESSION_ID_CLAIM = "sid"
REFRESH_COUNT_CLAIM = "refresh_count"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def issue_tokens(session: DeviceSession) -> TokenPair:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    refresh_token[REFRESH_COUNT_CLAIM] = session.refresh_count
    return TokenPair(str(refresh_token.access_token), str(refresh_token))


def parse_access_token(encoded_token: str) -> UUID:
    """Returns the session id, or raises AuthenticationFailed."""
    return UUID(_decode_token(AccessToken, encoded_token)[SESSION_ID_CLAIM])


def parse_refresh_token(encoded_token: str) -> tuple[UUID, int]:
    """Returns the session id and its refresh count at issue, or raises AuthenticationFailed."""
    token = _decode_token(RefreshToken, encoded_token)
    return UUID(token[SESSION_ID_CLAIM]), token[REFRESH_COUNT_CLAIM]


def _decode_token(token_class: type[Token], encoded_token: Any) -> Token:
    try:
        return token_class(encoded_token)
    except TokenError as error:
        raise AuthenticationFailed from error
