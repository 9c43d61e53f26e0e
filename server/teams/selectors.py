from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from common.errors import ApiError
from teams.models import Invite, InviteKind, Membership, Role, Team


def get_own_membership(*, user: User, team_id: UUID) -> Membership:
    try:
        return user.memberships.select_related("team").get(team_id=team_id)
    except Membership.DoesNotExist as error:
        message = f"The user is not a member of team {team_id}"
        raise ApiError("not_a_member", message, status_code=404) from error


def get_current_role(*, membership: Membership) -> str:
    role = Membership.objects.filter(id=membership.id).values_list("role", flat=True).first()
    if role is None:
        message = f"The user is no longer a member of team {membership.team_id}"
        raise ApiError("not_a_member", message, status_code=404)
    return role


def list_teams(*, team_id: UUID) -> QuerySet[Team]:
    return Team.objects.filter(id=team_id)


def list_memberships(*, team_id: UUID) -> QuerySet[Membership]:
    memberships = Membership.objects.filter(team_id=team_id)
    return memberships.select_related("user").prefetch_related("unsent_capture_counts")


def get_membership(*, team_id: UUID, user_id: UUID) -> Membership:
    return get_object_or_404(list_memberships(team_id=team_id), user_id=user_id)


def is_session_in_team(*, session_id: UUID, team_id: UUID) -> bool:
    return Membership.objects.filter(team_id=team_id, user__device_sessions=session_id).exists()


def list_other_admins(*, membership: Membership) -> QuerySet[Membership]:
    admins = Membership.objects.filter(team_id=membership.team_id, role=Role.ADMIN)
    return admins.exclude(id=membership.id)


def is_last_admin(*, membership: Membership) -> bool:
    return membership.role == Role.ADMIN and not list_other_admins(membership=membership).exists()


def sum_unsent_captures(*, membership: Membership) -> list[dict[str, Any]]:
    """Return, for each project, the total over the member's phones and the earliest `since`."""
    totals: dict[UUID, dict[str, Any]] = {}
    for row in membership.unsent_capture_counts.all():
        total = totals.setdefault(
            row.project_id, {"project_id": row.project_id, "count": 0, "since": row.since}
        )
        total["count"] += row.count
        total["since"] = min(total["since"], row.since)
    return [totals[project_id] for project_id in sorted(totals)]


def list_open_invites(*, team_id: UUID) -> QuerySet[Invite]:
    """Include expired invites, which an admin can resend or revoke."""
    invites = Invite.objects.filter(team_id=team_id, revoked=False)
    return invites.exclude(kind=InviteKind.EMAIL, used_count__gt=0)


def get_invite(*, team_id: UUID, invite_id: UUID) -> Invite:
    return get_object_or_404(Invite, team_id=team_id, id=invite_id)


def get_invite_by_token(*, token: str) -> Invite:
    return get_object_or_404(Invite.objects.select_related("team"), token=token.lower())
