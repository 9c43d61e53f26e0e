import io
import re

import pytest
from PIL import Image, ImageCms

from mediafiles.images import decode_image
from mediafiles.renditions import MAX_PRINT_COPY_BYTES, PREVIEW_SHORT_EDGE_PX, encode_renditions
from tests.mediafiles.samples import BLUE, RED, build_image, build_noise_image


def encode_print_copy(content):
    return encode_renditions(decode_image(io.BytesIO(content), PREVIEW_SHORT_EDGE_PX)).print_copy


@pytest.mark.parametrize(
    ("size", "expected_size"), [((4032, 3024), (1008, 756)), ((1024, 768), (1024, 768))]
)
def test_print_copy_halves_only_a_full_size_preview(size, expected_size):
    print_copy = encode_print_copy(build_image(size=size))

    assert Image.open(io.BytesIO(print_copy)).size == expected_size


def test_print_copy_of_a_detailed_photo_stays_within_its_size_limit():
    assert len(encode_print_copy(build_noise_image(size=(1024, 768)))) <= MAX_PRINT_COPY_BYTES


def test_print_copy_applies_a_profile_whose_description_mentions_srgb():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_tags = {b"rXYZ": b"bXYZ", b"bXYZ": b"rXYZ"}
    swapped_profile = re.sub(b"[rb]XYZ", lambda match: swapped_tags[match[0]], srgb_profile)

    print_copy = encode_print_copy(build_image(color=RED, icc_profile=swapped_profile))

    assert Image.open(io.BytesIO(print_copy)).getpixel((0, 0)) == pytest.approx(BLUE, abs=5)
