import pytest

from tests.factories.inventory import (
    EARLIER_TIME,
    LATER_TIME,
    build_deletion,
    build_item,
    build_photo,
    build_repair,
    build_warranty,
    get_changes,
    pull_changes,
    push_changes,
)
from tests.support.databases import dump_tables


@pytest.fixture
async def deleted_item(owner, item):
    await push_changes(owner.client, deletions=[build_deletion("item", item)])
    return item


async def test_deleted_item_is_pulled_as_a_deletion(owner, deleted_item):
    result = await pull_changes(owner.client)

    assert get_changes(result) == {"deletions": [build_deletion("item", deleted_item)]}


async def test_tombstone_keeps_no_content(db, deleted_item):
    assert deleted_item["name"] not in await dump_tables(db)


@pytest.mark.parametrize("updated_at", [EARLIER_TIME, LATER_TIME])
async def test_write_to_deleted_item_is_answered_with_the_deletion(owner, deleted_item, updated_at):
    result = await push_changes(owner.client, items=[{**deleted_item, "updatedAt": updated_at}])

    assert get_changes(result) == {"deletions": [build_deletion("item", deleted_item)]}


async def test_newer_write_does_not_restore_a_deleted_item(owner, deleted_item):
    await push_changes(owner.client, items=[{**deleted_item, "updatedAt": LATER_TIME}])

    assert (await pull_changes(owner.client))["items"] == []


async def test_new_descendants_of_deleted_item_are_answered_with_deletions(owner, deleted_item):
    repair = build_repair(deleted_item)
    photo = build_photo(deleted_item, repairId=repair["id"])

    result = await push_changes(owner.client, repairs=[repair], photos=[photo])

    assert result["deletions"] == [
        build_deletion("item", deleted_item),
        build_deletion("photo", photo),
        build_deletion("repair", repair),
    ]


async def test_item_deletion_cascades_to_warranties_repairs_and_photos(owner, item):
    warranty, repair, photo = build_warranty(item), build_repair(item), build_photo(item)
    await push_changes(owner.client, warranties=[warranty], repairs=[repair], photos=[photo])

    await push_changes(owner.client, deletions=[build_deletion("item", item)])

    assert get_changes(await pull_changes(owner.client)).keys() == {"deletions"}


async def test_item_deletion_is_answered_with_the_cascaded_deletions(owner, item):
    warranty, repair, photo = build_warranty(item), build_repair(item), build_photo(item)
    await push_changes(owner.client, warranties=[warranty], repairs=[repair], photos=[photo])

    result = await push_changes(owner.client, deletions=[build_deletion("item", item)])

    assert result["deletions"] == [
        build_deletion("photo", photo),
        build_deletion("repair", repair),
        build_deletion("warranty", warranty),
    ]


async def test_repair_deletion_cascades_only_to_its_own_photos(owner, item):
    repair = build_repair(item)
    item_photo, repair_photo = build_photo(item), build_photo(item, repairId=repair["id"])
    await push_changes(owner.client, repairs=[repair], photos=[item_photo, repair_photo])

    await push_changes(owner.client, deletions=[build_deletion("repair", repair)])

    assert (await pull_changes(owner.client))["photos"] == [item_photo]


async def test_deletion_that_arrives_before_the_record_is_final(owner):
    item = build_item()
    await push_changes(owner.client, deletions=[build_deletion("item", item)])

    await push_changes(owner.client, items=[item])

    assert (await pull_changes(owner.client))["items"] == []


async def test_deletion_wins_over_a_write_in_the_same_push(owner):
    item = build_item()

    await push_changes(owner.client, items=[item], deletions=[build_deletion("item", item)])

    assert (await pull_changes(owner.client))["items"] == []


async def test_repeated_deletion_is_not_pulled_again(owner, deleted_item):
    cursor = (await pull_changes(owner.client))["cursor"]

    await push_changes(owner.client, deletions=[build_deletion("item", deleted_item)])

    assert get_changes(await pull_changes(owner.client, cursor)) == {}


async def test_deletion_does_not_affect_another_account(owner, other_owner, item):
    await push_changes(other_owner.client, deletions=[build_deletion("item", item)])

    assert get_changes(await pull_changes(owner.client)) == {"items": [item]}
