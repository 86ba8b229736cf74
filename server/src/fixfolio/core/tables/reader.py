from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Generic, NamedTuple

from fixfolio.core.tables.cells import read_cell
from fixfolio.core.tables.errors import TooManyRowsError
from fixfolio.core.tables.formats import (
    decode_text,
    iterate_sheet_rows,
    iterate_text_rows,
    open_visible_sheets,
)
from fixfolio.core.tables.headers import FieldT, Header, detect_header, normalize_label

DELIMITERS = ",;\t|"
HORIZONTAL_RULE_CHARACTERS = "-=_*`"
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

    def has_any_label(self, labels: Iterable[str]) -> bool:
        header_labels = [*self.column_labels.values(), *self.ignored_columns]
        normalized_labels = {normalize_label(label) for label in header_labels}
        return any(normalize_label(label) in normalized_labels for label in labels)

    def ignore_column(self, field: FieldT) -> None:
        if label := self.column_labels.pop(field, None):
            self.ignored_columns.append(label)
        for row in self.rows:
            row.cells.pop(field, None)


class _Source(NamedTuple, Generic[FieldT]):
    header: Header[FieldT]
    raw_rows: Iterable[Sequence[object]]
    ignored_sheets: list[str]


def read_table(
    content: bytes, aliases: Mapping[FieldT, Sequence[str]], *, max_row_count: int | None = None
) -> Table[FieldT]:
    """Read a CSV, TSV or XLSX file, or raise `TableError`.

    `aliases` lists the column names of each field, in order of preference. The delimiter, the
    sheet and the header row are those that name the most fields.
    """
    open_source = _open_workbook if content.startswith(ZIP_SIGNATURE) else _open_text
    header, raw_rows, ignored_sheets = open_source(content, aliases)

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


def _open_workbook(content: bytes, aliases: Mapping[FieldT, Sequence[str]]) -> _Source[FieldT]:
    sheets = open_visible_sheets(content)
    rows_by_title = {title: iterate_sheet_rows(sheet) for title, sheet in sheets.items()}
    selected_title, header = detect_header(rows_by_title, aliases)
    ignored_sheets = [
        title
        for title, sheet in sheets.items()
        if title != selected_title and any(any(row) for row in iterate_sheet_rows(sheet))
    ]
    return _Source(header, iterate_sheet_rows(sheets[selected_title]), ignored_sheets)


def _open_text(content: bytes, aliases: Mapping[FieldT, Sequence[str]]) -> _Source[FieldT]:
    text = decode_text(content)
    # Quoting is valid only under the right delimiter, so it is not checked until that is known.
    rows_by_delimiter = {
        delimiter: iterate_text_rows(text, delimiter, strict=False) for delimiter in DELIMITERS
    }
    delimiter, header = detect_header(rows_by_delimiter, aliases)
    return _Source(header, iterate_text_rows(text, delimiter, strict=True), ignored_sheets=[])


def _iterate_data_rows(
    raw_rows: Iterable[Sequence[object]], header: Header[FieldT]
) -> Iterator[TableRow[FieldT]]:
    """Yield the rows below `header`, except empty rows, horizontal rules and repeated headers."""
    header_cells = _read_cells(header.labels, header)
    for number, raw_row in islice(enumerate(raw_rows, start=1), header.row_number, None):
        cells = _read_cells(raw_row, header)
        has_content = any(text.strip(HORIZONTAL_RULE_CHARACTERS) for text in cells.values())
        if has_content and cells != header_cells:
            has_extra_cells = any(map(read_cell, raw_row[len(header.labels) :]))
            yield TableRow(number, cells, has_extra_cells)


def _read_cells(raw_row: Sequence[object], header: Header[FieldT]) -> dict[FieldT, str]:
    return {
        field: text
        for field, index in header.column_indexes.items()
        if index < len(raw_row) and (text := read_cell(raw_row[index]))
    }
