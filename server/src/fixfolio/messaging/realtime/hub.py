import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from fastapi import status

from fixfolio.messaging.realtime.connection import SocketConnection


class SocketHub:
    """The sockets of this process, indexed by session id and by party id."""

    def __init__(self) -> None:
        self._connections: dict[UUID, set[SocketConnection]] = {}
        self._is_listening = asyncio.Event()

    @contextmanager
    def register_listener(self) -> Iterator[None]:
        """Accept sockets while the block runs, then close them, as they would miss events."""
        self._is_listening.set()
        try:
            yield
        finally:
            self._is_listening.clear()
            for connection in self.get_connections(self._connections):
                connection.close(status.WS_1012_SERVICE_RESTART)

    async def wait_for_listener(self) -> None:
        while not self._is_listening.is_set():
            await self._is_listening.wait()

    @contextmanager
    def register_connection(self, key: UUID, connection: SocketConnection) -> Iterator[None]:
        connections = self._connections.setdefault(key, set())
        connections.add(connection)
        try:
            yield
        finally:
            connections.remove(connection)
            if not connections:
                del self._connections[key]

    def get_connections(self, keys: Iterable[UUID]) -> set[SocketConnection]:
        return {connection for key in keys for connection in self._connections.get(key, ())}
