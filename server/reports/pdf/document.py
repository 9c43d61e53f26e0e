"""Assembles and writes the PDF, in the active language."""

from pathlib import Path

from django.utils.translation import gettext
from reportlab import rl_config
from reportlab.platypus import Flowable, PageBreak

from reports.pdf.appendix import build_checklist, build_excluded_list
from reports.pdf.content import PhotoSection, ReportContent
from reports.pdf.cover import MAX_COVER_EXCLUDED_COUNT, build_cover
from reports.pdf.page import PageNumberCanvas, create_document
from reports.pdf.photo_rows import PhotoGrid, build_photo_rows
from reports.pdf.table_of_contents import Bookmark

# ASCII85 would enlarge each JPEG by a quarter, and its encoder would take most of the CPU time.
rl_config.useA85 = 0


def write_pdf(
    content: ReportContent,
    *,
    output_path: Path,
    page_size: tuple[float, float],
    photos_per_page: int,
) -> int:
    """Write `content` to `output_path` and return the page count."""
    document = create_document(content, output_path, page_size)
    grid = PhotoGrid(document.width, document.height, photos_per_page)
    bookmarks: list[Bookmark] = []
    body: list[Flowable] = []

    def add_bookmark(title: str, detail: str) -> Bookmark:
        bookmarks.append(Bookmark(key=f"part-{len(bookmarks)}", title=title, detail=detail))
        return bookmarks[-1]

    for section in content.sections:
        bookmark = add_bookmark(section.title or gettext("Photos"), _format_photo_range(section))
        body += build_photo_rows(section, bookmark, grid)
    for checklist in content.checklists:
        title = gettext("Checklist: %(name)s") % {"name": checklist.name}
        body += build_checklist(checklist, add_bookmark(title, checklist.progress), grid.width)
    if len(content.excluded_captures) > MAX_COVER_EXCLUDED_COUNT:
        bookmark = add_bookmark(gettext("Excluded from this report"), "")
        body += build_excluded_list(content.excluded_captures, bookmark, grid.width)

    cover = build_cover(content, bookmarks, width=grid.width, height=grid.height)
    document.build([*cover, PageBreak(), *body], canvasmaker=PageNumberCanvas)
    return int(document.page)


def _format_photo_range(section: PhotoSection) -> str:
    first, last = section.groups[0][0].number, section.groups[-1][-1].number
    if first == last:
        return gettext("Photo %(number)d") % {"number": first}
    return gettext("Photos %(first)d–%(last)d") % {"first": first, "last": last}
