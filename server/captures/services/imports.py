"""Completes an imported capture from its file.

The phone's picker reports no time or location for a video, and on Android no EXIF offset.
"""

from dataclasses import replace
from typing import IO, Any

from captures.models import Capture, CaptureKind
from common.models import apply_changes
from common.times import get_utc_offset_minutes
from mediafiles.isolation import run_isolated
from mediafiles.media_info import MediaInfo
from mediafiles.recording import (
    parse_video_location,
    parse_video_time,
    read_photo_time,
    read_video_tags,
)


def add_recorded_fields(media_info: MediaInfo, *, kind: str, file: IO[bytes]) -> MediaInfo:
    if kind == CaptureKind.PHOTO:
        return replace(media_info, recorded_time=read_photo_time(file))
    tags = run_isolated(read_video_tags, file)
    return replace(
        media_info,
        recorded_time=parse_video_time(tags),
        recorded_location=parse_video_location(tags),
    )


def apply_recorded_fields(capture: Capture, media_info: MediaInfo) -> None:
    changes: dict[str, Any] = {}
    if time := media_info.recorded_time:
        changes["taken_at"] = time.value
        if time.has_local_offset:
            changes["utc_offset_minutes"] = get_utc_offset_minutes(time.value)
    if location := media_info.recorded_location:
        changes |= {"lat": location.lat, "lng": location.lng}
    apply_changes(capture, changes)
