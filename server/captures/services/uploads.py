from typing import IO, Any

from django.utils import timezone

from activity.models import ActivityType
from captures.changes import record_capture_change
from captures.limits import MAX_VIDEO_DURATION_S
from captures.models import Annotation, Capture, CaptureKind, CaptureSource, RenditionKind
from captures.services.activity import record_capture_activity
from captures.services.imports import add_recorded_fields, apply_recorded_fields
from captures.services.project_summary import increment_project_counters
from captures.services.rendition_jobs import create_rendition_job
from common.models import apply_changes
from mediafiles.errors import check_limit
from mediafiles.images import inspect_image
from mediafiles.isolation import run_isolated
from mediafiles.media_info import MediaInfo
from mediafiles.upload_handlers import UploadHandler
from mediafiles.videos import inspect_video


def _inspect_capture_file(capture: Capture, file: IO[bytes]) -> MediaInfo:
    is_photo = capture.kind == CaptureKind.PHOTO
    media_info = inspect_image(file) if is_photo else run_isolated(inspect_video, file)
    check_limit("Video duration in seconds", media_info.duration_s or 0, MAX_VIDEO_DURATION_S)
    if capture.source == CaptureSource.IMPORT:
        return add_recorded_fields(media_info, kind=capture.kind, file=file)
    return media_info


def _complete_capture_upload(capture: Capture, media_info: MediaInfo) -> None:
    apply_recorded_fields(capture, media_info)
    changes: dict[str, Any]
    if media_info.duration_s is None:
        changes = {"width": media_info.width, "height": media_info.height}
    else:
        changes = {"duration_s": max(1, round(media_info.duration_s))}
    if capture.deleted_at is None:
        increment_project_counters(capture)
    else:
        # Nobody could restore the capture without its file, so its retention starts now.
        changes["deleted_at"] = timezone.now()
    apply_changes(capture, changes)
    record_capture_activity(
        capture=capture,
        actor_id=capture.author_id,
        activity_type=ActivityType.CAPTURE_ADDED,
        details={"kind": capture.kind},
    )
    create_rendition_job(capture_id=capture.id, kind=RenditionKind.IMAGES)


def _complete_annotation_upload(annotation: Annotation, media_info: MediaInfo) -> None:
    create_rendition_job(
        capture_id=annotation.capture_id, annotation_id=annotation.id, kind=RenditionKind.IMAGES
    )


CAPTURE_UPLOAD_HANDLER = UploadHandler(
    inspect_file=_inspect_capture_file,
    complete_upload=_complete_capture_upload,
    publish_change=record_capture_change,
)
ANNOTATION_UPLOAD_HANDLER: UploadHandler[Annotation] = UploadHandler(
    inspect_file=lambda annotation, file: inspect_image(file),
    complete_upload=_complete_annotation_upload,
    publish_change=lambda annotation: record_capture_change(annotation.capture),
)
