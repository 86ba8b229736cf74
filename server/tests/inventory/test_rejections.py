import pytest

from fixfolio.inventory import push
from tests.factories.inventory import (
    LATER_TIME,
    build_deletion,
    build_item,
    build_items,
    build_photo,
    build_repair,
    build_warranty,
    pull_changes,
    push_changes,
)


@pytest.fixture
async def full_account(owner, item, monkeypatch):
    monkeypatch.setattr(push, "MAX_ACCOUNT_RECORD_COUNT", 2)
    await push_changes(owner.client, warranties=[build_warranty(item)])
    return owner


def get_error_locations(response):
    return [error["loc"] for error in response.json()["detail"]]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("name", "x" * 81),
        ("name", "a\0b"),
        ("brand", "x" * 201),
        pytest.param("conditionNotes", "x" * 2001, id="conditionNotes-too-long"),
        ("category", "car"),
        ("currency", "gbp"),
        ("purchasePrice", "12,34"),
        ("purchasePrice", "-1"),
        ("purchasePrice", "1e3"),
        ("purchaseDate", "2023-02-29"),
        ("updatedAt", "2025-06-01T12:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
    ],
)
async def test_invalid_field_returns_422_that_names_the_record(owner, field, value):
    items = [build_item(), build_item(**{field: value})]

    response = await owner.client.put("/sync", json={"items": items})

    assert response.status_code == 422
    assert get_error_locations(response) == [["body", "items", 1, field]]


async def test_name_length_counts_code_points(owner):
    response = await owner.client.put("/sync", json={"items": [build_item(name="🚲" * 80)]})

    assert response.status_code == 200


@pytest.mark.parametrize(("end_date", "status_code"), [("2024-02-29", 422), ("2024-03-01", 200)])
async def test_warranty_cannot_end_before_its_start(owner, item, end_date, status_code):
    warranty = build_warranty(item, startDate="2024-03-01", endDate=end_date)

    response = await owner.client.put("/sync", json={"warranties": [warranty]})

    assert response.status_code == status_code


async def test_push_of_501_records_returns_422_that_names_the_limit(owner, item):
    changes = {"items": build_items(500), "deletions": [build_deletion("item", item)]}

    response = await owner.client.put("/sync", json=changes)

    assert response.status_code == 422
    assert "at most 500 records, got 501" in response.text


async def test_child_of_unknown_item_is_rejected(owner):
    warranty = build_warranty(build_item())

    result = await push_changes(owner.client, warranties=[warranty])

    assert result["rejections"] == [
        {"type": "warranty", "id": warranty["id"], "code": "parent_not_found"}
    ]


async def test_photo_of_unknown_repair_is_rejected(owner, item):
    photo = build_photo(item, repairId=build_repair(item)["id"])

    result = await push_changes(owner.client, photos=[photo])

    assert result["rejections"][0]["code"] == "parent_not_found"


async def test_child_of_another_accounts_item_is_rejected(other_owner, item):
    result = await push_changes(other_owner.client, repairs=[build_repair(item)])

    assert result["rejections"][0]["code"] == "parent_not_found"


async def test_rejected_record_does_not_block_the_others(owner, item):
    warranty = build_warranty(item)

    await push_changes(owner.client, warranties=[build_warranty(build_item()), warranty])

    assert (await pull_changes(owner.client))["warranties"] == [warranty]


async def test_full_account_rejects_a_new_record(full_account):
    result = await push_changes(full_account.client, items=[build_item()])

    assert result["rejections"][0]["code"] == "record_limit_exceeded"


async def test_full_account_accepts_an_edit(full_account, item):
    result = await push_changes(full_account.client, items=[{**item, "updatedAt": LATER_TIME}])

    assert result["rejections"] == []


async def test_deletion_frees_the_capacity_of_the_item_and_its_children(full_account, item):
    items = build_items(3)

    result = await push_changes(
        full_account.client, items=items, deletions=[build_deletion("item", item)]
    )

    assert result["rejections"] == [
        {"type": "item", "id": items[2]["id"], "code": "record_limit_exceeded"}
    ]
