import re
from datetime import date
from functools import lru_cache, partial, reduce
from operator import add
from typing import NamedTuple
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from fixfolio.core.schemas import MAX_LONG_TEXT_LENGTH
from fixfolio.imports.columns import Column
from fixfolio.imports.errors import CellError
from fixfolio.imports.row_reader import RowReader
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.imports.values import FALSE_TEXTS, TRUE_TEXTS, parse_boolean, parse_line, parse_text
from fixfolio.inventory.schemas import MAX_WARRANTY_MONTHS, ItemRecord, WarrantyRecord

LENGTH_COLUMNS = (Column.WARRANTY_YEARS, Column.WARRANTY_LENGTH, Column.WARRANTY_DAYS)
LIFETIME_TEXTS = {"lifetime", "life", "life time"}

_UNIT = re.compile(r"year|yr|month|week|day")
_LENGTH = re.compile(
    r"(\d{1,4}(?:[.,]\d\d?)?)[\s-]*(?:(y|yr|year|m|mo|mth|month|w|wk|week|d|day)s?\.?)?"
)


class WarrantyPeriod(NamedTuple):
    start_date: date
    end_date: date | None
    length_months: int | None = None


def read_warranty(reader: RowReader, item: ItemRecord) -> WarrantyRecord | None:
    period = _read_period(reader, reader.read_date(Column.WARRANTY_START) or item.purchase_date)
    if period is None:
        return None
    if period.end_date and period.end_date < period.start_date:
        reader.add_error(Column.WARRANTY_END, RowErrorCode.WARRANTY_ENDS_BEFORE_START)
        return None

    provider = item.brand
    if Column.WARRANTY_PROVIDER in reader.context.column_labels:
        provider = reader.read_text(Column.WARRANTY_PROVIDER, parse_line)
    coverage = reader.read_text(
        Column.WARRANTY_COVERAGE, lambda text: parse_text(text, MAX_LONG_TEXT_LENGTH)
    )
    reminder = reader.read_value(Column.WARRANTY_REMINDER, parse_boolean)
    return WarrantyRecord(
        id=uuid4(),
        updated_at=item.updated_at,
        item_id=item.id,
        provider=provider or "",
        coverage=coverage or "",
        start_date=period.start_date,
        end_date=period.end_date,
        length_months=period.length_months,
        reminder=period.end_date is not None if reminder is None else reminder,
    )


@lru_cache
def _parse_length(text: str, column_label: str) -> relativedelta:
    """A bare number counts the unit that `column_label` names, or else months."""
    text = text.casefold()
    if text in LIFETIME_TEXTS or (text.isalpha() and text in TRUE_TEXTS | FALSE_TEXTS):
        return relativedelta()
    match = _LENGTH.fullmatch(text)
    if match is None:
        raise CellError(RowErrorCode.INVALID_WARRANTY_LENGTH)

    label_unit = _UNIT.search(column_label.casefold())
    unit_initial = (match[2] or (label_unit[0] if label_unit else "month"))[0]
    count = float(match[1].replace(",", "."))
    months = count * {"y": 12, "m": 1}.get(unit_initial, 0)
    days = count * {"w": 7, "d": 1}.get(unit_initial, 0)
    if not (months + days).is_integer() or months > MAX_WARRANTY_MONTHS:
        raise CellError(RowErrorCode.INVALID_WARRANTY_LENGTH)
    return relativedelta(months=int(months), days=int(days))


def _read_period(reader: RowReader, start_date: date | None) -> WarrantyPeriod | None:
    # A record needs a start date. Like the warranty form, a row without one starts today.
    today = reader.context.today
    if _is_lifetime(reader):
        return WarrantyPeriod(start_date or today, None)

    end_date = reader.read_date(Column.WARRANTY_END)
    lengths = _read_lengths(reader)
    if lengths and start_date:
        try:
            return _build_period(start_date, reduce(add, lengths.values()), end_date)
        except (ValueError, OverflowError):
            reader.add_error(next(iter(lengths)), RowErrorCode.INVALID_WARRANTY_LENGTH)
    elif end_date:
        return WarrantyPeriod(start_date or min(today, end_date), end_date)
    elif lengths and not reader.errors:
        reader.add_error(next(iter(lengths)), RowErrorCode.MISSING_WARRANTY_START)
    return None


def _build_period(start_date: date, length: relativedelta, end_date: date | None) -> WarrantyPeriod:
    """An explicit `end_date` takes precedence over `length`."""
    computed_end_date = start_date + length
    end_date = end_date or computed_end_date
    months = length.years * 12 + length.months
    is_whole_months = end_date == computed_end_date and not length.days
    has_length = is_whole_months and 0 < months <= MAX_WARRANTY_MONTHS
    return WarrantyPeriod(start_date, end_date, months if has_length else None)


def _is_lifetime(reader: RowReader) -> bool:
    is_flagged = reader.read_value(Column.WARRANTY_IS_LIFETIME, parse_boolean)
    length_text = reader.row.cells.get(Column.WARRANTY_LENGTH, "")
    return is_flagged or length_text.casefold() in LIFETIME_TEXTS


def _read_lengths(reader: RowReader) -> dict[Column, relativedelta]:
    lengths = {}
    for column in LENGTH_COLUMNS:
        label = reader.context.column_labels.get(column, "")
        if length := reader.read_value(column, partial(_parse_length, column_label=label)):
            lengths[column] = length
    return lengths
