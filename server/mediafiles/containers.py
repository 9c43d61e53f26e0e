"""Opens untrusted audio and video. No other module calls av.open for input."""

import errno
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO

import av
from av.container import InputContainer

from mediafiles.errors import InvalidMediaError
from mediafiles.media_info import MediaInfo
from mediafiles.truncation import has_truncated_box

# Self-contained formats only. Playlists (HLS, DASH, concat) name other files and URLs.
AUDIO_CONTENT_TYPES = {
    "mov": "audio/mp4",
    "matroska": "audio/webm",
    "ogg": "audio/ogg",
    "wav": "audio/wav",
    "aac": "audio/aac",
    "mp3": "audio/mpeg",
}
MAX_FRAME_PIXEL_COUNT = 8192 * 4608
CONTAINER_OPTIONS = {
    "format_whitelist": ",".join(AUDIO_CONTENT_TYPES),
    # FFmpeg reads through the Python file object, so it needs no protocol, not even file:.
    "protocol_whitelist": "none",
}
DECODER_OPTIONS = {"max_pixels": str(MAX_FRAME_PIXEL_COUNT)}


@contextmanager
def open_media(file: IO[bytes]) -> Iterator[InputContainer]:
    """Open a seekable `file`. A decoding error inside the block raises InvalidMediaError."""
    file.seek(0)
    try:
        with av.open(
            file, "r", options=DECODER_OPTIONS, container_options=CONTAINER_OPTIONS
        ) as container:
            yield container
    except (av.FFmpegError, ValueError) as error:
        if getattr(error, "errno", None) == errno.ENOSPC:
            # The disk that a transcode writes to is full, so a later attempt can succeed.
            raise
        reason = getattr(error, "strerror", error)
        raise InvalidMediaError(f"The media file cannot be decoded: {reason}") from error


def inspect_audio(file: IO[bytes]) -> MediaInfo:
    check_not_truncated(file)
    with open_media(file) as container:
        if not container.streams.audio or next(container.decode(audio=0), None) is None:
            raise InvalidMediaError("The file holds no audio frame")
        content_type = AUDIO_CONTENT_TYPES[get_demuxer_name(container)]
        return MediaInfo(content_type, duration_s=measure_duration_s(container))


def check_not_truncated(file: IO[bytes]) -> None:
    if has_truncated_box(file):
        raise InvalidMediaError("The media file is truncated")


def get_demuxer_name(container: InputContainer) -> str:
    return container.format.name.split(",")[0]


def measure_duration_s(container: InputContainer) -> float:
    if container.duration:
        return container.duration / av.time_base
    # A recorder that streams its output cannot write the duration into the header.
    end_times = (
        (packet.pts + (packet.duration or 0)) * float(packet.time_base)
        for packet in container.demux()
        if packet.pts is not None
    )
    return max(end_times, default=0)
