"""Reads and writes of stored files. A key is written once, so it identifies its content."""

import io
import shutil
import tempfile
import uuid
from collections.abc import Generator, Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO, Any

from django.core.files import File
from django.core.files.storage import FileSystemStorage, default_storage

READ_BLOCK_BYTES = 256 * 1024


def build_key(directory: str, extension: str = "") -> str:
    """Return an unused key in one of the 256 subdirectories of `directory`."""
    name = uuid.uuid4().hex
    return f"{directory}/{name[:2]}/{name}{extension}"


def save_file(key: str, file: IO[bytes]) -> str:
    return default_storage.save(key, File(file))


def save_bytes(key: str, content: bytes) -> str:
    return save_file(key, io.BytesIO(content))


def save_chunks(key: str, chunks: Iterable[bytes]) -> str:
    return save_file(key, io.BufferedReader(ChunkReader(chunks)))


def open_file(key: str) -> IO[bytes]:
    """Return a seekable reader, or raise FileNotFoundError."""
    return default_storage.open(key)


def get_file_size(key: str) -> int:
    return default_storage.size(key)


def iterate_blocks(file: IO[bytes], length: int | None = None) -> Iterator[bytes]:
    """Yield the next `length` bytes of `file`, or all remaining bytes if `length` is None."""
    if length is None:
        yield from iter(lambda: file.read(READ_BLOCK_BYTES), b"")
        return
    while length > 0 and (block := file.read(min(READ_BLOCK_BYTES, length))):
        length -= len(block)
        yield block


def iterate_file(
    key: str, start: int = 0, length: int | None = None
) -> Generator[bytes, None, None]:
    with open_file(key) as file:
        file.seek(start)
        yield from iterate_blocks(file, length)


@contextmanager
def open_local_path(key: str) -> Iterator[Path]:
    """Yield a path to read `key` from: the stored file on disk, or else a temporary copy."""
    if isinstance(default_storage, FileSystemStorage):
        yield Path(default_storage.path(key))
        return
    with open_file(key) as file, tempfile.NamedTemporaryFile(suffix=Path(key).suffix) as copy:
        shutil.copyfileobj(file, copy, READ_BLOCK_BYTES)
        copy.flush()
        yield Path(copy.name)


class ChunkReader(io.RawIOBase):
    """Presents an iterable of chunks as the unseekable file that a storage backend reads."""

    def __init__(self, chunks: Iterable[bytes]) -> None:
        self._chunks = filter(None, chunks)
        self._unread = memoryview(b"")

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Any) -> int:
        if not self._unread:
            self._unread = memoryview(next(self._chunks, b""))
        byte_count = min(len(buffer), len(self._unread))
        buffer[:byte_count] = self._unread[:byte_count]
        self._unread = self._unread[byte_count:]
        return byte_count
