import io
import os

import boto3
import pytest
from botocore.stub import Stubber

from mediafiles.backends.s3 import S3ObjectReader
from mediafiles.storage import iterate_file, open_local_path, save_bytes, save_chunks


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


def test_s3_reader_requests_only_the_bytes_from_its_position():
    session = boto3.Session(
        aws_access_key_id="test", aws_secret_access_key="test", region_name="us-east-1"
    )
    s3_object = session.resource("s3").Object("media", "video.mp4")
    expected_request = {"Bucket": "media", "Key": "video.mp4", "Range": "bytes=6-"}
    with Stubber(s3_object.meta.client) as stubber:
        stubber.add_response("head_object", {"ContentLength": 10})
        stubber.add_response("get_object", {"Body": io.BytesIO(b"6789")}, expected_request)
        reader = S3ObjectReader(s3_object)

        reader.seek(-4, io.SEEK_END)

        assert [reader.read(2), reader.read(2), reader.read(2)] == [b"67", b"89", b""]
