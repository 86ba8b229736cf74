import asyncio
from uuid import uuid4

import pytest

from tests.support.sockets import build_send_frame
from tests.support.threads import get_messages, get_thread


@pytest.fixture
def thread_id(empty_thread_id):
    return empty_thread_id


async def test_ack_holds_stored_message(owner, owner_socket, thread_id):
    message_id = str(uuid4())

    ack = await owner_socket.send_message(thread_id, id=message_id)

    [message] = await get_messages(owner, thread_id)
    assert ack == {"type": "message.ack", "id": message_id, "message": message}


async def test_message_reaches_all_staff_and_senders_other_device(
    connect_socket, owner, second_staff, owner_socket, staff_socket, thread_id
):
    second_owner_socket = await connect_socket(owner.token)
    second_staff_socket = await connect_socket(second_staff.token)

    ack = await owner_socket.send_message(thread_id)

    expected_event = {"type": "message.new", "message": ack["message"]}
    assert await staff_socket.receive_event("message.new") == expected_event
    assert await second_staff_socket.receive_event("message.new") == expected_event
    assert await second_owner_socket.receive_event("message.new") == expected_event


async def test_sending_socket_receives_reply_and_not_its_own_message(
    owner_socket, staff_socket, thread_id
):
    await owner_socket.send_message(thread_id)

    await staff_socket.send_message(thread_id, body="Bring it in.")

    message = (await owner_socket.receive_event("message.new"))["message"]
    assert (message["senderRole"], message["body"]) == ("business", "Bring it in.")


async def test_resend_after_lost_ack_stores_one_unread_message(
    connect_socket, owner, staff, owner_socket, staff_socket, thread_id
):
    frame = build_send_frame(thread_id)
    await owner_socket.send_frame(frame)
    await staff_socket.receive_event("message.new")
    await owner_socket.close()

    ack = await (await connect_socket(owner.token)).send_message(thread_id, id=frame["id"])

    assert await get_messages(staff, thread_id) == [ack["message"]]
    assert (await get_thread(staff, thread_id))["unreadBusiness"] == 1


async def test_concurrent_duplicate_sends_store_one_unread_message(
    connect_socket, owner, staff, owner_socket, thread_id
):
    second_socket = await connect_socket(owner.token)
    message_id = str(uuid4())

    first_ack, second_ack = await asyncio.gather(
        owner_socket.send_message(thread_id, id=message_id),
        second_socket.send_message(thread_id, id=message_id),
    )

    assert await get_messages(staff, thread_id) == [first_ack["message"]] == [second_ack["message"]]
    assert (await get_thread(staff, thread_id))["unreadBusiness"] == 1


async def test_concurrent_messages_are_delivered_in_gapless_sequence(
    connect_socket, owner, staff_socket, thread_id
):
    senders = [await connect_socket(owner.token) for _ in range(5)]

    await asyncio.gather(*(sender.send_message(thread_id) for sender in senders))

    events = [await staff_socket.receive_event("message.new") for _ in senders]
    assert [event["message"]["sequence"] for event in events] == [1, 2, 3, 4, 5]


async def test_client_clock_does_not_affect_order(owner, owner_socket, staff_socket, thread_id):
    await owner_socket.send_message(thread_id, body="Question")

    await staff_socket.send_message(thread_id, body="Answer", sentAt="2001-01-01T00:00:00Z")

    messages = await get_messages(owner, thread_id)
    assert [message["body"] for message in messages] == ["Question", "Answer"]


async def test_message_of_2000_emoji_is_delivered(owner_socket, staff_socket, thread_id):
    body = "🔧" * 2000

    await owner_socket.send_message(thread_id, body=body)

    assert (await staff_socket.receive_event("message.new"))["message"]["body"] == body


async def test_existing_thread_continues_while_business_is_paused(
    db, business, owner_socket, thread_id
):
    business.is_paused = True
    await db.commit()

    reply = await owner_socket.send_message(thread_id)

    assert reply["type"] == "message.ack"
