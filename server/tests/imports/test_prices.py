import pytest

from tests.factories.imports import get_error_codes, preview_column, preview_file, preview_rows
from tests.factories.tables import build_xlsx


def read_prices(texts):
    return [item.purchase_price for item in preview_column("Price", texts).items]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("900", "900"),
        ("0", "0"),
        ("12.5", "12.50"),
        ("12,34", "12.34"),
        ("0.125", "0.125"),
        ("£1,299.50", "1299.50"),
        ("1.299,50 €", "1299.50"),
        ("1\u202f299,50", "1299.50"),
        ("CHF 1'299.50", "1299.50"),
        ("1,29,900", "129900"),
        ("6,000 JPY", "6000"),
        ("n/a", None),
    ],
)
def test_amount_is_read_as_typed(text, expected):
    assert read_prices([text]) == [expected]


@pytest.mark.parametrize(("other_text", "expected"), [("12,50", "1299"), ("12.50", "1.299")])
def test_decimal_separator_follows_another_value_of_the_column(other_text, expected):
    assert read_prices(["1.299", other_text])[0] == expected


@pytest.mark.parametrize("texts", [["1.299"], ["1,299", "12,50", "12.50"]])
def test_ambiguous_amount_is_reported(texts):
    assert get_error_codes(preview_column("Price", texts)) == ["ambiguous_price"]


def test_number_cell_is_never_ambiguous():
    preview = preview_file(build_xlsx(Items=[["Name", "Price"], ["Cable", 1.299]]))

    assert preview.items[0].purchase_price == "1.299"


def test_computed_number_cell_is_rounded_to_two_decimal_places():
    preview = preview_file(build_xlsx(Items=[["Name", "Price"], ["Cable", 200 / 3]]))

    assert preview.items[0].purchase_price == "66.67"


@pytest.mark.parametrize(
    "text", ["abc", "£", "-5", "NaN", "about 20", "1,2,3", "50p", "20 RRP", "9" * 13]
)
def test_unreadable_amount_is_reported(text):
    assert get_error_codes(preview_column("Price", [text])) == ["invalid_price"]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Price": "5"}, "GBP"),
        ({"Price": "€5"}, "EUR"),
        ({"Price": "$5"}, "USD"),
        ({"Price": "$5", "Currency": "aud"}, "AUD"),
        ({"Price": "A$ 5"}, "AUD"),
        ({"Price": "5", "Currency": "ISK"}, "ISK"),
        ({"Price in EUR": "5"}, "EUR"),
        ({"Price (EUR)": "5"}, "EUR"),
        ({"Price (inc VAT)": "5"}, "GBP"),
    ],
)
def test_currency_comes_from_the_file_before_the_default(cells, expected):
    assert preview_rows({"Name": "Cable", **cells}).items[0].currency == expected


@pytest.mark.parametrize(
    ("price", "currency"), [("€5", "GBP"), ("5", "pounds"), ("5", "yen"), ("5", "GPB")]
)
def test_conflicting_or_unknown_currency_is_reported(price, currency):
    preview = preview_rows({"Name": "Cable", "Price": price, "Currency": currency})

    assert get_error_codes(preview) == ["invalid_currency"]
