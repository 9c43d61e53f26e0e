import re
from collections.abc import Mapping
from dataclasses import dataclass

from common.errors import ApiError, InvalidFieldError

CONTENT_LENGTH_PATTERN = re.compile(r"[0-9]{1,18}")
CONTENT_RANGE_PATTERN = re.compile(r"bytes ([0-9]{1,18})-([0-9]{1,18})/([0-9]{1,18})")
MD5_PATTERN = re.compile(r"[0-9a-f]{32}")


@dataclass(frozen=True)
class UploadHeaders:
    """Describes a request body as bytes [start, end) of a file of `total_bytes`."""

    start: int
    end: int
    total_bytes: int
    md5: str


def parse_upload_headers(headers: Mapping[str, str]) -> UploadHeaders:
    if not CONTENT_LENGTH_PATTERN.fullmatch(str(headers.get("Content-Length", ""))):
        raise ApiError("length_required", "Content-Length is required", status_code=411)
    content_length = int(headers["Content-Length"])
    if content_length == 0:
        raise ApiError("empty_file", "Content-Length is 0", status_code=422)

    md5 = headers.get("X-Content-MD5", "").lower()
    if not MD5_PATTERN.fullmatch(md5):
        raise InvalidFieldError(
            "X-Content-MD5", "invalid", "X-Content-MD5 must be 32 hexadecimal digits"
        )
    if "Content-Range" not in headers:
        return UploadHeaders(0, content_length, content_length, md5)

    if match := CONTENT_RANGE_PATTERN.fullmatch(headers["Content-Range"]):
        start, last_index, total_bytes = map(int, match.groups())
        if last_index - start + 1 == content_length and last_index < total_bytes:
            return UploadHeaders(start, last_index + 1, total_bytes, md5)
    raise InvalidFieldError(
        "Content-Range",
        "invalid",
        f"Content-Range must be 'bytes START-END/TOTAL', with END below TOTAL, "
        f"and span the Content-Length of {content_length}",
    )
