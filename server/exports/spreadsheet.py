"""CSV files that Excel opens with the right encoding and columns, and never evaluates."""

import codecs
import csv
import re
from collections.abc import Iterable, Sequence
from datetime import datetime
from io import BytesIO
from typing import IO

from babel import Locale, numbers

from exports.archive import ArchiveEntry, build_written_entry

CellValue = str | int | float | datetime | None

# Excel would evaluate the first kind of text, and drop digits from the second and third.
UNSAFE_TEXT_PATTERN = re.compile(r"\s*[=+\-@]|0\d+$|\d{12,}$")
MAX_DECIMAL_PLACES = 7


class Spreadsheet:
    def __init__(self, file: IO[bytes], locale: Locale) -> None:
        self._file = file
        self._decimal_symbol = numbers.get_decimal_symbol(locale)
        # Excel splits at semicolons wherever the comma is the decimal symbol, and needs the
        # byte order mark to read UTF-8.
        delimiter = ";" if self._decimal_symbol == "," else ","
        self._writer = csv.writer(
            codecs.getwriter("utf-8-sig")(file), delimiter=delimiter, quoting=csv.QUOTE_ALL
        )

    def write_row(self, values: Iterable[CellValue]) -> None:
        self._writer.writerow(map(self._format_cell, values))

    def build_entry(self, path: str) -> ArchiveEntry:
        return build_written_entry(path, self._file)

    def _format_cell(self, value: CellValue) -> str | int | None:
        match value:
            case str() if UNSAFE_TEXT_PATTERN.match(value):
                return f"'{value}"
            case float():
                digits = f"{value:.{MAX_DECIMAL_PLACES}f}".rstrip("0").rstrip(".")
                return digits.replace(".", self._decimal_symbol)
            case datetime():
                return f"{value:%Y-%m-%d %H:%M:%S}"
            case _:
                return value


def build_spreadsheet_entry(
    path: str, rows: Iterable[Sequence[CellValue]], locale: Locale
) -> ArchiveEntry:
    spreadsheet = Spreadsheet(BytesIO(), locale)
    for row in rows:
        spreadsheet.write_row(row)
    return spreadsheet.build_entry(path)
