"""A damaged file is decoded or refused. Any other error would be a 5xx, retried without end."""

import os
import random
from contextlib import suppress

import pytest

from captions.errors import TranscriptionError
from captions.speech.audio import decode_audio
from mediafiles.containers import inspect_audio
from mediafiles.errors import RefusedFileError
from mediafiles.images import decode_image, inspect_image
from mediafiles.recording import read_photo_time, read_video_tags
from mediafiles.renditions import encode_renditions
from mediafiles.transcoding import is_browser_playable, transcode_to_h264
from mediafiles.videos import decode_poster, inspect_video
from tests.mediafiles.samples import build_audio, build_exif, build_noise_image, build_video

MUTANT_COUNT = 10 * int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
# Headers and indexes are at the two ends of a file.
HEADER_SIZE_BYTES = 1500

pytestmark = pytest.mark.filterwarnings("ignore::UserWarning")


def damage_bytes(content, seed):
    generator = random.Random(seed)
    damaged_content = bytearray(content)
    max_offset = min(HEADER_SIZE_BYTES, len(content))
    for _ in range(generator.randint(1, 8)):
        value = generator.choice([0, 0x7F, 0x80, 0xFF, generator.randrange(256)])
        damaged_content[generator.randrange(-max_offset, max_offset)] = value
    return damaged_content


@pytest.fixture
def collect_errors(tmp_path):
    def process_mutants(content, process_file):
        """Returns the first seed of each error that is not a refusal."""
        seeds_by_error = {}
        for seed in range(MUTANT_COUNT):
            (tmp_path / "input").write_bytes(damage_bytes(content, seed))
            try:
                with (
                    (tmp_path / "input").open("rb") as file,
                    suppress(RefusedFileError, TranscriptionError),
                ):
                    process_file(file)
            except Exception as error:
                seeds_by_error.setdefault(repr(error), seed)
        return seeds_by_error

    return process_mutants


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_damaged_image_is_decoded_or_refused(collect_errors, image_format):
    exif = build_exif(orientation=6, has_location=True).tobytes()
    image = build_noise_image(size=(16, 16), image_format=image_format, exif=exif)

    def process_file(file):
        inspect_image(file)
        read_photo_time(file)
        encode_renditions(decode_image(file))

    assert collect_errors(image, process_file) == {}


@pytest.mark.parametrize(
    "options",
    [{"has_audio": True}, {"container_format": "webm", "codec": "libvpx"}],
    ids=["MP4", "WebM"],
)
def test_damaged_video_is_decoded_or_refused(collect_errors, tmp_path, options):
    def process_file(file):
        inspect_video(file)
        read_video_tags(file)
        encode_renditions(decode_poster(file))
        is_browser_playable(file)
        transcode_to_h264(file, tmp_path / "playback.mp4")

    assert collect_errors(build_video(**options), process_file) == {}


def test_damaged_audio_is_decoded_or_refused(collect_errors):
    def process_file(file):
        inspect_audio(file)
        decode_audio(file)

    assert collect_errors(build_audio(), process_file) == {}
