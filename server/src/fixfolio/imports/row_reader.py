from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import TypeVar

from fixfolio.core.schemas import MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH
from fixfolio.core.tables import TableRow, is_null_text
from fixfolio.imports.columns import Column
from fixfolio.imports.dates import DateParser
from fixfolio.imports.errors import CellError
from fixfolio.imports.prices import PriceParser
from fixfolio.imports.schemas import RowError, RowErrorCode

ValueT = TypeVar("ValueT")

# What Homebox, like other Go and .NET programs, writes for an unset date.
ZERO_DATE = "0001-01-01"


@dataclass(frozen=True)
class FileContext:
    """What all rows of one file share."""

    column_labels: dict[Column, str]
    date_parsers: dict[Column, DateParser]
    price_parser: PriceParser
    warranty_length_units: dict[Column, str | None]
    imported_at: datetime
    today: date


@dataclass
class RowReader:
    """Reads the cells of one row. An unreadable cell reads as None and is added to `errors`."""

    row: TableRow[Column]
    context: FileContext
    errors: list[RowError] = field(default_factory=list)

    def read_text(self, column: Column, max_length: int = MAX_LONG_TEXT_LENGTH) -> str | None:
        text = self.row.cells.get(column, "")
        if len(text) > max_length:
            self.add_error(column, RowErrorCode.TEXT_TOO_LONG)
            return None
        if "\0" in text:
            self.add_error(column, RowErrorCode.INVALID_VALUE)
            return None
        return text or None

    def read_line(self, column: Column, max_length: int = MAX_SHORT_TEXT_LENGTH) -> str | None:
        text = self.read_text(column, max_length)
        return " ".join(text.splitlines()) if text else None

    def read_value(self, column: Column, parse: Callable[[str], ValueT]) -> ValueT | None:
        """Parse a cell in which a text such as `n/a` means no value."""
        text = self.row.cells.get(column)
        if not text or is_null_text(text):
            return None
        try:
            return parse(text)
        except CellError as error:
            self.add_error(column, error.code)
            return None

    def read_date(self, column: Column) -> date | None:
        if self.row.cells.get(column, "").startswith(ZERO_DATE):
            return None
        return self.read_value(column, self.context.date_parsers[column].parse_date)

    def add_error(self, column: Column, code: RowErrorCode) -> None:
        label = self.context.column_labels.get(column)
        value = self.row.cells.get(column, "")[:MAX_SHORT_TEXT_LENGTH] or None
        self.errors.append(RowError(row=self.row.number, column=label, value=value, code=code))
