"""Decoders of the supported file formats."""

import csv
import io
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from zipfile import ZipFile

import charset_normalizer
from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from fixfolio.core.tables.errors import TableError, WorkbookTooLargeError

MAX_DECOMPRESSED_BYTES = 100 * 1024 * 1024
MAX_SHEET_COLUMN_COUNT = 256
MAX_SHEET_ROW_COUNT = 1_048_576


def decode_text(content: bytes) -> str:
    # Without cp_isolation, short Windows-1252 files are detected as other code pages.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp1252"]
    ).best()
    if match is None:
        raise TableError("file must be XLSX, or text in UTF-8, UTF-16 or Windows-1252")
    return str(match)


def iterate_text_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[Sequence[object]]:
    reader = csv.reader(
        io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    start_line_number = 1
    try:
        for row in reader:
            yield row
            start_line_number = reader.line_num + 1
    except csv.Error as error:
        raise TableError(
            f"invalid quoting in the row that starts on line {start_line_number}: {error}"
        ) from error


def open_visible_sheets(content: bytes) -> dict[str, Worksheet]:
    with _translate_workbook_errors(), ZipFile(io.BytesIO(content)) as archive:
        # ZipFile never reads past a member's declared size, so the sum is an upper bound.
        byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > MAX_DECOMPRESSED_BYTES:
        raise WorkbookTooLargeError(
            f"decompressed size must be at most {MAX_DECOMPRESSED_BYTES} bytes, got {byte_count}"
        )
    with _translate_workbook_errors():
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    return {sheet.title: sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"}


def iterate_sheet_rows(sheet: Worksheet) -> Iterator[Sequence[object]]:
    # Explicit bounds override the sheet's declared dimensions, which some writers get wrong.
    with _translate_workbook_errors():
        yield from sheet.iter_rows(
            max_row=MAX_SHEET_ROW_COUNT, max_col=MAX_SHEET_COLUMN_COUNT, values_only=True
        )


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        # openpyxl has no error class of its own: a corrupt file raises ZIP, XML or type errors.
        raise TableError(f"file is not a readable XLSX workbook: {type(error).__name__}") from error
