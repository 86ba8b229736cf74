"""Decides the date order of each date column."""

from dataclasses import dataclass
from datetime import date
from zoneinfo import ZoneInfo

from fixfolio.core.tables import Table
from fixfolio.imports.columns import DATE_COLUMNS, Column
from fixfolio.imports.conventions import (
    detect_conventions,
    find_single_convention,
    is_ambiguous,
    select_candidate,
)
from fixfolio.imports.date_formats import DateCandidates, parse_date_candidates
from fixfolio.imports.errors import AmbiguousDateOrderError, CellError
from fixfolio.imports.schemas import DateOrder, ImportOptions, RowErrorCode


@dataclass(frozen=True)
class DateParser:
    """Parses the values of one column."""

    candidates_by_text: dict[str, DateCandidates]
    order: DateOrder | None

    def parse_date(self, text: str) -> date:
        candidates = self.candidates_by_text[text]
        if value := select_candidate(candidates, self.order):
            return value
        raise CellError(RowErrorCode.AMBIGUOUS_DATE if candidates else RowErrorCode.INVALID_DATE)


def build_date_parsers(table: Table[Column], options: ImportOptions) -> dict[Column, DateParser]:
    """Take a column's order from its values, else `options`, else the other date columns."""
    time_zone = ZoneInfo(options.time_zone)
    candidates = {
        column: {text: parse_date_candidates(text, time_zone) for text in table.get_values(column)}
        for column in DATE_COLUMNS
    }
    detected_orders = {
        column: detect_conventions(candidates[column].values()) for column in DATE_COLUMNS
    }
    file_orders = {order for orders in detected_orders.values() for order in orders}
    default_order = options.date_order or find_single_convention(file_orders)

    parsers = {}
    for column, orders in detected_orders.items():
        if not orders and default_order is None:
            _require_unambiguous_dates(table, column, candidates[column])
        order = find_single_convention(orders) or default_order
        parsers[column] = DateParser(candidates[column], order)
    return parsers


def _require_unambiguous_dates(
    table: Table[Column], column: Column, candidates_by_text: dict[str, DateCandidates]
) -> None:
    for text, candidates in candidates_by_text.items():
        if is_ambiguous(candidates):
            raise AmbiguousDateOrderError(
                f"{text!r} in column {table.column_labels[column]!r} is a date in either order; "
                "set dateOrder to day_first or month_first"
            )
