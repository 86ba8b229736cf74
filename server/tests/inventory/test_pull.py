import asyncio

import pytest
from sqlalchemy import text

from fixfolio.inventory import pull
from fixfolio.inventory.push import apply_changes
from fixfolio.inventory.schemas import PushRequest
from tests.factories.inventory import (
    LATER_TIME,
    build_deletion,
    build_item,
    build_items,
    build_photo,
    build_repair,
    build_warranty,
    get_changes,
    pull_changes,
    push_changes,
)
from tests.support.commands import run_command
from tests.support.locks import run_before_commit, wait_for_blocked_backend


@pytest.fixture
def page_size_of_two(monkeypatch):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", 2)


@pytest.fixture
def count_sync_statements(create_account, executed_statements):
    async def count(item_count):
        client = (await create_account()).client
        items = build_items(item_count)
        executed_statements.clear()
        await push_changes(
            client,
            items=items,
            warranties=list(map(build_warranty, items)),
            repairs=list(map(build_repair, items)),
            photos=list(map(build_photo, items)),
        )
        await pull_changes(client)
        await push_changes(client, deletions=[build_deletion("item", item) for item in items])
        return len(executed_statements)

    return count


async def test_pull_omits_other_accounts_records(other_owner, item):
    result = await pull_changes(other_owner.client)

    assert (get_changes(result), result["cursor"], result["hasMore"]) == ({}, 0, False)


async def test_pull_returns_only_changes_after_the_cursor(owner, item):
    await push_changes(owner.client, items=[build_item()])
    cursor = (await pull_changes(owner.client))["cursor"]
    edit = {**item, "name": "Gravel bike", "updatedAt": LATER_TIME}
    await push_changes(owner.client, items=[edit])

    result = await pull_changes(owner.client, cursor)

    assert get_changes(result) == {"items": [edit]}


@pytest.mark.usefixtures("page_size_of_two")
async def test_page_size_counts_every_record_type(owner, item):
    warranty, repair = build_warranty(item), build_repair(item)
    await push_changes(owner.client, warranties=[warranty], repairs=[repair])

    first_page = await pull_changes(owner.client)
    second_page = await pull_changes(owner.client, first_page["cursor"])

    assert get_changes(first_page) == {"items": [item], "warranties": [warranty]}
    assert get_changes(second_page) == {"repairs": [repair]}


@pytest.mark.usefixtures("page_size_of_two")
@pytest.mark.parametrize(("item_count", "has_more"), [(2, False), (3, True)])
async def test_has_more_is_true_only_when_a_record_remains(owner, item_count, has_more):
    await push_changes(owner.client, items=build_items(item_count))

    assert (await pull_changes(owner.client))["hasMore"] is has_more


async def test_cursor_above_the_latest_revision_is_lowered(owner, item):
    assert (await pull_changes(owner.client, 10**30))["cursor"] == 1


async def test_cursor_does_not_skip_a_slow_transaction(owner, item, db):
    slow_item, fast_item = build_items(2)
    await apply_changes(db, owner.id, PushRequest(items=[slow_item]))
    fast_push = asyncio.create_task(push_changes(owner.client, items=[fast_item]))
    await wait_for_blocked_backend(db)
    cursor = (await pull_changes(owner.client))["cursor"]

    await db.commit()
    await fast_push

    result = await pull_changes(owner.client, cursor)
    assert {record["id"] for record in result["items"]} == {slow_item["id"], fast_item["id"]}


async def test_has_more_is_true_when_an_edit_commits_during_the_pull(owner, item, db):
    await apply_changes(db, owner.id, PushRequest(items=[{**item, "updatedAt": LATER_TIME}]))
    # Blocks the pull between its reads of the latest revision and of the items.
    await db.execute(text("LOCK TABLE items IN ACCESS EXCLUSIVE MODE"))

    result = await run_before_commit(db, pull_changes(owner.client))

    assert (get_changes(result), result["hasMore"]) == ({}, True)


async def test_push_reports_the_cursor_before_it(owner, item):
    cursor = (await pull_changes(owner.client))["cursor"]

    result = await push_changes(owner.client, items=[build_item()])

    assert result["previousCursor"] == cursor


async def test_push_reports_the_cursor_after_it(owner, item):
    result = await push_changes(
        owner.client, items=[build_item()], deletions=[build_deletion("item", item)]
    )

    assert result["cursor"] == (await pull_changes(owner.client))["cursor"]


async def test_statement_count_does_not_grow_with_the_record_count(count_sync_statements):
    assert await count_sync_statements(50) == await count_sync_statements(2)


async def test_push_and_pull_report_the_same_epoch(owner):
    epoch = (await pull_changes(owner.client))["epoch"]

    assert (await push_changes(owner.client))["epoch"] == epoch


async def test_reset_sync_epoch_changes_the_epoch(owner):
    epoch = (await pull_changes(owner.client))["epoch"]

    await run_command("reset-sync-epoch")

    assert (await pull_changes(owner.client))["epoch"] != epoch
