"""Reads when and where a file was recorded. A missing or malformed tag yields None."""

import re
import struct
from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import IO

from django.utils import timezone
from PIL import ExifTags, Image

from common.times import has_storable_offset
from mediafiles.containers import open_media
from mediafiles.images import open_image
from mediafiles.media_info import RecordedLocation, RecordedTime

# A recorder with no clock writes zero, which is 1904 in MP4 and 1970 in Unix time.
MIN_YEAR = 1971
MAX_CLOCK_SKEW = timedelta(days=1)

APPLE_TIME_TAG = "com.apple.quicktime.creationdate"
APPLE_LOCATION_TAG = "com.apple.quicktime.location.ISO6709"
# Decimal degrees, such as +30.3940-086.5970+004.109/
ISO_6709_PATTERN = re.compile(r"([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)(?![\d.])")


def read_photo_time(file: IO[bytes]) -> RecordedTime | None:
    """Return the EXIF capture time only if the file also states its UTC offset."""
    file.seek(0)
    with open_image(file) as image:
        exif_bytes = image.info.get("exif", b"")
    exif = Image.Exif()
    try:
        exif.load(exif_bytes)
        tags = exif.get_ifd(ExifTags.IFD.Exif)
        text = f"{tags[ExifTags.Base.DateTimeOriginal]}{tags[ExifTags.Base.OffsetTimeOriginal]}"
    except (KeyError, OSError, SyntaxError, TypeError, ValueError, struct.error):
        return None
    # EXIF separates the parts of the date with colons.
    time = _parse_time(text.replace(":", "-", 2))
    return RecordedTime(time, has_local_offset=True) if time else None


def read_video_tags(file: IO[bytes]) -> dict[str, str]:
    file.seek(0)
    with open_media(file) as container:
        return dict(container.metadata)


def parse_video_time(tags: Mapping[str, str]) -> RecordedTime | None:
    # An export from an Apple device resets creation_time, and keeps the Apple tag.
    if time := _parse_time(tags.get(APPLE_TIME_TAG, "")):
        return RecordedTime(time, has_local_offset=True)
    if time := _parse_time(tags.get("creation_time", "")):
        return RecordedTime(time, has_local_offset=False)
    return None


def parse_video_location(tags: Mapping[str, str]) -> RecordedLocation | None:
    match = ISO_6709_PATTERN.match(tags.get(APPLE_LOCATION_TAG) or tags.get("location", ""))
    if match is None:
        return None
    lat, lng = float(match[1]), float(match[2])
    # A phone with no fix writes 0,0.
    if (lat, lng) == (0, 0) or abs(lat) > 90 or abs(lng) > 180:
        return None
    return RecordedLocation(lat, lng)


def _parse_time(text: str) -> datetime | None:
    """Parse a plausible ISO 8601 time whose offset is a whole number of minutes."""
    try:
        time = datetime.fromisoformat(text)
    except ValueError:
        return None
    if not has_storable_offset(time):
        return None
    return time if time.year >= MIN_YEAR and time <= timezone.now() + MAX_CLOCK_SKEW else None
