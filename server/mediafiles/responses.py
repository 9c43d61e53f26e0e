"""Download responses. Under ASGI, Django would load a synchronous iterator whole."""

import hashlib
import re
from collections.abc import AsyncIterator, Generator, Iterable

from asgiref.sync import sync_to_async
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.utils.cache import get_conditional_response
from django.utils.http import content_disposition_header, quote_etag

from common.database import release_connection
from common.filenames import sanitize_file_name
from mediafiles.storage import get_file_size, iterate_file

RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
MAX_FILENAME_LENGTH = 255
DOWNLOAD_HEADERS = {
    # A browser may keep the bytes, but must pass the access check again before each use.
    "Cache-Control": "private, no-cache",
    "X-Content-Type-Options": "nosniff",
}


def build_file_response(
    request: HttpRequest,
    *,
    key: str,
    content_type: str,
    filename: str | None = None,
    as_attachment: bool = False,
) -> HttpResponseBase:
    """Serve the stored file `key`, answering HEAD, Range and conditional requests."""
    release_connection()
    etag = quote_etag(hashlib.sha256(key.encode()).hexdigest()[:32])
    response = get_conditional_response(request, etag=etag) or _build_content_response(
        request, key=key, content_type=content_type, etag=etag
    )
    for name, value in {**DOWNLOAD_HEADERS, "ETag": etag, "Accept-Ranges": "bytes"}.items():
        response[name] = value
    response["Content-Disposition"] = _build_content_disposition(filename, as_attachment)
    return response


def build_stream_response(
    chunks: Iterable[bytes], *, content_type: str, filename: str, size_bytes: int | None = None
) -> StreamingHttpResponse:
    """Serve `chunks` as an attachment, producing each one when the client is ready for it."""
    release_connection()
    response = StreamingHttpResponse(
        iterate_async(chunks), content_type=content_type, headers=DOWNLOAD_HEADERS
    )
    response["Content-Disposition"] = _build_content_disposition(filename, as_attachment=True)
    if size_bytes is not None:
        response["Content-Length"] = size_bytes
    return response


def _build_content_response(
    request: HttpRequest, *, key: str, content_type: str, etag: str
) -> HttpResponseBase:
    try:
        size_bytes = get_file_size(key)
    except FileNotFoundError as error:
        raise Http404("The file is missing from the storage") from error

    requested_range = None
    if request.headers.get("If-Range", etag) == etag:
        requested_range = _parse_range(request.headers.get("Range", ""), size_bytes)
    if requested_range is not None and len(requested_range) == 0:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size_bytes}"})

    byte_range = requested_range or range(size_bytes)
    is_head = request.method == "HEAD"
    blocks = () if is_head else iterate_file(key, byte_range.start, len(byte_range))
    response = StreamingHttpResponse(iterate_async(blocks), content_type=content_type)
    response["Content-Length"] = len(byte_range)
    if requested_range is not None:
        response.status_code = 206
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size_bytes}"
    return response


def _parse_range(header: str, size_bytes: int) -> range | None:
    """Return the requested offsets: empty if unsatisfiable, None if `header` is to be ignored."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last = match.groups()
    if not first:
        return range(max(size_bytes - int(last), 0), size_bytes) if last else None
    if not last:
        return range(int(first), size_bytes)
    return range(int(first), min(int(last) + 1, size_bytes))


def _build_content_disposition(filename: str | None, as_attachment: bool) -> str:
    safe_filename = sanitize_file_name(filename, max_length=MAX_FILENAME_LENGTH) if filename else ""
    return content_disposition_header(as_attachment, safe_filename) or "inline"


async def iterate_async(chunks: Iterable[bytes]) -> AsyncIterator[bytes]:
    iterator = iter(chunks)
    read_chunk = sync_to_async(lambda: next(iterator, None))
    try:
        while (chunk := await read_chunk()) is not None:
            yield chunk
    finally:
        if isinstance(iterator, Generator):
            await sync_to_async(iterator.close)()
