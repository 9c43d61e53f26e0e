"""Makes the copies of photos that a PDF embeds, small enough to send by email."""

import io
import math
from pathlib import Path

import fontpkg
from PIL import Image, ImageDraw, ImageFont

from mediafiles.renditions import encode_print_jpeg, scale_size
from reports.pdf.content import ImageFile
from reports.pdf.theme import MUTED_COLOR, PANEL_COLOR

# reportlab holds about three copies of the images while it saves, so this also bounds memory.
TOTAL_BUDGET_BYTES = 16_000_000
MIN_PHOTO_BUDGET_BYTES = 60_000
MAX_PHOTO_BUDGET_BYTES = 600_000
# A smaller budget has no room for more pixels than the print copy has.
MIN_PREVIEW_BUDGET_BYTES = 300_000
# The size of a detailed photo at the first of PRINT_QUALITIES.
EXPECTED_BYTES_PER_PIXEL = 0.3
MAX_LOGO_SIZE_PX = (1040, 304)
PLACEHOLDER_SIZE_PX = (1440, 1080)
PLACEHOLDER_FONT_SIZE_PX = 48


def get_photo_budget_bytes(photo_count: int) -> int:
    share_bytes = TOTAL_BUDGET_BYTES // photo_count
    return max(MIN_PHOTO_BUDGET_BYTES, min(share_bytes, MAX_PHOTO_BUDGET_BYTES))


def write_photo_copy(rendition: bytes, *, output_path: Path, budget_bytes: int) -> ImageFile:
    """Write the upright JPEG `rendition` as an sRGB JPEG of at most `budget_bytes`."""
    image = Image.open(io.BytesIO(rendition), formats=["JPEG"])
    if "icc_profile" in image.info or len(rendition) > budget_bytes:
        scale = math.sqrt(budget_bytes / EXPECTED_BYTES_PER_PIXEL / (image.width * image.height))
        # Draft mode decodes at 1/2, 1/4 or 1/8 scale, which avoids resampling.
        image.draft(None, scale_size(image, scale))
        rendition = encode_print_jpeg(image, max_bytes=budget_bytes)
        image = Image.open(io.BytesIO(rendition), formats=["JPEG"])
    output_path.write_bytes(rendition)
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
