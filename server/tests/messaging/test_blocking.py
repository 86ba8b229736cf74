from uuid import uuid4

import pytest

from tests.factories.messaging import build_thread_request, create_thread
from tests.support.responses import get_error


@pytest.fixture(params=["owner", "staff"])
def blocker(request, owner, staff):
    return {"owner": owner, "staff": staff}[request.param]


async def test_block_refuses_messages_from_both_sides(
    blocker, owner_socket, staff_socket, thread_id
):
    await blocker.client.put(f"/threads/{thread_id}/block")

    assert (await owner_socket.send_message(thread_id))["code"] == "thread_blocked"
    assert (await staff_socket.send_message(thread_id))["code"] == "thread_blocked"


async def test_unblock_lets_refused_socket_send_again(blocker, owner_socket, thread_id):
    await blocker.client.put(f"/threads/{thread_id}/block")
    await owner_socket.send_message(thread_id)

    await blocker.client.delete(f"/threads/{thread_id}/block")

    assert (await owner_socket.send_message(thread_id))["type"] == "message.ack"


async def test_blocked_side_cannot_remove_block(owner, staff, thread_id):
    await staff.client.put(f"/threads/{thread_id}/block")

    thread = (await owner.client.delete(f"/threads/{thread_id}/block")).json()

    assert (thread["isBlockedByBusiness"], thread["isBlockedByOwner"]) == (True, False)


async def test_block_sends_thread_updated_to_other_side(staff, owner_socket, thread_id):
    await staff.client.put(f"/threads/{thread_id}/block")

    assert (await owner_socket.receive_event("thread.updated"))["threadId"] == str(thread_id)


async def test_block_covers_other_threads_of_same_pair(
    db, owner, business, staff, owner_socket, thread_id
):
    other_thread_id = await create_thread(db, owner.user, business.id)

    await staff.client.put(f"/threads/{thread_id}/block")

    assert (await owner_socket.send_message(other_thread_id))["code"] == "thread_blocked"


async def test_blocked_owner_cannot_create_thread(owner, business, staff, thread_id):
    await staff.client.put(f"/threads/{thread_id}/block")

    response = await owner.client.put(f"/threads/{uuid4()}", json=build_thread_request(business.id))

    assert get_error(response) == (409, "thread_blocked")


async def test_block_leaves_other_owners_threads_open(
    db, other_owner, business, staff, staff_socket, thread_id
):
    other_thread_id = await create_thread(db, other_owner.user, business.id)

    await staff.client.put(f"/threads/{thread_id}/block")

    assert (await staff_socket.send_message(other_thread_id))["type"] == "message.ack"


async def test_resend_of_stored_message_is_acked_after_block(staff, owner_socket, thread_id):
    ack = await owner_socket.send_message(thread_id)
    await staff.client.put(f"/threads/{thread_id}/block")

    assert await owner_socket.send_message(thread_id, id=ack["id"]) == ack
