"""The fields of a capture that the gallery publishes. Templates never receive the model."""

from dataclasses import dataclass
from datetime import datetime

from django.urls import reverse
from django.utils.translation import gettext, gettext_lazy

from captures.models import Capture, CaptureKind
from captures.variants import Variant, get_variant_file
from documents.formats import format_author
from exports.capture_files import get_download_files
from sharing.models import ShareLink
from sharing.templatetags.gallery_format import format_date_time

DOWNLOAD_LABELS = {
    Variant.ORIGINAL: gettext_lazy("Original"),
    Variant.ANNOTATED: gettext_lazy("With markup"),
    Variant.JPEG: gettext_lazy("JPEG copy"),
}


@dataclass(frozen=True)
class Download:
    label: str
    url: str


@dataclass(frozen=True)
class Tile:
    caption: str
    description: str
    author_name: str
    taken_at: datetime
    width: int | None
    height: int | None
    duration_s: float | None
    thumbnail_url: str
    preview_url: str
    playback_url: str
    downloads: list[Download]


def build_tile(link: ShareLink, capture: Capture) -> Tile:
    caption = link.get_visible_caption(capture)
    return Tile(
        caption=caption,
        description=caption or _describe_capture(capture),
        author_name=format_author(capture.author),
        taken_at=capture.local_taken_at,
        width=capture.width,
        height=capture.height,
        duration_s=capture.duration_s,
        thumbnail_url=_build_rendition_url(link, capture, Variant.THUMBNAIL),
        preview_url=_build_rendition_url(link, capture, Variant.PREVIEW),
        playback_url=_build_rendition_url(link, capture, Variant.PLAYBACK),
        downloads=[
            _build_download(link, capture, variant) for variant in get_download_files(capture)
        ],
    )


def _describe_capture(capture: Capture) -> str:
    is_video = capture.kind == CaptureKind.VIDEO
    template = gettext("Video, %(time)s") if is_video else gettext("Photo, %(time)s")
    return template % {"time": format_date_time(capture.local_taken_at)}


def _build_rendition_url(link: ShareLink, capture: Capture, variant: Variant) -> str:
    if get_variant_file(capture, variant) is None:
        return ""
    return reverse("gallery-rendition", args=[link.slug, capture.id, variant.value])


def _build_download(link: ShareLink, capture: Capture, variant: Variant) -> Download:
    url = reverse("gallery-download", args=[link.slug, capture.id, variant.value])
    return Download(str(DOWNLOAD_LABELS[variant]), url)
