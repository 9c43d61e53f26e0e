import io
import os

import pytest
from botocore.stub import Stubber

from mediafiles.backends.s3 import S3ObjectReader, StreamingS3Storage
from mediafiles.storage import iterate_file, open_local_path, save_bytes, save_chunks
from tests.concurrency import run_concurrently


def generate_chunks_then_fail():
    yield b"partial"
    raise OSError("No space left on device")


def test_chunks_are_saved_as_one_file(disk_storage):
    key = save_chunks("a/b.zip", iter([b"one", b"", b"two"]))

    assert b"".join(iterate_file(key)) == b"onetwo"


def test_failed_write_leaves_no_file(disk_storage):
    with pytest.raises(OSError, match="No space"):
        save_chunks("a/b.zip", generate_chunks_then_fail())

    assert disk_storage.listdir("a") == ([], [])


def test_write_syncs_the_file_and_then_its_directory(disk_storage, monkeypatch):
    synced_inodes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.append(os.fstat(descriptor).st_ino)
    )

    key = save_bytes("a/b.jpg", b"photo")

    with open_local_path(key) as path:
        assert synced_inodes[-2:] == [path.stat().st_ino, path.parent.stat().st_ino]


def test_local_path_of_a_remote_file_is_a_temporary_copy():
    with open_local_path(save_bytes("a.jpg", b"photo")) as path:
        assert path.read_bytes() == b"photo"

    assert not path.exists()


@pytest.fixture
def s3_storage():
    return StreamingS3Storage(
        bucket_name="media", access_key="test", secret_key="test", region_name="us-east-1"
    )


def test_threads_share_one_s3_connection(s3_storage):
    first, second = run_concurrently([lambda: s3_storage.connection] * 2)

    assert first is second


def test_s3_object_deleted_after_opening_is_a_missing_file(s3_storage):
    with Stubber(s3_storage.connection.meta.client) as stubber:
        stubber.add_response("head_object", {"ContentLength": 10})
        stubber.add_client_error("get_object", "NoSuchKey", http_status_code=404)

        with pytest.raises(FileNotFoundError):
            s3_storage.open("part").read(1)


def test_s3_reader_requests_only_the_bytes_from_its_position(s3_storage):
    s3_object = s3_storage.bucket.Object("video.mp4")
    expected_request = {"Bucket": "media", "Key": "video.mp4", "Range": "bytes=6-"}
    with Stubber(s3_object.meta.client) as stubber:
        stubber.add_response("head_object", {"ContentLength": 10})
        stubber.add_response("get_object", {"Body": io.BytesIO(b"6789")}, expected_request)
        reader = S3ObjectReader(s3_object)

        reader.seek(-4, io.SEEK_END)

        assert [reader.read(2), reader.read(2), reader.read(2)] == [b"67", b"89", b""]


def test_large_file_goes_to_s3_in_one_request(s3_storage):
    file = io.BytesIO(bytes(20_000_000))
    with Stubber(s3_storage.connection.meta.client) as stubber:
        stubber.add_response("put_object", {}, {"Bucket": "media", "Key": "a.jpg", "Body": file})

        s3_storage.save("a.jpg", file)

        stubber.assert_no_pending_responses()
