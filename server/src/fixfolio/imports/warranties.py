from datetime import date
from functools import partial
from typing import NamedTuple
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from fixfolio.imports.columns import Column
from fixfolio.imports.row_reader import RowReader
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.imports.values import parse_boolean
from fixfolio.imports.warranty_lengths import is_lifetime_text, parse_length
from fixfolio.inventory.schemas import MAX_WARRANTY_MONTHS, ItemRecord, WarrantyRecord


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
        provider = reader.read_line(Column.WARRANTY_PROVIDER)
    reminder = reader.read_value(Column.WARRANTY_REMINDER, parse_boolean)
    if reminder is None:
        reminder = period.end_date is not None
    return WarrantyRecord(
        id=uuid4(),
        updated_at=item.updated_at,
        item_id=item.id,
        provider=provider or "",
        coverage=reader.read_text(Column.WARRANTY_COVERAGE) or "",
        start_date=period.start_date,
        end_date=period.end_date,
        length_months=period.length_months,
        reminder=reminder,
    )


def _read_period(reader: RowReader, start_date: date | None) -> WarrantyPeriod | None:
    # A record needs a start date. Like the warranty form, a row without one starts today.
    today = reader.context.today
    if _read_is_lifetime(reader):
        return WarrantyPeriod(start_date or today, None)

    end_date = reader.read_date(Column.WARRANTY_END)
    lengths = _read_lengths(reader, end_date)
    if lengths and start_date:
        return _compute_period(reader, start_date, lengths, end_date)
    if end_date:
        return WarrantyPeriod(start_date or min(today, end_date), end_date)
    # An unreadable start date has its own error.
    if lengths and not reader.errors:
        reader.add_error(next(iter(lengths)), RowErrorCode.MISSING_WARRANTY_START)
    return None


def _read_is_lifetime(reader: RowReader) -> bool:
    cells = reader.row.cells
    return (
        reader.read_value(Column.WARRANTY_IS_LIFETIME, parse_boolean)
        or is_lifetime_text(cells.get(Column.WARRANTY_LENGTH, ""))
        or is_lifetime_text(cells.get(Column.WARRANTY_END, ""))
    )


def _read_lengths(reader: RowReader, end_date: date | None) -> dict[Column, relativedelta]:
    # An end date takes precedence over the length, so an ambiguous unit is then no error.
    fallback_unit = "month" if end_date else None
    lengths = {}
    for column, unit in reader.context.warranty_length_units.items():
        parse = partial(parse_length, default_unit=unit or fallback_unit)
        if length := reader.read_value(column, parse):
            lengths[column] = length
    return lengths


def _compute_period(
    reader: RowReader,
    start_date: date,
    lengths: dict[Column, relativedelta],
    end_date: date | None,
) -> WarrantyPeriod | None:
    first_length, *other_lengths = lengths.values()
    length = sum(other_lengths, first_length)
    try:
        computed_end_date = start_date + length
    except (ValueError, OverflowError):
        reader.add_error(next(iter(lengths)), RowErrorCode.INVALID_WARRANTY_LENGTH)
        return None

    if end_date and end_date != computed_end_date:
        return WarrantyPeriod(start_date, end_date)
    months = length.years * 12 + length.months
    if length.days or months > MAX_WARRANTY_MONTHS:
        return WarrantyPeriod(start_date, computed_end_date)
    return WarrantyPeriod(start_date, computed_end_date, months)
