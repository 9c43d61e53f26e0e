import os
import uuid
from pathlib import Path
from typing import IO, Any

from django.core.files import File
from django.core.files.storage import FileSystemStorage

WRITE_BLOCK_BYTES = 1024 * 1024
BLOCKS_PER_WRITEBACK = 16


class DurableFileSystemStorage(FileSystemStorage):
    """Disk storage in which a saved file is complete and survives a power failure."""

    def __init__(self, **options: Any) -> None:
        super().__init__(allow_overwrite=True, **options)

    def _save(self, name: str, content: "File[bytes]") -> str:
        path = Path(self.path(name))
        _create_directory(path.parent)
        temporary_path = path.with_name(f"{uuid.uuid4().hex}.tmp")
        try:
            with temporary_path.open("xb") as output_file:
                for block_number, block in enumerate(content.chunks(WRITE_BLOCK_BYTES), start=1):
                    output_file.write(block)
                    if block_number % BLOCKS_PER_WRITEBACK == 0:
                        _start_writeback(output_file)
                output_file.flush()
                os.fsync(output_file.fileno())
            temporary_path.replace(path)
        except BaseException:
            temporary_path.unlink(missing_ok=True)
            raise
        _sync_directory(path.parent)
        return name


def _start_writeback(file: IO[bytes]) -> None:
    """Have Linux write `file` to the disk now, and not only in the final fsync.

    It also keeps a large export from pushing the thumbnails out of the page cache.
    """
    if hasattr(os, "posix_fadvise"):
        os.posix_fadvise(file.fileno(), 0, 0, os.POSIX_FADV_DONTNEED)


def _create_directory(directory: Path) -> None:
    if directory.is_dir():
        return
    _create_directory(directory.parent)
    directory.mkdir(exist_ok=True)
    _sync_directory(directory.parent)


def _sync_directory(directory: Path) -> None:
    """Flush the entries of `directory`; the fsync of a file does not cover its name."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
