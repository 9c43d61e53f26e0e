"""The files that a capture contributes to an export or to a gallery's download."""

from collections.abc import Sequence

from django.utils.translation import gettext

from captures.models import Capture
from captures.variants import Variant, VariantFile, get_variant_file
from exports.archive import ArchivePaths, StoredFile
from exports.naming import build_capture_stem, build_section_directories
from mediafiles.media_info import get_extension

DOWNLOAD_VARIANTS = (Variant.ORIGINAL, Variant.ANNOTATED, Variant.JPEG)


def get_download_files(capture: Capture) -> dict[Variant, VariantFile]:
    """Return the distinct files of `capture`. The JPEG variant of a JPEG original is omitted."""
    files: dict[Variant, VariantFile] = {}
    for variant in DOWNLOAD_VARIANTS:
        file = get_variant_file(capture, variant)
        if file is not None and file not in files.values():
            files[variant] = file
    return files


def build_variant_stem(stem: str, variant: Variant) -> str:
    if variant == Variant.ANNOTATED:
        return gettext("%(name)s (annotated)") % {"name": stem}
    return stem


def reserve_capture_files(
    capture: Capture, *, caption: str, paths: ArchivePaths, parent_directories: Sequence[str] = ()
) -> dict[Variant, StoredFile]:
    """Return the capture's files, in the directories of its area and stage."""
    directories = [
        *parent_directories,
        *build_section_directories(area=capture.area, stage=capture.stage),
    ]
    # Reserved without an extension, so that all files of one capture get the same "(2)".
    base_path = paths.reserve_path(
        directories, build_capture_stem(site_time=capture.local_taken_at, caption=caption)
    )
    stored_files = {}
    for variant, file in get_download_files(capture).items():
        extension = get_extension(file.content_type)
        path = paths.reserve_path([], build_variant_stem(base_path, variant), extension)
        stored_files[variant] = StoredFile(path, file.key)
    return stored_files
