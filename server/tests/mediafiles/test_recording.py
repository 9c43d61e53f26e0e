from io import BytesIO

import pytest

from mediafiles.media_info import RecordedLocation
from mediafiles.recording import (
    APPLE_LOCATION_TAG,
    APPLE_TIME_TAG,
    parse_video_location,
    parse_video_time,
    read_photo_time,
)
from tests.mediafiles.samples import build_dated_photo, build_photo_with_exif


def test_photo_time_has_its_exif_offset():
    content = build_dated_photo(DateTimeOriginal="2024:07:04 20:25:08", OffsetTimeOriginal="-05:00")

    assert read_photo_time(BytesIO(content)).value.isoformat() == "2024-07-04T20:25:08-05:00"


@pytest.mark.parametrize(
    "tags",
    [
        {},
        {"DateTimeOriginal": "2024:07:04 20:25:08"},
        {"DateTimeOriginal": "2024:07:04 20:25:08", "OffsetTimeOriginal": "   :  "},
        {"DateTimeOriginal": "2024:07:04 20:25:08", "OffsetTimeOriginal": "+18:00"},
        {"DateTimeOriginal": "0000:00:00 00:00:00", "OffsetTimeOriginal": "+00:00"},
    ],
)
def test_photo_without_a_valid_time_and_offset_has_no_time(tags):
    assert read_photo_time(BytesIO(build_dated_photo(**tags))) is None


def test_photo_with_damaged_exif_has_no_time():
    content = build_photo_with_exif(b"Exif\x00\x00not a TIFF header")

    assert read_photo_time(BytesIO(content)) is None


def test_apple_creation_date_wins_over_the_container_time():
    tags = {APPLE_TIME_TAG: "2020-01-05T14:13:13-0800", "creation_time": "2022-08-20T14:36:17Z"}

    assert parse_video_time(tags).value.isoformat() == "2020-01-05T14:13:13-08:00"


@pytest.mark.parametrize(
    "text",
    ["", "noon", "1904-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00"],
)
def test_implausible_video_time_is_ignored(text):
    assert parse_video_time({"creation_time": text}) is None


@pytest.mark.parametrize(
    ("tags", "expected_location"),
    [
        ({APPLE_LOCATION_TAG: "+30.3940-086.5970+004.109/"}, RecordedLocation(30.394, -86.597)),
        ({"location": "-33.8688+151.2093/"}, RecordedLocation(-33.8688, 151.2093)),
        ({"location": "+51.4779+000.0000/"}, RecordedLocation(51.4779, 0)),
    ],
)
def test_video_location_is_parsed_from_iso_6709(tags, expected_location):
    assert parse_video_location(tags) == expected_location


@pytest.mark.parametrize(
    "text", ["", "+00.0000+000.0000/", "+95.0000+010.0000/", "+4012.22-07500.25/", "Chicago"]
)
def test_empty_or_invalid_video_location_is_no_location(text):
    assert parse_video_location({"location": text}) is None
