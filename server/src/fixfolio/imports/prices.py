import re
from dataclasses import dataclass
from typing import NamedTuple

from fixfolio.core.tables import NumericCell, Table
from fixfolio.imports.columns import Column
from fixfolio.imports.conventions import (
    detect_conventions,
    find_single_convention,
    select_candidate,
)
from fixfolio.imports.currencies import (
    THREE_DECIMAL_CURRENCIES,
    parse_currency,
    parse_label_currency,
    split_currency_affix,
)
from fixfolio.imports.errors import CellError
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.inventory.schemas import MONEY_PATTERN

_MONEY = re.compile(MONEY_PATTERN)
# A formula such as `=200/3` has more decimal places than the spreadsheet shows.
_COMPUTED_AMOUNT = re.compile(r"\d+\.\d{5,}")
# The integer part is plain or grouped: 1299, 1,299, 1 299, 1'299 or India's 1,29,900.
_AMOUNT_PATTERNS_BY_SEPARATOR = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}(?:,\d\d)*(?:[,\s'’]\d{3})+)(?:\.(\d+))?"),
    ",": re.compile(r"(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?"),
}

AmountCandidates = dict[str, str]


class Price(NamedTuple):
    amount: str | None
    currency: str


@dataclass(frozen=True)
class PriceParser:
    """Parses the values of the price column."""

    candidates_by_text: dict[str, AmountCandidates]
    detected_separators: set[str]
    default_currency: str

    def parse_price(self, text: str, row_currency: str | None) -> Price:
        currency = row_currency or self.default_currency
        affix, amount_text = split_currency_affix(text)
        if affix:
            currency = parse_currency(affix, currency)
        if row_currency and currency != row_currency:
            raise CellError(RowErrorCode.INVALID_CURRENCY)

        if isinstance(text, NumericCell):
            return Price(_parse_numeric_amount(amount_text), currency)
        candidates = self.candidates_by_text[text]
        if amount := select_candidate(candidates, self._find_separator(text, currency)):
            return Price(amount, currency)
        raise CellError(RowErrorCode.AMBIGUOUS_PRICE if candidates else RowErrorCode.INVALID_PRICE)

    def _find_separator(self, text: str, currency: str) -> str | None:
        """Return the decimal separator for an amount such as `1,299` or `1.299`."""
        if self.detected_separators:
            return find_single_convention(self.detected_separators)
        if currency in THREE_DECIMAL_CURRENCIES:
            return "," if "," in text else "."
        # As in the app's price field, 1,299 is above a thousand and 1.299 is ambiguous.
        return "." if "," in text else None


def build_price_parser(table: Table[Column], default_currency: str) -> PriceParser:
    cells = [row.cells.get(Column.PRICE, "") for row in table.rows]
    # A number cell says nothing about how the column's text cells were typed.
    texts = {cell for cell in cells if not isinstance(cell, NumericCell)}
    candidates = {text: _parse_amount_candidates(text) for text in texts}
    label = table.column_labels.get(Column.PRICE, "")
    return PriceParser(
        candidates_by_text=candidates,
        detected_separators=detect_conventions(candidates.values()),
        default_currency=parse_label_currency(label, default_currency),
    )


def _parse_amount_candidates(text: str) -> AmountCandidates:
    _, amount_text = split_currency_affix(text)
    return {
        separator: amount
        for separator in _AMOUNT_PATTERNS_BY_SEPARATOR
        if (amount := _parse_amount(amount_text, separator))
    }


def _parse_numeric_amount(text: str) -> str:
    if _COMPUTED_AMOUNT.fullmatch(text):
        text = f"{float(text):.2f}"
    if amount := _parse_amount(text, "."):
        return amount
    raise CellError(RowErrorCode.INVALID_PRICE)


def _parse_amount(text: str, decimal_separator: str) -> str | None:
    """Return `text` as a decimal string with no decimal places, or at least two."""
    match = _AMOUNT_PATTERNS_BY_SEPARATOR[decimal_separator].fullmatch(text)
    if not text or match is None:
        return None
    integer_part, fraction = match.groups()
    amount = re.sub(r"\D", "", integer_part).lstrip("0") or "0"
    if fraction:
        amount += "." + fraction.rstrip("0").ljust(2, "0")
    return amount if _MONEY.fullmatch(amount) else None
