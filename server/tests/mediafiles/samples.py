"""Generates the media files that tests upload."""

import io
import tempfile
from pathlib import Path

import av
import numpy as np
import pillow_heif
from PIL import ExifTags, Image

FRAME_RATE = 10
SAMPLE_RATE_HZ = 16_000
RED = (220, 30, 30)
BLUE = (30, 30, 220)

pillow_heif.register_heif_opener()


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(*, size=(64, 48), image_format="JPEG", color=RED, mode="RGB", **options):
    return encode_image(Image.new(mode, size, color), image_format, **options)


def build_noise_image(*, size=(256, 192), image_format="JPEG", seed=0, **options):
    """Return an image that compresses badly, so that most of its bytes are pixel data."""
    width, height = size
    pixels = np.random.default_rng(seed).integers(0, 256, (height, width, 3), dtype=np.uint8)
    return encode_image(Image.fromarray(pixels), image_format, **options)


def draw_corner_marker(size):
    """Return a blue image whose top left quarter is red."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1] // 2))
    return image


def build_exif(*, orientation=1, has_location=False):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    if has_location:
        exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45.0, 30.0, 0.0)}
    return exif


def build_photo_with_exif(exif):
    output = io.BytesIO()
    Image.new("RGB", (64, 48)).save(output, "JPEG", exif=exif)
    return output.getvalue()


def build_dated_photo(**tags):
    exif = Image.Exif()
    exif[ExifTags.IFD.Exif] = {ExifTags.Base[name]: value for name, value in tags.items()}
    return build_photo_with_exif(exif)


def build_video(
    *,
    size=(64, 48),
    duration_s=1,
    codec="libx264",
    container_format="mp4",
    rotation=0,
    has_audio=False,
    pixel_format="yuv420p",
    codec_options=None,
    container_options=None,
    tags=None,
):
    """Return a video of the corner marker. `rotation` is counterclockwise, in degrees."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "video")
        with av.open(path, "w", container_format, container_options=container_options) as output:
            output.metadata.update(tags or {})
            stream = output.add_stream(codec, FRAME_RATE, codec_options)
            stream.codec_context.width, stream.codec_context.height = size
            stream.codec_context.pix_fmt = pixel_format
            if rotation:
                stream.set_display_rotation(rotation)
            if has_audio:
                write_tone(output, duration_s)
            for _ in range(duration_s * FRAME_RATE):
                output.mux(stream.encode(av.VideoFrame.from_image(draw_corner_marker(size))))
            output.mux(stream.encode(None))
        return path.read_bytes()


def build_audio(*, duration_s=1):
    content = io.BytesIO()
    with av.open(content, "w", "mp4") as output:
        write_tone(output, duration_s)
    return content.getvalue()


def write_tone(output, duration_s):
    stream = output.add_stream("aac", SAMPLE_RATE_HZ, layout="mono")
    samples = np.sin(np.arange(duration_s * SAMPLE_RATE_HZ, dtype=np.float32) / 8)
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="fltp", layout="mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    frame.pts = 0
    output.mux([*stream.encode(frame), *stream.encode(None)])
