import pytest

from tests.factories.imports import get_error_codes, preview_rows

ITEM_CELLS = {"Name": "Bike", "Brand": "Ribble", "Purchase date": "2024-02-29"}


def read_warranty(cells):
    [warranty] = preview_rows(ITEM_CELLS | cells).warranties
    return warranty.model_dump(mode="json")


@pytest.mark.parametrize(
    ("cells", "end_date", "length_months"),
    [
        ({"Warranty": "12"}, "2025-02-28", 12),
        ({"Warranty": "2 Years"}, "2026-02-28", 24),
        ({"Warranty": "1.5 yrs"}, "2025-08-29", 18),
        ({"Warranty": "90 days"}, "2024-05-29", None),
        ({"Warranty": "1 year guarantee"}, "2025-02-28", 12),
        ({"Warranty": "Lifetime"}, None, None),
        ({"Warranty expires": "Lifetime warranty"}, None, None),
        ({"Warranty": "30/06/2026"}, "2026-06-30", None),
        ({"Warranty period (years)": "4"}, "2028-02-29", 48),
        ({"Warranty expires": "2024-02-29"}, "2024-02-29", None),
        ({"Warranty": "12", "Warranty expires": "2026-06-30"}, "2026-06-30", None),
        ({"Warranty": "2", "Warranty expires": "2026-06-30"}, "2026-06-30", None),
        ({"Warranty": "Yes", "Expires": "2026-06-30"}, "2026-06-30", None),
    ],
)
def test_warranty_period_is_read(cells, end_date, length_months):
    warranty = read_warranty(cells)

    assert (warranty["endDate"], warranty["lengthMonths"]) == (end_date, length_months)


def test_unit_of_a_small_number_follows_another_value_of_the_column():
    preview = preview_rows(ITEM_CELLS | {"Warranty": "3"}, ITEM_CELLS | {"Warranty": "24"})

    assert [warranty.length_months for warranty in preview.warranties] == [3, 24]


def test_start_defaults_to_the_purchase_date():
    assert read_warranty({"Warranty": "12"})["startDate"] == "2024-02-29"


def test_provider_defaults_to_the_brand():
    assert read_warranty({"Warranty": "12"})["provider"] == "Ribble"


def test_expired_warranty_without_a_start_starts_on_its_end_date():
    warranty = read_warranty({"Purchase date": "", "Warranty expires": "2020-05-01"})

    assert warranty["startDate"] == "2020-05-01"


@pytest.mark.parametrize("text", ["", "0", "no", "None", "No warranty", "Expired"])
def test_row_without_a_warranty_gives_only_an_item(text):
    preview = preview_rows(ITEM_CELLS | {"Warranty": text})

    assert (len(preview.items), preview.warranties) == (1, [])


@pytest.mark.parametrize(
    ("cells", "code"),
    [
        ({"Warranty": "a while"}, "invalid_warranty_length"),
        ({"Warranty": "2"}, "ambiguous_warranty_length"),
        ({"Warranty": "2026"}, "invalid_warranty_length"),
        ({"Warranty": "12", "Purchase date": "9999-12-31"}, "invalid_warranty_length"),
        ({"Warranty": "12", "Purchase date": ""}, "missing_warranty_start"),
        ({"Warranty expires": "2024-02-28"}, "warranty_ends_before_start"),
        ({"Lifetime warranty": "perhaps"}, "invalid_value"),
    ],
)
def test_invalid_warranty_is_reported(cells, code):
    assert get_error_codes(preview_rows(ITEM_CELLS | cells)) == [code]
