"""Decoders of the supported file formats."""

import csv
import io
import math
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from zipfile import ZipFile

import charset_normalizer
from openpyxl import load_workbook
from openpyxl.cell import Cell, MergedCell
from openpyxl.worksheet.worksheet import Worksheet

from fixfolio.core.tables.cells import format_number
from fixfolio.core.tables.errors import TableError, WorkbookTooLargeError

TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
MAX_DECOMPRESSED_BYTES = 100 * 1024 * 1024
MAX_SHEET_COLUMN_COUNT = 256
MAX_SHEET_ROW_COUNT = 1_048_576


def decode_text(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=TEXT_ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    # The library's own ranking can prefer Windows-1252 for valid UTF-8 in mixed scripts.
    match = max(matches, key=lambda match: match.multi_byte_usage, default=None)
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
    _check_decompressed_size(byte_count)
    with _translate_workbook_errors():
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    return {sheet.title: sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"}


def iterate_sheet_rows(sheet: Worksheet) -> Iterator[Sequence[object]]:
    character_count = 0
    for row in _iterate_cell_values(sheet):
        # Cells can share one stored string, so their text can far exceed the archive's size.
        character_count += sum(len(value) for value in filter(None, row) if isinstance(value, str))
        _check_decompressed_size(character_count)
        yield row


def _check_decompressed_size(size: int) -> None:
    if size > MAX_DECOMPRESSED_BYTES:
        raise WorkbookTooLargeError(
            f"decompressed size must be at most {MAX_DECOMPRESSED_BYTES} bytes"
        )


def _iterate_cell_values(sheet: Worksheet) -> Iterator[Sequence[object]]:
    # Explicit bounds override the sheet's declared dimensions, which some writers get wrong.
    with _translate_workbook_errors():
        for row in sheet.iter_rows(max_row=MAX_SHEET_ROW_COUNT, max_col=MAX_SHEET_COLUMN_COUNT):
            yield [None if cell.value is None else _get_cell_value(cell) for cell in row]


def _get_cell_value(cell: Cell | MergedCell) -> object:
    if cell.data_type == "n" and isinstance(cell.value, int | float):
        return format_number(cell.value, cell.number_format)
    return cell.value


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        # openpyxl has no error class of its own: a corrupt file raises ZIP, XML or type errors.
        raise TableError(f"file is not a readable XLSX workbook: {type(error).__name__}") from error
