import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from zoneinfo import ZoneInfo

from fixfolio.core.tables import Table
from fixfolio.imports.columns import DATE_COLUMNS, Column
from fixfolio.imports.conventions import (
    choose_reading,
    find_required_conventions,
    get_sole_convention,
    is_ambiguous,
)
from fixfolio.imports.errors import AmbiguousDateOrderError, CellError
from fixfolio.imports.schemas import DateOrder, ImportOptions, RowErrorCode

SPREADSHEET_EPOCH = date(1899, 12, 30)
UTC_OFFSET_STEP_SECONDS = 15 * 60

_NUMERIC_FORMATS = {
    DateOrder.DAY_FIRST: ("%d %m %Y", "%d %m %y"),
    DateOrder.MONTH_FIRST: ("%m %d %Y", "%m %d %y"),
}
_UNAMBIGUOUS_FORMATS = ("%Y %m %d", "%d %b %Y", "%b %d %Y", "%d %b %y", "%b %d %y")
_YEAR_LAST_NUMBERS = re.compile(r"\d\d? \d\d? \d+")
_SPREADSHEET_DAY_NUMBER = re.compile(r"([2-6]\d{4})(?:\.\d+)?")
_UNIX_SECONDS_OR_MILLISECONDS = re.compile(r"(1\d{9}|\d{9}(?=\d{3}))(?:\d{3})?")
_TIME_SUFFIX = re.compile(r"[ t]\d\d?:\d\d.*")
_WEEKDAY_PREFIX = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*")
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(?:st|nd|rd|th)(?: of)?")
_NUMBER_OR_MONTH = re.compile(r"(\d+)|([^\W\d_]{1,3})[^\W\d_]*")

DateReadings = dict[DateOrder, date]


@dataclass(frozen=True)
class DateParser:
    """Parses the values of one column."""

    readings_by_text: dict[str, DateReadings]
    order: DateOrder | None

    def parse_date(self, text: str) -> date:
        readings = self.readings_by_text[text]
        if value := choose_reading(readings, self.order):
            return value
        raise CellError(RowErrorCode.AMBIGUOUS_DATE if readings else RowErrorCode.INVALID_DATE)


def build_date_parsers(table: Table[Column], options: ImportOptions) -> dict[Column, DateParser]:
    """Take a column's order from its values, else `options`, else the other date columns."""
    time_zone = ZoneInfo(options.time_zone)
    readings = {
        column: {text: get_date_readings(text, time_zone) for text in table.get_values(column)}
        for column in DATE_COLUMNS
    }
    orders = {column: find_required_conventions(readings[column].values()) for column in readings}
    file_order = get_sole_convention({order for found in orders.values() for order in found})

    parsers = {}
    for column in DATE_COLUMNS:
        order = get_sole_convention(orders[column]) or options.date_order or file_order
        ambiguous_texts = [text for text, dates in readings[column].items() if is_ambiguous(dates)]
        # A column that mixes both orders has no single answer: its ambiguous rows are reported.
        if ambiguous_texts and not order and not orders[column]:
            raise AmbiguousDateOrderError(
                f"{ambiguous_texts[0]!r} in column {table.column_labels[column]!r} is a date in "
                "either order; set dateOrder to day_first or month_first"
            )
        parsers[column] = DateParser(readings[column], order)
    return parsers


def get_date_readings(text: str, time_zone: tzinfo) -> DateReadings:
    if value := _parse_machine_date(text, time_zone):
        return dict.fromkeys(DateOrder, value)

    normalized_text = _normalize_date_text(text)
    if _YEAR_LAST_NUMBERS.fullmatch(normalized_text):
        return {
            order: value
            for order, formats in _NUMERIC_FORMATS.items()
            if (value := _parse_formats(normalized_text, formats))
        }
    value = _parse_formats(normalized_text, _UNAMBIGUOUS_FORMATS)
    return dict.fromkeys(DateOrder, value) if value else {}


def _parse_machine_date(text: str, time_zone: tzinfo) -> date | None:
    if day_number := _SPREADSHEET_DAY_NUMBER.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(day_number[1]))
    if unix_time := _UNIX_SECONDS_OR_MILLISECONDS.fullmatch(text):
        return _convert_unix_time(int(unix_time[1]), time_zone)
    with suppress(ValueError, OverflowError):
        timestamp = datetime.fromisoformat(text)
        # Midnight UTC is how a program writes a plain date; any other UTC time is an instant.
        is_instant = timestamp.tzinfo == UTC and timestamp.time() != time.min
        return (timestamp.astimezone(time_zone) if is_instant else timestamp).date()
    return None


def _convert_unix_time(seconds: int, time_zone: tzinfo) -> date:
    timestamp = datetime.fromtimestamp(seconds, time_zone)
    # A whole quarter hour is midnight in the exporting device's zone: take the nearest midnight.
    if seconds % UTC_OFFSET_STEP_SECONDS == 0 and timestamp.time() > time(12):
        return timestamp.date() + timedelta(days=1)
    return timestamp.date()


def _normalize_date_text(text: str) -> str:
    """Reduce `Friday, 1st March 2024 09:30` to `1 mar 2024`, and `01/03/24` to `01 03 24`."""
    text = text.casefold()
    for pattern in (_TIME_SUFFIX, _WEEKDAY_PREFIX, _ORDINAL_SUFFIX):
        text = pattern.sub("", text)
    return " ".join(number or month for number, month in _NUMBER_OR_MONTH.findall(text))


def _parse_formats(text: str, formats: tuple[str, ...]) -> date | None:
    for date_format in formats:
        with suppress(ValueError):
            return datetime.strptime(text, date_format).replace(tzinfo=UTC).date()
    return None
