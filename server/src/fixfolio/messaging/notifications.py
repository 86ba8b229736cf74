"""PostgreSQL notifications, which carry thread events to the sockets of every API process."""

from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.core.schemas import ApiModel
from fixfolio.messaging.events import ThreadReadEvent, ThreadUpdatedEvent
from fixfolio.messaging.models import Thread

THREAD_EVENT_CHANNEL = "thread_event"

_NOTIFY = select(
    func.pg_notify(THREAD_EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class MessageReference(ApiModel):
    """A new message by its key, because a body can exceed NOTIFY's limit of 8,000 bytes."""

    thread_id: UUID
    message_id: UUID
    sender_connection_id: UUID | None


NotifiedEvent = MessageReference | ThreadReadEvent | ThreadUpdatedEvent


class ThreadNotification(ApiModel):
    party_ids: list[UUID]
    event: NotifiedEvent


def build_notification(thread: Thread, event: NotifiedEvent) -> ThreadNotification:
    """Address `event` to the owner, and to the business once `thread` has a message."""
    party_ids = [thread.owner_id, thread.business_id] if thread.last_sequence else [thread.owner_id]
    return ThreadNotification(party_ids=party_ids, event=event)


async def send_notifications(db: AsyncSession, *notifications: ThreadNotification) -> None:
    """PostgreSQL delivers `notifications` if and when the transaction commits."""
    payloads = [notification.model_dump_json() for notification in notifications]
    await db.execute(_NOTIFY, {"payloads": payloads})
