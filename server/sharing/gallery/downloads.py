from django.db.models import QuerySet
from django.utils.translation import gettext_lazy

from captures.models import Capture
from captures.variants import Variant, VariantFile, get_variant_file
from exports.archive import ArchiveEntry, ArchivePaths
from exports.naming import build_capture_stem, build_section_directories
from mediafiles.media_info import get_extension
from mediafiles.storage import iterate_file
from sharing.models import ShareLink

DOWNLOAD_LABELS = {
    Variant.ORIGINAL: gettext_lazy("Original"),
    Variant.ANNOTATED: gettext_lazy("With markup"),
    Variant.JPEG: gettext_lazy("JPEG copy"),
}


def get_download_files(capture: Capture) -> dict[Variant, VariantFile]:
    """Return the distinct files of `capture`. The JPEG variant of a JPEG original is omitted."""
    files: dict[Variant, VariantFile] = {}
    for variant in DOWNLOAD_LABELS:
        file = get_variant_file(capture, variant)
        if file is not None and file not in files.values():
            files[variant] = file
    return files


def build_download_stem(link: ShareLink, capture: Capture, variant: Variant) -> str:
    stem = build_capture_stem(
        site_time=capture.local_taken_at, caption=link.get_visible_caption(capture)
    )
    return f"{stem} ({DOWNLOAD_LABELS[variant].lower()})" if variant == Variant.ANNOTATED else stem


def list_archive_entries(link: ShareLink, captures: QuerySet[Capture]) -> list[ArchiveEntry]:
    """Return a list, not a generator, so that streaming holds no database connection."""
    paths = ArchivePaths()
    entries = []
    for capture in captures.order_by("taken_at", "id").iterator():
        directories = build_section_directories(area=capture.area, stage=capture.stage)
        for variant, file in get_download_files(capture).items():
            stem = build_download_stem(link, capture, variant)
            path = paths.reserve_path(directories, stem, get_extension(file.content_type))
            size_bytes = capture.size_bytes if variant == Variant.ORIGINAL else None
            entries.append(ArchiveEntry(path, iterate_file(file.key), size_bytes))
    return entries
