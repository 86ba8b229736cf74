"""PostgreSQL notifications, which carry thread events to the sockets of every API process."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.core.schemas import ApiModel
from fixfolio.messaging.events import ThreadReadEvent, ThreadUpdatedEvent
from fixfolio.messaging.models import Thread

THREAD_EVENT_CHANNEL = "thread_event"

_NOTIFY = select(func.pg_notify(THREAD_EVENT_CHANNEL, bindparam("payload")))


class MessageReference(ApiModel):
    """A new message by its key, because a body can exceed NOTIFY's limit of 8,000 bytes."""

    thread_id: UUID
    message_id: UUID
    sender_connection_id: UUID | None


class ThreadNotification(ApiModel):
    party_ids: list[UUID]
    event: MessageReference | ThreadReadEvent | ThreadUpdatedEvent


async def notify_parties(
    db: AsyncSession, thread: Thread, event: MessageReference | ThreadReadEvent | ThreadUpdatedEvent
) -> None:
    """Deliver `event` to the parties that can see `thread`, once the transaction commits."""
    party_ids = [thread.owner_id, thread.business_id] if thread.last_sequence else [thread.owner_id]
    notification = ThreadNotification(party_ids=party_ids, event=event)
    await db.execute(_NOTIFY, {"payload": notification.model_dump_json()})
