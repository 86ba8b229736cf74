"""Parsers of cells whose meaning does not depend on the rest of their column."""

import re
from contextlib import suppress

from pydantic import TypeAdapter, ValidationError

from fixfolio.core.schemas import MAX_SHORT_TEXT_LENGTH, Category
from fixfolio.imports.errors import CellError
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.inventory.schemas import FixPriority

TRUE_TEXTS = {"true", "yes", "y", "1"}
FALSE_TEXTS = {"false", "no", "n", "0"}

CATEGORY_KEYWORDS = {
    Category.PHONE: {"phone", "mobile", "cellphone", "smartphone", "iphone"},
    Category.COMPUTER: {"computer", "computing", "laptop", "desktop", "pc", "macbook", "tablet"},
    Category.BIKE: {"bike", "bicycle", "cycle", "cycling", "ebike"},
    Category.FASHION_LEATHER: {"fashion", "leather", "clothes", "clothing", "shoe", "boot", "bag"},
    Category.GAME_CONSOLE: {"console", "gaming", "gamepad", "playstation", "xbox", "nintendo"},
}

_SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?[eE]\+\d\d")
_STRING_LIST = TypeAdapter(list[str])


def parse_text(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise CellError(RowErrorCode.TEXT_TOO_LONG)
    if "\0" in text:
        raise CellError(RowErrorCode.INVALID_VALUE)
    return text


def parse_line(text: str, max_length: int = MAX_SHORT_TEXT_LENGTH) -> str:
    return parse_text(" ".join(text.splitlines()), max_length)


def parse_identifier(text: str) -> str:
    # A spreadsheet saves 352099001761481 as 3.52099E+14, and the other digits are lost.
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(RowErrorCode.ROUNDED_NUMBER)
    return parse_line(text)


def parse_serial_number(text: str) -> str | None:
    # Warracker writes a JSON array.
    if text.startswith("["):
        with suppress(ValidationError):
            text = ", ".join(_STRING_LIST.validate_json(text))
    return parse_identifier(text) or None


def parse_boolean(text: str) -> bool:
    if text.casefold() not in TRUE_TEXTS | FALSE_TEXTS:
        raise CellError(RowErrorCode.INVALID_VALUE)
    return text.casefold() in TRUE_TEXTS


def parse_category(text: str) -> Category:
    words = {form for word in _split_words(text) for form in (word, word.removesuffix("s"))}
    matches = (category for category, keywords in CATEGORY_KEYWORDS.items() if words & keywords)
    return next(matches, Category.OTHER)


def parse_fix_priority(text: str) -> FixPriority:
    try:
        return FixPriority("_".join(_split_words(text)))
    except ValueError as error:
        raise CellError(RowErrorCode.INVALID_VALUE) from error


def _split_words(text: str) -> list[str]:
    return re.findall("[a-z]+", text.casefold())
