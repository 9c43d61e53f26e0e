"""Checklist results and item titles in reports, exports and galleries."""

import pytest

from checklists.models import MAX_SCAN_VALUE_LENGTH
from common.models import apply_changes
from tests.checklists.api import get_item_path
from tests.exports.archives import TIME_STEM, create_timed_capture, create_zip, read_rows
from tests.reports.documents import create_pdf, extract_text
from tests.sharing.factories import ShareLinkFactory

CSV_PATH = "Checklists/Roof inspection.csv"


@pytest.fixture
def capture(project, photo_item):
    return create_timed_capture(
        project, checklist_item_id=photo_item.id, author__display_name="Dana Reyes"
    )


def read_report(client, capture, **fields):
    return extract_text(*create_pdf(client, [capture], **fields).pages)


def test_report_appendix_names_the_photo_its_author_and_time(member_client, capture):
    text = read_report(member_client, capture, withChecklists=True)

    assert "Chimney flashing Done Photo 1 Dana Reyes Jan 8, 2027, 9:12 AM" in text


def test_report_has_no_appendix_by_default(member_client, capture):
    assert "Roof inspection" not in read_report(member_client, capture)


def test_report_marks_a_typed_code(member_client, capture, scan_item):
    member_client.patch(get_item_path(scan_item), {"scanValue": "<b>PANEL-4</b>"})

    assert "Typed: <b>PANEL-4</b>" in read_report(member_client, capture, withChecklists=True)


def test_report_shortens_the_longest_code(member_client, capture, scan_item):
    member_client.patch(get_item_path(scan_item), {"scanValue": "W" * MAX_SCAN_VALUE_LENGTH})

    assert "…" in read_report(member_client, capture, withChecklists=True)


def test_report_progress_omits_not_applicable_items(member_client, capture, scan_item, check_item):
    member_client.patch(get_item_path(scan_item), {"isNotApplicable": True})

    assert "1 of 2 done" in read_report(member_client, capture, withChecklists=True)


def test_report_captions_a_photo_with_its_items_title(member_client, capture):
    assert "Photo 1 Chimney flashing" in read_report(member_client, capture)


def test_report_prefers_the_photos_own_caption(member_client, capture):
    apply_changes(capture, {"caption": "Rusted through"})

    assert "Chimney flashing" not in read_report(member_client, capture)


def test_export_lists_an_item_with_its_photo(viewer_client, project, capture):
    assert read_rows(create_zip(viewer_client, project), CSV_PATH) == [
        {
            "Item": "Chimney flashing",
            "Status": "Done",
            "Completed by": "Dana Reyes",
            "Time completed": "2027-01-08 09:12:05",
            "Time zone": "UTC-06:00",
            "Code": "",
            "Code format": "",
            "Photos": f"Photos/{TIME_STEM} Chimney flashing.jpg",
        }
    ]


def test_export_keeps_a_scanned_formula_as_text(member_client, project, scan_item):
    member_client.patch(get_item_path(scan_item), {"scanValue": "=1+1", "scanFormat": "qr"})

    [row] = read_rows(create_zip(member_client, project), CSV_PATH)

    assert row["Code"] == "'=1+1"


def test_export_index_links_to_the_checklist(viewer_client, project, capture):
    index_html = create_zip(viewer_client, project).read("index.html").decode()

    assert 'href="Checklists/Roof%20inspection.csv"' in index_html


@pytest.mark.parametrize("with_captions", [True, False])
def test_gallery_shows_the_items_title_as_a_caption(client, project, capture, with_captions):
    link = ShareLinkFactory(project=project, with_captions=with_captions)

    assert ("Chimney flashing" in client.get(f"/g/{link.slug}").text) == with_captions
