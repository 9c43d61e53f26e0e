"""A ZIP writer whose memory use does not depend on the size of its files."""

import logging
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import IO

from zipstream import ZipStream

from mediafiles.storage import get_file_size, iterate_blocks, iterate_file

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ArchiveEntry:
    path: str
    chunks: Iterable[bytes]
    # None forces ZIP64 fields for this entry, since its size could exceed 4 GiB.
    size_bytes: int | None = None


@dataclass(frozen=True)
class StoredFile:
    """The storage key of a file, and its path in the archive."""

    path: str
    key: str


class ArchivePaths:
    """Allocates paths that stay distinct on a case-insensitive file system."""

    def __init__(self) -> None:
        # A hash takes a quarter of a path's memory, and a collision only adds a "(2)".
        self._path_hashes: set[int] = set()
        # Without it, a burst of captures with one name would take quadratic time.
        self._last_copy_numbers: dict[tuple[str, str], int] = {}

    def reserve_path(self, directories: Sequence[str], stem: str, extension: str = "") -> str:
        """Return `directories/stem.ext`, or `stem (2).ext` and so on if that path is taken.

        Each directory and `stem` must already be sanitized. `extension` includes its dot.
        """
        base_path = "/".join([*directories, stem])
        path = f"{base_path}{extension}"
        copy_number = self._last_copy_numbers.get((base_path, extension), 1)
        while hash(path.casefold()) in self._path_hashes:
            copy_number += 1
            path = f"{base_path} ({copy_number}){extension}"
        if copy_number > 1:
            self._last_copy_numbers[base_path, extension] = copy_number
        self._path_hashes.add(hash(path.casefold()))
        return path


def find_stored_entry(file: StoredFile) -> ArchiveEntry | None:
    """Return None if the storage has lost `file`, which is opened when the archive reaches it."""
    try:
        return ArchiveEntry(file.path, iterate_file(file.key), get_file_size(file.key))
    except FileNotFoundError:
        logger.error("Stored file %s is missing", file.key)
        return None


def build_written_entry(path: str, file: IO[bytes]) -> ArchiveEntry:
    """Return an entry of all that was written to `file`."""
    size_bytes = file.tell()
    file.seek(0)
    return ArchiveEntry(path, iterate_blocks(file), size_bytes)


def build_bytes_entry(path: str, content: bytes) -> ArchiveEntry:
    return ArchiveEntry(path, [content], len(content))


def stream_archive(entries: Iterable[ArchiveEntry]) -> Iterator[bytes]:
    """Yield an uncompressed ZIP, reading `entries` lazily and using ZIP64 where needed."""
    archive = ZipStream()
    for entry in entries:
        archive.add(iter(entry.chunks), entry.path, size=entry.size_bytes)
        yield from archive.all_files()
    yield from archive.footer()
