import uuid
from datetime import UTC, date, datetime

import pytest

from common.models import apply_changes
from mediafiles.renditions import MAX_PRINT_COPY_BYTES
from tests.captures.factories import (
    CommentFactory,
    UploadedAnnotationFactory,
    UploadedCaptureFactory,
)
from tests.mediafiles.factories import store_team_file
from tests.mediafiles.samples import BLUE, build_image
from tests.reports.documents import create_pdf, extract_text, list_drawn_images
from tests.reports.factories import SPECIAL_CHARACTER_TEXTS

JPEG_COLOR_TOLERANCE = 8


@pytest.fixture
def capture(project):
    return UploadedCaptureFactory(
        project=project,
        caption="Water stain",
        author__display_name="Dana Reyes",
        taken_at=datetime(2027, 1, 8, 15, 12, tzinfo=UTC),
        utc_offset_minutes=-360,
        lat=41.87811,
        lng=-87.6298,
    )


def test_photo_shows_number_caption_site_time_author_and_coordinates(member_client, capture):
    pdf = create_pdf(member_client, [capture])

    expected_text = "Photo 1 Water stain Jan 8, 2027, 9:12 AM Dana Reyes 41.87811, -87.62980"
    assert expected_text in extract_text(pdf.pages[1])


def test_captions_can_be_turned_off(member_client, capture):
    pdf = create_pdf(member_client, [capture], withCaptions=False)

    assert "Water stain" not in extract_text(*pdf.pages)


@pytest.mark.parametrize(("with_logo", "expected_count"), [(True, 1), (False, 0)])
def test_logo_follows_its_option(member_client, team, capture, with_logo, expected_count):
    apply_changes(team, {"logo_key": store_team_file(team, build_image(image_format="PNG"))})

    pdf = create_pdf(member_client, [capture], withLogo=with_logo)

    assert len(list_drawn_images(pdf.pages[0], "PNG")) == expected_count


def test_cover_shows_the_claim(member_client, project, capture):
    claim = {"customer_name": "M. Ruiz", "claim_number": "27-418", "loss_date": date(2027, 1, 4)}
    apply_changes(project, claim)

    pdf = create_pdf(member_client, [capture])

    expected_text = "Customer M. Ruiz Claim or job number 27-418 Date of loss January 4, 2027"
    assert expected_text in extract_text(pdf.pages[0])


def test_cover_shows_the_company_phone_and_licence(member_client, team, capture):
    apply_changes(team, {"phone": "555-0142", "licence_number": "104.018"})

    pdf = create_pdf(member_client, [capture])

    assert "555-0142 · License 104.018" in extract_text(pdf.pages[0])


def test_cover_shows_the_summary(member_client, capture):
    pdf = create_pdf(member_client, [capture], summary="Hail on two slopes.")

    assert "Summary Hail on two slopes." in extract_text(pdf.pages[0])


def test_pages_are_numbered(member_client, capture):
    pdf = create_pdf(member_client, [capture])

    assert "Page 2 of 2" in extract_text(pdf.pages[1])


def test_cover_lists_pending_captures_in_site_time(member_client, capture):
    pending_captures = [{"id": str(uuid.uuid4()), "takenAt": "2027-01-08T09:40:00-06:00"}]

    pdf = create_pdf(member_client, [capture], pendingCaptures=pending_captures)

    assert extract_text(pdf.pages[0]).endswith("report was made. Taken Jan 8, 2027, 9:40 AM")


def test_stamp_shows_time_offset_and_location(member_client, capture):
    pdf = create_pdf(member_client, [capture], withStamp=True)

    assert "9:12 AM UTC-06:00 41.87811, -87.62980" in extract_text(pdf.pages[1])


def test_mocked_location_is_marked(member_client, capture):
    apply_changes(capture, {"is_location_mocked": True})

    pdf = create_pdf(member_client, [capture])

    assert "-87.62980 (simulated)" in extract_text(pdf.pages[1])


def test_deleted_author_is_a_former_member(member_client, project):
    pdf = create_pdf(member_client, [UploadedCaptureFactory(project=project, author=None)])

    assert "Former member" in extract_text(pdf.pages[1])


def test_comments_stay_out(member_client, capture):
    comment = CommentFactory(capture=capture)

    pdf = create_pdf(member_client, [capture])

    assert comment.text not in extract_text(*pdf.pages)


@pytest.mark.parametrize("rendition_fields", [{}, {"preview_key": ""}], ids=["rendered", "queued"])
def test_photo_shows_its_annotation(member_client, capture, rendition_fields):
    UploadedAnnotationFactory(capture=capture, **rendition_fields)

    [photo] = list_drawn_images(create_pdf(member_client, [capture]).pages[1])

    assert photo.image.getpixel((0, 0)) == pytest.approx(BLUE, abs=JPEG_COLOR_TOLERANCE)


def test_long_report_embeds_the_print_copy(member_client, capture, monkeypatch):
    monkeypatch.setattr("reports.pdf.images.TOTAL_BUDGET_BYTES", MAX_PRINT_COPY_BYTES)
    print_copy_key = store_team_file(capture.team, build_image(size=(32, 24)))
    apply_changes(capture, {"print_copy_key": print_copy_key})

    [photo] = list_drawn_images(create_pdf(member_client, [capture]).pages[1])

    assert photo.image.size == (32, 24)


@pytest.mark.parametrize(
    ("locale", "expected_text"), [("es", "Página 2 de 2"), ("fr", "Page 2 sur 2")]
)
def test_report_is_in_the_authors_language(member_client, member, capture, locale, expected_text):
    apply_changes(member.user, {"locale": locale})

    pdf = create_pdf(member_client, [capture])

    assert expected_text in extract_text(pdf.pages[1])


def test_dates_follow_the_region(member_client, capture):
    pdf = create_pdf(member_client, [capture], region="GB")

    assert "8 Jan 2027, 09:12" in extract_text(pdf.pages[1])


@pytest.mark.parametrize("text", SPECIAL_CHARACTER_TEXTS)
def test_caption_stays_text(member_client, project, text):
    pdf = create_pdf(member_client, [UploadedCaptureFactory(project=project, caption=text)])

    assert f"Photo 1 {text} " in extract_text(pdf.pages[1])


@pytest.mark.parametrize("text", SPECIAL_CHARACTER_TEXTS)
def test_title_stays_text(member_client, capture, text):
    pdf = create_pdf(member_client, [capture], title=text)

    assert text in extract_text(pdf.pages[0])


@pytest.mark.parametrize("text", ["👍🏽", "漢字", "\N{EGYPTIAN HIEROGLYPH A001}"])
def test_text_without_an_embedded_font_can_be_copied(member_client, project, text):
    pdf = create_pdf(member_client, [UploadedCaptureFactory(project=project, caption=text)])

    operations = pdf.pages[1].get_contents().operations
    assert text in [operands[1]["/ActualText"] for operands, name in operations if name == b"BDC"]


def test_every_font_is_embedded(member_client, capture):
    pdf = create_pdf(member_client, [capture])

    fonts = pdf.pages[1]["/Resources"]["/Font"].values()
    assert {"/FontFile2" in font.get_object().get("/FontDescriptor", {}) for font in fonts} == {
        True
    }
