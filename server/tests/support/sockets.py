import asyncio
import json
from uuid import uuid4

from websockets.asyncio.client import connect

from tests.support.waiting import TIMEOUT_SECONDS


def build_send_frame(thread_id, **overrides):
    return {
        "type": "message.send",
        "id": str(uuid4()),
        "threadId": str(thread_id),
        "body": "Gears slip under load.",
        "photoIds": [],
        **overrides,
    }


class SocketClient:
    """A client of /ws. `pending_events` holds the received events that no call has returned."""

    def __init__(self, connection):
        self.connection = connection
        self.pending_events = []

    @classmethod
    async def connect(cls, port, token):
        url = f"ws://127.0.0.1:{port}/ws?token={token}"
        return cls(await connect(url, proxy=None, max_queue=None, open_timeout=TIMEOUT_SECONDS))

    async def close(self):
        await self.connection.close()

    async def send_frame(self, frame):
        await self.connection.send(json.dumps(frame))

    async def send_message(self, thread_id, **overrides):
        """Send `message.send` and return its ack or error."""
        await self.send_frame(build_send_frame(thread_id, **overrides))
        return await self.receive_event("message.ack", "message.error")

    async def mark_read(self, thread_id, sequence):
        """Send `thread.read` and wait until the server has handled it."""
        frame = {"type": "thread.read", "threadId": str(thread_id), "sequence": sequence}
        await self.send_frame(frame)
        # `thread.read` has no ack, but the server handles frames in order.
        await self.send_ping()

    async def send_ping(self):
        await self.send_frame({"type": "ping"})
        return await self.receive_event("pong")

    async def receive_event(self, *event_types):
        """Return the earliest event with one of `event_types`."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                for event in self.pending_events:
                    if event["type"] in event_types:
                        self.pending_events.remove(event)
                        return event
                self.pending_events.append(json.loads(await self.connection.recv()))

    async def receive_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code
