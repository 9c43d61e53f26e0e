import io
from functools import lru_cache

from PIL import Image, ImageCms


def convert_to_rgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA", "P") else None
    if image.mode.startswith("I"):
        # Image.convert clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        image = Image.new("RGB", image.size, "white")
        image.paste(foreground, mask=foreground)
    elif image.mode != "RGB":
        image = convert_to_srgb(image)
    image.info["icc_profile"] = icc_profile
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return an RGB copy of `image`, with its ICC profile applied and no metadata."""
    transform = _build_srgb_transform(image.info.get("icc_profile"), image.mode)
    srgb_image = transform.apply(image) if transform else image.convert("RGB")
    srgb_image.info = {}
    return srgb_image


@lru_cache(maxsize=4)
def _build_srgb_transform(
    icc_profile: bytes | None, mode: str
) -> ImageCms.ImageCmsTransform | None:
    """Return None if `icc_profile` is missing or unusable, which is taken to mean sRGB."""
    if not icc_profile:
        return None
    try:
        profile = ImageCms.ImageCmsProfile(io.BytesIO(icc_profile))
        return ImageCms.buildTransform(profile, ImageCms.createProfile("sRGB"), mode, "RGB")
    except (OSError, ImageCms.PyCMSError):
        return None
