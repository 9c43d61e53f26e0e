import io
from typing import Any

from boto3.s3.transfer import TransferConfig
from django.core.files import File
from storages.backends.s3 import S3Storage


class StreamingS3Storage(S3Storage):
    """S3 storage whose memory use does not depend on the size of a file."""

    def get_default_settings(self) -> dict[str, Any]:
        # A threaded transfer buffers ten 8 MiB parts; a sequential one buffers one.
        transfer_config = TransferConfig(use_threads=False)
        return {**super().get_default_settings(), "transfer_config": transfer_config}

    def _open(self, name: str, mode: str = "rb") -> Any:
        s3_file = super()._open(name, mode)
        if mode != "rb":
            return s3_file
        # S3File downloads the whole object before it returns the first byte.
        return File(io.BufferedReader(S3ObjectReader(s3_file.obj)), name)


class S3ObjectReader(io.RawIOBase):
    """A seekable reader that opens one ranged GET for each run of sequential reads."""

    def __init__(self, s3_object: Any) -> None:
        self._s3_object = s3_object
        self._size_bytes: int = s3_object.content_length
        self._position = 0
        self._body: Any = None

    def readable(self) -> bool:
        return True

    def seekable(self) -> bool:
        return True

    def seek(self, offset: int, whence: int = io.SEEK_SET) -> int:
        origins = {io.SEEK_SET: 0, io.SEEK_CUR: self._position, io.SEEK_END: self._size_bytes}
        position = origins[whence] + offset
        if position != self._position:
            self._close_body()
            self._position = position
        return position

    def readinto(self, buffer: Any) -> int:
        if self._position >= self._size_bytes:
            return 0
        if self._body is None:
            self._body = self._s3_object.get(Range=f"bytes={self._position}-")["Body"]
        block = self._body.read(len(buffer))
        buffer[: len(block)] = block
        self._position += len(block)
        return len(block)

    def close(self) -> None:
        self._close_body()
        super().close()

    def _close_body(self) -> None:
        if self._body is not None:
            self._body.close()
            self._body = None
