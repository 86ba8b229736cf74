"""Reads CSV, TSV and XLSX files as rows keyed by field."""

from fixfolio.core.tables.cells import NumericCell, escape_text, is_null_text
from fixfolio.core.tables.errors import HeaderNotFoundError, TableError
from fixfolio.core.tables.formats import decode_text
from fixfolio.core.tables.headers import normalize_label
from fixfolio.core.tables.reader import Table, TableRow, read_table

__all__ = [
    "HeaderNotFoundError",
    "NumericCell",
    "Table",
    "TableError",
    "TableRow",
    "decode_text",
    "escape_text",
    "is_null_text",
    "normalize_label",
    "read_table",
]
