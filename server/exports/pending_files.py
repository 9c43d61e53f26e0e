"""Finds the project files, voice captions and annotated copies that are not uploaded yet."""

from collections.abc import Iterator, Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db.models import Q

from attachments.models import Attachment
from attachments.selectors import list_synced_attachments
from captions.models import VoiceCaption
from captures.models import Annotation, Capture
from exports.models import ExportJob, PendingFileKind
from exports.naming import build_capture_stem
from exports.selectors import list_exported_captures, list_exported_projects
from mediafiles.models import UploadState

IS_UPLOADED = Q(upload_state=UploadState.UPLOADED)


def list_pending_files(
    *, export: ExportJob, reported_files: Sequence[Mapping[str, Any]]
) -> list[dict[str, str]]:
    """Return the files that the server awaits, and the `reported_files` that it still lacks."""
    files_by_id = {str(file["id"]): (file["kind"], file["name"]) for file in reported_files}
    for model in (Attachment, VoiceCaption, Annotation):
        rows = model.objects.filter(IS_UPLOADED, team_id=export.team_id, id__in=list(files_by_id))
        for file_id in rows.values_list("id", flat=True):
            del files_by_id[str(file_id)]
    for file_id, kind, name in _iterate_awaited_files(export):
        files_by_id[str(file_id)] = (kind, name)
    return [
        {"id": file_id, "kind": kind, "name": name} for file_id, (kind, name) in files_by_id.items()
    ]


def _iterate_awaited_files(export: ExportJob) -> Iterator[tuple[UUID, PendingFileKind, str]]:
    attachments = list_synced_attachments(team_id=export.team_id).exclude(IS_UPLOADED)
    for attachment in attachments.filter(project__in=list_exported_projects(export=export)):
        yield attachment.id, PendingFileKind.ATTACHMENT, attachment.name

    captures = list_exported_captures(export=export)
    voice_captions = VoiceCaption.objects.exclude(IS_UPLOADED).filter(capture__in=captures)
    for audio in voice_captions.select_related("capture"):
        yield audio.id, PendingFileKind.VOICE_CAPTION, _build_name(audio.capture)

    current_annotations = Annotation.objects.filter(id__in=captures.values("annotation_id"))
    for annotation in current_annotations.exclude(IS_UPLOADED).select_related("capture"):
        yield annotation.id, PendingFileKind.ANNOTATION, _build_name(annotation.capture)


def _build_name(capture: Capture) -> str:
    return build_capture_stem(site_time=capture.local_taken_at, caption=capture.caption)
