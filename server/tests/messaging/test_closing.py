async def test_message_to_closed_thread_is_refused_and_socket_stays_open(
    owner, staff_socket, thread_id
):
    await owner.client.delete("/account")

    error = await staff_socket.send_message(thread_id)

    assert error["code"] == "thread_closed"
    assert await staff_socket.send_ping() == {"type": "pong"}


async def test_closing_sends_thread_updated_to_other_side(staff, owner_socket, thread_id):
    await staff.client.delete("/account")

    assert (await owner_socket.receive_event("thread.updated"))["threadId"] == str(thread_id)
