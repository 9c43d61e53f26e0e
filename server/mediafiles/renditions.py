import math
from dataclasses import dataclass

from PIL import Image

from mediafiles.colors import convert_to_srgb
from mediafiles.images import encode_jpeg

PREVIEW_SHORT_EDGE_PX = 1440
# Resampling costs more than decoding, so an image up to this size is a preview as it is.
MAX_PREVIEW_SHORT_EDGE_PX = 1800
THUMBNAIL_SHORT_EDGE_PX = 360
# The lowest quality at which a noisy low-light photo keeps an SSIM of 0.97.
PREVIEW_QUALITY = 92
# Likewise for a thumbnail of dense detail, such as foliage.
THUMBNAIL_QUALITY = 85
FULL_RESOLUTION_QUALITY = 92

# A report of 100 photos embeds print copies of this size without encoding them again.
MAX_PRINT_COPY_BYTES = 160_000
PRINT_QUALITIES = (75, 60, 45)
PRINT_SHRINK_FACTOR = 0.8


@dataclass(frozen=True)
class Renditions:
    preview: bytes
    print_copy: bytes
    thumbnail: bytes


def encode_renditions(image: Image.Image) -> Renditions:
    """Return the JPEG renditions of an upright RGB image, never enlarging it."""
    preview = image
    if min(image.size) > MAX_PREVIEW_SHORT_EDGE_PX:
        preview = _downscale_image(image, PREVIEW_SHORT_EDGE_PX, reducing_gap=1)
    print_copy = preview.reduce(2) if min(preview.size) >= PREVIEW_SHORT_EDGE_PX else preview
    thumbnail = _downscale_image(print_copy, THUMBNAIL_SHORT_EDGE_PX)
    return Renditions(
        preview=encode_jpeg(preview, quality=PREVIEW_QUALITY),
        print_copy=encode_print_jpeg(print_copy, max_bytes=MAX_PRINT_COPY_BYTES),
        thumbnail=encode_jpeg(thumbnail, quality=THUMBNAIL_QUALITY, optimize=True),
    )


def _downscale_image(
    image: Image.Image, short_edge_px: int, *, reducing_gap: int | None = None
) -> Image.Image:
    """Resize `image`. A fast box filter first takes it to `reducing_gap` times the final size."""
    scale = short_edge_px / min(image.size)
    if scale >= 1:
        return image
    size = (round(image.width * scale), round(image.height * scale))
    return image.resize(size, Image.Resampling.BICUBIC, reducing_gap=reducing_gap)


def encode_print_jpeg(image: Image.Image, *, max_bytes: int) -> bytes:
    """Return a JPEG of at most `max_bytes`. It is sRGB, because a PDF drops its ICC profile."""
    image = convert_to_srgb(image)
    while True:
        for quality in PRINT_QUALITIES:
            jpeg = encode_jpeg(image, quality=quality)
            if len(jpeg) <= max_bytes:
                return jpeg
        image = image.resize(scale_size(image, PRINT_SHRINK_FACTOR))


def scale_size(image: Image.Image, scale: float) -> tuple[int, int]:
    return math.ceil(image.width * scale), math.ceil(image.height * scale)
