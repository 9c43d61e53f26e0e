"""Compiles message catalogs with Babel, so that GNU gettext is not a prerequisite."""

import os
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po


def compile_stale_catalogs(base_directory: Path) -> None:
    for source_path in base_directory.glob("*/locale/*/LC_MESSAGES/django.po"):
        output_path = source_path.with_suffix(".mo")
        if not output_path.exists() or output_path.stat().st_mtime < source_path.stat().st_mtime:
            _compile_catalog(source_path, output_path)


def _compile_catalog(source_path: Path, output_path: Path) -> None:
    # Several processes start at once, so the output appears by an atomic rename.
    temporary_path = output_path.with_suffix(f".{os.getpid()}.mo")
    with source_path.open("rb") as source_file, temporary_path.open("wb") as output_file:
        write_mo(output_file, read_po(source_file))
    temporary_path.replace(output_path)
