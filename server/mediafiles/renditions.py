from dataclasses import dataclass

from PIL import Image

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


@dataclass(frozen=True)
class Renditions:
    preview: bytes
    thumbnail: bytes


def encode_renditions(image: Image.Image) -> Renditions:
    """Return the preview and thumbnail JPEGs of an upright RGB image, never enlarging it."""
    preview = image
    if min(image.size) > MAX_PREVIEW_SHORT_EDGE_PX:
        preview = downscale_image(image, PREVIEW_SHORT_EDGE_PX, reducing_gap=1)
    thumbnail = downscale_image(preview, THUMBNAIL_SHORT_EDGE_PX, reducing_gap=2)
    return Renditions(
        preview=encode_jpeg(preview, quality=PREVIEW_QUALITY),
        thumbnail=encode_jpeg(thumbnail, quality=THUMBNAIL_QUALITY, optimize=True),
    )


def downscale_image(image: Image.Image, short_edge_px: int, *, reducing_gap: int) -> Image.Image:
    """Resize `image`. A fast box filter first takes it to `reducing_gap` times the final size."""
    scale = short_edge_px / min(image.size)
    if scale >= 1:
        return image
    size = (round(image.width * scale), round(image.height * scale))
    return image.resize(size, Image.Resampling.BICUBIC, reducing_gap=reducing_gap)
