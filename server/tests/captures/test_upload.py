import hashlib

import pytest
from django.utils import timezone

from activity.models import Activity
from changes.epoch import get_epoch
from tests.mediafiles.samples import build_audio, build_image, build_noise_image, build_video
from tests.mediafiles.transfers import put_file, read_body
from tests.projects.factories import ProjectFactory

PHOTO = build_noise_image()


@pytest.fixture
def capture(declare_capture):
    return declare_capture(PHOTO)


@pytest.fixture
def file_url(capture):
    return f"/captures/{capture.id}/file"


def test_acknowledgement_identifies_the_stored_file(member_client, capture, file_url):
    assert put_file(member_client, file_url, PHOTO).json() == {
        "id": str(capture.id),
        "uploadState": "uploaded",
        "receivedBytes": len(PHOTO),
        "sha256": hashlib.sha256(PHOTO).hexdigest(),
        "md5": hashlib.md5(PHOTO).hexdigest(),
        "epoch": get_epoch(),
    }


def test_teammate_downloads_the_uploaded_bytes(member_client, viewer_client, file_url):
    put_file(member_client, file_url, PHOTO)

    assert read_body(viewer_client.get(file_url)) == PHOTO


def test_second_upload_does_not_replace_the_original(member_client, file_url):
    put_file(member_client, file_url, PHOTO)

    response = put_file(member_client, file_url, bytes(len(PHOTO)))

    assert response.status_code == 200
    assert read_body(member_client.get(file_url)) == PHOTO


def test_repeated_upload_adds_one_activity(member_client, capture, file_url):
    put_file(member_client, file_url, PHOTO)
    put_file(member_client, file_url, PHOTO)

    assert list(Activity.objects.values_list("type", "ref_id")) == [("capture_added", capture.id)]


def test_wrong_checksum_returns_422_and_stores_nothing(member_client, file_url, storage):
    response = put_file(member_client, file_url, PHOTO, {"X-Content-MD5": "0" * 32})

    assert (response.status_code, response.json()["code"]) == (422, "checksum_mismatch")
    assert storage.contents == {}


def test_body_shorter_than_the_declared_size_returns_size_mismatch(member_client, file_url):
    assert put_file(member_client, file_url, PHOTO[:-1]).json()["code"] == "size_mismatch"


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("photo", b"<html>Sign in to Wi-Fi</html>", id="html"),
        pytest.param("photo", PHOTO[:5000], id="truncated photo"),
        pytest.param("video", PHOTO, id="photo as video"),
        pytest.param("video", build_audio(), id="audio as video"),
    ],
)
def test_file_that_is_not_of_its_kind_returns_422(member_client, declare_capture, kind, content):
    capture = declare_capture(content, kind=kind)

    response = put_file(member_client, f"/captures/{capture.id}/file", content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_media")


def test_video_longer_than_five_minutes_returns_413(member_client, declare_capture):
    video = build_video(size=(16, 16), duration_s=310)
    capture = declare_capture(video, kind="video", duration_s=10)

    assert put_file(member_client, f"/captures/{capture.id}/file", video).status_code == 413


def test_content_type_comes_from_the_bytes(upload_capture):
    assert upload_capture(build_image(image_format="PNG")).content_type == "image/png"


def test_duration_comes_from_the_video(upload_capture):
    assert upload_capture(build_video(duration_s=2), kind="video", duration_s=9).duration_s == 2


def test_storage_failure_returns_503_and_leaves_the_capture_pending(
    member_client, capture, file_url, storage
):
    storage.is_broken = True

    response = put_file(member_client, file_url, PHOTO)

    capture.refresh_from_db()
    assert (response.status_code, capture.upload_state) == (503, "pending")


def test_only_the_author_supplies_the_file(admin_client, file_url):
    assert put_file(admin_client, file_url, PHOTO).status_code == 403


def test_capture_of_another_team_returns_404(outsider_client, file_url):
    assert put_file(outsider_client, file_url, PHOTO).status_code == 404


def test_deleted_project_refuses_the_file(member_client, declare_capture, team):
    capture = declare_capture(PHOTO, project=ProjectFactory(team=team, deleted_at=timezone.now()))

    response = put_file(member_client, f"/captures/{capture.id}/file", PHOTO)

    assert response.json()["code"] == "project_deleted"


def test_capture_deleted_before_its_upload_is_restored_with_its_file(
    member_client, admin_client, capture, file_url
):
    admin_client.delete(f"/captures/{capture.id}")
    put_file(member_client, file_url, PHOTO)

    admin_client.post(f"/captures/{capture.id}/restore")

    assert read_body(admin_client.get(file_url)) == PHOTO
