from uuid import uuid4

import pytest

from tests.factories.imports import (
    build_item_rows,
    get_error_codes,
    preview_column,
    preview_file,
    preview_rows,
)
from tests.factories.tables import build_csv, build_xlsx


def dump_items(preview):
    return [item.model_dump(exclude={"id", "updated_at"}) for item in preview.items]


def test_workbook_gives_the_same_items_as_csv():
    rows = build_item_rows(3)

    assert dump_items(preview_file(build_xlsx(Items=rows))) == dump_items(
        preview_file(build_csv(rows))
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Mobile Phones", "phone"),
        ("LAPTOPS", "computer"),
        ("Bicycle", "bike"),
        ("\uff30\uff23", "computer"),
        ("Fashion & leather", "fashion_leather"),
        ("game_console", "game_console"),
        ("Headphones", "other"),
        ("", "other"),
    ],
)
def test_category_is_matched_by_keyword(text, expected):
    assert preview_column("Category", [text]).items[0].category == expected


def test_unreadable_value_is_reported_with_its_row_and_column():
    preview = preview_column("Cost", ["20", "abc"])

    assert [error.model_dump() for error in preview.row_errors] == [
        {"row": 3, "column": "Cost", "value": "abc", "code": "invalid_price"}
    ]


def test_row_with_an_error_is_omitted():
    preview = preview_rows({"Name": "Laptop", "Cost": "abc"}, {"Name": "Phone", "Cost": "20"})

    assert [item.name for item in preview.items] == ["Phone"]


@pytest.mark.parametrize(
    ("cells", "code"),
    [
        ({"Name": "", "Brand": "Ribble"}, "missing_name"),
        ({"Name": "x" * 81}, "text_too_long"),
        ({"Name": "Bike", "Notes": "x" * 2001}, "text_too_long"),
        ({"Name": "Bike", "Condition": "Good", "Notes": "x" * 2000}, "text_too_long"),
        ({"Name": "Bi\0ke"}, "invalid_value"),
        ({"Name": "Bike", "Fix priority": "urgent"}, "invalid_value"),
        ({"Name": "Phone", "Serial": "3.52099E+14"}, "rounded_number"),
    ],
)
def test_invalid_cell_is_reported(cells, code):
    assert get_error_codes(preview_rows(cells)) == [code]


def test_row_shifted_by_an_unquoted_comma_is_reported():
    assert get_error_codes(preview_file(b"Name,Price\nLaptop,1,299\n")) == ["extra_cells"]


def test_number_cell_with_more_digits_than_a_spreadsheet_keeps_is_reported():
    content = build_xlsx(Items=[["Name", "Serial"], ["Phone", 1234567890123456789]])

    assert get_error_codes(preview_file(content)) == ["rounded_number"]


@pytest.mark.parametrize("name", ["TOTAL:", "Subtotal", "Kitchen total", "Total value"])
def test_total_row_is_not_an_item(name):
    preview = preview_rows({"Name": "Total Gym", "Cost": "20"}, {"Name": name, "Cost": "20"})

    assert [item.name for item in preview.items] == ["Total Gym"]


@pytest.mark.parametrize(("label", "text"), [("Item", "1"), ("Item #", "A-17")])
def test_description_is_the_name_of_a_numbered_item(label, text):
    assert preview_rows({label: text, "Description": "Road bike"}).items[0].name == "Road bike"


def test_repeated_preview_has_the_same_import_key():
    [first] = preview_rows({"Name": "Bike"}).items
    [second] = preview_rows({"Name": "Bike"}).items

    assert second.import_key == first.import_key


def test_repeated_preview_has_a_new_id():
    [first] = preview_rows({"Name": "Bike"}).items
    [second] = preview_rows({"Name": "Bike"}).items

    assert second.id != first.id


def test_import_key_does_not_depend_on_row_number_or_price():
    before = preview_rows({"Name": "Bike", "Price": "90"})
    after = preview_rows({"Name": "Phone", "Price": "20"}, {"Name": "Bike", "Price": "900"})

    assert after.items[1].import_key == before.items[0].import_key


def test_identical_rows_have_different_import_keys():
    first, second = preview_rows({"Name": "Chair"}, {"Name": "Chair"}).items

    assert first.import_key != second.import_key


def test_copied_row_with_other_content_is_a_separate_item():
    row = {"Name": "Bike", "Fixfolio ID": uuid4()}

    preview = preview_rows(row, {**row, "Name": "Tandem"})

    assert [item.name for item in preview.items] == ["Bike", "Tandem"]
