from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import Role
from fixfolio.core.rate_limits import RateLimit, consume_rate_limit
from fixfolio.core.schemas import MAX_LONG_TEXT_LENGTH
from fixfolio.messaging.errors import (
    EmptyMessageError,
    MessageTooLongError,
    ThreadBlockedError,
    ThreadClosedError,
    TooManyPhotosError,
)
from fixfolio.messaging.events import MessageSendEvent, ThreadReadEvent
from fixfolio.messaging.models import Message, MessagePhoto, Thread
from fixfolio.messaging.notifications import (
    MessageReference,
    build_notification,
    send_notifications,
)
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.queries import lock_thread
from fixfolio.photos.service import get_uploaded_photo_files

MAX_PHOTOS_PER_MESSAGE = 6
MESSAGE_LIMIT = RateLimit("messages", 120, timedelta(minutes=1))


async def send_message(
    db: AsyncSession,
    sender: Participant,
    event: MessageSendEvent,
    connection_id: UUID | None = None,
) -> Message:
    """Append a message and notify every socket but `connection_id`. Idempotent by `event.id`."""
    _validate_content(event)
    # The row lock serialises a thread's messages, so they commit in sequence order.
    thread = await lock_thread(db, sender, event.thread_id)
    if stored_message := await db.get(Message, (thread.id, event.id)):
        return stored_message

    _require_open_thread(thread)
    await consume_rate_limit(db, MESSAGE_LIMIT, sender.user_id)
    if event.photo_ids:
        await _attach_photos(db, sender, event)

    message = Message(
        thread_id=thread.id,
        id=event.id,
        sequence=thread.last_sequence + 1,
        sender_id=sender.user_id,
        sender_role=sender.side.role,
        body=event.body,
        photo_ids=list(dict.fromkeys(event.photo_ids)),
        sent_at=datetime.now(UTC),
    )
    db.add(message)
    _update_thread_summary(thread, message)
    reference = MessageReference(
        thread_id=thread.id, message_id=message.id, sender_connection_id=connection_id
    )
    await send_notifications(db, build_notification(thread, reference))
    return message


async def mark_thread_read(
    db: AsyncSession, reader: Participant, thread_id: UUID, sequence: int
) -> None:
    """Advance the read position of the reader's side to `sequence`. It never moves back."""
    thread = await lock_thread(db, reader, thread_id)
    side = reader.side
    read_sequence = min(sequence, thread.last_sequence)
    unread_count = select(func.count()).where(
        Message.thread_id == thread_id,
        Message.sequence > read_sequence,
        side.is_received_message,
    )
    updated_id = await db.scalar(
        update(Thread)
        .where(Thread.id == thread_id, side.read_sequence < read_sequence)
        .values(
            {side.read_sequence: read_sequence, side.unread_count: unread_count.scalar_subquery()}
        )
        .returning(Thread.id)
    )
    if updated_id is not None:
        event = ThreadReadEvent(thread_id=thread_id, sequence=read_sequence, reader_role=side.role)
        await send_notifications(db, build_notification(thread, event))


def _validate_content(event: MessageSendEvent) -> None:
    if not event.body.strip() and not event.photo_ids:
        raise EmptyMessageError("body and photoIds cannot both be empty")
    if len(event.body) > MAX_LONG_TEXT_LENGTH:
        raise MessageTooLongError(
            f"body must have at most {MAX_LONG_TEXT_LENGTH} characters, got {len(event.body)}"
        )
    if len(event.photo_ids) > MAX_PHOTOS_PER_MESSAGE:
        raise TooManyPhotosError(
            f"photoIds must have at most {MAX_PHOTOS_PER_MESSAGE} ids, got {len(event.photo_ids)}"
        )


def _require_open_thread(thread: Thread) -> None:
    if thread.is_closed:
        raise ThreadClosedError(f"thread {thread.id} is closed")
    if thread.is_blocked_by_owner or thread.is_blocked_by_business:
        raise ThreadBlockedError(f"thread {thread.id} is blocked")


async def _attach_photos(db: AsyncSession, sender: Participant, event: MessageSendEvent) -> None:
    photo_files = await get_uploaded_photo_files(db, sender.user_id, event.photo_ids)
    await db.execute(
        insert(MessagePhoto).on_conflict_do_nothing(),
        [{"photo_id": photo_file.id, "thread_id": event.thread_id} for photo_file in photo_files],
    )


def _update_thread_summary(thread: Thread, message: Message) -> None:
    thread.last_sequence = message.sequence
    thread.last_message_at = message.sent_at
    if message.sender_role is Role.OWNER:
        thread.unread_business += 1
    else:
        thread.unread_owner += 1
        thread.has_business_reply = True
