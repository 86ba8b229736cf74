from uuid import uuid4

import pytest
from sqlalchemy import update

from fixfolio.core.rate_limits import RateLimitCounter


@pytest.mark.parametrize(
    ("overrides", "expected_code", "expected_detail"),
    [
        ({"photoIds": [str(uuid4()) for _ in range(7)]}, "too_many_photos", "at most 6"),
        ({"body": "x" * 2001}, "message_too_long", "at most 2000"),
        ({"body": "x" * 65_536}, "payload_too_large", "at most 65536"),
        ({"body": ""}, "empty_message", "body"),
        ({"body": " \n"}, "empty_message", "body"),
        ({"body": "\x00"}, "invalid_frame", "body"),
        ({"threadId": "abc"}, "invalid_frame", "threadId"),
    ],
)
async def test_invalid_message_is_refused_and_socket_stays_open(
    owner_socket, thread_id, overrides, expected_code, expected_detail
):
    message_id = str(uuid4())

    error = await owner_socket.send_message(thread_id, id=message_id, **overrides)

    assert (error["id"], error["code"]) == (message_id, expected_code)
    assert expected_detail in error["detail"]
    assert (await owner_socket.send_message(thread_id))["message"]["sequence"] == 2


@pytest.mark.parametrize(
    "frame",
    [
        pytest.param("", id="empty"),
        pytest.param("{not json", id="invalid JSON"),
        pytest.param("[]", id="array"),
        pytest.param("[" * 10_000, id="deep nesting"),
        pytest.param('{"type": "message.delete"}', id="unknown type"),
        pytest.param('{"type": "message.send", "body": "\\ud83d"}', id="lone surrogate"),
        pytest.param(b"\xff\xfe", id="binary"),
    ],
)
async def test_malformed_frame_is_refused_and_socket_stays_open(owner_socket, thread_id, frame):
    await owner_socket.connection.send(frame)

    error = await owner_socket.receive_event("message.error")

    assert (error["id"], error["code"]) == (None, "invalid_frame")
    assert (await owner_socket.send_message(thread_id))["type"] == "message.ack"


async def test_account_can_send_120_messages_a_minute(db, owner_socket, thread_id):
    await db.execute(update(RateLimitCounter).values(event_count=119))
    await db.commit()

    last_accepted = await owner_socket.send_message(thread_id)
    first_refused = await owner_socket.send_message(thread_id)

    assert last_accepted["type"] == "message.ack"
    assert first_refused["code"] == "rate_limited"
