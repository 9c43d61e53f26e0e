"""Layout elements that the cover, the photo pages and the appendix share."""

from collections.abc import Sequence

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Table

from reports.pdf import theme
from reports.pdf.content import ImageFile
from reports.pdf.text import draw_right_aligned_text, measure_text

STAMP_PADDING = 4
UNPADDED_TABLE_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("FONTNAME", (0, 0), (-1, -1), theme.BODY_STYLE.font_name),
    *((f"{side}PADDING", (0, 0), (-1, -1), 0) for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")),
]


class FittedImage(Flowable):
    """The whole image at its own aspect ratio, as large as its box allows."""

    def __init__(
        self, image: ImageFile, max_width: float, max_height: float, stamp_lines: Sequence[str] = ()
    ) -> None:
        super().__init__()
        scale = min(max_width / image.width, max_height / image.height)
        self.image = image
        self.width = image.width * scale
        self.height = image.height * scale
        self.stamp_lines = stamp_lines

    def draw(self) -> None:
        # Given a path, reportlab embeds a JPEG without decoding it, and only once.
        self.canv.drawImage(str(self.image.path), 0, 0, self.width, self.height, mask="auto")
        if self.stamp_lines:
            _draw_stamp(self.canv, self.stamp_lines, image_width=self.width)


class ImagePanel(Flowable):
    """Centres an image on a tinted box, so that portrait and landscape photos line up."""

    def __init__(self, image: FittedImage, width: float, height: float) -> None:
        super().__init__()
        self.image = image
        self.width = width
        self.height = height

    def draw(self) -> None:
        self.canv.setFillColor(theme.PANEL_COLOR)
        self.canv.rect(0, 0, self.width, self.height, stroke=0, fill=1)
        left = (self.width - self.image.width) / 2
        self.image.drawOn(self.canv, left, (self.height - self.image.height) / 2)


def build_columns(columns: Sequence[Sequence[Flowable]], widths: Sequence[float]) -> Table:
    """Return `columns` side by side, aligned at the top and COLUMN_GAP apart."""
    gap_style = [
        ("RIGHTPADDING", (index, 0), (index, 0), theme.COLUMN_GAP)
        for index in range(len(columns) - 1)
    ]
    return Table(
        [[list(column) for column in columns]],
        colWidths=[*(width + theme.COLUMN_GAP for width in widths[:-1]), widths[-1]],
        style=[*UNPADDED_TABLE_STYLE, *gap_style],
        hAlign="LEFT",
    )


def measure_height(flowables: Sequence[Flowable], width: float) -> float:
    return sum(flowable.wrap(width, float("inf"))[1] for flowable in flowables)


def _draw_stamp(canvas: Canvas, lines: Sequence[str], *, image_width: float) -> None:
    style = theme.STAMP_STYLE
    width = max(measure_text(line, style) for line in lines) + 2 * STAMP_PADDING
    height = len(lines) * style.line_height + 2 * STAMP_PADDING
    right = max(image_width, width)
    canvas.setFillColor(theme.STAMP_BACKGROUND_COLOR)
    canvas.rect(right - width, 0, width, height, stroke=0, fill=1)
    for index, line in enumerate(lines):
        top = height - STAMP_PADDING - index * style.line_height
        draw_right_aligned_text(canvas, line, style, right - STAMP_PADDING, top)
