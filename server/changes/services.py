from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from django.db import transaction

from changes.models import ChangeCounter, SyncChange, SyncedModel
from changes.notifications import notify_team_changed
from changes.registry import project_content_hooks

BATCH_SIZE = 500
PROJECT_ENTITY_TYPE = "project"

_locked_counters: ContextVar[dict[str, ChangeCounter]] = ContextVar("locked_counters")
_lock_precondition: ContextVar[Callable[[], None]] = ContextVar("lock_precondition")


@contextmanager
def set_lock_precondition(check_precondition: Callable[[], None]) -> Iterator[None]:
    """Within the block, `lock_team` calls `check_precondition` each time that it takes the lock."""
    reset_token = _lock_precondition.set(check_precondition)
    try:
        yield
    finally:
        _lock_precondition.reset(reset_token)


@contextmanager
def lock_team(team_id: UUID) -> Iterator[ChangeCounter]:
    """Open a transaction that excludes the team's other writers. Do no file or mail I/O in it.

    Nested blocks share the outermost one, which saves the counter and notifies the team's
    sockets. An exception that leaves any of them rolls all of them back.
    """
    locked_counters = _locked_counters.get({})
    if str(team_id) in locked_counters:
        with transaction.atomic(savepoint=False):
            yield locked_counters[str(team_id)]
        return

    with transaction.atomic():
        counter, _ = ChangeCounter.objects.select_for_update().get_or_create(team_id=team_id)
        if check_precondition := _lock_precondition.get(None):
            check_precondition()
        initial_version = counter.version
        reset_token = _locked_counters.set({**locked_counters, str(team_id): counter})
        try:
            yield counter
        finally:
            _locked_counters.reset(reset_token)
        if counter.version != initial_version:
            counter.save(update_fields=["version"])
            notify_team_changed(team_id)


def record_change(entity: SyncedModel) -> None:
    """Give `entity` the team's next version. A set `deleted_at` is recorded as a tombstone."""
    record_changes([entity])


def record_changes(entities: Iterable[SyncedModel]) -> None:
    """Do `record_change` for `entities` of one model and one team."""
    _write_changes(list(entities), is_deleted=False)


def record_deletion(entity: SyncedModel) -> None:
    """Write a tombstone in the current scope of `entity`. Call it before a delete or move."""
    record_deletions([entity])


def record_deletions(entities: Iterable[SyncedModel]) -> None:
    """Do `record_deletion` for `entities` of one model and one team."""
    _write_changes(list(entities), is_deleted=True)


def delete_change_log(*, team_id: UUID) -> None:
    SyncChange.objects.filter(team_id=team_id).delete()
    ChangeCounter.objects.filter(team_id=team_id).delete()


def _write_changes(entities: list[Any], *, is_deleted: bool) -> None:
    if not entities:
        return
    with lock_team(entities[0].team_id) as counter:
        for entity in entities:
            counter.version += 1
            entity.version = counter.version
        _save_versions(entities)
        changes = [_build_change(entity, is_deleted=is_deleted) for entity in entities]
        project_changes = _build_project_changes(changes)
        _upsert_changes([*changes, *project_changes])
        for change in project_changes:
            for hook in project_content_hooks:
                hook(change.entity_id, change.version)


def _save_versions(entities: list[Any]) -> None:
    manager = type(entities[0])._base_manager
    if len(entities) == 1:
        # Most writes change one entity, for which bulk_update's CASE only lengthens the lock.
        manager.filter(pk=entities[0].pk).update(version=entities[0].version)
    else:
        manager.bulk_update(entities, ["version"], batch_size=BATCH_SIZE)


def _build_change(entity: Any, *, is_deleted: bool) -> SyncChange:
    return SyncChange(
        team_id=entity.team_id,
        project_id=entity.project_id if entity.is_project_scoped else None,
        entity_type=entity.entity_type,
        entity_id=entity.entity_id,
        version=entity.version,
        is_deleted=is_deleted or getattr(entity, "deleted_at", None) is not None,
    )


def _build_project_changes(changes: list[SyncChange]) -> list[SyncChange]:
    """A change in a project's scope also changes the project, whose contentVersion it sets."""
    latest_changes = {change.project_id: change for change in changes if change.project_id}
    return [
        SyncChange(
            team_id=change.team_id,
            entity_type=PROJECT_ENTITY_TYPE,
            entity_id=project_id,
            version=change.version,
        )
        for project_id, change in latest_changes.items()
    ]


def _upsert_changes(changes: list[SyncChange]) -> None:
    SyncChange.objects.bulk_create(
        changes,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["team_id", "project_id", "entity_type", "entity_id"],
        update_fields=["version", "is_deleted"],
    )
