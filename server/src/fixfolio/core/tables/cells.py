"""Conversion between spreadsheet cells and text."""

import re
from datetime import datetime
from decimal import Decimal

# A spreadsheet evaluates these as a formula, or alters them into a number or a date.
_UNSAFE_TEXT = re.compile(r"['`\s]*(?:[=+\-@]|(?:0\d+|\d{12,}|\d+(?:[-/eE]\d+)+)$)")
_ESCAPE_PREFIXES = ("'", "`")
_STRING_FORMULA = re.compile(r'="([^"]*)"')


class NumericCell(str):
    """The text of an XLSX number cell: no grouping, and a point as the decimal separator."""

    __slots__ = ()


def escape_text(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet would not keep it as text."""
    return f"'{text}" if _UNSAFE_TEXT.match(text) else text


def read_cell(value: object) -> str:
    """Return `value` as trimmed, unescaped text. A date cell becomes `YYYY-MM-DD`."""
    match value:
        case str():
            return _unescape_text(value.strip())
        case None:
            return ""
        case datetime():
            return value.date().isoformat()
        case float():
            # Spreadsheets show 15 significant digits; the rest is binary rounding error.
            return NumericCell(f"{Decimal(f'{value:.15g}'):f}")
        case _:
            return str(value)


def _unescape_text(text: str) -> str:
    if text.startswith(_ESCAPE_PREFIXES) and _UNSAFE_TEXT.match(text):
        return text[1:]
    if string_formula := _STRING_FORMULA.fullmatch(text):
        return string_formula[1]
    return text
