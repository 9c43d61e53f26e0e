from django.core.files.storage import default_storage

from captures.models import Annotation, Capture, CaptureKind, RenditionKind
from captures.services.rendition_jobs import create_rendition_job
from mediafiles.media_info import JPEG_CONTENT_TYPE
from mediafiles.models import UploadState


def queue_missing_renditions() -> int:
    """Queue a job for each capture or current annotation that lacks a rendition; count them."""
    job_count = 0
    captures = Capture.objects.filter(upload_state=UploadState.UPLOADED)
    for capture in captures.select_related("annotation").iterator():
        if _has_missing_file(_list_expected_keys(capture)):
            create_rendition_job(capture_id=capture.id, kind=RenditionKind.IMAGES)
            job_count += 1
        annotation = capture.annotation
        if annotation is None or not annotation.is_uploaded:
            continue
        if _has_missing_file(_list_image_keys(annotation)):
            create_rendition_job(
                capture_id=capture.id, annotation_id=annotation.id, kind=RenditionKind.IMAGES
            )
            job_count += 1
    return job_count


def _list_image_keys(source: Capture | Annotation) -> list[str]:
    return [source.preview_key, source.print_copy_key, source.thumbnail_key]


def _list_expected_keys(capture: Capture) -> list[str]:
    keys = _list_image_keys(capture)
    if capture.kind == CaptureKind.VIDEO and not capture.is_original_playable:
        keys.append(capture.playback_key)
    if capture.kind == CaptureKind.PHOTO and capture.content_type != JPEG_CONTENT_TYPE:
        keys.append(capture.jpeg_key)
    return keys


def _has_missing_file(keys: list[str]) -> bool:
    return not all(key and default_storage.exists(key) for key in keys)
