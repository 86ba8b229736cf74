"""What a role change, an account deletion and an erasure need from messaging."""

from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.businesses.models import Business
from fixfolio.messaging.models import Message, Report, Thread
from fixfolio.messaging.threads import update_threads

_CLOSED_BY_OWNER = {"is_closed": True, "shared_phone": None, "shared_email": None}


async def has_threads(db: AsyncSession, owner_id: UUID) -> bool:
    return bool(await db.scalar(select(exists().where(Thread.owner_id == owner_id))))


async def close_threads(db: AsyncSession, user: User) -> None:
    """Close an owner's threads, or a business's when `user` is its last staff account."""
    if user.business_id is None:
        await update_threads(db, Thread.owner_id == user.id, _CLOSED_BY_OWNER)
    elif not await _has_other_staff(db, user):
        await update_threads(db, Thread.business_id == user.business_id, {"is_closed": True})


async def erase_messages(db: AsyncSession, user_id: UUID) -> None:
    """Erase the user's snapshots, messages and reports. The other side keeps what it wrote."""
    await update_threads(
        db,
        Thread.owner_id == user_id,
        {**_CLOSED_BY_OWNER, "item_id": None, "item_snapshot": None, "unread_business": 0},
    )
    await db.execute(
        update(Message)
        .where(Message.sender_id == user_id)
        .values(sender_id=None, body="", photo_ids=[])
    )
    await db.execute(delete(Report).where(Report.reporter_id == user_id))


async def _has_other_staff(db: AsyncSession, user: User) -> bool:
    # Without the lock, two staff accounts deleted at once would each count the other.
    await db.execute(select(Business.id).where(Business.id == user.business_id).with_for_update())
    other_staff = exists().where(User.business_id == user.business_id, User.id != user.id)
    return bool(await db.scalar(select(other_staff)))
