"""The captures of an index page. They wait on disk until all are known and can be ordered."""

import io
import pickle
import sys
from collections.abc import Sequence
from dataclasses import dataclass
from typing import IO
from uuid import UUID

from babel import Locale

from captures.models import CaptureKind
from captures.variants import Variant
from documents import formats
from exports.manifest import ExportedCapture


@dataclass(frozen=True)
class IndexTile:
    is_video: bool
    is_internal: bool
    caption: str
    details: Sequence[str]
    tags: Sequence[str]
    display_path: str
    original_path: str
    audio_paths: Sequence[str]


@dataclass(frozen=True, slots=True)
class TileReference:
    """The fields that decide a tile's section, and its offset in the spool."""

    id: UUID
    area: str
    stage: str | None
    before_capture_id: UUID | None
    offset: int


class TileSpool:
    def __init__(self, file: IO[bytes]) -> None:
        self.references: list[TileReference] = []
        self._file = file

    def add_capture(self, exported_capture: ExportedCapture, locale: Locale) -> None:
        capture = exported_capture.capture
        reference = TileReference(
            id=capture.id,
            area=sys.intern(capture.area),
            stage=capture.stage and sys.intern(capture.stage),
            before_capture_id=capture.before_capture_id,
            offset=self._file.seek(0, io.SEEK_END),
        )
        self.references.append(reference)
        pickle.dump(_build_tile(exported_capture, locale), self._file)

    def read_tile(self, reference: TileReference) -> IndexTile:
        self._file.seek(reference.offset)
        return pickle.load(self._file)


def _build_tile(exported_capture: ExportedCapture, locale: Locale) -> IndexTile:
    capture, paths = exported_capture.capture, exported_capture.file_paths
    original_path = paths[Variant.ORIGINAL]
    return IndexTile(
        is_video=capture.kind == CaptureKind.VIDEO,
        is_internal=capture.is_internal,
        caption=exported_capture.caption,
        details=formats.format_capture_details(capture, locale),
        tags=exported_capture.tags,
        display_path=paths.get(Variant.ANNOTATED) or paths.get(Variant.JPEG) or original_path,
        original_path=original_path,
        audio_paths=exported_capture.audio_paths,
    )
