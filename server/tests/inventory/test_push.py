import asyncio

import pytest

from tests.factories.inventory import (
    BASE_TIME,
    EARLIER_TIME,
    LATER_TIME,
    build_item,
    build_photo,
    build_repair,
    build_warranty,
    get_changes,
    pull_changes,
    push_changes,
)
from tests.factories.photos import post_photo, upload_photo


async def test_pushed_records_are_pulled_unchanged(owner):
    item = build_item(name="自転車 🚲")
    repair = build_repair(item)
    changes = {
        "items": [item],
        "warranties": [build_warranty(item, lengthMonths=24)],
        "repairs": [repair],
        "photos": [build_photo(item, kind="repair", repairId=repair["id"])],
    }

    await push_changes(owner.client, **changes)

    assert get_changes(await pull_changes(owner.client)) == changes


async def test_item_needs_only_the_required_fields(owner):
    required_fields = ("id", "name", "category", "currency", "fixPriority", "updatedAt")
    item = {name: value for name, value in build_item().items() if name in required_fields}

    await push_changes(owner.client, items=[item])

    assert (await pull_changes(owner.client))["items"] == [dict.fromkeys(build_item()) | item]


@pytest.mark.parametrize("purchase_date", ["0001-01-01", "9999-12-31"])
async def test_boundary_date_is_pulled_unchanged(owner, purchase_date):
    item = build_item(purchaseDate=purchase_date)

    await push_changes(owner.client, items=[item])

    assert (await pull_changes(owner.client))["items"] == [item]


async def test_calendar_date_does_not_depend_on_the_offset_of_updated_at(owner):
    item = build_item(purchaseDate="2024-03-01", updatedAt="2024-03-01T23:30:00-10:00")

    await push_changes(owner.client, items=[item])

    assert (await pull_changes(owner.client))["items"][0]["purchaseDate"] == "2024-03-01"


async def test_lifetime_warranty_keeps_its_null_end_date(owner, item):
    warranty = build_warranty(item, endDate=None)

    await push_changes(owner.client, warranties=[warranty])

    assert (await pull_changes(owner.client))["warranties"] == [warranty]


async def test_accepted_records_are_not_echoed(owner):
    item = build_item()

    result = await push_changes(owner.client, items=[item], photos=[build_photo(item)])

    assert get_changes(result) == {}


async def test_newer_edit_replaces_the_stored_record(owner, item):
    edit = {**item, "modelNumber": "X13", "store": None, "updatedAt": LATER_TIME}

    await push_changes(owner.client, items=[edit])

    assert (await pull_changes(owner.client))["items"] == [edit]


@pytest.mark.parametrize("updated_at", [EARLIER_TIME, BASE_TIME], ids=["older", "tie"])
async def test_edit_that_is_not_newer_is_answered_with_the_stored_record(owner, item, updated_at):
    edit = {**item, "name": "Stale", "updatedAt": updated_at}

    result = await push_changes(owner.client, items=[edit])

    assert get_changes(result) == {"items": [item]}


async def test_newest_of_concurrent_edits_wins(owner):
    newer = build_item(name="Newer", updatedAt=LATER_TIME)
    older = {**newer, "name": "Older", "updatedAt": EARLIER_TIME}

    await asyncio.gather(
        push_changes(owner.client, items=[newer]), push_changes(owner.client, items=[older])
    )

    assert (await pull_changes(owner.client))["items"] == [newer]


async def test_newest_of_two_versions_in_one_push_wins(owner):
    newer = build_item(name="Newer", updatedAt=LATER_TIME)
    older = {**newer, "name": "Older", "updatedAt": EARLIER_TIME}

    await push_changes(owner.client, items=[newer, older])

    assert (await pull_changes(owner.client))["items"] == [newer]


async def test_repeated_push_creates_no_revision(owner, item):
    cursor = (await pull_changes(owner.client))["cursor"]

    await push_changes(owner.client, items=[item])

    assert get_changes(await pull_changes(owner.client, cursor)) == {}


@pytest.mark.parametrize("updated_at", ["2999-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00"])
async def test_future_updated_at_is_clamped_to_server_time(owner, updated_at):
    item = build_item(updatedAt=updated_at)

    result = await push_changes(owner.client, items=[item])

    assert result["items"] == [{**item, "updatedAt": result["serverTime"]}]


async def test_same_id_in_another_account_is_a_separate_record(owner, other_owner, item):
    edit = {**item, "name": "Other", "updatedAt": LATER_TIME}

    await push_changes(other_owner.client, items=[edit])

    assert (await pull_changes(owner.client))["items"] == [item]


async def test_photo_record_has_remote_key_once_its_file_is_uploaded(owner, item):
    photo = build_photo(item)
    await push_changes(owner.client, photos=[photo])

    upload = (await post_photo(owner.client, photo["id"])).json()

    assert (await pull_changes(owner.client))["photos"][0]["remoteKey"] == upload["remoteKey"]


async def test_pushed_remote_key_is_cleared_when_the_server_lacks_the_file(owner, item):
    photo = build_photo(item, remoteKey="lost")

    result = await push_changes(owner.client, photos=[photo])

    assert result["photos"] == [{**photo, "remoteKey": None}]


async def test_photo_record_has_no_remote_key_for_another_accounts_file(owner, other_owner, item):
    photo = build_photo(item, id=await upload_photo(other_owner.client))

    await push_changes(owner.client, photos=[photo])

    assert (await pull_changes(owner.client))["photos"][0]["remoteKey"] is None
