"""Parses the text of one date cell."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, tzinfo

from fixfolio.imports.schemas import DateOrder

NUMERIC_FORMATS = {
    DateOrder.DAY_FIRST: ("%d %m %Y", "%d %m %y"),
    DateOrder.MONTH_FIRST: ("%m %d %Y", "%m %d %y"),
}
UNAMBIGUOUS_FORMATS = ("%Y %m %d", "%d %b %Y", "%b %d %Y", "%d %b %y", "%b %d %y")
MIN_YEAR = 1800
MAX_TWO_DIGIT_YEAR = 2049
SPREADSHEET_EPOCH = date(1899, 12, 30)
UTC_OFFSET_STEP_SECONDS = 15 * 60

_SPREADSHEET_DAY_NUMBER = re.compile(r"([2-6]\d{4})(?:\.\d+)?")
_UNIX_SECONDS = re.compile(r"1\d{9}")
_UNIX_MILLISECONDS = re.compile(r"1?\d{12}")
_NUMERIC_DATE_WITH_YEAR_LAST = re.compile(r"\d\d? \d\d? \d+")
_TIME_SUFFIX = re.compile(r"[ t]\d\d?:\d\d.*")
_WEEKDAY_PREFIX = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*")
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(?:st|nd|rd|th)(?: of)?")
_NUMBER_OR_WORD = re.compile(r"\d+|[^\W\d_]+")

DateCandidates = dict[DateOrder, date]


def parse_date_candidates(text: str, time_zone: tzinfo) -> DateCandidates:
    """Return the date that `text` means under each order in which it is valid."""
    if value := _parse_timestamp(text, time_zone):
        return dict.fromkeys(DateOrder, value)

    normalized_text = _normalize_date_text(text)
    if _NUMERIC_DATE_WITH_YEAR_LAST.fullmatch(normalized_text):
        return {
            order: value
            for order, formats in NUMERIC_FORMATS.items()
            if (value := _parse_formatted_date(normalized_text, formats))
        }
    value = _parse_formatted_date(normalized_text, UNAMBIGUOUS_FORMATS)
    return dict.fromkeys(DateOrder, value) if value else {}


def _parse_timestamp(text: str, time_zone: tzinfo) -> date | None:
    """Parse a spreadsheet's day number, a Unix time or ISO 8601."""
    if day_number := _SPREADSHEET_DAY_NUMBER.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(day_number[1]))
    if _UNIX_SECONDS.fullmatch(text):
        return _convert_unix_time(int(text), time_zone)
    if _UNIX_MILLISECONDS.fullmatch(text):
        return _convert_unix_time(int(text) // 1000, time_zone)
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
    tokens = _NUMBER_OR_WORD.findall(text)
    return " ".join(token if token.isdigit() else token[:3] for token in tokens)


def _parse_formatted_date(text: str, formats: tuple[str, ...]) -> date | None:
    for date_format in formats:
        with suppress(ValueError):
            value = datetime.strptime(text, date_format).replace(tzinfo=UTC).date()
            # strptime reads the year 65 as 2065.
            if "%y" in date_format and value.year > MAX_TWO_DIGIT_YEAR:
                return value.replace(year=value.year - 100)
            return value if value.year >= MIN_YEAR else None
    return None
