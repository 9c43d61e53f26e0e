import hashlib
import tempfile
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import IO


@dataclass(frozen=True)
class SpooledFile:
    file: IO[bytes]
    size_bytes: int
    md5: str
    sha256: str


@contextmanager
def spool_blocks(blocks: Iterable[bytes]) -> Iterator[SpooledFile]:
    """Write `blocks` to a temporary file, hashing them in the same pass."""
    md5 = hashlib.md5(usedforsecurity=False)
    sha256 = hashlib.sha256()
    with tempfile.TemporaryFile() as file:
        for block in blocks:
            md5.update(block)
            sha256.update(block)
            file.write(block)
        size_bytes = file.tell()
        file.seek(0)
        yield SpooledFile(file, size_bytes, md5.hexdigest(), sha256.hexdigest())
