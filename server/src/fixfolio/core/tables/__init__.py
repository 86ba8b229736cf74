"""Reads CSV, TSV and XLSX files as rows keyed by field."""

from fixfolio.core.tables.cells import NumericCell, escape_text
from fixfolio.core.tables.errors import HeaderNotFoundError, TableError
from fixfolio.core.tables.reader import Table, TableRow, read_table

__all__ = [
    "HeaderNotFoundError",
    "NumericCell",
    "Table",
    "TableError",
    "TableRow",
    "escape_text",
    "read_table",
]
