from dataclasses import dataclass, field

from documents.sections import PAIR_KEY, SUBSECTION_LABELS
from sharing.gallery.paging import GalleryEntry
from sharing.gallery.tiles import Tile, build_tile
from sharing.models import ShareLink
from sharing.templatetags.gallery_format import format_full_date


@dataclass(frozen=True)
class SectionItem:
    tile: Tile
    before_tile: Tile | None


@dataclass(frozen=True)
class Section:
    title: str
    stage_label: str = ""
    is_day: bool = False
    items: list[SectionItem] = field(default_factory=list)

    @property
    def key(self) -> str:
        """Identify the section across pages, whatever the case in which its area was typed."""
        return f"{self.title.lower()}/{self.stage_label}"


def build_gallery_sections(link: ShareLink, entries: list[GalleryEntry]) -> list[Section]:
    sections: list[Section] = []
    for entry in entries:
        section = _build_empty_section(entry)
        if not sections or sections[-1].key != section.key:
            sections.append(section)
        before_tile = build_tile(link, entry.before_capture) if entry.before_capture else None
        sections[-1].items.append(SectionItem(build_tile(link, entry.capture), before_tile))
    return sections


def _build_empty_section(entry: GalleryEntry) -> Section:
    subsection = PAIR_KEY if entry.before_capture else entry.capture.stage or ""
    stage_label = str(SUBSECTION_LABELS[subsection])
    if entry.capture.area:
        return Section(entry.capture.area, stage_label)
    if stage_label:
        return Section(stage_label)
    return Section(format_full_date(entry.capture.local_taken_at), is_day=True)
