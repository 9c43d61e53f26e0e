import io
import struct
import warnings

import pytest
from PIL import Image, ImageCms, ImageOps

from mediafiles.errors import InvalidMediaError, TooLargeError
from mediafiles.images import decode_image, inspect_image
from mediafiles.renditions import PREVIEW_SHORT_EDGE_PX, encode_renditions
from tests.mediafiles.samples import (
    RED,
    build_exif,
    build_image,
    build_noise_image,
    draw_corner_marker,
    encode_image,
)

CONTENT_TYPES = {
    "JPEG": "image/jpeg",
    "PNG": "image/png",
    "WEBP": "image/webp",
    "HEIF": "image/heic",
}


def inspect_bytes(content):
    return inspect_image(io.BytesIO(content))


def render_preview(content):
    renditions = encode_renditions(decode_image(io.BytesIO(content), PREVIEW_SHORT_EDGE_PX))
    return Image.open(io.BytesIO(renditions.preview))


@pytest.mark.parametrize(("image_format", "expected_type"), CONTENT_TYPES.items())
def test_content_type_is_detected(image_format, expected_type):
    assert inspect_bytes(build_image(image_format=image_format)).content_type == expected_type


def test_multi_picture_file_is_a_jpeg():
    content = build_image(image_format="MPO", save_all=True, append_images=[Image.new("L", (8, 8))])

    assert inspect_bytes(content).content_type == "image/jpeg"


def test_inspected_size_is_upright():
    media_info = inspect_bytes(build_image(size=(64, 48), exif=build_exif(orientation=6)))

    assert (media_info.width, media_info.height) == (48, 64)


@pytest.mark.parametrize("image_format", CONTENT_TYPES)
@pytest.mark.parametrize("kept_fraction", [0, 0.005, 0.5, 0.99])
def test_truncated_image_is_refused(image_format, kept_fraction):
    content = build_noise_image(image_format=image_format)

    with pytest.raises(InvalidMediaError):
        inspect_bytes(content[: int(len(content) * kept_fraction)])


def test_end_marker_of_an_embedded_thumbnail_does_not_hide_truncation():
    content = build_noise_image(comment=build_image())

    with pytest.raises(InvalidMediaError):
        inspect_bytes(content[:-1000])


def test_jpeg_with_trailing_data_is_accepted():
    assert inspect_bytes(build_image() + b"motion photo video").width == 64


def test_format_outside_the_allow_list_is_refused():
    with pytest.raises(InvalidMediaError):
        inspect_bytes(build_image(image_format="EPS"))


def test_image_above_the_pixel_limit_is_refused_from_its_header():
    content = build_image(size=(64, 48))
    bomb = content.replace(struct.pack(">HH", 48, 64), struct.pack(">HH", 15_000, 15_000))

    with pytest.raises(TooLargeError):
        inspect_bytes(bomb)


@pytest.mark.parametrize("orientation", range(9))
def test_decoded_image_is_upright(orientation):
    content = encode_image(draw_corner_marker((64, 48)), exif=build_exif(orientation=orientation))
    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(content)))

    assert decode_image(io.BytesIO(content)).tobytes() == expected.tobytes()


def test_damaged_exif_is_ignored():
    assert render_preview(build_image(exif=b"Exif\x00\x00damaged!")).size == (64, 48)


def test_no_damaged_byte_in_the_exif_block_prevents_a_preview():
    exif = build_exif(orientation=3).tobytes()
    damaged_blocks = (
        exif[:index] + bytes([value]) + exif[index + 1 :]
        for index in range(len(exif))
        for value in (0, 255)
    )

    with warnings.catch_warnings(action="ignore"):
        sizes = {render_preview(build_image(exif=block)).size for block in damaged_blocks}

    assert sizes == {(64, 48)}


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4032, 3024), (2016, 1512)), ((3264, 2448), (1920, 1440)), ((640, 480), (640, 480))],
)
def test_preview_keeps_1440_pixels_where_the_source_has_them(size, expected_size):
    assert render_preview(build_image(size=size)).size == expected_size


def test_preview_drops_location_and_other_metadata():
    content = build_image(exif=build_exif(has_location=True), xmp=b"<gps/>", comment=b"private")

    assert render_preview(content).info.keys().isdisjoint({"exif", "xmp", "comment"})


def test_preview_keeps_the_icc_profile():
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert render_preview(build_image(icc_profile=icc_profile)).info["icc_profile"] == icc_profile


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_color"),
    [
        ("JPEG", "CMYK", (255, 0, 0, 0), (0, 255, 255)),
        ("JPEG", "L", 100, (100, 100, 100)),
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "I;16", 32768, (128, 128, 128)),
        ("PNG", "P", RED, RED),
        ("HEIF", "RGB", RED, RED),
        ("WEBP", "RGB", RED, RED),
    ],
)
def test_preview_shows_the_source_color(image_format, mode, color, expected_color):
    preview = render_preview(build_image(image_format=image_format, mode=mode, color=color))

    assert preview.getpixel((0, 0)) == pytest.approx(expected_color, abs=5)
