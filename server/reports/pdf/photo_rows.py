"""Turns a section into rows of photos that flow across pages."""

from dataclasses import replace

from django.utils.translation import gettext
from reportlab.platypus import CondPageBreak, Flowable, Spacer

from reports.pdf import theme
from reports.pdf.content import Photo, PhotoSection
from reports.pdf.flowables import measure_height
from reports.pdf.photo_grid import HEADING_HEIGHT, ROW_GAP, PhotoGrid, RowLayout, build_row_layout
from reports.pdf.table_of_contents import Bookmark
from reports.pdf.text import TextBlock, draw_text, truncate_text

MIN_OVERFLOW_HEIGHT = 48


class PhotoRow(Flowable):
    """A row of photos, under its section's title if it starts the section or a page."""

    def __init__(
        self, *, cells: Flowable, title: str, bookmark: Bookmark | None, grid: PhotoGrid
    ) -> None:
        super().__init__()
        self.cells = cells
        self.title = title
        self.bookmark = bookmark
        self.grid = grid

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        starts_page = round(available_height) >= round(self.grid.height)
        has_heading = self.title and (self.bookmark or starts_page)
        self.heading_height = HEADING_HEIGHT if has_heading else 0
        self.cells_height = measure_height([self.cells], available_width)
        content_height = self.heading_height + self.cells_height + ROW_GAP
        self.height = max(content_height, self.grid.min_row_height)
        return available_width, self.height

    def draw(self) -> None:
        if self.bookmark:
            self.bookmark.drawOn(self.canv, 0, self.height)
        if self.heading_height:
            title = truncate_text(self.title, theme.HEADING_STYLE, self.grid.width)
            draw_text(self.canv, title, theme.HEADING_STYLE, 0, self.height)
        self.cells.drawOn(self.canv, 0, self.height - self.heading_height - self.cells_height)


def build_photo_rows(section: PhotoSection, bookmark: Bookmark, grid: PhotoGrid) -> list[Flowable]:
    if grid.photos_per_page == 4 and len(section.groups) == 1:
        # A section's only photo would leave half of its row empty.
        grid = replace(grid, photos_per_page=2)

    flowables: list[Flowable] = []
    for index, photos in enumerate(_split_rows(section, grid)):
        layout = _choose_layout(photos, grid)
        row_bookmark = bookmark if index == 0 else None
        flowables.append(
            PhotoRow(cells=layout.cells, title=section.title, bookmark=row_bookmark, grid=grid)
        )
        for photo in layout.overflowing_photos:
            flowables += _build_overflow_caption(photo)
    return flowables


def _split_rows(section: PhotoSection, grid: PhotoGrid) -> list[tuple[Photo, ...]]:
    """Return one group per row. At 4 per page, two single photos share a row if they fit."""
    rows: list[tuple[Photo, ...]] = []
    for group in section.groups:
        can_share_row = grid.photos_per_page == 4 and rows and len(rows[-1]) == len(group) == 1
        if can_share_row and not build_row_layout(rows[-1] + group, grid).overflowing_photos:
            rows[-1] += group
        else:
            rows.append(group)
    return rows


def _choose_layout(photos: tuple[Photo, ...], grid: PhotoGrid) -> RowLayout:
    """Return the grid's layout, or that of fewer photos per page if a caption needs the room."""
    layout = build_row_layout(photos, grid)
    if layout.overflowing_photos and grid.photos_per_page > 1:
        return _choose_layout(photos, replace(grid, photos_per_page=grid.photos_per_page // 2))
    return layout


def _build_overflow_caption(photo: Photo) -> list[Flowable]:
    label = gettext("Caption of photo %(number)d") % {"number": photo.number}
    return [
        CondPageBreak(MIN_OVERFLOW_HEIGHT),
        TextBlock(label, theme.LABEL_STYLE),
        TextBlock(photo.caption, theme.CAPTION_STYLE),
        Spacer(0, ROW_GAP, isGlue=True),
    ]
