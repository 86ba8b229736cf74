from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import TypeVar

from fixfolio.core.schemas import MAX_SHORT_TEXT_LENGTH
from fixfolio.core.tables import TableRow
from fixfolio.imports.columns import Column
from fixfolio.imports.dates import DateParser
from fixfolio.imports.errors import CellError
from fixfolio.imports.prices import PriceParser
from fixfolio.imports.schemas import RowError, RowErrorCode

ValueT = TypeVar("ValueT")

# 0001-01-01 is Homebox's unset date.
NULL_TEXTS = {"", "-", "–", "—", "?", "n/a", "na", "none", "null", "unknown", "0001-01-01"}


@dataclass(frozen=True)
class FileContext:
    """What all rows of one file share."""

    column_labels: dict[Column, str]
    date_parsers: dict[Column, DateParser]
    price_parser: PriceParser
    imported_at: datetime
    today: date


@dataclass
class RowReader:
    """Reads the cells of one row. An unreadable cell reads as None and is added to `errors`."""

    row: TableRow[Column]
    context: FileContext
    errors: list[RowError] = field(default_factory=list)

    def read_text(self, column: Column, parse: Callable[[str], ValueT]) -> ValueT | None:
        if column not in self.row.cells:
            return None
        try:
            return parse(self.row.cells[column])
        except CellError as error:
            self.add_error(column, error.code)
            return None

    def read_value(self, column: Column, parse: Callable[[str], ValueT]) -> ValueT | None:
        """Like `read_text`, for a column in which a text such as `n/a` means no value."""
        is_null = self.row.cells.get(column, "").casefold() in NULL_TEXTS
        return None if is_null else self.read_text(column, parse)

    def read_date(self, column: Column) -> date | None:
        return self.read_value(column, self.context.date_parsers[column].parse_date)

    def add_error(self, column: Column | None, code: RowErrorCode) -> None:
        label = self.context.column_labels.get(column) if column else None
        value = self.row.cells.get(column) if column else None
        excerpt = value and value[:MAX_SHORT_TEXT_LENGTH]
        self.errors.append(RowError(row=self.row.number, column=label, value=excerpt, code=code))
