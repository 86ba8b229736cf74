import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import uuid4

from fastapi import WebSocket, WebSocketDisconnect, status

from fixfolio.messaging.events import AnyServerEvent

MAX_QUEUED_EVENTS = 1000


class SocketConnection:
    """A WebSocket with its own outgoing queue, so that a slow client delays no other."""

    def __init__(self, websocket: WebSocket) -> None:
        self.id = uuid4()
        self._websocket = websocket
        self._is_closing = False
        # Holds the events to send, followed by the close code.
        self._queue: asyncio.Queue[AnyServerEvent | int] = asyncio.Queue()

    def send_event(self, event: AnyServerEvent) -> None:
        if self._queue.qsize() >= MAX_QUEUED_EVENTS:
            self.close(status.WS_1013_TRY_AGAIN_LATER)
        elif not self._is_closing:
            self._queue.put_nowait(event)

    def close(self, code: int) -> None:
        if not self._is_closing:
            self._is_closing = True
            self._queue.put_nowait(code)

    async def serve_frames(self, handle_frame: Callable[[bytes], Awaitable[None]]) -> None:
        """Accept the socket, then handle its frames in order until it disconnects."""
        await self._websocket.accept()
        writer = asyncio.create_task(self._write_queue())
        try:
            while (message := await self._websocket.receive())["type"] == "websocket.receive":
                frame = message.get("bytes") or (message.get("text") or "").encode()
                if not self._is_closing:
                    await handle_frame(frame)
        finally:
            writer.cancel()

    async def _write_queue(self) -> None:
        with suppress(WebSocketDisconnect):
            while not isinstance(entry := await self._queue.get(), int):
                await self._websocket.send_text(entry.model_dump_json())
            await self._websocket.close(entry)
