import pytest

from fixfolio.imports import service
from tests.factories.imports import build_item_rows, post_import
from tests.factories.inventory import get_changes, pull_changes, push_changes
from tests.factories.tables import build_csv
from tests.support.responses import get_error

AMBIGUOUS_CSV = b"Name,Bought\nLaptop,01/02/2024\n"


async def test_previewed_records_sync_unchanged(owner):
    preview = (await post_import(owner.client, build_csv(build_item_rows(1)))).json()
    changes = {"items": preview["items"], "warranties": preview["warranties"]}

    await push_changes(owner.client, **changes)

    assert get_changes(await pull_changes(owner.client)) == changes


async def test_preview_stores_nothing(owner):
    await post_import(owner.client, build_csv(build_item_rows(1)))

    assert get_changes(await pull_changes(owner.client)) == {}


async def test_date_order_field_resolves_ambiguous_dates(owner):
    response = await post_import(owner.client, AMBIGUOUS_CSV, dateOrder="day_first")

    assert response.json()["items"][0]["purchaseDate"] == "2024-02-01"


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(AMBIGUOUS_CSV, (422, "ambiguous_date_order"), id="ambiguous-dates"),
        pytest.param(b"Brand,Price\nRibble,5\n", (422, "header_not_found"), id="no-name-column"),
        pytest.param(b"PK\x03\x04", (422, "unreadable_file"), id="corrupt-workbook"),
        pytest.param(b"Name\n" + b"Bike\n" * 20_001, (413, "too_many_rows"), id="too-many-rows"),
    ],
)
async def test_invalid_file_returns_its_error_code(owner, content, expected):
    assert get_error(await post_import(owner.client, content)) == expected


@pytest.mark.parametrize(("field", "value"), [("timeZone", "Mars/Olympus"), ("currency", "£")])
async def test_invalid_option_returns_422_that_names_the_field(owner, field, value):
    response = await post_import(owner.client, b"Name\nBike\n", **{field: value})

    assert (response.status_code, response.json()["detail"][0]["loc"]) == (422, ["body", field])


async def test_file_that_exceeds_the_parse_timeout_returns_413(owner, monkeypatch):
    monkeypatch.setattr(service, "PARSE_TIMEOUT_SECONDS", 0)

    response = await post_import(owner.client, b"Name\nBike\n")

    assert get_error(response) == (413, "payload_too_large")
