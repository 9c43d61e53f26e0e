import re
import unicodedata

# Control characters other than white space, the zero-width space and the byte order mark.
INVISIBLE_CHARACTERS = re.compile("[\x01-\x08\x0e-\x1b\x7f\u200b\ufeff]")


def clean_text(text: str, *, is_multiline: bool = False) -> str:
    """Return `text` in NFC, trimmed, with each run of white space as one space."""
    normalized_text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text))
    lines = normalized_text.splitlines() if is_multiline else [normalized_text]
    return "\n".join(" ".join(line.split()) for line in lines).strip()


def normalize_email(email: str) -> str:
    return clean_text(email).lower()
