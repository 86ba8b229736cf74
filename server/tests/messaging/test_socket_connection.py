import asyncio
from unittest.mock import AsyncMock
from uuid import uuid4

from websockets import CloseCode

from fixfolio.messaging.events import ThreadUpdatedEvent
from fixfolio.messaging.realtime.connection import MAX_QUEUED_EVENTS, SocketConnection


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
