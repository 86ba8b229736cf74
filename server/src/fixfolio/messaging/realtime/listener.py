"""Forwards PostgreSQL notifications to the sockets of this process."""

import asyncio
import logging
from uuid import UUID

import asyncpg
from fastapi import status

from fixfolio.accounts.sessions import CLOSE_SOCKETS_CHANNEL
from fixfolio.messaging.events import MessageNewEvent
from fixfolio.messaging.notifications import (
    THREAD_EVENT_CHANNEL,
    MessageReference,
    ThreadNotification,
)
from fixfolio.messaging.realtime.connection import SocketConnection
from fixfolio.messaging.realtime.hub import SocketHub
from fixfolio.messaging.schemas import Message

RECONNECT_DELAY_SECONDS = 0.5
HEARTBEAT_INTERVAL_SECONDS = 10
DATABASE_TIMEOUT_SECONDS = 5

_SELECT_MESSAGE = """
    SELECT id, thread_id, sequence, sender_role, body, photo_ids, sent_at,
        sender_id IS NULL AS is_erased
    FROM messages WHERE thread_id = $1 AND id = $2
"""

logger = logging.getLogger(__name__)


async def listen_for_notifications(database_url: str, hub: SocketHub) -> None:
    """Run until cancelled, reconnecting after any failure."""
    while True:
        try:
            database = await asyncpg.connect(
                database_url,
                timeout=DATABASE_TIMEOUT_SECONDS,
                command_timeout=DATABASE_TIMEOUT_SECONDS,
            )
            try:
                await _forward_notifications(database, hub)
            finally:
                database.terminate()
        except Exception as error:
            logger.warning("LISTEN connection failed, reconnecting: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_notifications(database: asyncpg.Connection, hub: SocketHub) -> None:
    # None marks the loss of the connection.
    payloads: asyncio.Queue[str | None] = asyncio.Queue()
    database.add_termination_listener(lambda _database: payloads.put_nowait(None))
    await database.add_listener(
        THREAD_EVENT_CHANNEL,
        lambda _database, _pid, _channel, payload: payloads.put_nowait(str(payload)),
    )
    await database.add_listener(
        CLOSE_SOCKETS_CHANNEL,
        lambda _database, _pid, _channel, payload: _close_sockets(hub, UUID(str(payload))),
    )
    with hub.register_listener():
        # One at a time, so that sockets receive events in commit order.
        while payload := await _receive_payload(database, payloads):
            notification = ThreadNotification.model_validate_json(payload)
            await _dispatch_notification(database, hub, notification)
    raise ConnectionError("PostgreSQL closed the connection")


async def _receive_payload(
    database: asyncpg.Connection, payloads: asyncio.Queue[str | None]
) -> str | None:
    while True:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                return await payloads.get()
        except TimeoutError:
            # A network failure does not close the connection; only a query detects it.
            await database.execute("SELECT 1")


def _close_sockets(hub: SocketHub, session_id: UUID) -> None:
    for connection in hub.get_connections([session_id]):
        connection.close(status.WS_1008_POLICY_VIOLATION)


async def _dispatch_notification(
    database: asyncpg.Connection, hub: SocketHub, notification: ThreadNotification
) -> None:
    connections = hub.get_connections(notification.party_ids)
    if isinstance(notification.event, MessageReference):
        await _deliver_message(database, notification.event, connections)
    else:
        for connection in connections:
            connection.send_event(notification.event)


async def _deliver_message(
    database: asyncpg.Connection, reference: MessageReference, connections: set[SocketConnection]
) -> None:
    recipients = [
        connection for connection in connections if connection.id != reference.sender_connection_id
    ]
    if not recipients:
        return
    # Read on the LISTEN connection, so that delivery never waits for the request pool.
    [row] = await database.fetch(_SELECT_MESSAGE, reference.thread_id, reference.message_id)
    event = MessageNewEvent(message=Message.model_validate(dict(row)))
    for recipient in recipients:
        recipient.send_event(event)
