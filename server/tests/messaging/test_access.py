"""tests/guards/test_access.py also checks each HTTP route against other accounts and roles."""

import pytest

from tests.factories.messaging import create_message, create_thread
from tests.support.responses import get_error
from tests.support.threads import get_thread


@pytest.fixture(params=["other_owner", "other_staff"])
def third_account(request, other_owner, other_staff):
    return {"other_owner": other_owner, "other_staff": other_staff}[request.param]


async def test_third_account_receives_thread_not_found(third_account, thread_id):
    response = await third_account.client.get(f"/threads/{thread_id}")

    assert get_error(response) == (404, "thread_not_found")


@pytest.mark.usefixtures("thread_id")
async def test_third_account_lists_no_threads(third_account):
    response = await third_account.client.get("/threads")

    assert response.json() == {"threads": [], "nextCursor": None}


async def test_third_account_cannot_send_message(connect_socket, third_account, thread_id):
    socket = await connect_socket(third_account.token)

    reply = await socket.send_message(thread_id)

    assert reply["code"] == "thread_not_found"


async def test_third_account_cannot_mark_thread_read(
    connect_socket, third_account, staff, thread_id
):
    expected_thread = await get_thread(staff, thread_id)
    socket = await connect_socket(third_account.token)

    await socket.mark_read(thread_id, 1)

    assert await get_thread(staff, thread_id) == expected_thread


async def test_owner_receives_no_event_from_another_owners_thread(
    db, connect_socket, other_owner, business, staff, thread_id
):
    own_thread_id = await create_thread(db, other_owner.user, business.id)
    socket = await connect_socket(other_owner.token)

    await create_message(db, staff.user, thread_id)
    await socket.mark_read(own_thread_id, 1)
    await socket.receive_event("thread.read")

    assert str(thread_id) not in str(socket.pending_events)
