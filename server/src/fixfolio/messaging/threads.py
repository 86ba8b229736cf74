"""Writes to threads. To prevent deadlocks, rows are locked in the order user, business, thread."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.accounts.service import lock_active_user, lock_user
from fixfolio.businesses.models import Business
from fixfolio.businesses.service import get_business
from fixfolio.core.rate_limits import RateLimit, consume_rate_limit
from fixfolio.messaging.errors import (
    BusinessNotAcceptingMessagesError,
    PhoneRequiredError,
    ThreadBlockedError,
)
from fixfolio.messaging.events import ThreadUpdatedEvent
from fixfolio.messaging.models import Thread
from fixfolio.messaging.notifications import build_notification, send_notifications
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.queries import get_thread
from fixfolio.messaging.schemas import ThreadCreate, ThreadUpdate

NEW_THREAD_LIMIT = RateLimit("new threads", 30, timedelta(days=1))


async def create_thread(
    db: AsyncSession, owner: User, thread_id: UUID, request: ThreadCreate
) -> None:
    """Store a thread, unless `thread_id` already exists."""
    await lock_active_user(db, owner.id)
    if await db.scalar(select(exists().where(Thread.id == thread_id))):
        return
    await _require_reachable_business(db, owner, request.business_id)
    await consume_rate_limit(db, NEW_THREAD_LIMIT, owner.id)

    snapshot = request.item_snapshot.model_dump(mode="json")
    if not request.include_serial:
        del snapshot["serialNumber"]
    await db.execute(
        insert(Thread)
        .values(
            id=thread_id,
            owner_id=owner.id,
            business_id=request.business_id,
            item_id=request.item_id,
            item_snapshot=snapshot,
            **_build_shared_contacts(owner, request),
        )
        .on_conflict_do_nothing()
    )


async def update_shared_contacts(
    db: AsyncSession, owner: User, thread_id: UUID, request: ThreadUpdate
) -> None:
    await lock_active_user(db, owner.id)
    if contacts := _build_shared_contacts(owner, request):
        is_own_thread = and_(Thread.id == thread_id, Thread.owner_id == owner.id)
        await update_threads(db, is_own_thread, contacts)


async def set_blocked(
    db: AsyncSession, participant: Participant, thread_id: UUID, *, is_blocked: bool
) -> None:
    """Block or unblock the other party in every thread between the owner and the business."""
    thread = await get_thread(db, participant, thread_id)
    # create_thread holds the same lock, so a concurrent new thread is either blocked or refused.
    await lock_user(db, thread.owner_id)
    await update_threads(
        db,
        _is_between(thread.owner_id, thread.business_id),
        {participant.side.is_blocking.key: is_blocked},
    )


async def update_threads(
    db: AsyncSession, condition: ColumnElement[bool], values: Mapping[str, object]
) -> None:
    """Set `values` on the threads that match `condition`, and send `thread.updated` for each."""
    # Locking in id order prevents a deadlock between two overlapping updates.
    thread_ids = select(Thread.id).where(condition).order_by(Thread.id).with_for_update()
    threads = await db.scalars(
        update(Thread).where(Thread.id.in_(thread_ids)).values(**values).returning(Thread)
    )
    notifications = [
        build_notification(thread, ThreadUpdatedEvent(thread_id=thread.id)) for thread in threads
    ]
    await send_notifications(db, *notifications)


async def _require_reachable_business(db: AsyncSession, owner: User, business_id: UUID) -> None:
    # Waits for a deletion of the last staff account, which closes only the existing threads.
    await db.execute(
        select(Business.id)
        .where(Business.id == business_id)
        .with_for_update(read=True, key_share=True)
    )
    business = await get_business(db, business_id)
    if not business.accepts_messages:
        raise BusinessNotAcceptingMessagesError(f"business {business_id} accepts no new threads")
    has_blocked_thread = exists().where(
        _is_between(owner.id, business_id),
        or_(Thread.is_blocked_by_owner, Thread.is_blocked_by_business),
    )
    if await db.scalar(select(has_blocked_thread)):
        raise ThreadBlockedError(f"messages to business {business_id} are blocked")


def _is_between(owner_id: UUID, business_id: UUID) -> ColumnElement[bool]:
    return and_(Thread.owner_id == owner_id, Thread.business_id == business_id)


def _build_shared_contacts(
    owner: User, request: ThreadCreate | ThreadUpdate
) -> dict[str, str | None]:
    """Copy from the profile, so that a later change to it is not shared without consent."""
    if request.share_phone and owner.phone is None:
        raise PhoneRequiredError("sharePhone is true, but the account has no phone")
    contacts = {}
    if request.share_phone is not None:
        contacts["shared_phone"] = owner.phone if request.share_phone else None
    if request.share_email is not None:
        contacts["shared_email"] = owner.email if request.share_email else None
    return contacts
