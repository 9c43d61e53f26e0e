import re
from datetime import UTC, datetime, timedelta

import pytest
from django.utils.html import escape

from common.models import apply_changes
from sharing.gallery.paging import FIRST_PAGE_TILE_COUNT
from tests.captures.factories import CommentFactory, UploadedCaptureFactory
from tests.sharing.factories import ShareLinkFactory
from tests.sharing.pages import (
    fetch_all_pages,
    get_next_page_query,
    list_section_titles,
    list_thumbnail_ids,
)

NOON = datetime(2026, 1, 8, 12, tzinfo=UTC)


@pytest.fixture
def get_page(client, link):
    return lambda **headers: client.get(f"/g/{link.slug}", headers=headers)


def test_page_shows_the_team_logo(get_page, team, link):
    apply_changes(team, {"logo_key": "logo.png"})

    assert f'src="/g/{link.slug}/logo"' in get_page().text


def test_page_shows_captions(get_page, capture):
    assert capture.caption in get_page().text


def test_page_omits_captions_when_they_are_off(get_page, link, capture):
    apply_changes(link, {"with_captions": False})

    assert capture.caption not in get_page().text


def test_page_omits_comments_notes_and_the_label(get_page, project, link, capture):
    CommentFactory(capture=capture, text="Confidential comment")
    apply_changes(project, {"notes": "Confidential note"})
    apply_changes(link, {"label": "Confidential label"})

    assert "Confidential" not in get_page().text


def test_deleted_author_is_shown_as_former_member(get_page, project):
    UploadedCaptureFactory(project=project, author=None)

    assert "Former member" in get_page().text


@pytest.mark.parametrize("text", ["<script>alert(1)</script>", "<b x", 'Façade "A" & Ñ 🏠'])
def test_user_text_is_escaped(get_page, team, project, capture, text):
    apply_changes(team, {"name": text})
    apply_changes(project, {"name": text, "address": f"1 {text}"})
    apply_changes(capture, {"caption": text, "area": text})
    apply_changes(capture.author, {"display_name": text})

    page = get_page().text

    assert escape(text) in page
    assert text not in page


def test_page_has_no_inline_code_or_other_host(get_page, capture):
    assert not re.search(r"<style|style=|<script(?![^>]* src=)|https?://", get_page().text)


@pytest.mark.parametrize(
    ("language", "expected"),
    [("es-MX,es", "Descargar todo"), ("fr-CA", "Tout télécharger"), ("de", "Download all")],
)
def test_page_follows_the_browser_language(get_page, capture, language, expected):
    assert expected in get_page(accept_language=language).text


def test_expiry_is_shown_as_the_creators_date(client, project):
    link = ShareLinkFactory(
        expires_at=datetime(2099, 1, 16, 7, 59, tzinfo=UTC), expiry_utc_offset_minutes=-480
    )

    assert "Available until January 15, 2099" in client.get(f"/g/{link.slug}").text


def test_empty_gallery_says_so(get_page):
    assert "No photos here yet" in get_page().text


def test_capture_without_renditions_can_still_be_downloaded(get_page, capture):
    apply_changes(capture, {"thumbnail_key": "", "preview_key": ""})

    assert f"/download/{capture.id}/original" in get_page().text


def test_days_follow_site_time_with_the_newest_first(get_page, project):
    UploadedCaptureFactory(project=project, taken_at=NOON, utc_offset_minutes=0)
    UploadedCaptureFactory(project=project, taken_at=NOON, utc_offset_minutes=13 * 60)

    assert list_section_titles(get_page()) == [
        "Friday, January 9, 2026",
        "Thursday, January 8, 2026",
    ]


def test_areas_and_stages_come_before_days(get_page, project):
    for area, stage in [("", None), ("", "during"), ("Roof", "after"), ("Roof", "before")]:
        UploadedCaptureFactory(
            project=project, area=area, stage=stage, taken_at=NOON, utc_offset_minutes=0
        )

    assert list_section_titles(get_page()) == [
        "Roof Before",
        "Roof After",
        "During",
        "Thursday, January 8, 2026",
    ]


def test_areas_that_differ_in_case_are_one_section(get_page, project):
    for area in ("Kitchen", "kitchen", "KITCHEN"):
        UploadedCaptureFactory(project=project, area=area)

    assert len(list_section_titles(get_page())) == 1


def test_pair_is_shown_once_with_the_before_photo_first(get_page, project):
    before = UploadedCaptureFactory(project=project, stage="before")
    after = UploadedCaptureFactory(project=project, stage="after", before_capture_id=before.id)

    page = get_page()

    assert list_section_titles(page) == ["Before and after"]
    assert list_thumbnail_ids(page) == [str(before.id), str(after.id)]


def test_pair_does_not_reveal_an_internal_before_photo(get_page, project):
    before = UploadedCaptureFactory(project=project, is_internal=True)
    after = UploadedCaptureFactory(project=project, before_capture_id=before.id)

    assert list_thumbnail_ids(get_page()) == [str(after.id)]


def test_pair_counts_as_two_tiles_of_the_first_page(get_page, project):
    for before in UploadedCaptureFactory.create_batch(6, project=project):
        UploadedCaptureFactory(project=project, before_capture_id=before.id)

    assert len(list_thumbnail_ids(get_page())) == 8


def test_pages_hold_every_capture_exactly_once(client, project, link):
    captures = [
        UploadedCaptureFactory(
            project=project,
            area=["", "Roof", "Étage", "attic", ""][index % 5],
            stage=[None, "before", "after"][index % 3],
            taken_at=NOON + timedelta(days=index % 4),
        )
        for index in range(70)
    ]

    pages = fetch_all_pages(client, link)

    shown_ids = [capture_id for page in pages for capture_id in list_thumbnail_ids(page)]
    assert sorted(shown_ids) == sorted(str(capture.id) for capture in captures)


def test_deleting_a_shown_capture_does_not_shift_the_next_page(client, get_page, project, link):
    *first_page_captures, last_capture = [
        UploadedCaptureFactory(project=project, taken_at=NOON + timedelta(seconds=index))
        for index in range(FIRST_PAGE_TILE_COUNT + 1)
    ]
    next_page_query = get_next_page_query(get_page())

    first_page_captures[-1].delete()

    next_page = client.get(f"/g/{link.slug}{next_page_query}")
    assert list_thumbnail_ids(next_page) == [str(last_capture.id)]


def test_damaged_cursor_shows_the_first_page(client, link, capture):
    response = client.get(f"/g/{link.slug}", {"cursor": "damaged:\x00"})

    assert list_thumbnail_ids(response) == [str(capture.id)]
