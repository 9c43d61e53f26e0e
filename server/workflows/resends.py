"""Sends entities to phones again when a user whom they name is renamed or deleted.

One user may have authored 100,000 captures, so the request stores only their ids, and a task
records the changes one batch per transaction.
"""

from collections import defaultdict
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from changes.models import SyncedModel
from changes.registry import entity_types
from changes.services import lock_team, record_changes
from workflows.models import PendingResend

BATCH_SIZE = 500


def create_pending_resends(*, user: User) -> None:
    for type_name, entity_type in entity_types.items():
        for team_id, row_ids in _find_row_ids_by_team(entity_type.model, user).items():
            PendingResend.objects.bulk_create(
                PendingResend(
                    team_id=team_id,
                    entity_type=type_name,
                    row_ids=row_ids[start : start + BATCH_SIZE],
                )
                for start in range(0, len(row_ids), BATCH_SIZE)
            )


def process_pending_resends() -> None:
    while resend := PendingResend.objects.first():
        model = entity_types[resend.entity_type].model
        with lock_team(resend.team_id):
            deleted_count, _ = PendingResend.objects.filter(id=resend.id).delete()
            if deleted_count:
                record_changes(model._base_manager.filter(id__in=resend.row_ids))


def _find_row_ids_by_team(model: type[SyncedModel], user: User) -> dict[UUID, list[UUID]]:
    rows: set[tuple[UUID, UUID]] = set()
    entities: QuerySet = model._base_manager.all()
    for lookup in model.user_lookups:
        rows.update(entities.filter(**{lookup: user}).values_list("team_id", "id"))
    row_ids_by_team = defaultdict(list)
    for team_id, row_id in sorted(rows):
        row_ids_by_team[team_id].append(row_id)
    return row_ids_by_team
