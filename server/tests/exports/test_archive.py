import io
import tracemalloc
from itertools import repeat
from zipfile import ZIP64_VERSION, ZipFile

from exports.archive import ArchiveEntry, stream_archive

MEBIBYTE = 1024 * 1024


def test_entry_of_unknown_size_uses_zip64():
    content = b"".join(stream_archive([ArchiveEntry("clip.mp4", [b"clip"])]))

    assert ZipFile(io.BytesIO(content)).getinfo("clip.mp4").extract_version == ZIP64_VERSION


def test_memory_does_not_grow_with_the_size_of_an_entry():
    entry = ArchiveEntry("clip.mp4", map(bytes, repeat(MEBIBYTE, 100)), 100 * MEBIBYTE)

    tracemalloc.start()
    archive_bytes = sum(map(len, stream_archive([entry])))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < archive_bytes / 20
