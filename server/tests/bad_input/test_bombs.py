"""Small files that cost much to parse. reliability/limits measures them on a real process."""

import io
import signal
import struct
from subprocess import CompletedProcess

import pytest

from mediafiles.errors import InvalidMediaError, TooLargeError
from mediafiles.images import MAX_READ_COUNT, decode_image, inspect_image
from mediafiles.isolation import run_isolated
from mediafiles.spooling import spool_blocks
from mediafiles.truncation import MAX_BOX_COUNT, has_truncated_box
from mediafiles.videos import inspect_video
from tests.mediafiles.samples import (
    RED,
    build_exif,
    build_image,
    build_video,
    draw_corner_marker,
    encode_image,
)


def declare_sample_count(video, sample_count):
    content = bytearray(video)
    struct.pack_into(">II", content, content.rindex(b"stsz") + 8, 1, sample_count)
    struct.pack_into(">I", content, content.rindex(b"stsc") + 16, sample_count)
    struct.pack_into(">I", content, content.rindex(b"stts") + 12, sample_count)
    return content


def test_video_that_declares_40_million_samples_is_refused():
    bomb = declare_sample_count(build_video(), 40_000_000)

    with spool_blocks([bomb]) as spooled, pytest.raises(InvalidMediaError):
        run_isolated(inspect_video, spooled.file)


def test_isolated_call_keeps_the_read_position():
    video = build_video() + bytes(500_000)
    with spool_blocks([video]) as spooled:
        first_byte = spooled.file.read(1)

        run_isolated(inspect_video, spooled.file)

        assert first_byte + spooled.file.read() == video


@pytest.mark.parametrize(
    ("signal_number", "expected_error"),
    [(signal.SIGSEGV, InvalidMediaError), (signal.SIGTERM, ChildProcessError)],
)
def test_only_a_decoder_crash_refuses_the_file(monkeypatch, signal_number, expected_error):
    monkeypatch.setattr("subprocess.run", lambda args, **_: CompletedProcess(args, -signal_number))

    with spool_blocks([]) as spooled, pytest.raises(expected_error):
        run_isolated(inspect_video, spooled.file)


def test_truncation_check_stops_after_the_box_limit():
    file = io.BytesIO(struct.pack(">I4s", 8, b"free") * 2 * MAX_BOX_COUNT)

    has_truncated_box(file)

    assert file.tell() == 8 * MAX_BOX_COUNT


def test_jpeg_of_empty_segments_is_refused():
    image = build_image()
    bomb = image[:2] + b"\xff\xe5\x00\x02" * MAX_READ_COUNT + image[2:]

    with pytest.raises(InvalidMediaError):
        inspect_image(io.BytesIO(bomb))


def test_progressive_jpeg_with_no_end_marker_is_refused_undecoded():
    with pytest.raises(InvalidMediaError, match="no end marker"):
        inspect_image(io.BytesIO(build_image(progressive=True)[:-2]))


def test_webp_has_a_lower_pixel_limit(monkeypatch):
    monkeypatch.setattr("mediafiles.images.MAX_COPIED_PIXEL_COUNT", 1000)

    with pytest.raises(TooLargeError):
        inspect_image(io.BytesIO(build_image(image_format="WEBP")))


def test_large_image_that_needs_a_copy_is_halved(monkeypatch):
    monkeypatch.setattr("mediafiles.images.MAX_COPIED_PIXEL_COUNT", 1000)
    source = draw_corner_marker((400, 601)).convert("RGBA")

    image = decode_image(io.BytesIO(encode_image(source, "PNG", exif=build_exif(orientation=6))))

    assert (image.size, image.getpixel((300, 0))) == ((301, 200), RED)


def test_large_upright_rgb_image_keeps_its_size(monkeypatch):
    monkeypatch.setattr("mediafiles.images.MAX_COPIED_PIXEL_COUNT", 1000)

    assert decode_image(io.BytesIO(build_image(image_format="PNG"))).size == (64, 48)
