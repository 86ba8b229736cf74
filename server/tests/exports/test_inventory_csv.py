import codecs
import csv
import io

import pytest

from fixfolio.exports import records
from tests.factories.imports import preview_file
from tests.factories.inventory import build_item, build_warranty, push_changes

GENERATED_FIELDS = {"id", "itemId", "updatedAt", "importKey"}


async def export_csv(client, **changes):
    await push_changes(client, **changes)
    return (await client.get("/exports/inventory.csv")).raise_for_status().content


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def omit_generated_fields(api_records):
    return [
        {name: value for name, value in record.items() if name not in GENERATED_FIELDS}
        for record in api_records
    ]


async def test_file_starts_with_a_byte_order_mark(owner):
    assert (await export_csv(owner.client)).startswith(codecs.BOM_UTF8)


async def test_items_are_sorted_by_name_across_batches(owner, monkeypatch):
    monkeypatch.setattr(records, "BATCH_SIZE", 2)
    items = [build_item(name=name) for name in ("Tandem", "boots", "Laptop")]

    rows = parse_csv(await export_csv(owner.client, items=items))

    assert [row["Name"] for row in rows] == ["boots", "Laptop", "Tandem"]


async def test_other_accounts_items_are_omitted(owner, other_owner):
    await push_changes(other_owner.client, items=[build_item()])

    assert parse_csv(await export_csv(owner.client)) == []


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "007", "1E+5", "352099001761481"]
)
async def test_text_that_a_spreadsheet_would_convert_is_escaped(owner, text):
    [row] = parse_csv(await export_csv(owner.client, items=[build_item(serialNumber=text)]))

    assert row["Serial number"] == f"'{text}"


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "=1+1", "serialNumber": "007", "conditionNotes": '- 28" rim;\n- bell, 🔔'},
        {"name": "Total", "brand": "n/a", "category": "fashion_leather", "fixPriority": "fix_now"},
        {"purchasePrice": "12.345", "currency": "KWD", "modelNumber": "1E+5"},
        {"purchasePrice": "1.299", "serialNumber": '["A"]', "modelNumber": "1E+10"},
        {"purchasePrice": None, "purchaseDate": None, "currency": "EUR", "store": None},
    ],
)
async def test_item_imports_back_unchanged(owner, fields):
    items = [build_item(**fields)]

    preview = preview_file(await export_csv(owner.client, items=items)).model_dump(mode="json")

    assert omit_generated_fields(preview["items"]) == omit_generated_fields(items)


async def test_warranties_of_one_item_import_back_unchanged(owner):
    item = build_item()
    warranties = [
        build_warranty(item, lengthMonths=24),
        build_warranty(item, startDate="2024-04-01", provider="", reminder=False),
        build_warranty(item, startDate="2024-05-01", endDate=None),
    ]

    content = await export_csv(owner.client, items=[item], warranties=warranties)

    preview = preview_file(content).model_dump(mode="json")
    assert omit_generated_fields(preview["warranties"]) == omit_generated_fields(warranties)


async def test_item_with_several_warranties_imports_back_as_one_item(owner):
    item = build_item()
    warranties = [build_warranty(item), build_warranty(item)]

    preview = preview_file(await export_csv(owner.client, items=[item], warranties=warranties))

    [imported_item] = preview.items
    assert [warranty.item_id for warranty in preview.warranties] == [imported_item.id] * 2


async def test_item_id_becomes_the_import_key(owner):
    item = build_item()

    preview = preview_file(await export_csv(owner.client, items=[item]))

    assert preview.items[0].import_key == item["id"]
