from collections.abc import Callable
from dataclasses import dataclass
from typing import IO, Any, Generic, TypeVar

from mediafiles.media_info import MediaInfo
from mediafiles.models import UploadedFile

RecordT = TypeVar("RecordT", bound=UploadedFile)


@dataclass(frozen=True, kw_only=True)
class UploadHandler(Generic[RecordT]):
    """The steps of an upload that depend on the model."""

    # Checks the complete file, outside any transaction. Raises RefusedFileError.
    inspect_file: Callable[[RecordT, IO[bytes]], MediaInfo]
    # Runs once, under the team lock, in the transaction that marks the record uploaded.
    complete_upload: Callable[[RecordT, MediaInfo], object]
    # Runs under the team lock after every change of the record's upload fields.
    publish_change: Callable[[RecordT], object]


_handlers: dict[type[UploadedFile], UploadHandler[Any]] = {}


def register_upload_handler(model: type[RecordT], handler: UploadHandler[RecordT]) -> None:
    _handlers[model] = handler


def get_upload_handler(record: RecordT) -> UploadHandler[RecordT]:
    return _handlers[type(record)]
