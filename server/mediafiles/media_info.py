from dataclasses import dataclass
from datetime import datetime

JPEG_CONTENT_TYPE = "image/jpeg"
MP4_CONTENT_TYPE = "video/mp4"

# The mimetypes module depends on the operating system's tables, which may lack HEIC and M4A.
EXTENSIONS = {
    JPEG_CONTENT_TYPE: ".jpg",
    "image/png": ".png",
    "image/webp": ".webp",
    "image/heic": ".heic",
    MP4_CONTENT_TYPE: ".mp4",
    "video/quicktime": ".mov",
    "video/webm": ".webm",
    "audio/mp4": ".m4a",
    "audio/aac": ".aac",
    "audio/mpeg": ".mp3",
    "audio/ogg": ".ogg",
    "audio/wav": ".wav",
    "audio/webm": ".webm",
}


@dataclass(frozen=True)
class RecordedTime:
    value: datetime
    # False when the file states the time in UTC only.
    has_local_offset: bool


@dataclass(frozen=True)
class RecordedLocation:
    lat: float
    lng: float


@dataclass(frozen=True)
class MediaInfo:
    """What the bytes of a file show it to be. `width` and `height` are upright."""

    content_type: str
    width: int | None = None
    height: int | None = None
    duration_s: float | None = None
    recorded_time: RecordedTime | None = None
    recorded_location: RecordedLocation | None = None


def get_extension(content_type: str) -> str:
    return EXTENSIONS.get(content_type, "")
