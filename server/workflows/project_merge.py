"""Moves all that one project holds into another, and deletes the emptied project."""

from typing import Any
from uuid import UUID

from django.db.models import Q

from activity.models import Activity
from attachments.models import Attachment
from captures.models import Capture
from captures.services.project_summary import refresh_project_summary
from changes.models import SyncChange
from changes.services import lock_team, record_change, record_changes, record_deletion
from checklists.models import Checklist
from common.errors import ApiError, InvalidFieldError
from documents.models import UNFINISHED_STATES
from exports.models import ExportJob
from library.models import CaptureEntry
from projects.models import MAX_NOTES_LENGTH, Project
from projects.selectors import get_writable_project
from projects.services import update_project
from reports.models import Report
from sharing.services.freezing import merge_share_links

SYNCED_MODELS = (Capture, Checklist, Attachment, Activity)
UNSYNCED_MODELS = (Report, ExportJob, CaptureEntry)
DETAIL_FIELDS = ("address", "customer_name", "customer_phone", "claim_number", "loss_date")
FILLED_FIELDS = (*DETAIL_FIELDS, "lat", "lng")


def merge_projects(*, team_id: UUID, source_id: UUID, target_id: UUID) -> Project:
    """Return the target project. Repeating a merge changes nothing."""
    if source_id == target_id:
        message = f"Project {source_id} cannot be merged into itself"
        raise InvalidFieldError("target_project_id", "invalid", message)

    with lock_team(team_id):
        target = get_writable_project(team_id=team_id, project_id=target_id)
        if source_id in target.merged_project_ids:
            return target
        source = get_writable_project(team_id=team_id, project_id=source_id)
        _check_jobs_finished(source)

        merge_share_links(source_project=source, target_project=target)
        _move_contents(source, target)
        target = update_project(
            team_id=team_id, project_id=target_id, fields=_build_target_fields(source, target)
        )
        refresh_project_summary(target)
        record_change(target)
        _delete_emptied_project(source)
    return target


def _check_jobs_finished(source: Project) -> None:
    """A worker that reads the project during the merge would produce an incomplete file."""
    exports = ExportJob.objects.filter(Q(project=source) | Q(project=None), team_id=source.team_id)
    for jobs in (source.reports.all(), exports):
        if jobs.filter(state__in=UNFINISHED_STATES).exists():
            message = f"Project {source.id} is in an unfinished {jobs.model.__name__}"
            raise ApiError("project_busy", message, status_code=409)


def _move_contents(source: Project, target: Project) -> None:
    for synced_model in SYNCED_MODELS:
        rows = synced_model.objects.filter(project=source)
        entities: list[Any] = list(rows)
        rows.update(project=target)
        for entity in entities:
            entity.project_id = target.id
        record_changes(entities)
    for model in UNSYNCED_MODELS:
        model.objects.filter(project_id=source.id).update(project_id=target.id)


def _build_target_fields(source: Project, target: Project) -> dict[str, Any]:
    empty_names = [name for name in FILLED_FIELDS if getattr(target, name) in (None, "")]
    return {
        **{name: getattr(source, name) for name in empty_names},
        "notes": _merge_notes(source, target),
        "merged_project_ids": [*target.merged_project_ids, *source.merged_project_ids, source.id],
    }


def _merge_notes(source: Project, target: Project) -> str:
    """Join both projects' notes, and the details of `source` for which `target` has its own."""
    conflicting_details = [
        getattr(source, name)
        for name in DETAIL_FIELDS
        if getattr(target, name) not in (None, "", getattr(source, name))
    ]
    source_notes = source.notes if source.notes != target.notes else ""
    lines = [target.notes, *conflicting_details, source_notes]
    notes = "\n".join(str(line) for line in lines if line)
    if len(notes) > MAX_NOTES_LENGTH:
        message = f"The merged notes have {len(notes)} characters; the limit is {MAX_NOTES_LENGTH}"
        raise ApiError("notes_too_long", message, status_code=409)
    return notes


def _delete_emptied_project(source: Project) -> None:
    # Phones drop a project's whole scope with its tombstone, so its rows need none of their own.
    SyncChange.objects.filter(team_id=source.team_id, project_id=source.id).delete()
    record_deletion(source)
    source.delete()
