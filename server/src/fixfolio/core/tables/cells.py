"""Conversion between spreadsheet cells and text."""

import re
from datetime import datetime

ESCAPE_PREFIXES = ("'", "`")
NULL_TEXTS = {"-", "–", "—", "?", "n/a", "na", "none", "null", "tbc", "unknown"}

_FORMULA = r"[=+\-@].*"
_ZERO_PADDED_NUMBER = r"0\d+"
_LONG_NUMBER = r"\d{12,}"
_DATE_OR_EXPONENT = r"\d+(?:(?:[-/]|[eE]\+?)\d+)+"
# Text that a spreadsheet evaluates or converts. Escape prefixes may precede it, so that text which
# already starts with one is escaped again and reads back unchanged.
_UNSAFE_TEXT = re.compile(
    rf"['`\s]*(?:{_FORMULA}|{_ZERO_PADDED_NUMBER}|{_LONG_NUMBER}|{_DATE_OR_EXPONENT})", re.DOTALL
)
_STRING_FORMULA = re.compile(r'="([^"]*)"')
# A number format names its currency in a tag such as [$CHF-807], or else as literal text.
_CURRENCY_TAG = re.compile(r"\[\$([^\]-]*)")
_CURRENCY_LITERAL = re.compile(r'([£€$¥₹₩₽₺]|kr|zł|Kč|Ft|[A-Z]{3}(?= ?"))')


class NumericCell(str):
    """The text of a number that a program wrote: a point in it is always the decimal separator."""

    __slots__ = ()


def escape_text(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet would not keep it as text."""
    return f"'{text}" if _UNSAFE_TEXT.fullmatch(text) else text


def is_null_text(text: str) -> bool:
    return text.casefold() in NULL_TEXTS


def format_number(number: float, number_format: str) -> NumericCell:
    """Keep what `number_format` adds to the meaning: a currency, or leading zeros."""
    # A spreadsheet keeps 15 significant digits. A longer number becomes scientific notation here.
    digits = f"{number:.15G}"
    if currency := _CURRENCY_TAG.search(number_format) or _CURRENCY_LITERAL.search(number_format):
        return NumericCell(currency[1] + digits)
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
    if text.startswith(ESCAPE_PREFIXES) and _UNSAFE_TEXT.fullmatch(text):
        return text[1:]
    if string_formula := _STRING_FORMULA.fullmatch(text):
        return string_formula[1].strip()
    return text
