from uuid import UUID

from django.core.exceptions import PermissionDenied
from django.db.models import Q

from accounts.models import User
from changes.notifications import notify_access_revoked
from changes.selectors import has_tombstone
from changes.services import lock_team, record_change, record_deletion
from common.errors import ApiError
from common.models import apply_changes
from teams.hooks import member_removed_hooks
from teams.models import InviteKind, Membership, Role, Team
from teams.selectors import get_membership, is_last_admin, list_open_invites, list_other_admins


def add_member(*, team: Team, user: User, role: str) -> Membership:
    with lock_team(team.id):
        membership = Membership.objects.create(team=team, user=user, role=role)
        record_change(membership)
    return membership


def change_role(*, team_id: UUID, user_id: UUID, role: str) -> Membership:
    with lock_team(team_id):
        membership = get_membership(team_id=team_id, user_id=user_id)
        if role != Role.ADMIN:
            _check_not_last_admin(membership)
            _transfer_ownership(membership)
        if role == Role.VIEWER:
            member_invites = list_open_invites(team_id=team_id).filter(role=Role.MEMBER)
            membership.user.blocked_invites.add(*member_invites)
        if apply_changes(membership, {"role": role}):
            record_change(membership)
    return membership


def remove_member(*, actor: Membership, user_id: UUID) -> None:
    """Anyone may leave. Only an admin may remove someone else."""
    is_leaving = actor.user_id == user_id
    if not is_leaving and not actor.has_role(Role.ADMIN):
        raise PermissionDenied(f"Role {actor.role} may not remove another member")
    with lock_team(actor.team_id):
        if has_tombstone(team_id=actor.team_id, model=Membership, entity_id=user_id):
            return
        membership = get_membership(team_id=actor.team_id, user_id=user_id)
        _check_not_last_admin(membership)
        _transfer_ownership(membership)
        if not is_leaving:
            _prevent_rejoining(membership)
        for hook in member_removed_hooks:
            hook(membership)
        record_deletion(membership)
        membership.delete()
        notify_access_revoked(actor.team_id)


def _check_not_last_admin(membership: Membership) -> None:
    if is_last_admin(membership=membership):
        message = f"User {membership.user_id} is the team's only admin"
        raise ApiError("last_admin", message, status_code=409)


def _prevent_rejoining(membership: Membership) -> None:
    """A join link accepts any account, so its token would work with another email address."""
    is_usable = Q(kind=InviteKind.LINK) | Q(email=membership.user.email)
    list_open_invites(team_id=membership.team_id).filter(is_usable).update(revoked=True)


def _transfer_ownership(membership: Membership) -> None:
    """The admin who joined first succeeds an owner who is demoted or removed."""
    team = membership.team
    if team.owner_id == membership.user_id:
        successor = list_other_admins(membership=membership).earliest("joined_at")
        apply_changes(team, {"owner_id": successor.user_id})
        record_change(team)
