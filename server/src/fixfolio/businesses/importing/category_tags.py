"""Maps OpenStreetMap tags and category names to repair categories."""

import re
from collections.abc import Iterable, Mapping

from fixfolio.businesses.categories import RepairCategory
from fixfolio.core.tables import normalize_label

# Values of the `shop` and `craft` tags.
TRADES = {
    RepairCategory.PHONE: ["mobile_phone", "mobile_phone_repair", "phone_repair"],
    RepairCategory.COMPUTER: ["computer", "computer_repair"],
    RepairCategory.BIKE: ["bicycle", "bicycle_repair"],
    RepairCategory.FASHION_LEATHER: [
        "shoe_repair",
        "shoemaker",
        "cobbler",
        "tailor",
        "dressmaker",
        "leather",
    ],
    RepairCategory.GAME_CONSOLE: ["video_games"],
}
# What is repaired, as a category column or a repair tag names it. Unlike a trade, such a word
# does not count in the `shop` tag: `shop=shoes` only sells shoes.
ITEM_TYPES = {
    RepairCategory.PHONE: ["phone", "mobile", "smartphone", "iphone", "tablet"],
    RepairCategory.COMPUTER: ["computer", "laptop", "pc", "mac"],
    RepairCategory.BIKE: ["bike", "cycle", "e-bike"],
    RepairCategory.FASHION_LEATHER: [
        "fashion_leather",
        "fashion",
        "clothes",
        "clothing",
        "alterations",
        "shoes",
        "bags",
    ],
    RepairCategory.GAME_CONSOLE: [
        "game_console",
        "games_console",
        "console",
        "xbox",
        "playstation",
    ],
}
# Assumed for `craft=electronics_repair` when no tag says what it repairs.
DEFAULT_ELECTRONICS_CATEGORIES = (RepairCategory.PHONE, RepairCategory.COMPUTER)

TRADE_KEYS = ("shop", "craft")
ITEM_TYPE_KEYS = ("category", "repair", "electronics_repair")

_REPAIR_SERVICE_KEY = re.compile(r"(?:service:)?(\w+):repair")
_SEPARATOR = re.compile(r"[;,|/&+\n]|\sand\s", re.IGNORECASE)
_SERVICE_SUFFIX = re.compile(r"(?:[ _](?:repair|repairer|shop)s?)+$", re.IGNORECASE)


def _normalize_term(term: str) -> str:
    """Drop case, spacing, punctuation and a plural ending."""
    return normalize_label(term).removesuffix("s")


def _index_by_term(terms: Mapping[RepairCategory, list[str]]) -> dict[str, RepairCategory]:
    return {_normalize_term(term): category for category in terms for term in terms[category]}


_CATEGORIES_BY_TRADE = _index_by_term(TRADES)
_CATEGORIES_BY_ITEM_TYPE = _index_by_term(ITEM_TYPES) | _CATEGORIES_BY_TRADE


def parse_categories(tags: Mapping[str, str]) -> list[RepairCategory]:
    """Return the categories that `tags` name, or raise ValueError if there is none."""
    trades = _list_tag_terms(tags, TRADE_KEYS)
    item_types = _list_tag_terms(tags, ITEM_TYPE_KEYS) + _list_repair_services(tags, "yes")
    categories = _match_trades(trades) | _match_item_types(item_types)
    if not categories and not item_types and "electronics_repair" in trades:
        categories = set(DEFAULT_ELECTRONICS_CATEGORIES)
    if not categories:
        raise ValueError(
            f"category must be one of {', '.join(RepairCategory)}, got {item_types + trades}"
        )

    categories -= _match_item_types(_list_repair_services(tags, "no"))
    if not categories or tags.get("repair") == "no":
        raise ValueError("tags say that the business does no repairs")
    return [category for category in RepairCategory if category in categories]


def list_unknown_categories(text: str) -> list[str]:
    return [term for term in _split_terms(text) if not _match_item_types([term])]


def _match_trades(trades: list[str]) -> set[RepairCategory]:
    terms = [_normalize_term(trade) for trade in trades]
    return {_CATEGORIES_BY_TRADE[term] for term in terms if term in _CATEGORIES_BY_TRADE}


def _match_item_types(item_types: list[str]) -> set[RepairCategory]:
    terms = [_normalize_term(_SERVICE_SUFFIX.sub("", item_type)) for item_type in item_types]
    return {_CATEGORIES_BY_ITEM_TYPE[term] for term in terms if term in _CATEGORIES_BY_ITEM_TYPE}


def _list_repair_services(tags: Mapping[str, str], expected_value: str) -> list[str]:
    """Return the item types of tags such as `computer:repair` and `service:bicycle:repair`."""
    return [
        match[1]
        for key, value in tags.items()
        if value == expected_value and (match := _REPAIR_SERVICE_KEY.fullmatch(key))
    ]


def _list_tag_terms(tags: Mapping[str, str], keys: Iterable[str]) -> list[str]:
    return [term for key in keys for term in _split_terms(tags.get(key, ""))]


def _split_terms(text: str) -> list[str]:
    return [term.strip() for term in _SEPARATOR.split(text) if term.strip()]
