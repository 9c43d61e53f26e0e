"""Sizes one row of photos. A page holds one row at 1 photo per page, and two at 2 or 4."""

from dataclasses import dataclass

from django.utils.translation import gettext
from reportlab.platypus import Flowable, Spacer

from reports.pdf import theme
from reports.pdf.content import Photo
from reports.pdf.flowables import FittedImage, ImagePanel, build_columns, measure_height
from reports.pdf.text import TextBlock

HEADING_HEIGHT = 28
ROW_GAP = 18
TEXT_GAP = 6
SIDE_IMAGE_WIDTH_RATIO = 0.7
# The least share of a row's height that an image keeps when text sits below it.
MIN_IMAGE_HEIGHT_RATIO = 0.5


@dataclass(frozen=True)
class PhotoGrid:
    width: float
    height: float
    photos_per_page: int

    @property
    def row_count(self) -> int:
        return min(self.photos_per_page, 2)

    @property
    def half_width(self) -> float:
        return (self.width - theme.COLUMN_GAP) / 2

    @property
    def max_cell_height(self) -> float:
        return self.height / self.row_count - HEADING_HEIGHT - ROW_GAP

    @property
    def min_row_height(self) -> float:
        """The height at which one more row than `row_count` no longer fits on a page."""
        return self.height / (self.row_count + 1) + 1


@dataclass(frozen=True)
class RowLayout:
    cells: Flowable
    # Photos whose caption is too long for its cell. `cells` leaves those captions out.
    overflowing_photos: list[Photo]


@dataclass(frozen=True)
class PhotoText:
    photo: Photo
    flowables: list[Flowable]
    is_overflowing: bool


def build_row_layout(photos: tuple[Photo, ...], grid: PhotoGrid) -> RowLayout:
    if grid.photos_per_page == 2 and len(photos) == 1:
        layout = _build_text_beside_layout(photos[0], grid, grid.width * SIDE_IMAGE_WIDTH_RATIO)
        if layout.overflowing_photos:
            return _build_text_beside_layout(photos[0], grid, grid.half_width)
        return layout
    return _build_text_below_layout(photos, grid)


def _build_text_beside_layout(photo: Photo, grid: PhotoGrid, max_image_width: float) -> RowLayout:
    image = FittedImage(photo.image, max_image_width, grid.max_cell_height, photo.stamp_lines)
    text_width = grid.width - image.width - theme.COLUMN_GAP
    text = _build_text(photo, text_width, grid.max_cell_height, detail_separator="\n")
    cells = build_columns([[image], text.flowables], [image.width, text_width])
    return RowLayout(cells, [photo] if text.is_overflowing else [])


def _build_text_below_layout(photos: tuple[Photo, ...], grid: PhotoGrid) -> RowLayout:
    is_full_width = grid.photos_per_page == 1 and len(photos) == 1
    width = grid.width if is_full_width else grid.half_width
    max_text_height = grid.max_cell_height * (1 - MIN_IMAGE_HEIGHT_RATIO)
    texts = [_build_text(photo, width, max_text_height, detail_separator=" · ") for photo in photos]
    text_height = max(measure_height(text.flowables, width) for text in texts)

    max_image_height = grid.max_cell_height - TEXT_GAP - text_height
    images = [
        FittedImage(photo.image, width, max_image_height, photo.stamp_lines) for photo in photos
    ]
    panel_height = max(image.height for image in images)
    columns = [
        [ImagePanel(image, width, panel_height), Spacer(0, TEXT_GAP), *text.flowables]
        for image, text in zip(images, texts, strict=True)
    ]
    overflowing_photos = [text.photo for text in texts if text.is_overflowing]
    return RowLayout(build_columns(columns, [width] * len(photos)), overflowing_photos)


def _build_text(
    photo: Photo, width: float, max_height: float, *, detail_separator: str
) -> PhotoText:
    number = gettext("Photo %(number)d") % {"number": photo.number}
    label = TextBlock(" · ".join(filter(None, [number, photo.stage])), theme.LABEL_STYLE)
    details = [Spacer(0, 4), TextBlock(detail_separator.join(photo.details), theme.DETAIL_STYLE)]
    caption = TextBlock(photo.caption, theme.CAPTION_STYLE)

    is_overflowing = measure_height([label, caption, *details], width) > max_height
    if is_overflowing:
        caption = TextBlock(gettext("The caption follows."), theme.CAPTION_STYLE)
    return PhotoText(photo, [label, caption, *details], is_overflowing)
