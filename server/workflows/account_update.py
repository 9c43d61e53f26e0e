from typing import Any

from django.db import transaction

from accounts.models import User
from changes.services import lock_team, record_changes
from common.jobs import enqueue_on_commit
from common.models import apply_changes
from workflows.resends import create_pending_resends
from workflows.tasks import resend_entities_task


def update_account(*, user: User, fields: dict[str, Any]) -> None:
    with transaction.atomic():
        if "display_name" not in apply_changes(user, fields):
            return
        create_pending_resends(user=user)
        enqueue_on_commit(resend_entities_task)
    # The member list shows the new name without waiting for the task.
    for team_id in user.memberships.values_list("team_id", flat=True):
        with lock_team(team_id):
            record_changes(user.memberships.filter(team_id=team_id))
