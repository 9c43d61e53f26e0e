from datetime import UTC, datetime
from email.message import EmailMessage

import pytest
from pathvalidate import is_valid_filename

from common.models import apply_changes
from tests.captures.factories import UploadedAnnotationFactory, UploadedCaptureFactory
from tests.mediafiles.samples import build_image
from tests.mediafiles.transfers import read_body
from tests.sharing.pages import fetch_archive

CONTENT = build_image(color="teal")
SPECIAL_CHARACTER_NAMES = [
    "<script>",
    "<b",
    "=1+1",
    "../x",
    "CON",
    'Façade "A" & Ñ',
    "🏠",
    "a\r\nb",
]


@pytest.fixture
def capture(project):
    return UploadedCaptureFactory(
        project=project,
        content=CONTENT,
        caption="Water stain",
        taken_at=datetime(2026, 1, 8, 15, 12, 5, tzinfo=UTC),
        utc_offset_minutes=-360,
    )


def get_filename(response):
    message = EmailMessage()
    message["Content-Disposition"] = response.headers["Content-Disposition"]
    return message.get_filename()


def test_download_is_the_original_byte_for_byte(client, link, capture):
    assert read_body(client.get(f"/g/{link.slug}/download/{capture.id}/original")) == CONTENT


def test_download_is_named_by_site_time_and_caption(client, link, capture):
    response = client.get(f"/g/{link.slug}/download/{capture.id}/original")

    assert get_filename(response) == "2026-01-08 09.12.05 Water stain.jpg"


def test_original_is_not_served_by_the_uncounted_route(client, link, capture):
    assert client.get(f"/g/{link.slug}/media/{capture.id}/original").status_code == 404


def test_zip_holds_the_original_under_its_area_and_stage(client, link, capture):
    apply_changes(capture, {"area": "Kitchen", "stage": "before"})

    archive = fetch_archive(client, link)

    assert archive.read("Kitchen/1 Before/2026-01-08 09.12.05 Water stain.jpg") == CONTENT


def test_file_names_omit_captions_when_they_are_off(client, link, capture):
    apply_changes(link, {"with_captions": False})

    assert fetch_archive(client, link).namelist() == ["2026-01-08 09.12.05.jpg"]


def test_zip_holds_the_annotated_copy(client, link, capture):
    UploadedAnnotationFactory(capture=capture)

    assert fetch_archive(client, link).namelist() == [
        "2026-01-08 09.12.05 Water stain.jpg",
        "2026-01-08 09.12.05 Water stain (annotated).jpg",
    ]


def test_zip_names_a_file_that_the_storage_lost(client, link, capture, storage):
    storage.delete(capture.storage_key)

    archive = fetch_archive(client, link)

    assert archive.read("Missing from the server.txt") == b"2026-01-08 09.12.05 Water stain.jpg"


def test_zip_holds_a_jpeg_beside_a_heic_original(client, link, capture):
    apply_changes(capture, {"content_type": "image/heic", "jpeg_key": capture.preview_key})

    assert fetch_archive(client, link).namelist() == [
        "2026-01-08 09.12.05 Water stain.heic",
        "2026-01-08 09.12.05 Water stain.jpg",
    ]


@pytest.mark.parametrize("name", SPECIAL_CHARACTER_NAMES)
def test_zip_paths_are_valid_on_windows(client, link, capture, name):
    apply_changes(capture, {"area": name, "caption": name})

    (path,) = fetch_archive(client, link).namelist()

    assert [is_valid_filename(segment, "Windows") for segment in path.split("/")] == [True, True]


@pytest.mark.parametrize("name", SPECIAL_CHARACTER_NAMES)
@pytest.mark.parametrize("path", ["/zip", "/download/{id}/original"])
def test_header_file_name_is_valid_on_windows(client, project, link, capture, name, path):
    apply_changes(project, {"name": name})
    apply_changes(capture, {"caption": name})

    response = client.get(f"/g/{link.slug}{path.format(id=capture.id)}")

    assert is_valid_filename(get_filename(response), "Windows")
