from uuid import uuid4

import pytest

from fixfolio.messaging.queries import THREAD_PAGE_SIZE
from tests.factories.messaging import create_message, create_thread, insert_threads, mark_read


async def get_thread_ids(account, **params):
    response = await account.client.get("/threads", params=params)
    return [thread["id"] for thread in response.json()["threads"]]


async def test_inbox_shows_last_message_and_unread_count(db, owner, staff, thread_id):
    await create_message(db, owner.user, thread_id, body="Is Saturday possible?")

    [thread] = (await staff.client.get("/threads")).json()["threads"]

    assert thread["lastMessage"]["body"] == "Is Saturday possible?"
    assert (thread["unreadBusiness"], thread["unreadOwner"]) == (2, 0)


async def test_thread_with_latest_message_is_listed_first(db, owner, staff, business, thread_id):
    newer_id = await create_thread(db, owner.user, business.id)

    await create_message(db, staff.user, thread_id)

    assert await get_thread_ids(owner) == [str(thread_id), str(newer_id)]


async def test_unread_filter_omits_read_threads(db, owner, staff, business, thread_id):
    unread_id = await create_thread(db, owner.user, business.id)

    await mark_read(db, staff.user, thread_id, 1)

    assert await get_thread_ids(staff, unreadOnly=True) == [str(unread_id)]


@pytest.mark.usefixtures("thread_id")
async def test_item_filter_omits_threads_about_other_items(db, owner, business):
    item_id = str(uuid4())

    expected_id = await create_thread(db, owner.user, business.id, itemId=item_id)

    assert await get_thread_ids(owner, itemId=item_id) == [str(expected_id)]


@pytest.mark.usefixtures("thread_id")
async def test_business_filter_omits_threads_with_other_businesses(db, owner, other_staff):
    business_id = other_staff.user.business_id

    expected_id = await create_thread(db, owner.user, business_id)

    assert await get_thread_ids(owner, businessId=str(business_id)) == [str(expected_id)]


async def test_pages_list_each_thread_once_when_timestamps_are_equal(db, owner, staff, business):
    thread_ids = await insert_threads(db, owner.user, business.id, THREAD_PAGE_SIZE + 1)

    first_page = (await staff.client.get("/threads")).json()
    cursor = first_page["nextCursor"]
    second_page = (await staff.client.get("/threads", params={"cursor": cursor})).json()

    listed_ids = [thread["id"] for thread in first_page["threads"] + second_page["threads"]]
    assert sorted(listed_ids) == sorted(map(str, thread_ids))
    assert second_page["nextCursor"] is None


async def test_malformed_cursor_returns_422(owner):
    response = await owner.client.get("/threads", params={"cursor": "not a cursor"})

    assert response.status_code == 422


async def test_unread_count_sums_messages_of_all_threads(db, owner, staff, business, thread_id):
    await create_message(db, owner.user, thread_id)
    await create_thread(db, owner.user, business.id)

    response = await staff.client.get("/threads/unread-count")

    assert response.json() == {"unreadCount": 3}


@pytest.mark.usefixtures("thread_id")
async def test_unread_count_omits_own_messages(owner):
    response = await owner.client.get("/threads/unread-count")

    assert response.json() == {"unreadCount": 0}


async def test_has_business_reply_stays_true_after_owner_answers(db, owner, staff, thread_id):
    await create_message(db, staff.user, thread_id)
    await create_message(db, owner.user, thread_id)

    response = await owner.client.get(f"/threads/{thread_id}")

    assert response.json()["hasBusinessReply"] is True
