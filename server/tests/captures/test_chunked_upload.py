import hashlib
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from mediafiles import uploads
from mediafiles.abandoned_uploads import ABANDONED_UPLOAD_AGE, discard_abandoned_uploads
from mediafiles.models import UploadPart
from tests.clients import create_team_client
from tests.concurrency import run_concurrently
from tests.mediafiles.samples import build_noise_image
from tests.mediafiles.transfers import put_part

PHOTO = build_noise_image()
PHOTO_SHA256 = hashlib.sha256(PHOTO).hexdigest()


@pytest.fixture
def capture(declare_capture):
    return declare_capture(PHOTO)


@pytest.fixture
def send_part(member_client, capture):
    return partial(put_part, member_client, f"/captures/{capture.id}/file", PHOTO)


def list_part_keys(storage):
    return [key for key in storage.contents if "/parts/" in key]


def expire_parts():
    UploadPart.objects.update(created_at=timezone.now() - ABANDONED_UPLOAD_AGE - timedelta(hours=1))


def test_part_is_acknowledged_with_received_bytes(send_part, capture):
    expected = {"id": str(capture.id), "uploadState": "uploading", "receivedBytes": 1000}

    assert send_part(0, 1000).json() == expected


@pytest.mark.parametrize(
    "ranges",
    [
        pytest.param([(0, 1000), (1000, 2000), (2000, None)], id="consecutive"),
        pytest.param([(0, 1000), (500, 2000), (1500, None)], id="overlapping"),
        pytest.param([(0, 1000), (0, 1000), (0, 400), (1000, None)], id="repeated"),
        pytest.param([(0, 1000), (0, None)], id="whole file after a part"),
    ],
)
def test_parts_assemble_into_the_original(send_part, capture, storage, ranges):
    for start, end in ranges:
        send_part(start, end)

    capture.refresh_from_db()
    assert storage.contents[capture.storage_key] == PHOTO


def test_gap_returns_409_with_received_bytes(send_part):
    send_part(0, 1000)

    response = send_part(1001, 2000)

    assert (response.status_code, response.json()["receivedBytes"]) == (409, 1000)


def test_overlapping_part_does_not_replace_held_bytes(send_part, member_client, capture):
    send_part(0, 1000)
    altered_photo = bytes(1000) + PHOTO[1000:]

    response = put_part(member_client, f"/captures/{capture.id}/file", altered_photo, 500)

    assert response.json()["sha256"] == PHOTO_SHA256


def test_first_part_of_a_complete_file_gets_the_full_acknowledgement(send_part):
    expected = send_part(0).json()

    assert send_part(0, 1000).json() == expected


def test_completion_deletes_the_parts(send_part, storage):
    send_part(0, 1000)

    send_part(1000)

    assert list_part_keys(storage) == []


def test_last_part_can_be_sent_again_after_a_crash_before_the_commit(send_part, monkeypatch):
    def raise_crash(team_id):
        raise SystemError

    send_part(0, 1000)
    with monkeypatch.context() as patch:
        patch.setattr(uploads, "lock_team", raise_crash)
        with pytest.raises(SystemError):
            send_part(1000)

    assert send_part(1000).json()["sha256"] == PHOTO_SHA256


def test_upload_restarts_after_a_refused_file(send_part, member_client, capture):
    for start, end in [(0, 1000), (1000, None)]:
        put_part(member_client, f"/captures/{capture.id}/file", bytes(len(PHOTO)), start, end)

    send_part(0, 1000)

    assert send_part(1000).json()["sha256"] == PHOTO_SHA256


def test_part_that_the_storage_lost_restarts_the_upload(send_part, storage):
    send_part(0, 1000)
    storage.contents.clear()

    response = send_part(1000)

    assert (response.status_code, response.json()["receivedBytes"]) == (409, 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_store_one_original(member, capture, storage):
    def send_all_parts(client):
        for start, end in [(0, 1000), (1000, 2000), (2000, None)]:
            response = put_part(client, f"/captures/{capture.id}/file", PHOTO, start, end)
        return response.json()["sha256"]

    checksums = run_concurrently(
        [partial(send_all_parts, create_team_client(member)) for _ in range(4)]
    )

    assert checksums == [PHOTO_SHA256] * 4
    assert list(storage.contents.values()).count(PHOTO) == 1


def test_abandoned_upload_restarts_from_byte_0(send_part):
    send_part(0, 1000)
    expire_parts()

    discard_abandoned_uploads()

    assert send_part(1000).json()["receivedBytes"] == 0


def test_resumed_upload_keeps_its_old_parts(send_part):
    send_part(0, 1000)
    expire_parts()
    send_part(1000, 2000)

    discard_abandoned_uploads()

    assert send_part(2000).json()["sha256"] == PHOTO_SHA256


def test_parts_of_a_purged_capture_are_deleted(send_part, capture, storage, run_commit_hooks):
    send_part(0, 1000)
    expire_parts()
    capture.delete()

    with run_commit_hooks():
        discard_abandoned_uploads()

    assert list_part_keys(storage) == []
