from fixfolio.erasure.tasks import erase_deleted_accounts
from tests.factories.messaging import create_message
from tests.support.threads import get_messages, get_thread


async def test_message_to_closed_thread_is_refused_and_socket_stays_open(
    owner, staff_socket, thread_id
):
    await owner.client.delete("/account")

    error = await staff_socket.send_message(thread_id)
    await staff_socket.mark_read(thread_id, 1)

    assert error["code"] == "thread_closed"
    assert (await staff_socket.receive_event("thread.read"))["sequence"] == 1


async def test_closing_sends_thread_updated_to_other_side(staff, owner_socket, thread_id):
    await staff.client.delete("/account")

    assert (await owner_socket.receive_event("thread.updated"))["threadId"] == str(thread_id)


async def test_erasure_leaves_no_gap_in_sequences(db, settings, owner, staff, thread_id):
    await create_message(db, staff.user, thread_id, body="Bring it in.")
    await owner.client.delete("/account")

    await erase_deleted_accounts(db, settings)

    first, second = await get_messages(staff, thread_id)
    assert (first["sequence"], first["body"], first["isErased"]) == (1, "", True)
    assert (second["sequence"], second["body"], second["isErased"]) == (2, "Bring it in.", False)


async def test_erasure_leaves_nothing_unread_for_business(db, settings, owner, staff, thread_id):
    await owner.client.delete("/account")

    await erase_deleted_accounts(db, settings)

    assert (await get_thread(staff, thread_id))["unreadBusiness"] == 0
