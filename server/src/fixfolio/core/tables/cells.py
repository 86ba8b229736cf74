"""Conversion between spreadsheet cells and text."""

import re
from datetime import datetime
from decimal import Decimal

# A spreadsheet evaluates these as a formula, or alters them into a number or a date.
_UNSAFE_TEXT = re.compile(r"['`\s]*(?:[=+\-@]|(?:0\d+|\d{12,}|\d+(?:[-/eE]\d+)+)$)")
_ESCAPE_PREFIXES = ("'", "`")
# In a number format, "[$" opens a locale tag and is not a dollar sign.
_CURRENCY_SYMBOL = re.compile(r"[£€¥₹]|(?<!\[)\$")
_STRING_FORMULA = re.compile(r'="([^"]*)"')


class NumericCell(str):
    """The text of an XLSX number cell: a point in it is always the decimal separator."""

    __slots__ = ()


def escape_text(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet would not keep it as text."""
    return f"'{text}" if _UNSAFE_TEXT.match(text) else text


def format_number(number: float, number_format: str) -> NumericCell:
    """Keep what `number_format` adds to the meaning: a currency symbol, or leading zeros."""
    # Spreadsheets show 15 significant digits; the rest is binary rounding error.
    digits = str(number) if isinstance(number, int) else format(Decimal(f"{number:.15g}"), "f")
    if currency_symbol := _CURRENCY_SYMBOL.search(number_format):
        return NumericCell(currency_symbol[0] + digits)
    is_zero_padded = set(number_format) == {"0"}
    return NumericCell(digits.zfill(len(number_format)) if is_zero_padded else digits)


def read_cell(value: object) -> str:
    """Return `value` as trimmed, unescaped text. A date cell becomes `YYYY-MM-DD`."""
    match value:
        case NumericCell():
            return value
        case str():
            return _unescape_text(value.strip())
        case None:
            return ""
        case datetime():
            return value.date().isoformat()
        case _:
            return str(value)


def _unescape_text(text: str) -> str:
    if text.startswith(_ESCAPE_PREFIXES) and _UNSAFE_TEXT.match(text):
        return text[1:]
    if string_formula := _STRING_FORMULA.fullmatch(text):
        return string_formula[1].strip()
    return text
