from uuid import UUID

from changes.models import SyncChange, SyncedModel


def has_tombstone(*, team_id: UUID, model: type[SyncedModel], entity_id: UUID) -> bool:
    """Tell a deleted entity of the team scope from one that the team never had."""
    team_scope = SyncChange.objects.filter(team_id=team_id, project_id=None)
    tombstones = team_scope.filter(entity_type=model.entity_type, is_deleted=True)
    return tombstones.filter(entity_id=entity_id).exists()
