from collections.abc import Container, Iterator
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext

from captures.models import Capture
from captures.variants import Variant, VariantFile, get_variant_file
from common.filenames import sanitize_file_name
from exports.archive import (
    ArchiveEntry,
    ArchivePaths,
    StoredFile,
    build_bytes_entry,
    find_stored_entry,
    stream_archive,
)
from exports.capture_files import DOWNLOAD_VARIANTS, build_variant_stem, reserve_capture_files
from exports.naming import build_capture_stem
from mediafiles.media_info import get_extension
from mediafiles.responses import build_file_response, build_stream_response
from sharing.gallery.access import GalleryView
from sharing.gallery.visitors import is_human_request
from sharing.models import ShareLink
from sharing.services.counts import increment_download_count

RENDITION_VARIANTS = (Variant.THUMBNAIL, Variant.PREVIEW, Variant.PLAYBACK)


class LogoView(GalleryView):
    def get(self, request: HttpRequest) -> HttpResponseBase:
        logo_key = self.link.project.team.logo_key
        if not logo_key:
            raise Http404("The team has no logo")
        return build_file_response(request, key=logo_key, content_type="image/png")


class RenditionView(GalleryView):
    def get(self, request: HttpRequest, capture_id: UUID, variant: str) -> HttpResponseBase:
        capture = get_object_or_404(self.captures, id=capture_id)
        file = _get_file_or_404(capture, variant, RENDITION_VARIANTS)
        return build_file_response(request, key=file.key, content_type=file.content_type)


class DownloadView(GalleryView):
    def get(self, request: HttpRequest, capture_id: UUID, variant: str) -> HttpResponseBase:
        capture = get_object_or_404(self.captures, id=capture_id)
        file = _get_file_or_404(capture, variant, DOWNLOAD_VARIANTS)
        stem = build_capture_stem(
            site_time=capture.local_taken_at, caption=self.link.get_visible_caption(capture)
        )
        response = build_file_response(
            request,
            key=file.key,
            content_type=file.content_type,
            filename=build_variant_stem(stem, Variant(variant)) + get_extension(file.content_type),
            as_attachment=True,
        )
        _count_download(request, response, self.link)
        return response


class ZipView(GalleryView):
    def get(self, request: HttpRequest) -> HttpResponseBase:
        paths = ArchivePaths()
        # Listed ahead, so that streaming holds no database connection.
        files: list[StoredFile] = []
        for capture in self.captures.order_by("taken_at", "id").iterator():
            caption = self.link.get_visible_caption(capture)
            files.extend(reserve_capture_files(capture, caption=caption, paths=paths).values())
        response = build_stream_response(
            stream_archive(_iterate_entries(files, gettext("Missing from the server"))),
            content_type="application/zip",
            filename=f"{sanitize_file_name(self.link.title)}.zip",
        )
        _count_download(request, response, self.link)
        return response


def _iterate_entries(files: list[StoredFile], missing_list_stem: str) -> Iterator[ArchiveEntry]:
    """Yield the entries of `files`, and then a text file that names any that the storage lost."""
    missing_paths = []
    for file in files:
        if entry := find_stored_entry(file):
            yield entry
        else:
            missing_paths.append(file.path)
    if missing_paths:
        yield build_bytes_entry(f"{missing_list_stem}.txt", "\n".join(missing_paths).encode())


def _get_file_or_404(
    capture: Capture, variant: str, allowed_variants: Container[Variant]
) -> VariantFile:
    file = get_variant_file(capture, Variant(variant)) if variant in allowed_variants else None
    if file is None:
        raise Http404(f"Capture {capture.id} has no variant {variant!r} on this route")
    return file


def _count_download(request: HttpRequest, response: HttpResponseBase, link: ShareLink) -> None:
    """Count `response` unless it resumes a download. On a 304, the browser saves its own copy."""
    is_whole_file = response.status_code in (200, 304)
    is_first_range = response.headers.get("Content-Range", "").startswith("bytes 0-")
    if is_human_request(request) and (is_whole_file or is_first_range):
        increment_download_count(link=link)
