from tests.factories.messaging import create_message
from tests.support.threads import get_thread


async def test_read_event_reaches_owner_and_other_staff(
    connect_socket, second_staff, owner_socket, staff_socket, thread_id
):
    second_staff_socket = await connect_socket(second_staff.token)

    await staff_socket.mark_read(thread_id, 1)

    expected_event = {
        "type": "thread.read",
        "threadId": str(thread_id),
        "sequence": 1,
        "readerRole": "business",
    }
    assert await owner_socket.receive_event("thread.read") == expected_event
    assert await second_staff_socket.receive_event("thread.read") == expected_event


async def test_read_clears_unread_count_for_all_staff(second_staff, staff_socket, thread_id):
    await staff_socket.mark_read(thread_id, 1)

    thread = await get_thread(second_staff, thread_id)
    assert (thread["unreadBusiness"], thread["businessReadSequence"]) == (0, 1)


async def test_later_message_of_other_side_stays_unread(db, owner, staff, staff_socket, thread_id):
    await create_message(db, owner.user, thread_id)
    await create_message(db, staff.user, thread_id)

    await staff_socket.mark_read(thread_id, 1)

    assert (await get_thread(staff, thread_id))["unreadBusiness"] == 1


async def test_read_sequence_never_decreases(db, owner, staff, owner_socket, thread_id):
    await create_message(db, staff.user, thread_id)
    await owner_socket.mark_read(thread_id, 2)

    await owner_socket.mark_read(thread_id, 1)

    thread = await get_thread(owner, thread_id)
    assert (thread["unreadOwner"], thread["ownerReadSequence"]) == (0, 2)


async def test_read_sequence_is_clamped_to_last_message(staff, staff_socket, thread_id):
    await staff_socket.mark_read(thread_id, 99)

    assert (await get_thread(staff, thread_id))["businessReadSequence"] == 1


async def test_sending_leaves_earlier_reply_unread(db, owner, staff, owner_socket, thread_id):
    await create_message(db, staff.user, thread_id)

    await owner_socket.send_message(thread_id)

    assert (await get_thread(owner, thread_id))["unreadOwner"] == 1
