"""What a role change, an account deletion and an erasure need from messaging."""

from uuid import UUID

from sqlalchemy import and_, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import Role, User
from fixfolio.businesses.models import Business
from fixfolio.messaging.models import Message, Report, Thread
from fixfolio.messaging.participants import OWNER_SIDE
from fixfolio.messaging.threads import update_threads


async def has_threads(db: AsyncSession, owner_id: UUID) -> bool:
    return bool(await db.scalar(select(exists().where(Thread.owner_id == owner_id))))


async def close_threads(db: AsyncSession, user: User) -> None:
    """Close an owner's threads, or a business's when `user` is its last staff account."""
    values = {"is_closed": True, "shared_phone": None, "shared_email": None}
    if user.business_id is None:
        await update_threads(db, Thread.owner_id == user.id, values)
    elif await _is_last_staff(db, user):
        await update_threads(db, Thread.business_id == user.business_id, values)


async def erase_messaging_data(db: AsyncSession, user_id: UUID) -> None:
    """Erase the user's snapshots, messages and reports. The other side keeps its own messages."""
    await update_threads(
        db,
        Thread.owner_id == user_id,
        {"item_id": None, "item_snapshot": None, "unread_business": 0},
    )
    await _subtract_unread_replies(db, user_id)
    await db.execute(
        update(Message)
        .where(Message.sender_id == user_id)
        .values(sender_id=None, body="", photo_ids=[])
    )
    # A report about the user can quote their messages or contact details.
    await db.execute(
        delete(Report).where(or_(Report.reporter_id == user_id, Report.reported_user_id == user_id))
    )


async def _is_last_staff(db: AsyncSession, user: User) -> bool:
    # Without the lock, two staff accounts deleted at once would each count the other.
    await db.execute(select(Business.id).where(Business.id == user.business_id).with_for_update())
    other_staff = exists().where(User.business_id == user.business_id, User.id != user.id)
    return not await db.scalar(select(other_staff))


async def _subtract_unread_replies(db: AsyncSession, staff_id: UUID) -> None:
    is_reply = and_(Message.sender_id == staff_id, Message.sender_role == Role.BUSINESS)
    unread_reply_count = select(func.count()).where(is_reply, OWNER_SIDE.is_unread_message)
    await update_threads(
        db,
        Thread.id.in_(select(Message.thread_id).where(is_reply)),
        {"unread_owner": Thread.unread_owner - unread_reply_count.scalar_subquery()},
    )
