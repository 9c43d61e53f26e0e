from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from common.errors import ApiError
from teams.models import Invite, InviteKind, Membership, Team


def get_own_membership(*, user: User, team_id: UUID) -> Membership:
    try:
        return user.memberships.select_related("team").get(team_id=team_id)
    except Membership.DoesNotExist as error:
        message = f"The user is not a member of team {team_id}"
        raise ApiError("not_a_member", message, status_code=404) from error


def list_teams(*, team_id: UUID) -> QuerySet[Team]:
    return Team.objects.filter(id=team_id)


def list_memberships(*, team_id: UUID) -> QuerySet[Membership]:
    memberships = Membership.objects.filter(team_id=team_id)
    return memberships.select_related("user").prefetch_related("unsent_capture_counts")


def get_membership(*, team_id: UUID, user_id: UUID) -> Membership:
    return get_object_or_404(list_memberships(team_id=team_id), user_id=user_id)


def list_open_invites(*, team_id: UUID) -> QuerySet[Invite]:
    """Includes expired invites, which an admin can resend or revoke."""
    invites = Invite.objects.filter(team_id=team_id, revoked=False)
    return invites.exclude(kind=InviteKind.EMAIL, used_count__gt=0)


def get_invite(*, team_id: UUID, invite_id: UUID) -> Invite:
    return get_object_or_404(Invite, team_id=team_id, id=invite_id)
