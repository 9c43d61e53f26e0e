from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.settings import api_settings

from accounts.models import DeviceSession, User
from accounts.tokens import TokenPair, issue_tokens, parse_refresh_token
from changes.epoch import get_epoch
from changes.notifications import notify_access_revoked
from common.errors import ApiError


def start_session(*, user: User) -> TokenPair:
    return issue_tokens(DeviceSession.objects.create(user=user))


def refresh_session(*, refresh_token: str) -> TokenPair:
    """A token stays valid until its successor is used, so that a lost reply can be retried."""
    claims = parse_refresh_token(refresh_token)
    _check_user_exists(claims.user_id)
    with transaction.atomic():
        session = DeviceSession.objects.select_for_update().filter(id=claims.session_id).first()
        if session is None or claims.refresh_count + 1 < session.refresh_count:
            raise AuthenticationFailed
        session.refresh_count = claims.refresh_count + 1
        session.refreshed_at = timezone.now()
        session.save()
    return issue_tokens(session)


def end_session(*, refresh_token: str) -> None:
    claims = parse_refresh_token(refresh_token)
    _delete_sessions(DeviceSession.objects.filter(id=claims.session_id))


def end_other_sessions(*, user: User, current_session_id: UUID) -> None:
    _delete_sessions(user.device_sessions.exclude(id=current_session_id))


def delete_expired_sessions() -> None:
    cutoff = timezone.now() - api_settings.REFRESH_TOKEN_LIFETIME
    DeviceSession.objects.filter(refreshed_at__lt=cutoff).delete()


def _check_user_exists(user_id: UUID) -> None:
    if not User.objects.filter(id=user_id).exists():
        # The epoch lets a phone tell a deletion from a restored backup that lacks the user.
        message = f"User {user_id} does not exist"
        raise ApiError("account_deleted", message, status_code=401, extra={"epoch": get_epoch()})


def _delete_sessions(sessions: QuerySet[DeviceSession]) -> None:
    team_ids = set(sessions.values_list("user__memberships__team_id", flat=True))
    sessions.delete()
    for team_id in filter(None, team_ids):
        notify_access_revoked(team_id)
