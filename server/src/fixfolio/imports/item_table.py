"""Reads a file as a table of items, correcting what its header alone cannot show."""

import re
from dataclasses import replace
from datetime import UTC

from fixfolio.core.tables import HeaderNotFoundError, Table, TableRow, read_table
from fixfolio.imports.app_exports import normalize_app_export
from fixfolio.imports.columns import COLUMN_ALIASES, Column
from fixfolio.imports.date_formats import parse_date_candidates

MAX_IMPORT_ROW_COUNT = 20_000

# Matches "Subtotal", "Kitchen total" and "Total value:", but not "Total Gym".
_TOTAL_LABEL = re.compile(
    r"(?:.+ |sub-?)?totals?(?: (?:amount|cost|paid|price|spent|value))?:?", re.IGNORECASE
)


def read_item_table(content: bytes) -> Table[Column]:
    table = read_table(content, COLUMN_ALIASES, max_row_count=MAX_IMPORT_ROW_COUNT)
    if Column.NAME not in table.column_labels and Column.MODEL_NAME not in table.column_labels:
        raise HeaderNotFoundError("header must have a name column, such as Name, Item or Product")

    normalize_app_export(table)
    if Column.DESCRIPTION in table.column_labels and _has_row_numbers_as_names(table):
        table.ignore_column(Column.NAME)
        _move_cells(table, table.get_values(Column.DESCRIPTION), Column.DESCRIPTION, Column.NAME)
    if Column.WARRANTY_END not in table.column_labels:
        # A column named only "Warranty" can hold end dates as well as lengths.
        texts = table.get_values(Column.WARRANTY_LENGTH)
        date_texts = [text for text in texts if parse_date_candidates(text, UTC)]
        _move_cells(table, date_texts, Column.WARRANTY_LENGTH, Column.WARRANTY_END)
    return replace(table, rows=[row for row in table.rows if not _is_total_row(row)])


def _has_row_numbers_as_names(table: Table[Column]) -> bool:
    names = table.get_values(Column.NAME)
    return "1" in names and all(name.isdigit() or _TOTAL_LABEL.fullmatch(name) for name in names)


def _move_cells(table: Table[Column], texts: list[str], source: Column, target: Column) -> None:
    """Move each cell of `source` that holds one of `texts` to `target`."""
    moved_texts = set(texts)
    for row in table.rows:
        if row.cells.get(source) in moved_texts:
            row.cells[target] = row.cells.pop(source)
            table.column_labels[target] = table.column_labels[source]


def _is_total_row(row: TableRow[Column]) -> bool:
    has_item_details = row.cells.keys() & {Column.SOURCE_ID, Column.BRAND, Column.PURCHASE_DATE}
    return not has_item_details and bool(_TOTAL_LABEL.fullmatch(row.cells.get(Column.NAME, "")))
