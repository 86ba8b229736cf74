from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Generic

from fixfolio.core.tables.cells import read_cell
from fixfolio.core.tables.errors import TooManyRowsError
from fixfolio.core.tables.formats import (
    decode_text,
    iterate_sheet_rows,
    iterate_text_rows,
    open_visible_sheets,
)
from fixfolio.core.tables.headers import FieldT, Header, find_header

DELIMITERS = ",;\t|"
RULE_CHARACTERS = "-=_*`"
ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True, slots=True)
class TableRow(Generic[FieldT]):
    number: int
    """The 1-based row number that a spreadsheet shows."""
    cells: dict[FieldT, str]
    """Trimmed text by field. Empty cells are absent."""
    has_extra_cells: bool
    """The row is wider than the header, so an unquoted delimiter may have shifted its cells."""


@dataclass(frozen=True)
class Table(Generic[FieldT]):
    column_labels: dict[FieldT, str]
    ignored_columns: list[str]
    ignored_sheets: list[str]
    rows: list[TableRow[FieldT]]

    def get_values(self, field: FieldT) -> list[str]:
        """Return the distinct non-empty values of `field`, in row order."""
        return list(dict.fromkeys(row.cells[field] for row in self.rows if field in row.cells))


def read_table(
    content: bytes, aliases: Mapping[FieldT, Sequence[str]], *, max_row_count: int | None = None
) -> Table[FieldT]:
    """Read a CSV, TSV or XLSX file, or raise `TableError`.

    `aliases` lists the column names of each field, in order of preference. The delimiter, the
    sheet and the header row are those that name the most fields.
    """
    ignored_sheets = []
    if content.startswith(ZIP_SIGNATURE):
        sheets = open_visible_sheets(content)
        candidates = {title: iterate_sheet_rows(sheet) for title, sheet in sheets.items()}
        sheet_title, header = find_header(candidates, aliases)
        raw_rows = iterate_sheet_rows(sheets.pop(sheet_title))
        ignored_sheets = [
            title for title, sheet in sheets.items() if any(map(any, iterate_sheet_rows(sheet)))
        ]
    else:
        text = decode_text(content)
        candidates = {key: iterate_text_rows(text, key, strict=False) for key in DELIMITERS}
        delimiter, header = find_header(candidates, aliases)
        raw_rows = iterate_text_rows(text, delimiter, strict=True)

    rows: list[TableRow[FieldT]] = []
    for row in _iterate_data_rows(raw_rows, header):
        if len(rows) == max_row_count:
            raise TooManyRowsError(f"file must have at most {max_row_count} data rows")
        rows.append(row)

    return Table(
        column_labels={
            field: header.labels[index] for field, index in header.column_indexes.items()
        },
        ignored_columns=[
            label
            for index, label in enumerate(header.labels)
            if label and index not in header.column_indexes.values()
        ],
        ignored_sheets=ignored_sheets,
        rows=rows,
    )


def _iterate_data_rows(
    raw_rows: Iterable[Sequence[object]], header: Header[FieldT]
) -> Iterator[TableRow[FieldT]]:
    """Yield the rows below `header`, except empty rows, horizontal rules and repeated headers."""
    header_cells = _read_cells(header.labels, header)
    for number, raw_row in islice(enumerate(raw_rows, start=1), header.row_number, None):
        cells = _read_cells(raw_row, header)
        has_content = any(text.strip(RULE_CHARACTERS) for text in cells.values())
        if has_content and cells != header_cells:
            has_extra_cells = any(map(read_cell, raw_row[len(header.labels) :]))
            yield TableRow(number, cells, has_extra_cells)


def _read_cells(raw_row: Sequence[object], header: Header[FieldT]) -> dict[FieldT, str]:
    return {
        field: text
        for field, index in header.column_indexes.items()
        if index < len(raw_row) and (text := read_cell(raw_row[index]))
    }
