import io

import pytest
from PIL import Image

from tests.mediafiles.samples import RED, build_exif, build_image, build_noise_image
from tests.mediafiles.transfers import put_file, read_body
from tests.replies import get_error

URL = "/team/logo"


def download_logo(client):
    return Image.open(io.BytesIO(read_body(client.get(URL))))


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP", "HEIF"])
def test_logo_is_served_as_png(admin_client, viewer_client, image_format):
    put_file(admin_client, URL, build_image(image_format=image_format))

    logo = download_logo(viewer_client)

    assert logo.format == "PNG"
    assert logo.getpixel((10, 10)) == pytest.approx(RED, abs=5)


def test_transparency_is_kept(admin_client):
    put_file(admin_client, URL, build_image(image_format="PNG", mode="RGBA", color=(*RED, 100)))

    assert download_logo(admin_client).getpixel((10, 10)) == (*RED, 100)


def test_large_rotated_logo_is_stored_small_and_upright(admin_client):
    put_file(admin_client, URL, build_image(size=(4000, 2000), exif=build_exif(orientation=6)))

    assert download_logo(admin_client).size == (512, 1024)


def test_replacement_has_a_new_id(admin_client):
    first_response = put_file(admin_client, URL, build_image())

    second_response = put_file(admin_client, URL, build_image())

    assert second_response.json()["logoId"] != first_response.json()["logoId"]


def test_replacement_deletes_the_previous_file(admin_client, team, storage):
    put_file(admin_client, URL, build_image())

    put_file(admin_client, URL, build_image())

    team.refresh_from_db()
    assert list(storage.contents) == [team.logo_key]


def test_deletion_removes_the_logo_and_its_file(admin_client, storage):
    put_file(admin_client, URL, build_image())

    admin_client.delete(URL)

    assert admin_client.get(URL).status_code == 404
    assert storage.contents == {}


def test_wrong_checksum_returns_422(admin_client):
    response = put_file(admin_client, URL, build_image(), {"X-Content-MD5": "0" * 32})

    assert get_error(response) == (422, "checksum_mismatch")


def test_svg_is_refused(admin_client):
    assert get_error(put_file(admin_client, URL, b"<svg></svg>")) == (422, "invalid_media")


def test_truncated_image_is_refused(admin_client):
    content = build_noise_image(image_format="PNG")[:5000]

    assert get_error(put_file(admin_client, URL, content)) == (422, "invalid_media")


def test_file_over_10_mb_returns_413(admin_client):
    assert get_error(put_file(admin_client, URL, bytes(10_000_001))) == (413, "too_large")


def test_decompression_bomb_returns_413(admin_client):
    content = build_image(size=(6000, 6000), image_format="PNG", mode="1", color=0)

    assert get_error(put_file(admin_client, URL, content)) == (413, "too_large")
