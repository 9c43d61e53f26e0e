"""The resumable upload routine.

Parts are kept in the shared storage, so any API process can take the next one. The last part is
never kept: its request assembles, checks, stores and commits the whole file. `received_bytes`
therefore reaches `size_bytes` only in that commit, and after a crash the client sends the last
part again. File I/O happens before the team lock is taken; each commit rereads the record.
"""

from collections.abc import Iterable, Iterator

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from changes.services import lock_team
from common.database import release_connection
from common.errors import ApiError
from common.models import apply_changes
from mediafiles.deletion import delete_with_files, schedule_file_deletion
from mediafiles.errors import RangeMismatchError, RefusedFileError
from mediafiles.media_info import get_extension
from mediafiles.models import UploadedFile, UploadPart, UploadState
from mediafiles.spooling import SpooledFile, spool_blocks
from mediafiles.storage import build_key, iterate_blocks, iterate_file, save_file
from mediafiles.upload_handlers import RecordT, get_upload_handler
from mediafiles.upload_headers import UploadHeaders


def receive_upload(*, record: RecordT, headers: UploadHeaders, blocks: Iterable[bytes]) -> RecordT:
    """Take one request body for the file of `record`, and return the committed record."""
    if record.is_size_declared and headers.total_bytes != record.size_bytes:
        message = f"File size {headers.total_bytes} does not match sizeBytes {record.size_bytes}"
        raise ApiError("size_mismatch", message, status_code=422)
    _check_start(record, headers)
    release_connection()
    with spool_blocks(blocks) as body:
        if body.md5 != headers.md5 or body.size_bytes != headers.end - headers.start:
            message = f"X-Content-MD5 {headers.md5} does not match the body's MD5 {body.md5}"
            raise ApiError("checksum_mismatch", message, status_code=422)
        if record.is_uploaded or headers.end <= _count_held_bytes(record, headers):
            return record
        if headers.end < headers.total_bytes:
            return _store_part(record, headers, body)
        if headers.start == 0:
            return _store_file(record, body)
        return _assemble_file(record, headers, body)


def _count_held_bytes(record: UploadedFile, headers: UploadHeaders) -> int:
    """Return how much of the described file is stored. Parts of another size don't count."""
    is_same_file = record.is_uploaded or record.size_bytes == headers.total_bytes
    return record.received_bytes if is_same_file else 0


def _check_start(record: UploadedFile, headers: UploadHeaders) -> None:
    held_bytes = _count_held_bytes(record, headers)
    if headers.start > held_bytes and not record.is_uploaded:
        raise RangeMismatchError(start=headers.start, received_bytes=held_bytes)


def _store_part(record: RecordT, headers: UploadHeaders, body: SpooledFile) -> RecordT:
    key = save_file(build_key(f"teams/{record.team_id}/parts"), body.file)
    with lock_team(record.team_id):
        record = _reload_record(record)
        held_bytes = _count_held_bytes(record, headers)
        if record.is_uploaded or not headers.start <= held_bytes < headers.end:
            # A concurrent request stored these bytes, or reset the upload.
            schedule_file_deletion([key])
        else:
            if held_bytes == 0:
                delete_with_files(_list_parts(record))
            UploadPart.objects.create(
                model_label=record._meta.label,
                record_id=record.pk,
                start=headers.start,
                end=headers.end,
                storage_key=key,
            )
            changes = {
                "upload_state": UploadState.UPLOADING,
                "size_bytes": headers.total_bytes,
                "received_bytes": headers.end,
            }
            apply_changes(record, changes)
            get_upload_handler(record).publish_change(record)
    _check_start(record, headers)
    return record


def _assemble_file(record: RecordT, headers: UploadHeaders, body: SpooledFile) -> RecordT:
    parts = list(_list_parts(record).order_by("end"))
    release_connection()
    with spool_blocks(_concatenate_parts(parts, headers, body)) as complete_file:
        if complete_file.size_bytes == headers.total_bytes:
            return _store_file(record, complete_file)
    # A part is gone: a concurrent request completed the upload, or the storage lost the part.
    record = reset_upload(record)
    _check_start(record, headers)
    return record


def _concatenate_parts(
    parts: list[UploadPart], headers: UploadHeaders, body: SpooledFile
) -> Iterator[bytes]:
    """Yield the bytes of `parts` and then of `body`, without overlaps, stopping at any gap."""
    position = 0
    for part in parts:
        try:
            for block in iterate_file(part.storage_key, start=position - part.start):
                position += len(block)
                yield block
        except FileNotFoundError:
            return
        if position != part.end:
            return
    if position >= headers.start:
        body.file.seek(position - headers.start)
        yield from iterate_blocks(body.file)


def _store_file(record: RecordT, complete_file: SpooledFile) -> RecordT:
    handler = get_upload_handler(record)
    try:
        media_info = handler.inspect_file(record, complete_file.file)
    except RefusedFileError:
        reset_upload(record)
        raise
    key = build_key(f"teams/{record.team_id}/originals", get_extension(media_info.content_type))
    save_file(key, complete_file.file)
    with lock_team(record.team_id):
        record = _reload_record(record)
        if record.is_uploaded:
            schedule_file_deletion([key])
            return record
        if record.received_bytes > 0:
            delete_with_files(_list_parts(record))
        changes = {
            "upload_state": UploadState.UPLOADED,
            "size_bytes": complete_file.size_bytes,
            "received_bytes": complete_file.size_bytes,
            "received_at": timezone.now(),
            "sha256": complete_file.sha256,
            "md5": complete_file.md5,
            "content_type": media_info.content_type,
            "storage_key": key,
        }
        apply_changes(record, changes)
        handler.complete_upload(record, media_info)
        handler.publish_change(record)
    return record


def reset_upload(record: RecordT) -> RecordT:
    """Discard the parts of an incomplete upload, so that the client starts again from byte 0."""
    with lock_team(record.team_id):
        record = _reload_record(record)
        if record.upload_state == UploadState.UPLOADING:
            delete_with_files(_list_parts(record))
            apply_changes(record, {"upload_state": UploadState.PENDING, "received_bytes": 0})
            get_upload_handler(record).publish_change(record)
    return record


def _list_parts(record: UploadedFile) -> QuerySet[UploadPart]:
    return UploadPart.objects.filter(model_label=record._meta.label, record_id=record.pk)


def _reload_record(record: RecordT) -> RecordT:
    return get_object_or_404(type(record), pk=record.pk)
