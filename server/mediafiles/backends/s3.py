import errno
import io
from threading import Lock
from typing import Any

from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from django.core.files import File
from storages.backends.s3 import S3Storage

# botocore's defaults wait five minutes for a store that hangs, and keep only ten connections.
CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard", "total_max_attempts": 3},
    max_pool_connections=100,
)

_connection_lock = Lock()


class StreamingS3Storage(S3Storage):
    """S3 storage whose memory use does not depend on the size of a file."""

    _shared_connection: Any = None

    def get_default_settings(self) -> dict[str, Any]:
        return {
            **super().get_default_settings(),
            "client_config": CLIENT_CONFIG,
            # A threaded transfer buffers ten 8 MiB parts; a sequential one buffers one.
            "transfer_config": TransferConfig(use_threads=False),
        }

    @property
    def connection(self) -> Any:
        # S3Storage builds a boto3 session for each thread, and under ASGI each request is a new
        # thread. It already shares one `bucket`, and with it one client, between threads.
        with _connection_lock:
            if self._shared_connection is None:
                self._shared_connection = super().connection
            return self._shared_connection

    def _save(self, name: str, content: "File[bytes]") -> str:
        if not content.seekable():
            return super()._save(name, content)
        # One PUT streams up to 5 GB. A multipart upload copies each 8 MiB part into memory, which
        # glibc then keeps in the arena of each request thread.
        content.seek(0)
        self.bucket.Object(name).put(Body=content.file)
        return name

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
            self._body = self._open_body()
        block = self._body.read(len(buffer))
        buffer[: len(block)] = block
        self._position += len(block)
        return len(block)

    def close(self) -> None:
        self._close_body()
        super().close()

    def _open_body(self) -> Any:
        try:
            return self._s3_object.get(Range=f"bytes={self._position}-")["Body"]
        except self._s3_object.meta.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(errno.ENOENT, "No such key", self._s3_object.key) from error

    def _close_body(self) -> None:
        if self._body is not None:
            self._body.close()
            self._body = None
