import io
import math
import struct
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import IO, cast

import pillow_heif
from django.core.files.utils import FileProxyMixin
from PIL import ExifTags, Image

from mediafiles.colors import convert_to_rgb
from mediafiles.errors import InvalidMediaError, check_limit
from mediafiles.media_info import JPEG_CONTENT_TYPE, MediaInfo
from mediafiles.truncation import has_jpeg_end_marker, has_truncated_box

MAX_PIXEL_COUNT = 210_000_000
# The largest edge that a JPEG rendition can have.
MAX_EDGE_PX = 65_500
# Each copy of an image takes 4 bytes a pixel, so a larger one is held in memory only once.
MAX_COPIED_PIXEL_COUNT = 64_000_000
# The most that an API process decodes.
MAX_REQUEST_PIXEL_COUNT = 25_000_000
# Ten times what a 100 MB PNG in 8 KB chunks takes.
MAX_READ_COUNT = 500_000
STRIP_HEIGHT_PX = 256

DECODERS = ["JPEG", "PNG", "WEBP", "HEIF"]
CONTENT_TYPES: dict[str | None, str] = {
    "JPEG": JPEG_CONTENT_TYPE,
    "MPO": JPEG_CONTENT_TYPE,
    "PNG": "image/png",
    "WEBP": "image/webp",
    "HEIF": "image/heic",
}
DECODER_ERRORS = (
    OSError,
    EOFError,
    IndexError,
    SyntaxError,
    ValueError,
    RuntimeError,
    struct.error,
)

TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
UPRIGHT_ORIENTATION = 1
SIDEWAYS_ORIENTATIONS = {5, 6, 7, 8}

pillow_heif.register_heif_opener(thumbnails=False)
# open_image enforces MAX_PIXEL_COUNT; Pillow's own limit would refuse 200-megapixel cameras.
Image.MAX_IMAGE_PIXELS = None


class ReadCountLimiter(FileProxyMixin):
    """Stops a file of millions of empty segments, which Pillow would parse for a minute."""

    def __init__(self, file: IO[bytes]) -> None:
        self.file: IO[bytes] = file
        self._read_count = 0

    def read(self, size: int = -1) -> bytes:
        self._read_count += 1
        if self._read_count > MAX_READ_COUNT:
            raise InvalidMediaError(f"The image takes more than {MAX_READ_COUNT} reads to parse")
        return self.file.read(size)


@contextmanager
def open_image(file: IO[bytes]) -> Iterator[Image.Image]:
    """Open an untrusted image. A decoding error inside the block raises InvalidMediaError."""
    try:
        with Image.open(cast(IO[bytes], ReadCountLimiter(file)), formats=DECODERS) as image:
            # The WebP decoder makes three copies.
            pixel_limit = MAX_COPIED_PIXEL_COUNT if image.format == "WEBP" else MAX_PIXEL_COUNT
            check_limit("Pixel count", image.width * image.height, pixel_limit)
            check_limit("Image edge in pixels", max(image.size), MAX_EDGE_PX)
            yield image
    except Image.UnidentifiedImageError as error:
        raise InvalidMediaError("The file is not a JPEG, PNG, WebP or HEIC image") from error
    except DECODER_ERRORS as error:
        if isinstance(error, OSError) and error.errno is not None:
            # Only the operating system sets errno, so the storage failed and not the image.
            raise
        raise InvalidMediaError(f"The image cannot be decoded: {error}") from error


def inspect_image(file: IO[bytes]) -> MediaInfo:
    """Check that `file` is a complete image, normally without decoding its pixels."""
    with open_image(file) as image:
        content_type = CONTENT_TYPES[image.format]
        width, height = image.size
        if get_orientation(image) in SIDEWAYS_ORIENTATIONS:
            width, height = height, width
        if content_type == JPEG_CONTENT_TYPE and not has_jpeg_end_marker(file):
            _check_unterminated_jpeg(image)
        elif image.format == "HEIF" and has_truncated_box(file):
            raise InvalidMediaError("The HEIC file is truncated")
        elif image.format == "PNG":
            image.verify()
    return MediaInfo(content_type, width, height)


def _check_unterminated_jpeg(image: Image.Image) -> None:
    """Some encoders omit the end marker; decoding tells those files from truncated ones."""
    # A JPEG of several scans needs the memory of its full size, even in draft mode.
    if image.info.get("progressive") or image.width * image.height > MAX_REQUEST_PIXEL_COUNT:
        raise InvalidMediaError("The JPEG file has no end marker")
    image.draft(None, (1, 1))
    image.load()


def decode_image(file: IO[bytes], min_short_edge_px: int | None = None) -> Image.Image:
    """Return the upright RGB pixels of `file`, with their ICC profile in `info`.

    A JPEG is decoded at the smallest DCT scale that keeps `min_short_edge_px`. An image above
    MAX_COPIED_PIXEL_COUNT that is not upright RGB already is returned at half its size.
    """
    with open_image(file) as source:
        if min_short_edge_px is not None:
            source.draft(None, (min_short_edge_px, min_short_edge_px))
        transposition = TRANSPOSITIONS.get(get_orientation(source))
        source.load()
        needs_copy = (
            transposition is not None or source.mode != "RGB" or source.has_transparency_data
        )
        is_large = source.width * source.height > MAX_COPIED_PIXEL_COUNT
        image = _halve_to_rgb(source) if needs_copy and is_large else convert_to_rgb(source)
    return image if transposition is None else image.transpose(transposition)


def _halve_to_rgb(source: Image.Image) -> Image.Image:
    """Convert and reduce strip by strip, which makes no full-size copy."""
    image = Image.new("RGB", (math.ceil(source.width / 2), math.ceil(source.height / 2)))
    for top in range(0, source.height, STRIP_HEIGHT_PX):
        bottom = min(top + STRIP_HEIGHT_PX, source.height)
        strip = convert_to_rgb(source.crop((0, top, source.width, bottom)))
        image.paste(strip.reduce(2), (0, top // 2))
        image.info = strip.info
    return image


def get_orientation(image: Image.Image) -> int:
    # Image.getexif decodes a whole PNG to look for EXIF data after the pixels.
    exif = Image.Exif()
    with suppress(*DECODER_ERRORS):
        exif.load(image.info.get("exif") or b"")
        if isinstance(orientation := exif.get(ExifTags.Base.Orientation), int):
            return orientation
    return UPRIGHT_ORIENTATION


def encode_jpeg(image: Image.Image, *, quality: int, optimize: bool = False) -> bytes:
    """Return `image` as a JPEG whose only metadata is the ICC profile."""
    output = io.BytesIO()
    icc_profile = image.info.get("icc_profile")
    image.save(
        output, "JPEG", quality=quality, optimize=optimize, icc_profile=icc_profile, comment=None
    )
    return output.getvalue()
