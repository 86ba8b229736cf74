from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.core.mail import MailUnavailableError, send_mail
from fixfolio.core.settings import Settings
from fixfolio.messaging import schemas
from fixfolio.messaging.models import Message, Thread
from fixfolio.messaging.participants import BUSINESS_SIDE, OWNER_SIDE, ThreadSide
from fixfolio.messaging.queries import find_thread_details

UNREAD_EMAIL_DELAY = timedelta(minutes=5)
# Ends the retries for an address that the SMTP server always refuses.
UNREAD_EMAIL_MAX_AGE = timedelta(days=7)
QUOTED_MESSAGE_COUNT = 5


async def send_unread_emails(db: AsyncSession, settings: Settings) -> None:
    """Send one e-mail per side and unread thread, and no other until that side reads it."""
    for side in (OWNER_SIDE, BUSINESS_SIDE):
        due_threads = await db.execute(select(Thread.id, side.party_id).where(_is_email_due(side)))
        for thread_id, party_id in due_threads.all():
            await _mail_thread(db, settings, side, thread_id, party_id)
            await db.commit()


def _is_email_due(side: ThreadSide) -> ColumnElement[bool]:
    return and_(
        side.has_unread,
        side.mailed_sequence <= side.read_sequence,
        ~or_(Thread.is_closed, Thread.is_blocked_by_owner, Thread.is_blocked_by_business),
        Thread.last_message_at > func.now() - UNREAD_EMAIL_MAX_AGE,
        exists().where(side.is_unread_message, Message.sent_at < func.now() - UNREAD_EMAIL_DELAY),
    )


async def _mail_thread(
    db: AsyncSession, settings: Settings, side: ThreadSide, thread_id: UUID, party_id: UUID
) -> None:
    thread = await _claim_thread(db, side, thread_id)
    if thread is None:
        return
    unread_messages = await db.scalars(
        select(Message)
        .where(Thread.id == thread_id, side.is_unread_message)
        .order_by(Message.sequence)
    )
    messages = unread_messages.all()
    if not messages:
        return

    recipients = await _get_recipients(db, party_id)
    sent_count = await _send_emails(settings, recipients, side, thread, messages)
    # A retry after a partial failure would send the other staff a duplicate.
    if sent_count > 0 or not recipients:
        await db.execute(
            update(Thread)
            .where(Thread.id == thread_id)
            .values({side.mailed_sequence: messages[-1].sequence})
        )


async def _claim_thread(
    db: AsyncSession, side: ThreadSide, thread_id: UUID
) -> schemas.Thread | None:
    """Return the thread, unless an overlapping run is mailing it or it is no longer due."""
    # An advisory lock, because a row lock would delay the thread's messages while SMTP responds.
    lock_key = func.hashtextextended(f"unread e-mail {thread_id}", 0)
    if not await db.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return None
    return await find_thread_details(db, thread_id, _is_email_due(side))


async def _get_recipients(db: AsyncSession, party_id: UUID) -> list[str]:
    emails = await db.scalars(
        select(User.email).where(
            or_(User.id == party_id, User.business_id == party_id),
            User.email_notifications_enabled,
            User.suspended_at.is_(None),
        )
    )
    return [email for email in emails if email is not None]


async def _send_emails(
    settings: Settings,
    recipients: Sequence[str],
    side: ThreadSide,
    thread: schemas.Thread,
    messages: Sequence[Message],
) -> int:
    """Return the number of e-mails that the SMTP server accepted."""
    if side is OWNER_SIDE:
        sender_name, tab_name = thread.business_name, "Messages"
    else:
        sender_name, tab_name = thread.owner_name or "a customer", "Inbox"
    item_name = thread.item_snapshot.name if thread.item_snapshot else "a repair"
    context = {
        "item": thread.item_snapshot,
        "messages": messages[:QUOTED_MESSAGE_COUNT],
        "omitted_count": len(messages[QUOTED_MESSAGE_COUNT:]),
        "tab_name": tab_name,
    }
    sent_count = 0
    for recipient in recipients:
        with suppress(MailUnavailableError):
            await send_mail(
                settings,
                recipient=recipient,
                subject=f"New message from {sender_name} about {item_name}",
                template="unread_messages",
                context=context,
            )
            sent_count += 1
    return sent_count
