"""What a PDF shows. Every string is plain text, already translated and formatted."""

from dataclasses import dataclass, field
from pathlib import Path


@dataclass(frozen=True)
class ImageFile:
    path: Path
    width: int
    height: int


@dataclass(frozen=True)
class Photo:
    number: int
    image: ImageFile
    stage: str = ""
    caption: str = ""
    details: list[str] = field(default_factory=list)
    stamp_lines: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class PhotoSection:
    title: str
    # Each group is one photo, or a (before, after) pair.
    groups: list[tuple[Photo, ...]]


@dataclass(frozen=True)
class ChecklistRow:
    title: str
    status: str
    is_done: bool
    result: str = ""
    completion: str = ""


@dataclass(frozen=True)
class ChecklistTable:
    name: str
    progress: str
    rows: list[ChecklistRow]


@dataclass(frozen=True)
class ReportContent:
    title: str
    project_name: str
    company_name: str
    sections: list[PhotoSection]
    address: str = ""
    page_subtitle: str = ""
    company_details: str = ""
    logo: ImageFile | None = None
    cover_image: ImageFile | None = None
    # Label to value, in display order.
    cover_facts: dict[str, str] = field(default_factory=dict)
    summary: str = ""
    checklists: list[ChecklistTable] = field(default_factory=list)
    excluded_captures: list[str] = field(default_factory=list)
