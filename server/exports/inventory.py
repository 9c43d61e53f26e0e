from dataclasses import dataclass, field
from uuid import UUID

from exports.exclusions import ExcludedFile, ExclusionReason
from exports.spreadsheet import Spreadsheet


@dataclass
class Inventory:
    """What an export has written and left out so far, over all of its projects."""

    manifest: Spreadsheet
    excluded_files: list[ExcludedFile]
    capture_ids: list[UUID] = field(default_factory=list)
    attachment_ids: list[UUID] = field(default_factory=list)
    original_count: int = 0

    @property
    def missing_file_count(self) -> int:
        return sum(file.reason == ExclusionReason.MISSING for file in self.excluded_files)
