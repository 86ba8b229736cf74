import re

from babel.numbers import list_currencies

from fixfolio.imports.errors import CellError
from fixfolio.imports.schemas import RowErrorCode

ALL_CURRENCIES = list_currencies()
# A symbol means the expected currency if that one uses it, and otherwise the first listed.
CURRENCIES_BY_SYMBOL = {
    "£": ["GBP"],
    "€": ["EUR"],
    "$": ["USD", "AUD", "CAD", "HKD", "MXN", "NZD", "SGD", "TWD"],
    "US$": ["USD"],
    "A$": ["AUD"],
    "¥": ["JPY", "CNY"],
    "₹": ["INR"],
}
THREE_DECIMAL_CURRENCIES = {"BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"}
OTHER_CURRENCIES = {"AED", "BRL", "CHF", "CZK", "DKK", "HUF", "KRW", "NOK", "PLN", "SEK", "ZAR"}
# Only these count beside an amount, where three letters can also be a remark such as "RRP".
COMMON_CURRENCIES = OTHER_CURRENCIES.union(THREE_DECIMAL_CURRENCIES, *CURRENCIES_BY_SYMBOL.values())

_SYMBOL = "|".join(map(re.escape, CURRENCIES_BY_SYMBOL))
_CODE = "|".join(COMMON_CURRENCIES)
_CURRENCY_AFFIX = re.compile(rf"^(?:{_SYMBOL}|{_CODE})|(?:{_SYMBOL}|{_CODE})$")
_CURRENCY_IN_LABEL = re.compile(rf"{_SYMBOL}|(?<![A-Z])(?:{_CODE})(?![A-Z])")


def parse_currency(text: str, expected_currency: str) -> str:
    """Return the ISO 4217 code of a symbol or a code."""
    if currencies := CURRENCIES_BY_SYMBOL.get(text):
        return expected_currency if expected_currency in currencies else currencies[0]
    if text.upper() in ALL_CURRENCIES:
        return text.upper()
    raise CellError(RowErrorCode.INVALID_CURRENCY)


def parse_label_currency(label: str, default_currency: str) -> str:
    """Return the currency in a column label such as `Price (EUR)`, or `default_currency`."""
    match = _CURRENCY_IN_LABEL.search(label.upper())
    return parse_currency(match[0], default_currency) if match else default_currency


def split_currency_affix(text: str) -> tuple[str | None, str]:
    """Split `£5` or `5 gbp` into the symbol or code, if any, and the amount."""
    text = text.upper()
    if affix := _CURRENCY_AFFIX.search(text):
        return affix[0], _CURRENCY_AFFIX.sub("", text, count=1).strip()
    return None, text
