from collections import defaultdict
from typing import Any
from uuid import UUID

from changes.epoch import get_epoch, get_epoch_start_version
from changes.models import SyncChange
from changes.registry import entity_types
from common.database import open_snapshot
from projects.selectors import get_project
from sync.cursors import encode_cursor, parse_cursor_version

PAGE_SIZE = 200


def get_change_page(
    *, team_id: UUID, project_id: UUID | None = None, cursor: str | None = None
) -> dict[str, Any]:
    """Return the changes after `cursor` in the team scope, or in the scope of `project_id`."""
    epoch = get_epoch()
    cursor_version = parse_cursor_version(cursor=cursor, epoch=epoch)
    scope = SyncChange.objects.filter(team_id=team_id, project_id=project_id)
    with open_snapshot():
        if project_id is not None:
            get_project(team_id=team_id, project_id=project_id)
        rows = list(scope.filter(version__gt=cursor_version).order_by("version")[: PAGE_SIZE + 1])
        changes = rows[:PAGE_SIZE]
        entities = _serialize_entities(team_id, changes)
    last_version = changes[-1].version if changes else cursor_version
    return {
        "changes": [_describe_change(change, entities) for change in changes],
        "cursor": encode_cursor(epoch=epoch, version=last_version),
        "has_more": len(rows) > PAGE_SIZE,
        "epoch": epoch,
        "epoch_start_version": None if cursor_version else get_epoch_start_version(team_id),
    }


def _serialize_entities(team_id: UUID, changes: list[SyncChange]) -> dict[tuple[str, UUID], Any]:
    """Load each entity type in a number of queries that does not grow with `changes`."""
    ids_by_type = defaultdict(list)
    for change in changes:
        if not change.is_deleted:
            ids_by_type[change.entity_type].append(change.entity_id)

    entities = {}
    for type_name, entity_ids in ids_by_type.items():
        entity_type = entity_types[type_name]
        serializer = entity_type.serializer_class(many=True)
        id_filter = {f"{entity_type.model.entity_id_field}__in": entity_ids}
        rows = list(entity_type.list_entities(team_id=team_id).filter(**id_filter))
        for row, entity in zip(rows, serializer.to_representation(rows), strict=True):
            entities[type_name, row.entity_id] = entity
    return entities


def _describe_change(change: SyncChange, entities: dict[tuple[str, UUID], Any]) -> dict[str, Any]:
    entity = entities.get((change.entity_type, change.entity_id))
    return {
        "entity_type": change.entity_type,
        "entity_id": change.entity_id,
        "version": change.version,
        "is_deleted": entity is None,
        "entity": entity,
    }
