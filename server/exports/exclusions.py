"""What an export leaves out, and the rows of excluded.csv, in the active language."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from django.db import models
from django.utils.translation import gettext, gettext_lazy

from documents.formats import format_utc_offset
from exports.models import ExportJob, PendingFileKind
from exports.spreadsheet import CellValue

PENDING_FILE_LABELS = {
    PendingFileKind.ATTACHMENT: gettext_lazy("File"),
    PendingFileKind.VOICE_CAPTION: gettext_lazy("Voice caption"),
    PendingFileKind.ANNOTATION: gettext_lazy("Annotated copy"),
}


class ExclusionReason(models.TextChoices):
    PENDING = "pending", gettext_lazy("Not uploaded yet")
    MISSING = "missing", gettext_lazy("Missing from the server")
    OUTDATED = "outdated", gettext_lazy("Shows a photo that is not in this export")


@dataclass(frozen=True)
class ExcludedFile:
    name: str
    reason: ExclusionReason


def describe_pending_files(export: ExportJob) -> list[ExcludedFile]:
    names = (
        " · ".join(filter(None, [str(PENDING_FILE_LABELS[file["kind"]]), file["name"]]))
        for file in export.excluded_files
    )
    return [ExcludedFile(name, ExclusionReason.PENDING) for name in names]


def build_excluded_rows(export: ExportJob, files: Sequence[ExcludedFile]) -> list[list[CellValue]]:
    rows: list[list[CellValue]] = [
        [gettext("Reason"), gettext("File"), gettext("Time taken"), gettext("Time zone"), "ID"]
    ]
    for file in files:
        rows.append([str(file.reason.label), file.name, None, None, None])
    for capture in export.excluded_captures:
        taken_at = datetime.fromisoformat(capture["taken_at"])
        reason = str(ExclusionReason.PENDING.label)
        rows.append([reason, None, taken_at, format_utc_offset(taken_at), capture["id"]])
    return rows
