import re
from functools import lru_cache

from dateutil.relativedelta import relativedelta

from fixfolio.core.tables import Table
from fixfolio.imports.columns import WARRANTY_LENGTH_COLUMNS, Column
from fixfolio.imports.errors import CellError
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.inventory.schemas import MAX_WARRANTY_MONTHS

MONTHS_BY_UNIT = {"y": 12, "yr": 12, "year": 12, "m": 1, "mo": 1, "mth": 1, "month": 1}
DAYS_BY_UNIT = {"w": 7, "wk": 7, "week": 7, "d": 1, "day": 1}
# A column that has only these numbers is as likely to count years as months.
COMMON_YEAR_COUNTS = {"0", "1", "2", "3", "4", "5", "10"}

_UNIT = "|".join(MONTHS_BY_UNIT | DAYS_BY_UNIT)
_UNIT_IN_LABEL = re.compile(r"year|yr|month|week|day")
_OPTIONAL_NOUN = r"(?: warranty| guarantee)?"
_LENGTH = re.compile(
    rf"(?P<count>\d{{1,4}}(?:[.,]\d\d?)?)[\s-]*(?:(?P<unit>{_UNIT})s?\.?)?{_OPTIONAL_NOUN}"
)
_LIFETIME = re.compile(rf"life(?: ?time)?{_OPTIONAL_NOUN}")
_NO_LENGTH = re.compile(rf"(?:y|yes|true|n|no|false|expired){_OPTIONAL_NOUN}")


def detect_length_units(table: Table[Column]) -> dict[Column, str | None]:
    """Return the unit of a bare number in each length column, or None where it is ambiguous."""
    return {
        column: _detect_length_unit(table.column_labels[column], table.get_values(column))
        for column in WARRANTY_LENGTH_COLUMNS
        if column in table.column_labels
    }


def is_lifetime_text(text: str) -> bool:
    return bool(_LIFETIME.fullmatch(text.casefold()))


@lru_cache
def parse_length(text: str, default_unit: str | None) -> relativedelta | None:
    text = text.casefold()
    if _NO_LENGTH.fullmatch(text):
        return None
    match = _LENGTH.fullmatch(text)
    if match is None:
        raise CellError(RowErrorCode.INVALID_WARRANTY_LENGTH)

    count = float(match["count"].replace(",", "."))
    if count == 0:
        return None
    unit = match["unit"] or default_unit
    if unit is None:
        raise CellError(RowErrorCode.AMBIGUOUS_WARRANTY_LENGTH)

    months = count * MONTHS_BY_UNIT.get(unit, 0)
    days = count * DAYS_BY_UNIT.get(unit, 0)
    if not months.is_integer() or not days.is_integer() or months > MAX_WARRANTY_MONTHS:
        raise CellError(RowErrorCode.INVALID_WARRANTY_LENGTH)
    return relativedelta(months=int(months), days=int(days))


def _detect_length_unit(label: str, texts: list[str]) -> str | None:
    if unit := _UNIT_IN_LABEL.search(label.casefold()):
        return unit[0]
    numbers = {text for text in texts if text.isdigit()}
    return None if numbers <= COMMON_YEAR_COUNTS else "month"
