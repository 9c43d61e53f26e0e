"""File names built from user text, valid on Windows, macOS and Linux."""

import re
import unicodedata

from pathvalidate import sanitize_filename

DEFAULT_MAX_LENGTH = 60
FALLBACK_NAME = "_"

SEPARATOR_PATTERN = re.compile(r"[/\\:|]")
# Control and format characters. A right-to-left override can disguise an extension.
INVISIBLE_CATEGORIES = {"Cc", "Cf"}
# A leading dot hides a file, Windows drops a trailing one, and a spreadsheet or a shell
# interprets a leading "=", "+", "-" or "@".
TRIMMED_CHARACTERS = " .=+-@"


def sanitize_file_name(text: str, *, max_length: int = DEFAULT_MAX_LENGTH) -> str:
    """Return `text` as one non-empty path segment. The caller appends any extension."""
    single_line = " ".join(unicodedata.normalize("NFC", text).split())
    visible_text = "".join(
        character
        for character in single_line
        if unicodedata.category(character) not in INVISIBLE_CATEGORIES
    )
    name = _remove_invalid_characters(SEPARATOR_PATTERN.sub("-", visible_text))
    shortened_name = " ".join(name.split()).strip(TRIMMED_CHARACTERS)[:max_length]
    # Trimming can expose a reserved name, as in ".CON".
    return _remove_invalid_characters(shortened_name.strip(TRIMMED_CHARACTERS)) or FALLBACK_NAME


def _remove_invalid_characters(name: str) -> str:
    return sanitize_filename(name, platform="universal", fs_encoding="utf-8")
