import pytest

from fixfolio.businesses.categories import RepairCategory
from fixfolio.businesses.importing.category_tags import parse_categories
from fixfolio.core.schemas import Category


def test_directory_covers_every_category_except_other():
    assert [*RepairCategory, Category.OTHER] == list(Category)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"shop": "mobile_phone"}, ["phone"]),
        ({"shop": "computer"}, ["computer"]),
        ({"shop": "outdoor;bicycle"}, ["bike"]),
        ({"shop": "shoe_repair"}, ["fashion_leather"]),
        ({"shop": "video_games"}, ["game_console"]),
        ({"craft": "tailor"}, ["fashion_leather"]),
        ({"craft": "electronics_repair"}, ["phone", "computer"]),
        ({"craft": "electronics_repair", "electronics_repair": "phone"}, ["phone"]),
        ({"shop": "sports", "service:bicycle:repair": "yes"}, ["bike"]),
        ({"category": "fashion_leather"}, ["fashion_leather"]),
        ({"category": "Bike repairs"}, ["bike"]),
        ({"category": "Phone and games console repair shop"}, ["phone", "game_console"]),
        ({"category": "Fashion and leather"}, ["fashion_leather"]),
        ({"category": "Game consoles, Phones & Laptops"}, ["phone", "computer", "game_console"]),
    ],
)
def test_parse_categories_maps_tags(tags, expected):
    assert parse_categories(tags) == expected


@pytest.mark.parametrize(
    "tags",
    [
        {},
        {"shop": "shoes"},
        {"category": "other"},
        {"craft": "electronics_repair", "electronics_repair": "tv"},
    ],
)
def test_parse_categories_rejects_other_trades(tags):
    with pytest.raises(ValueError, match="category must be one of"):
        parse_categories(tags)


@pytest.mark.parametrize("key", ["repair", "service:bicycle:repair"])
def test_parse_categories_rejects_a_shop_that_does_no_repairs(key):
    with pytest.raises(ValueError, match="does no repairs"):
        parse_categories({"shop": "bicycle", key: "no"})
