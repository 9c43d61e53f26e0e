from dataclasses import dataclass

from django.db import models

from captures.models import Capture
from mediafiles.media_info import JPEG_CONTENT_TYPE, MP4_CONTENT_TYPE


class Variant(models.TextChoices):
    ORIGINAL = "original", "The uploaded bytes"
    ANNOTATED = "annotated", "The flattened copy of the current annotation"
    PREVIEW = "preview", "JPEG for a full screen, with the annotation; a video's poster"
    THUMBNAIL = "thumbnail", "JPEG for a grid, with the annotation"
    PLAYBACK = "playback", "H.264 video that browsers play"
    JPEG = "jpeg", "The photo as a full-resolution JPEG"
    ORIGINAL_PREVIEW = "originalPreview", "The preview without the annotation"


@dataclass(frozen=True)
class VariantFile:
    key: str
    content_type: str


def get_variant_file(capture: Capture, variant: str) -> VariantFile | None:
    """Return the stored file for `variant`, or None if it does not exist."""
    displayed = capture.rendered_annotation or capture
    is_jpeg = capture.content_type == JPEG_CONTENT_TYPE
    jpeg_key = capture.storage_key if is_jpeg else capture.jpeg_key
    playback_key = capture.storage_key if capture.is_original_playable else capture.playback_key
    files: dict[str, VariantFile] = {
        Variant.ORIGINAL: VariantFile(capture.storage_key, capture.content_type),
        Variant.PREVIEW: VariantFile(displayed.preview_key, JPEG_CONTENT_TYPE),
        Variant.THUMBNAIL: VariantFile(displayed.thumbnail_key, JPEG_CONTENT_TYPE),
        Variant.PLAYBACK: VariantFile(playback_key, MP4_CONTENT_TYPE),
        Variant.JPEG: VariantFile(jpeg_key, JPEG_CONTENT_TYPE),
        Variant.ORIGINAL_PREVIEW: VariantFile(capture.preview_key, JPEG_CONTENT_TYPE),
    }
    if annotation := capture.annotation:
        files[Variant.ANNOTATED] = VariantFile(annotation.storage_key, annotation.content_type)
    file = files.get(variant)
    return file if file and file.key else None
