import asyncio
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from websockets import CloseCode, InvalidStatus

from fixfolio.accounts.sessions import create_session
from fixfolio.messaging.events import ThreadUpdatedEvent
from fixfolio.messaging.realtime.connection import MAX_QUEUED_EVENTS, SocketConnection


async def test_socket_accepts_socket_token(connect_socket, owner, thread_id):
    token = (await owner.client.post("/auth/socket-token")).json()["token"]

    socket = await connect_socket(token)

    assert (await socket.send_message(thread_id))["type"] == "message.ack"


@pytest.mark.parametrize("token", ["", "not-a-token"])
async def test_handshake_refuses_invalid_token(connect_socket, token):
    with pytest.raises(InvalidStatus, match="403"):
        await connect_socket(token)


async def test_handshake_refuses_revoked_session(connect_socket, owner):
    await owner.client.delete("/auth/session")

    with pytest.raises(InvalidStatus, match="403"):
        await connect_socket(owner.token)


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
async def test_revoking_session_closes_its_socket(owner, owner_socket, path):
    await owner.client.delete(path)

    assert await owner_socket.receive_close_code() == CloseCode.POLICY_VIOLATION


async def test_sign_out_leaves_socket_of_other_session_open(
    db, settings, connect_socket, owner, owner_socket, thread_id
):
    other_token = await create_session(db, settings, owner.user)
    await db.commit()
    other_socket = await connect_socket(other_token)

    await owner.client.delete("/auth/session")
    await owner_socket.receive_close_code()

    assert (await other_socket.send_message(thread_id))["type"] == "message.ack"


async def test_idle_sockets_hold_no_database_connection(settings, connect_socket, owner, thread_id):
    sockets = [await connect_socket(owner.token) for _ in range(settings.database_pool_size + 1)]

    replies = [await socket.send_message(thread_id) for socket in sockets]

    assert {reply["type"] for reply in replies} == {"message.ack"}


class FakeWebSocket:
    """Sends no frame, and disconnects when the server closes it."""

    def __init__(self):
        self.accept = AsyncMock()
        self.send_text = AsyncMock()
        self.close_code = asyncio.get_running_loop().create_future()

    async def receive(self):
        return {"type": "websocket.disconnect", "code": await self.close_code}

    async def close(self, code):
        self.close_code.set_result(code)


def send_events(connection, event_count):
    for _ in range(event_count):
        connection.send_event(ThreadUpdatedEvent(thread_id=uuid4()))


async def test_socket_with_full_queue_is_closed_instead_of_blocking_sender():
    websocket = FakeWebSocket()
    connection = SocketConnection(websocket)

    send_events(connection, MAX_QUEUED_EVENTS + 10)
    await connection.serve_frames(AsyncMock())

    assert websocket.send_text.await_count == MAX_QUEUED_EVENTS
    assert await websocket.close_code == CloseCode.TRY_AGAIN_LATER
