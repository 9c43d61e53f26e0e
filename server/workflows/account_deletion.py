from contextlib import ExitStack

from django.db import transaction

from accounts.models import User
from accounts.services.codes import delete_code
from changes.notifications import notify_access_revoked
from changes.services import delete_change_log, lock_team
from common.errors import ApiError
from common.jobs import enqueue_on_commit
from mediafiles.deletion import delete_with_files
from teams.idempotency import anonymize_stored_replies
from teams.models import Invite, Membership, Team
from teams.selectors import is_last_admin
from teams.services.members import remove_member
from workflows.resends import create_pending_resends
from workflows.tasks import resend_entities_task


def delete_account(*, user: User, delete_teams: bool) -> None:
    """Delete the user and their personal data. Team records stay, with no author.

    A team that has no other member is deleted with its files, which `delete_teams` must confirm.
    """
    with transaction.atomic(), ExitStack() as team_locks:
        # A fixed order keeps two deletions from deadlocking.
        for team_id in user.memberships.order_by("team_id").values_list("team_id", flat=True):
            team_locks.enter_context(lock_team(team_id))
        _end_memberships(user, delete_teams=delete_teams)
        Invite.objects.filter(email=user.email).delete()
        delete_code(email=user.email)
        create_pending_resends(user=user)
        delete_with_files(User.objects.filter(id=user.id))
        anonymize_stored_replies(user=user)
        enqueue_on_commit(resend_entities_task)


def _end_memberships(user: User, *, delete_teams: bool) -> None:
    memberships = list(user.memberships.select_related("team"))
    sole_memberships = [row for row in memberships if row.team.memberships.count() == 1]
    shared_memberships = [row for row in memberships if row not in sole_memberships]

    last_admins = [row for row in shared_memberships if is_last_admin(membership=row)]
    if last_admins:
        raise _build_conflict("last_admin", "Each of teams needs another admin", last_admins)
    if sole_memberships and not delete_teams:
        message = "Each of teams has no other member; set deleteTeams to delete them"
        raise _build_conflict("confirmation_required", message, sole_memberships)

    for membership in shared_memberships:
        remove_member(actor=membership, user_id=user.id)
    for membership in sole_memberships:
        delete_with_files(Team.objects.filter(id=membership.team_id))
        delete_change_log(team_id=membership.team_id)
        notify_access_revoked(membership.team_id)


def _build_conflict(code: str, message: str, memberships: list[Membership]) -> ApiError:
    teams = [{"id": membership.team_id, "name": membership.team.name} for membership in memberships]
    return ApiError(code, message, status_code=409, extra={"teams": teams})
