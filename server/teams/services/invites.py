from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.selectors import get_user_locale
from changes.services import lock_team
from common.attempts import AttemptLimit, consume_attempt
from common.errors import ApiError, InvalidFieldError
from common.mail import send_templated_mail
from common.models import apply_changes
from teams.models import Invite, InviteKind, InviteState, Membership
from teams.selectors import get_invite, get_invite_by_token, list_open_invites
from teams.services.members import add_member

INVITE_LIFETIME_DAYS = 7
MAILS_PER_INVITER = AttemptLimit(scope="invite_mails", max_count=100, window=timedelta(hours=1))


def create_link_invite(*, inviter: Membership, role: str) -> Invite:
    with lock_team(inviter.team_id):
        return _create_invite(inviter, kind=InviteKind.LINK, role=role, email="")


def create_email_invite(*, inviter: Membership, role: str, email: str) -> Invite:
    """Revoke the address's earlier invites, so that only the latest role is on offer."""
    with lock_team(inviter.team_id):
        if inviter.team.memberships.filter(user__email=email).exists():
            raise ApiError("already_member", "email belongs to a team member", status_code=409)
        list_open_invites(team_id=inviter.team_id).filter(email=email).update(revoked=True)
        invite = _create_invite(inviter, kind=InviteKind.EMAIL, role=role, email=email)
        _send_mail_on_commit(invite, inviter.user)
    return invite


def resend_invite(*, inviter: Membership, invite_id: UUID) -> Invite:
    """Send an email invite again, and restart its lifetime."""
    with lock_team(inviter.team_id):
        invite = get_invite(team_id=inviter.team_id, invite_id=invite_id)
        if invite.kind != InviteKind.EMAIL:
            raise ApiError("validation_error", f"An invite of kind {invite.kind} has no recipient")
        if invite.state in (InviteState.REVOKED, InviteState.USED):
            raise _build_state_error(invite.state)
        apply_changes(invite, {"expires_at": _compute_expiry()})
        invite.blocked_users.clear()
        _send_mail_on_commit(invite, inviter.user)
    return invite


def revoke_invite(*, team_id: UUID, invite_id: UUID) -> Invite:
    with lock_team(team_id):
        invite = get_invite(team_id=team_id, invite_id=invite_id)
        apply_changes(invite, {"revoked": True})
    return invite


def preview_invite(*, user: User, token: str) -> Invite:
    """Return the invite, or raise the error that accepting it would."""
    invite = get_invite_by_token(token=token)
    if not invite.team.memberships.filter(user=user).exists():
        _check_invite(invite, user)
    return invite


def accept_invite(*, user: User, token: str) -> Membership:
    """A current member keeps their role and uses nothing up, so a retry is safe."""
    team = get_invite_by_token(token=token).team
    with lock_team(team.id):
        invite = get_invite_by_token(token=token)
        membership = team.memberships.filter(user=user).first()
        if membership is not None:
            return membership
        _check_invite(invite, user)
        apply_changes(invite, {"used_count": invite.used_count + 1})
        list_open_invites(team_id=team.id).filter(email=user.email).update(revoked=True)
        return add_member(team=team, user=user, role=invite.role)


def _create_invite(inviter: Membership, *, kind: str, role: str, email: str) -> Invite:
    return inviter.team.invites.create(
        created_by=inviter.user, kind=kind, role=role, email=email, expires_at=_compute_expiry()
    )


def _check_invite(invite: Invite, user: User) -> None:
    if invite.state != InviteState.OPEN:
        raise _build_state_error(invite.state)
    if invite.blocked_users.contains(user):
        raise _build_state_error(InviteState.REVOKED)
    if invite.kind == InviteKind.EMAIL and invite.email != user.email:
        message = "The invite was sent to another email address"
        raise ApiError("invite_email_mismatch", message, status_code=403)


def _build_state_error(state: InviteState) -> ApiError:
    """Return the error invite_expired, invite_revoked or invite_used."""
    return ApiError(f"invite_{state}", f"The invite is {state}", status_code=410)


def _compute_expiry() -> datetime:
    return timezone.now() + timedelta(days=INVITE_LIFETIME_DAYS)


def _send_mail_on_commit(invite: Invite, inviter: User) -> None:
    consume_attempt(MAILS_PER_INVITER, str(inviter.id))
    transaction.on_commit(lambda: _send_mail(invite, inviter))


def _send_mail(invite: Invite, inviter: User) -> None:
    try:
        send_templated_mail(
            template_prefix="teams/invite_mail",
            recipient=invite.email,
            locale=get_user_locale(email=invite.email, default=inviter.locale),
            context={
                "invite": invite,
                "email": invite.email,
                "team_name": invite.team.name,
                "inviter_name": inviter.public_name,
                "lifetime_days": INVITE_LIFETIME_DAYS,
            },
        )
    except InvalidFieldError:
        # The address is undeliverable. After an SMTP outage, the invite stays and can be resent.
        invite.delete()
        raise
