"""A cursor is `<epoch>.<version>`: the last change that a phone has in one scope."""

import re

from common.errors import InvalidFieldError

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]+)\.(?P<version>[0-9]{1,18})")


def encode_cursor(*, epoch: str, version: int) -> str:
    return f"{epoch}.{version}"


def parse_cursor_version(*, cursor: str | None, epoch: str) -> int:
    """Return 0 for no cursor, and for a cursor from another epoch, whose versions are void."""
    if not cursor:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise InvalidFieldError("cursor", "invalid", "cursor is not a value that /sync returned")
    return int(match["version"]) if match["epoch"] == epoch else 0
