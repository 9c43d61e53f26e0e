"""The rows of manifest.csv, in the active language."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from django.utils.functional import Promise
from django.utils.translation import gettext, gettext_lazy, pgettext_lazy

from captures.models import Capture, CaptureKind, CaptureSource
from captures.variants import Variant
from documents.formats import format_author, format_utc_offset
from documents.sections import STAGE_LABELS
from exports.spreadsheet import CellValue
from projects.models import Project

KIND_LABELS: dict[str, Promise] = {
    CaptureKind.PHOTO: gettext_lazy("Photo"),
    CaptureKind.VIDEO: gettext_lazy("Video"),
}
SOURCE_LABELS: dict[str, Promise] = {
    CaptureSource.CAMERA: pgettext_lazy("capture source", "Camera"),
    CaptureSource.IMPORT: pgettext_lazy("capture source", "Imported"),
}


@dataclass(frozen=True)
class ExportedCapture:
    """A capture, and the paths of its files relative to its project's directory."""

    capture: Capture
    project: Project
    project_prefix: str
    caption: str
    tags: Sequence[str]
    file_paths: Mapping[Variant, str]
    audio_paths: Sequence[str]

    def get_archive_path(self, variant: Variant) -> str:
        return self.project_prefix + self.file_paths[variant] if variant in self.file_paths else ""


def _get_received_site_time(capture: Capture) -> datetime | None:
    return capture.received_at and capture.received_at.astimezone(capture.local_taken_at.tzinfo)


def _format_boolean(value: bool) -> str:
    return gettext("Yes") if value else gettext("No")


COLUMNS: list[tuple[str | Promise, Callable[[ExportedCapture], CellValue]]] = [
    (gettext_lazy("File"), lambda row: row.get_archive_path(Variant.ORIGINAL)),
    (gettext_lazy("Project"), lambda row: row.project.name),
    (gettext_lazy("Address"), lambda row: row.project.address),
    (gettext_lazy("Type"), lambda row: str(KIND_LABELS[row.capture.kind])),
    (gettext_lazy("Time taken"), lambda row: row.capture.local_taken_at),
    (gettext_lazy("Time received by server"), lambda row: _get_received_site_time(row.capture)),
    (gettext_lazy("Time zone"), lambda row: format_utc_offset(row.capture.local_taken_at)),
    (gettext_lazy("Latitude"), lambda row: row.capture.lat),
    (gettext_lazy("Longitude"), lambda row: row.capture.lng),
    (gettext_lazy("Location accuracy (m)"), lambda row: row.capture.accuracy_m),
    (
        gettext_lazy("Simulated location"),
        lambda row: _format_boolean(row.capture.is_location_mocked),
    ),
    (gettext_lazy("Source"), lambda row: str(SOURCE_LABELS[row.capture.source])),
    (gettext_lazy("Author"), lambda row: format_author(row.capture.author)),
    (gettext_lazy("Caption"), lambda row: row.caption),
    (gettext_lazy("Tags"), lambda row: ", ".join(row.tags)),
    (gettext_lazy("Area"), lambda row: row.capture.area),
    (gettext_lazy("Stage"), lambda row: str(STAGE_LABELS.get(row.capture.stage or "", ""))),
    (gettext_lazy("Team only"), lambda row: _format_boolean(row.capture.is_internal)),
    (gettext_lazy("Size (bytes)"), lambda row: row.capture.size_bytes),
    ("SHA-256", lambda row: row.capture.sha256),
    (gettext_lazy("Annotated copy"), lambda row: row.get_archive_path(Variant.ANNOTATED)),
    (gettext_lazy("JPEG copy"), lambda row: row.get_archive_path(Variant.JPEG)),
    (
        gettext_lazy("Voice captions"),
        lambda row: "\n".join(row.project_prefix + path for path in row.audio_paths),
    ),
    ("ID", lambda row: str(row.capture.id)),
]


def build_manifest_header() -> list[CellValue]:
    return [str(label) for label, _ in COLUMNS]


def build_manifest_row(exported_capture: ExportedCapture) -> list[CellValue]:
    return [get_value(exported_capture) for _, get_value in COLUMNS]
