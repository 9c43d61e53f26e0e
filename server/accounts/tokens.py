from dataclasses import dataclass

from rest_framework_simplejwt.tokens import RefreshToken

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
