"""A ZIP writer whose memory use does not depend on the size of its files."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from zipstream import ZipStream

from mediafiles.storage import get_file_size, iterate_file


@dataclass(frozen=True)
class ArchiveEntry:
    path: str
    chunks: Iterable[bytes]
    # None forces ZIP64 fields for this entry, since its size could exceed 4 GiB.
    size_bytes: int | None = None


class ArchivePaths:
    """Allocates paths that stay distinct on a case-insensitive file system."""

    def __init__(self) -> None:
        self._reserved_paths: set[str] = set()
        # Without it, a burst of captures with one name would take quadratic time.
        self._last_copy_numbers: dict[tuple[str, str], int] = {}

    def reserve_path(self, directories: Sequence[str], stem: str, extension: str = "") -> str:
        """Return `directories/stem.ext`, or `stem (2).ext` and so on if that path is taken.

        Each directory and `stem` must already be sanitized. `extension` includes its dot.
        """
        base_path = "/".join([*directories, stem])
        path = f"{base_path}{extension}"
        copy_number = self._last_copy_numbers.get((base_path, extension), 1)
        while path.casefold() in self._reserved_paths:
            copy_number += 1
            path = f"{base_path} ({copy_number}){extension}"
        if copy_number > 1:
            self._last_copy_numbers[base_path, extension] = copy_number
        self._reserved_paths.add(path.casefold())
        return path


def build_stored_entry(path: str, storage_key: str, size_bytes: int | None = None) -> ArchiveEntry:
    """Return an entry whose file is opened only when the archive reaches it."""
    return ArchiveEntry(path, iterate_file(storage_key), size_bytes or get_file_size(storage_key))


def build_bytes_entry(path: str, content: bytes) -> ArchiveEntry:
    return ArchiveEntry(path, [content], len(content))


def stream_archive(entries: Iterable[ArchiveEntry]) -> Iterator[bytes]:
    """Yield an uncompressed ZIP, reading `entries` lazily and using ZIP64 where needed."""
    archive = ZipStream()
    for entry in entries:
        archive.add(iter(entry.chunks), entry.path, size=entry.size_bytes)
        yield from archive.all_files()
    yield from archive.footer()
