import pytest

from tests.factories.businesses import create_business
from tests.factories.inventory import build_items, build_warranty, push_changes
from tests.factories.messaging import create_message, insert_threads
from tests.factories.photos import upload_photo


async def add_rows_to_every_list(db, owner, thread_id, row_count):
    items = build_items(row_count)
    await push_changes(owner.client, items=items, warranties=list(map(build_warranty, items)))
    for _ in range(row_count):
        business = await create_business(db, name="Canal Side Cycles", categories=["bike"])
        await insert_threads(db, owner.user, business.id, 1)
        await create_message(db, owner.user, thread_id, [await upload_photo(owner.client)])


@pytest.fixture
def count_queries(owner, executed_statements):
    async def count_route_queries(path):
        executed_statements.clear()
        (await owner.client.get(path)).raise_for_status()
        return len(executed_statements)

    return count_route_queries


@pytest.mark.parametrize(
    "path_template",
    [
        "/threads",
        "/threads/unread-count",
        "/threads/{thread_id}/messages",
        "/businesses?category=bike&lat=51.52&lng=-0.1",
        "/businesses/by-name?name=Cycles",
        "/sync?cursor=0",
        "/exports/inventory.csv",
        "/exports/account.zip",
    ],
)
async def test_query_count_does_not_grow_with_list(
    db, owner, thread_id, count_queries, path_template
):
    path = path_template.format(thread_id=thread_id)
    await add_rows_to_every_list(db, owner, thread_id, 1)
    expected_count = await count_queries(path)

    await add_rows_to_every_list(db, owner, thread_id, 3)

    assert await count_queries(path) == expected_count
