"""Detects truncated files from their structure, at a fraction of the cost of decoding them."""

import io
import struct
from typing import IO

SEARCH_BYTES = 64 * 1024

JPEG_START_OF_IMAGE = b"\xff\xd8"
JPEG_START_OF_SCAN = b"\xff\xda"
JPEG_END_OF_IMAGE = b"\xff\xd9"
JPEG_SEGMENT_HEADER = struct.Struct(">2sH")

BOX_HEADER = struct.Struct(">I4s")
BOX_SIZE_IS_64_BIT = 1
# Five minutes at 60 frames a second, with a fragment for each frame, is 36,000 boxes.
MAX_BOX_COUNT = 100_000
REQUIRED_BOX_TYPES = {b"mdat", b"moov", b"meta"}


def has_jpeg_end_marker(file: IO[bytes]) -> bool:
    """Search backwards, since only a trailer such as a motion photo's video follows the marker."""
    # The segments before the scan can hold an EXIF thumbnail, which has its own end marker.
    block_offsets = range(_find_jpeg_scan_offset(file), file.seek(0, io.SEEK_END), SEARCH_BYTES)
    for offset in reversed(block_offsets):
        file.seek(offset)
        # The extra byte covers a marker that spans two blocks.
        if JPEG_END_OF_IMAGE in file.read(SEARCH_BYTES + 1):
            return True
    return False


def _find_jpeg_scan_offset(file: IO[bytes]) -> int:
    offset = file.seek(len(JPEG_START_OF_IMAGE))
    while len(header := file.read(JPEG_SEGMENT_HEADER.size)) == JPEG_SEGMENT_HEADER.size:
        marker, segment_length = JPEG_SEGMENT_HEADER.unpack(header)
        if marker == JPEG_START_OF_SCAN:
            break
        offset = file.seek(offset + len(marker) + segment_length)
    return offset


def has_truncated_box(file: IO[bytes]) -> bool:
    """Return whether an ISO base media file (MP4, MOV, M4A, HEIC) ends inside a required box."""
    size_bytes = file.seek(0, io.SEEK_END)
    offset = 0
    for _ in range(MAX_BOX_COUNT):
        if offset + BOX_HEADER.size > size_bytes:
            return False
        file.seek(offset)
        box_size, box_type = BOX_HEADER.unpack(file.read(BOX_HEADER.size))
        if box_size == BOX_SIZE_IS_64_BIT:
            box_size = int.from_bytes(file.read(8))
        if box_size < BOX_HEADER.size:
            # Size 0 means that the box extends to the end of the file.
            return False
        offset += box_size
        if offset > size_bytes:
            # Some phones append a trailer that is not a box.
            return box_type in REQUIRED_BOX_TYPES
    return False
