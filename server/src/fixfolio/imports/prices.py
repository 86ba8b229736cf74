import re
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from fixfolio.core.tables import NumericCell, Table
from fixfolio.imports.columns import Column
from fixfolio.imports.conventions import (
    choose_reading,
    find_required_conventions,
    get_sole_convention,
)
from fixfolio.imports.errors import CellError
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.inventory.schemas import MONEY_PATTERN

# A symbol means the expected currency if that one uses it, and otherwise the first listed.
CURRENCIES_BY_SYMBOL = {
    "£": ("GBP",),
    "€": ("EUR",),
    "$": ("USD", "AUD", "CAD", "HKD", "MXN", "NZD", "SGD", "TWD"),
    "¥": ("JPY", "CNY"),
    "₹": ("INR",),
}
THREE_DIGIT_CURRENCIES = {"BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"}

_COMMON_CODES = "|".join(code for codes in CURRENCIES_BY_SYMBOL.values() for code in codes)
_COMMON_CURRENCY = re.compile(
    rf"[{''.join(CURRENCIES_BY_SYMBOL)}]|(?i:(?<![a-z])(?:{_COMMON_CODES})(?![a-z]))"
)
_ANY_CURRENCY = rf"(?:{_COMMON_CURRENCY.pattern}|[A-Z]{{3}})"
_CURRENCY_AFFIX = re.compile(rf"^{_ANY_CURRENCY}|{_ANY_CURRENCY}$")

_MONEY = re.compile(MONEY_PATTERN)
# By decimal separator. Group 1 is the integer part and group 2 the fraction.
_AMOUNT_PATTERNS = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}(?:,\d\d)*(?:[,\s'’]\d{3})+)(?:\.(\d+))?"),
    ",": re.compile(r"(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?"),
}


class Price(NamedTuple):
    amount: str | None
    currency: str


@dataclass(frozen=True)
class PriceParser:
    column: Column
    decimal_separators: set[str]
    default_currency: str

    def parse_price(self, text: str, row_currency: str | None) -> Price:
        currency = row_currency or self.default_currency
        if affix := _CURRENCY_AFFIX.search(text):
            currency = parse_currency(affix[0], currency)
        if row_currency and currency != row_currency:
            raise CellError(RowErrorCode.INVALID_CURRENCY)

        amount = self._parse_amount(text, currency)
        # Homebox writes 0 for a price that was never entered.
        is_unset = self.column is Column.HOMEBOX_PRICE and float(amount) == 0
        return Price(None if is_unset else amount, currency)

    def _parse_amount(self, text: str, currency: str) -> str:
        separator = get_sole_convention(self.decimal_separators)
        if not self.decimal_separators:
            separator = _get_default_separator(text, currency)
        readings = _get_amount_readings(text)
        if amount := choose_reading(readings, separator):
            return amount
        raise CellError(RowErrorCode.AMBIGUOUS_PRICE if readings else RowErrorCode.INVALID_PRICE)


def build_price_parser(table: Table[Column], default_currency: str) -> PriceParser:
    column = Column.HOMEBOX_PRICE if Column.HOMEBOX_PRICE in table.column_labels else Column.PRICE
    if label_currency := _COMMON_CURRENCY.search(table.column_labels.get(column, "")):
        default_currency = parse_currency(label_currency[0], default_currency)
    # A number cell says nothing about how the column's text cells were typed.
    texts = [text for text in table.get_values(column) if not isinstance(text, NumericCell)]
    separators = find_required_conventions(map(_get_amount_readings, texts))
    return PriceParser(column, separators, default_currency)


def parse_currency(text: str, expected_currency: str) -> str:
    if currencies := CURRENCIES_BY_SYMBOL.get(text):
        return expected_currency if expected_currency in currencies else currencies[0]
    if not re.fullmatch("[A-Za-z]{3}", text):
        raise CellError(RowErrorCode.INVALID_CURRENCY)
    return text.upper()


def _get_default_separator(text: str, currency: str) -> str | None:
    """Decide an amount with three digits after its separator, where its column does not."""
    if currency in THREE_DIGIT_CURRENCIES:
        return "," if "," in text else "."
    # As in the app's price field, 1,299 is above a thousand and 1.299 is ambiguous.
    return "." if "," in text else None


def _get_amount_readings(text: str) -> dict[str, str]:
    amount_text, separators = _CURRENCY_AFFIX.sub("", text, count=1).strip(), ".,"
    if isinstance(text, NumericCell):
        amount_text, separators = _round_computed_amount(amount_text), "."
    amounts = {
        separator: _format_amount(*match.groups())
        for separator in separators
        if amount_text and (match := _AMOUNT_PATTERNS[separator].fullmatch(amount_text))
    }
    return {key: amount for key, amount in amounts.items() if _MONEY.fullmatch(amount)}


def _round_computed_amount(amount_text: str) -> str:
    """A formula such as `=200/3` has more fraction digits than the spreadsheet shows."""
    return amount_text if _MONEY.fullmatch(amount_text) else f"{Decimal(amount_text):.2f}"


def _format_amount(integer_part: str, fraction: str | None) -> str:
    integer = re.sub(r"\D", "", integer_part).lstrip("0") or "0"
    return f"{integer}.{fraction.rstrip('0'):0<2}" if fraction else integer
