"""Parsers of cells that hold one of a fixed set of values."""

import re
import unicodedata

from fixfolio.core.schemas import Category
from fixfolio.imports.errors import CellError
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.inventory.schemas import FixPriority

TRUE_TEXTS = {"true", "yes", "y", "1"}
FALSE_TEXTS = {"false", "no", "n", "0"}

CATEGORY_KEYWORDS = {
    Category.PHONE: {"phone", "mobile", "cellphone", "smartphone", "iphone"},
    Category.COMPUTER: {"computer", "computing", "laptop", "desktop", "pc", "macbook", "tablet"},
    Category.BIKE: {"bike", "bicycle", "cycle", "cycling", "ebike"},
    Category.FASHION_LEATHER: {
        "fashion",
        "leather",
        "clothes",
        "clothing",
        "jacket",
        "coat",
        "footwear",
        "shoe",
        "boot",
        "bag",
        "handbag",
    },
    Category.GAME_CONSOLE: {"console", "gaming", "gamepad", "playstation", "xbox", "nintendo"},
}


def parse_boolean(text: str) -> bool:
    if text.casefold() in TRUE_TEXTS:
        return True
    if text.casefold() in FALSE_TEXTS:
        return False
    raise CellError(RowErrorCode.INVALID_VALUE)


def parse_category(text: str) -> Category:
    words = _split_words(text)
    singular_words = [word.removesuffix("s") for word in words]
    for category, keywords in CATEGORY_KEYWORDS.items():
        if keywords.intersection(words + singular_words):
            return category
    return Category.OTHER


def parse_fix_priority(text: str) -> FixPriority:
    try:
        return FixPriority("_".join(_split_words(text)))
    except ValueError as error:
        raise CellError(RowErrorCode.INVALID_VALUE) from error


def _split_words(text: str) -> list[str]:
    return re.findall("[a-z]+", unicodedata.normalize("NFKC", text).casefold())
