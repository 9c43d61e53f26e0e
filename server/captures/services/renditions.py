"""Runs rendition jobs. Each store_* function writes files and returns the fields to save."""

import tempfile
from pathlib import Path
from typing import IO, Any

from PIL import Image

from captures.changes import record_capture_change
from captures.models import Capture, CaptureKind, RenditionJob, RenditionKind
from captures.services.project_summary import refresh_project_cover
from captures.services.rendition_jobs import (
    claim_rendition_job,
    create_rendition_job,
    fail_rendition_job,
)
from changes.services import lock_team
from common.models import apply_changes
from mediafiles.deletion import schedule_file_deletion
from mediafiles.errors import RefusedFileError
from mediafiles.images import decode_image, encode_jpeg
from mediafiles.media_info import JPEG_CONTENT_TYPE
from mediafiles.references import list_key_field_names
from mediafiles.renditions import FULL_RESOLUTION_QUALITY, PREVIEW_SHORT_EDGE_PX, encode_renditions
from mediafiles.storage import build_key, open_local_path, save_bytes, save_file
from mediafiles.transcoding import is_browser_playable, transcode_to_h264
from mediafiles.videos import decode_poster


def generate_renditions(*, job_id: int) -> None:
    job = claim_rendition_job(job_id)
    if job is None:
        return
    try:
        changes = _store_renditions(job)
    except RefusedFileError as error:
        fail_rendition_job(job, str(error))
    else:
        _commit_renditions(job, changes)


def _store_renditions(job: RenditionJob) -> dict[str, Any]:
    source = job.annotation or job.capture
    directory = f"teams/{source.team_id}/renditions"
    with open_local_path(source.storage_key) as path, path.open("rb") as file:
        if job.kind == RenditionKind.PLAYBACK:
            return _store_playback_copy(file, directory)
        if job.capture.kind == CaptureKind.VIDEO:
            return _store_video_images(file, directory)
        if job.annotation or source.content_type == JPEG_CONTENT_TYPE:
            return _store_images(decode_image(file, PREVIEW_SHORT_EDGE_PX), directory)
        return _store_images_with_jpeg_copy(decode_image(file), directory)


def _store_images(image: Image.Image, directory: str) -> dict[str, Any]:
    renditions = encode_renditions(image)
    return {
        "preview_key": save_bytes(build_key(directory, ".jpg"), renditions.preview),
        "print_copy_key": save_bytes(build_key(directory, ".jpg"), renditions.print_copy),
        "thumbnail_key": save_bytes(build_key(directory, ".jpg"), renditions.thumbnail),
    }


def _store_images_with_jpeg_copy(image: Image.Image, directory: str) -> dict[str, Any]:
    jpeg = encode_jpeg(image, quality=FULL_RESOLUTION_QUALITY)
    jpeg_key = save_bytes(build_key(directory, ".jpg"), jpeg)
    return {**_store_images(image, directory), "jpeg_key": jpeg_key}


def _store_video_images(file: IO[bytes], directory: str) -> dict[str, Any]:
    poster = decode_poster(file)
    return {
        "width": poster.width,
        "height": poster.height,
        "is_original_playable": is_browser_playable(file),
        **_store_images(poster, directory),
    }


def _store_playback_copy(file: IO[bytes], directory: str) -> dict[str, Any]:
    with tempfile.NamedTemporaryFile() as output_file:
        transcode_to_h264(file, Path(output_file.name))
        return {"playback_key": save_file(build_key(directory, ".mp4"), output_file)}


def _commit_renditions(claimed_job: RenditionJob, changes: dict[str, Any]) -> None:
    key_names = changes.keys() & list_key_field_names(Capture)
    with lock_team(claimed_job.capture.team_id):
        jobs = RenditionJob.objects.select_related("capture__project", "annotation")
        job = jobs.filter(id=claimed_job.id).first()
        if job is None:
            # Another attempt finished first, or the capture was purged.
            schedule_file_deletion(changes[name] for name in key_names)
            return
        source = job.annotation or job.capture
        schedule_file_deletion(getattr(source, name) for name in key_names)
        apply_changes(source, changes)
        job.delete()
        if changes.get("is_original_playable") is False:
            create_rendition_job(capture_id=job.capture_id, kind=RenditionKind.PLAYBACK)
        record_capture_change(job.capture)
        refresh_project_cover(job.capture.project)
