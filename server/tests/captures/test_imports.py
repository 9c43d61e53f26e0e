from datetime import UTC, datetime

import pytest

from tests.mediafiles.samples import build_dated_photo, build_video

DECLARED_FIELDS = {"taken_at": datetime(2025, 3, 1, 12, tzinfo=UTC), "utc_offset_minutes": 60}
VIDEO_TAGS = {"creation_time": "2024-01-14T10:24:47Z", "location": "+30.3940-086.5970/"}
PHOTO_TAGS = {"DateTimeOriginal": "2024:07:04 20:25:08", "OffsetTimeOriginal": "-05:00"}


@pytest.fixture
def import_video(upload_capture):
    def upload_imported_video(tags):
        content = build_video(tags=tags)
        return upload_capture(content, kind="video", source="import", **DECLARED_FIELDS)

    return upload_imported_video


def test_imported_photo_takes_its_exif_time_and_offset(upload_capture):
    capture = upload_capture(build_dated_photo(**PHOTO_TAGS), source="import", **DECLARED_FIELDS)

    assert capture.local_taken_at.isoformat() == "2024-07-04T20:25:08-05:00"


def test_camera_photo_keeps_the_declared_time(upload_capture):
    capture = upload_capture(build_dated_photo(**PHOTO_TAGS), source="camera", **DECLARED_FIELDS)

    assert capture.taken_at == DECLARED_FIELDS["taken_at"]


def test_imported_video_with_a_utc_time_keeps_the_declared_offset(import_video):
    capture = import_video(VIDEO_TAGS)

    assert capture.local_taken_at.isoformat() == "2024-01-14T11:24:47+01:00"


def test_imported_video_takes_its_recorded_location(import_video):
    capture = import_video(VIDEO_TAGS)

    assert (capture.lat, capture.lng) == pytest.approx((30.394, -86.597), abs=0.001)


def test_imported_video_without_tags_keeps_the_declared_fields(import_video):
    capture = import_video({})

    assert (capture.taken_at, capture.lat) == (DECLARED_FIELDS["taken_at"], None)


def test_last_capture_time_of_the_project_is_the_recorded_time(import_video, project):
    capture = import_video(VIDEO_TAGS)

    project.refresh_from_db()
    assert project.last_capture_at == capture.taken_at
