"""Reads a file as a table of items, correcting what its header alone cannot show."""

import re
from datetime import UTC

from fixfolio.core.tables import HeaderNotFoundError, Table, TableRow, read_table
from fixfolio.imports.columns import HEADER_ALIASES, Column
from fixfolio.imports.dates import get_date_readings

MAX_IMPORT_ROW_COUNT = 20_000

# Identifies an export of zetavg/Inventory, whose Serial column is an RFID counter.
RFID_COLUMN_LABEL = "epc tag uri"

_TOTAL_LABEL = re.compile(r"(?:grand |sub-?)?totals?:?", re.IGNORECASE)


def read_item_table(content: bytes) -> Table[Column]:
    table = read_table(content, HEADER_ALIASES, max_row_count=MAX_IMPORT_ROW_COUNT)
    if table.column_labels.keys().isdisjoint({Column.NAME, Column.MODEL_NAME}):
        raise HeaderNotFoundError("header must have a name column, such as Name, Item or Product")
    if RFID_COLUMN_LABEL in map(str.casefold, table.ignored_columns):
        _ignore_column(table, Column.SERIAL_NUMBER)
    if Column.WARRANTY_END not in table.column_labels:
        _move_warranty_dates(table)
    table.rows[:] = [row for row in table.rows if not _is_total_row(row)]
    return table


def _ignore_column(table: Table[Column], column: Column) -> None:
    if label := table.column_labels.pop(column, None):
        table.ignored_columns.append(label)
    for row in table.rows:
        row.cells.pop(column, None)


def _move_warranty_dates(table: Table[Column]) -> None:
    """A column named only "Warranty" can hold end dates as well as lengths."""
    texts = table.get_values(Column.WARRANTY_LENGTH)
    date_texts = {text for text in texts if get_date_readings(text, UTC)}
    for row in table.rows:
        if row.cells.get(Column.WARRANTY_LENGTH) in date_texts:
            row.cells[Column.WARRANTY_END] = row.cells.pop(Column.WARRANTY_LENGTH)
            table.column_labels[Column.WARRANTY_END] = table.column_labels[Column.WARRANTY_LENGTH]


def _is_total_row(row: TableRow[Column]) -> bool:
    has_item_details = row.cells.keys() & {Column.SOURCE_ID, Column.BRAND, Column.PURCHASE_DATE}
    return not has_item_details and bool(_TOTAL_LABEL.fullmatch(row.cells.get(Column.NAME, "")))
