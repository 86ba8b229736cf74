import asyncio
import logging
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

import asyncpg
from fastapi import status

from fixfolio.accounts.sessions import SESSION_REVOKED_CHANNEL
from fixfolio.core.database import SessionFactory
from fixfolio.messaging import schemas
from fixfolio.messaging.events import MessageNewEvent
from fixfolio.messaging.models import Message
from fixfolio.messaging.notifications import (
    THREAD_EVENT_CHANNEL,
    MessageReference,
    ThreadNotification,
)
from fixfolio.messaging.realtime.connection import SocketConnection
from fixfolio.messaging.realtime.hub import SocketHub

RECONNECT_DELAY_SECONDS = 0.5
HEARTBEAT_INTERVAL_SECONDS = 10
DATABASE_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class NotificationListener:
    """Forwards PostgreSQL notifications to the sockets of this process."""

    database_url: str
    session_factory: SessionFactory
    hub: SocketHub

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_failure()
            except Exception as error:
                logger.warning("LISTEN connection failed, reconnecting: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_failure(self) -> None:
        payloads: asyncio.Queue[str] = asyncio.Queue()
        connection = await asyncpg.connect(self.database_url, timeout=DATABASE_TIMEOUT_SECONDS)
        try:
            await connection.add_listener(
                THREAD_EVENT_CHANNEL,
                lambda _connection, _pid, _channel, payload: payloads.put_nowait(str(payload)),
            )
            await connection.add_listener(
                SESSION_REVOKED_CHANNEL,
                lambda _connection, _pid, _channel, payload: self._close_session(str(payload)),
            )
            with self.hub.register_listener():
                async with asyncio.TaskGroup() as tasks:
                    tasks.create_task(self._dispatch_notifications(payloads))
                    tasks.create_task(_monitor_connection(connection))
        finally:
            connection.terminate()

    def _close_session(self, session_id: str) -> None:
        for connection in self.hub.get_connections([UUID(session_id)]):
            connection.close(status.WS_1008_POLICY_VIOLATION)

    async def _dispatch_notifications(self, payloads: asyncio.Queue[str]) -> None:
        # One at a time, so that sockets receive events in commit order.
        while True:
            notification = ThreadNotification.model_validate_json(await payloads.get())
            connections = self.hub.get_connections(notification.party_ids)
            if isinstance(notification.event, MessageReference):
                await self._deliver_message(notification.event, connections)
            else:
                for connection in connections:
                    connection.send_event(notification.event)

    async def _deliver_message(
        self, reference: MessageReference, connections: set[SocketConnection]
    ) -> None:
        recipients = [
            connection
            for connection in connections
            if connection.id != reference.sender_connection_id
        ]
        if not recipients:
            return
        async with self.session_factory() as db:
            message = await db.get_one(Message, (reference.thread_id, reference.message_id))
            event = MessageNewEvent(message=schemas.Message.model_validate(message))
            for recipient in recipients:
                recipient.send_event(event)


async def _monitor_connection(connection: asyncpg.Connection) -> None:
    """Raise as soon as `connection` closes, or when it misses a heartbeat without closing."""
    is_terminated = asyncio.Event()
    connection.add_termination_listener(lambda _connection: is_terminated.set())
    while True:
        await connection.execute("SELECT 1", timeout=DATABASE_TIMEOUT_SECONDS)
        with suppress(TimeoutError):
            await asyncio.wait_for(is_terminated.wait(), HEARTBEAT_INTERVAL_SECONDS)
