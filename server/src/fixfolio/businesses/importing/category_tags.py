"""Maps OpenStreetMap tags and category names to repair categories."""

import re
from collections.abc import Mapping

from fixfolio.businesses.categories import RepairCategory
from fixfolio.core.tables.headers import normalize_label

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
SUBJECTS = {
    RepairCategory.PHONE: ["mobile", "smartphone", "tablet"],
    RepairCategory.COMPUTER: ["laptop", "pc"],
    RepairCategory.BIKE: ["cycle"],
    RepairCategory.FASHION_LEATHER: ["fashion", "clothes", "shoes", "bags"],
    RepairCategory.GAME_CONSOLE: ["console", "games_console"],
}
# Assumed for `craft=electronics_repair` when no tag says what it repairs.
DEFAULT_ELECTRONICS_CATEGORIES = [RepairCategory.PHONE, RepairCategory.COMPUTER]

_TRADE_KEYS = ("shop", "craft")
_SUBJECT_KEYS = ("category", "repair", "electronics_repair")
_REPAIR_SERVICE_KEY = re.compile(r"(?:service:)?(\w+):repair")
_SEPARATOR = re.compile(r"[;,|/&\n]|\sand\s", re.IGNORECASE)


def parse_categories(tags: Mapping[str, str]) -> list[RepairCategory]:
    """Return the categories that `tags` name, or raise ValueError if there is none."""
    trades = _split_terms([tags.get(key, "") for key in _TRADE_KEYS])
    subjects = _split_terms(
        [*(tags.get(key, "") for key in _SUBJECT_KEYS), *_list_repair_services(tags, "yes")]
    )
    categories = [
        category
        for category in RepairCategory
        if trades & _TRADE_TERMS[category] or subjects & _SUBJECT_TERMS[category]
    ]
    if not categories and not subjects and tags.get("craft") == "electronics_repair":
        categories = DEFAULT_ELECTRONICS_CATEGORIES
    if not categories:
        values = [tags[key] for key in (*_SUBJECT_KEYS, *_TRADE_KEYS) if key in tags]
        raise ValueError(f"category must be one of {', '.join(RepairCategory)}, got {values}")

    refused = _split_terms(_list_repair_services(tags, "no"))
    categories = [category for category in categories if not refused & _SUBJECT_TERMS[category]]
    if not categories or tags.get("repair") == "no":
        raise ValueError("tags say that the business does no repairs")
    return categories


def _list_repair_services(tags: Mapping[str, str], expected_value: str) -> list[str]:
    """Return the subjects of tags such as `computer:repair` and `service:bicycle:repair`."""
    return [
        match[1]
        for key, value in tags.items()
        if value == expected_value and (match := _REPAIR_SERVICE_KEY.fullmatch(key))
    ]


def _split_terms(values: list[str]) -> set[str]:
    """Return the listed terms without case, spacing, punctuation or a plural ending."""
    terms = (normalize_label(term) for value in values for term in _SEPARATOR.split(value))
    return {term.removesuffix("s") for term in terms if term}


_TRADE_TERMS = {category: _split_terms(TRADES[category]) for category in RepairCategory}
_SUBJECT_TERMS = {
    category: _split_terms([category, *TRADES[category], *SUBJECTS[category]])
    for category in RepairCategory
}
