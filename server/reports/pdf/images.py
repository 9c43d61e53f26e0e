"""Makes the copies of photos that a PDF embeds, small enough to send by email."""

import io
import math
from functools import lru_cache
from pathlib import Path

import fontpkg
from PIL import Image, ImageCms, ImageDraw, ImageFont

from reports.pdf.content import ImageFile
from reports.pdf.theme import MUTED_COLOR, PANEL_COLOR

# reportlab holds about three copies of the images while it saves, so this also bounds memory.
TOTAL_BUDGET_BYTES = 16_000_000
MIN_PHOTO_BUDGET_BYTES = 60_000
MAX_PHOTO_BUDGET_BYTES = 600_000
# The size of a detailed photo at the first of JPEG_QUALITIES.
EXPECTED_BYTES_PER_PIXEL = 0.3
JPEG_QUALITIES = (75, 60, 45)
SHRINK_FACTOR = 0.8
MAX_LOGO_SIZE_PX = (1040, 304)
PLACEHOLDER_SIZE_PX = (1440, 1080)
PLACEHOLDER_FONT_SIZE_PX = 48


def get_photo_budget_bytes(photo_count: int) -> int:
    share_bytes = TOTAL_BUDGET_BYTES // photo_count
    return max(MIN_PHOTO_BUDGET_BYTES, min(share_bytes, MAX_PHOTO_BUDGET_BYTES))


def write_photo_copy(preview: bytes, *, output_path: Path, budget_bytes: int) -> ImageFile:
    """Write the upright JPEG `preview` as an sRGB JPEG of at most `budget_bytes`."""
    image: Image.Image = Image.open(io.BytesIO(preview), formats=["JPEG"])
    # reportlab embeds a JPEG without its ICC profile, which would dull Display P3 colours.
    srgb_transform = _build_srgb_transform(image.info.get("icc_profile"), image.mode)
    encoded = preview
    if srgb_transform or len(preview) > budget_bytes:
        scale = math.sqrt(budget_bytes / EXPECTED_BYTES_PER_PIXEL / (image.width * image.height))
        # Draft mode decodes at 1/2, 1/4 or 1/8 scale, which avoids resampling.
        image.draft(None, _scale_size(image, scale))
        if srgb_transform:
            image = srgb_transform.apply(image)
        image, encoded = _encode_within_budget(image, budget_bytes)
    output_path.write_bytes(encoded)
    return ImageFile(output_path, image.width, image.height)


def write_logo_copy(logo: bytes, *, output_path: Path) -> ImageFile:
    with Image.open(io.BytesIO(logo), formats=["PNG"]) as image:
        image.thumbnail(MAX_LOGO_SIZE_PX)
        image.convert("RGBA").save(output_path)
        return ImageFile(output_path, image.width, image.height)


def draw_placeholder(text: str) -> Image.Image:
    image = Image.new("RGB", PLACEHOLDER_SIZE_PX, PANEL_COLOR.bitmap_rgb())
    font = ImageFont.truetype(fontpkg.path("Fira Sans", weight=400), PLACEHOLDER_FONT_SIZE_PX)
    center = (image.width / 2, image.height / 2)
    ImageDraw.Draw(image).text(center, text, MUTED_COLOR.bitmap_rgb(), font, anchor="mm")
    return image


def _encode_within_budget(image: Image.Image, budget_bytes: int) -> tuple[Image.Image, bytes]:
    while True:
        for quality in JPEG_QUALITIES:
            buffer = io.BytesIO()
            image.save(buffer, "JPEG", quality=quality)
            if buffer.tell() <= budget_bytes:
                return image, buffer.getvalue()
        image = image.resize(_scale_size(image, SHRINK_FACTOR))


def _scale_size(image: Image.Image, scale: float) -> tuple[int, int]:
    return math.ceil(image.width * scale), math.ceil(image.height * scale)


@lru_cache(maxsize=8)
def _build_srgb_transform(
    icc_profile: bytes | None, mode: str
) -> ImageCms.ImageCmsTransform | None:
    """Return None if the pixels are sRGB already, or if `icc_profile` is unreadable."""
    if not icc_profile:
        return None
    try:
        profile = ImageCms.ImageCmsProfile(io.BytesIO(icc_profile))
        if "srgb" in ImageCms.getProfileDescription(profile).casefold():
            return None
        return ImageCms.buildTransform(profile, ImageCms.createProfile("sRGB"), mode, "RGB")
    except (OSError, ImageCms.PyCMSError):
        return None
