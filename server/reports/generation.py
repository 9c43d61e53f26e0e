"""The work of a report job: copy the photos, write the PDF and store it."""

import tempfile
from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from django.utils.translation import gettext
from reportlab.lib.pagesizes import A4, LETTER

from captures.models import Capture, CaptureKind
from documents.runner import JobResult, NoPhotosError, ProgressCallback
from mediafiles.errors import RefusedFileError
from mediafiles.images import decode_image
from mediafiles.renditions import PREVIEW_SHORT_EDGE_PX, encode_renditions
from mediafiles.storage import build_key, iterate_file, open_local_path, save_file
from mediafiles.videos import decode_poster
from reports.composition import compose_report
from reports.models import Report
from reports.pdf.content import ImageFile
from reports.pdf.document import write_pdf
from reports.pdf.images import (
    MIN_PREVIEW_BUDGET_BYTES,
    draw_placeholder,
    get_photo_budget_bytes,
    write_logo_copy,
    write_photo_copy,
)
from reports.selectors import list_reportable_captures

# The territories whose paper size is US-Letter in the Unicode CLDR.
LETTER_REGIONS = {
    *("BZ", "CA", "CL", "CO", "CR", "GT", "MX"),
    *("NI", "PA", "PH", "PR", "SV", "US", "VE"),
}
DEFAULT_REGIONS = {"en": "US", "es": "ES", "fr": "FR"}
PHOTO_PROGRESS_SHARE = 0.9


def build_report_pdf(report: Report, report_progress: ProgressCallback) -> JobResult:
    # Selected again, because a capture can be deleted or marked team-only while the job waits.
    captures = list_reportable_captures(
        team_id=report.team_id, project_id=report.project_id, capture_ids=report.capture_ids
    )
    if not captures:
        raise NoPhotosError(f"No capture of report {report.id} can be included any longer")

    with tempfile.TemporaryDirectory(prefix="report-") as directory_name:
        directory = Path(directory_name)
        images = copy_photos(captures, directory, report_progress)
        pdf_path = directory / "report.pdf"
        page_count = write_pdf(
            compose_report(report, captures, images=images, logo=_copy_logo(report, directory)),
            output_path=pdf_path,
            page_size=_get_page_size(report),
            photos_per_page=report.per_page,
        )
        with pdf_path.open("rb") as pdf_file:
            storage_key = save_file(build_key(f"teams/{report.team_id}/reports", ".pdf"), pdf_file)
        return {
            "storage_key": storage_key,
            "size_bytes": pdf_path.stat().st_size,
            "page_count": page_count,
            "capture_ids": list(images),
        }


def copy_photos(
    captures: Sequence[Capture], directory: Path, report_progress: ProgressCallback
) -> dict[UUID, ImageFile]:
    budget_bytes = get_photo_budget_bytes(len(captures))
    images = {}
    for index, capture in enumerate(captures):
        report_progress(PHOTO_PROGRESS_SHARE * index / len(captures))
        images[capture.id] = write_photo_copy(
            _read_rendition(capture, needs_preview=budget_bytes >= MIN_PREVIEW_BUDGET_BYTES),
            output_path=directory / f"{capture.id}.jpg",
            budget_bytes=budget_bytes,
        )
    return images


def _get_page_size(report: Report) -> tuple[float, float]:
    return LETTER if (report.region or DEFAULT_REGIONS[report.language]) in LETTER_REGIONS else A4


def _read_rendition(capture: Capture, *, needs_preview: bool) -> bytes:
    """Return the preview or print copy with the current annotation, or make a missing one."""
    annotation = capture.annotation
    source = annotation if annotation and annotation.is_uploaded else capture
    if key := source.preview_key if needs_preview else source.print_copy_key:
        with suppress(FileNotFoundError):
            return b"".join(iterate_file(key))
    with open_local_path(source.storage_key) as path, path.open("rb") as file:
        is_video = capture.kind == CaptureKind.VIDEO
        try:
            image = decode_poster(file) if is_video else decode_image(file, PREVIEW_SHORT_EDGE_PX)
        except RefusedFileError:
            image = draw_placeholder(gettext("This file is damaged and can’t be shown."))
    return encode_renditions(image).preview


def _copy_logo(report: Report, directory: Path) -> ImageFile | None:
    if not (report.with_logo and report.team.logo_key):
        return None
    logo = b"".join(iterate_file(report.team.logo_key))
    return write_logo_copy(logo, output_path=directory / "logo.png")
