import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import uuid4

from fastapi import WebSocket, WebSocketDisconnect, status

from fixfolio.messaging.events import AnyServerEvent

MAX_QUEUED_EVENTS = 1000

CloseCode = int


class SocketConnection:
    """A WebSocket with its own outgoing queue, so that a slow client delays no other."""

    def __init__(self, websocket: WebSocket) -> None:
        self.id = uuid4()
        self._websocket = websocket
        self._is_closing = False
        self._queue: asyncio.Queue[AnyServerEvent | CloseCode] = asyncio.Queue()

    def send_event(self, event: AnyServerEvent) -> None:
        if self._queue.qsize() >= MAX_QUEUED_EVENTS:
            self.close(status.WS_1013_TRY_AGAIN_LATER)
        elif not self._is_closing:
            self._queue.put_nowait(event)

    def close(self, code: CloseCode) -> None:
        if not self._is_closing:
            self._is_closing = True
            self._queue.put_nowait(code)

    async def serve_frames(self, handle_frame: Callable[[bytes], Awaitable[None]]) -> None:
        """Accept the socket, then handle its frames in order until it disconnects."""
        await self._websocket.accept()
        writer = asyncio.create_task(self._write_queue())
        try:
            while (frame := await self._receive_frame()) is not None:
                if not self._is_closing:
                    await handle_frame(frame)
        finally:
            writer.cancel()

    async def _receive_frame(self) -> bytes | None:
        """Return the next text or binary frame, or None after a disconnect."""
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            return None
        text: str | None = message.get("text")
        return message["bytes"] if text is None else text.encode()

    async def _write_queue(self) -> None:
        with suppress(WebSocketDisconnect):
            while True:
                entry = await self._queue.get()
                if isinstance(entry, CloseCode):
                    return await self._websocket.close(entry)
                await self._websocket.send_text(entry.model_dump_json())
