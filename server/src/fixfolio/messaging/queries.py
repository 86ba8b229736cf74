"""Reads of threads, messages and photos, each restricted to what the participant may see."""

from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import ColumnElement, and_, exists, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fixfolio.accounts.models import User
from fixfolio.businesses.models import Business
from fixfolio.core.pagination import decode_cursor, encode_cursor
from fixfolio.messaging import schemas
from fixfolio.messaging.errors import ThreadNotFoundError
from fixfolio.messaging.models import Message, MessagePhoto, Thread
from fixfolio.messaging.participants import Participant
from fixfolio.photos.errors import PhotoNotFoundError
from fixfolio.photos.models import PhotoFile

ThreadT = TypeVar("ThreadT", Thread, schemas.Thread)

THREAD_PAGE_SIZE = 30
MESSAGE_PAGE_SIZE = 50

_LastMessage = aliased(Message, name="last_message")
# Each row has the fields of schemas.Thread.
_SELECT_THREAD_DETAILS = (
    select(
        *Thread.__table__.columns,
        func.nullif(User.display_name, "").label("owner_name"),
        Business.name.label("business_name"),
        _LastMessage,
    )
    .join_from(Thread, User, User.id == Thread.owner_id)
    .join(Business, Business.id == Thread.business_id)
    .outerjoin(
        _LastMessage,
        and_(_LastMessage.thread_id == Thread.id, _LastMessage.sequence == Thread.last_sequence),
    )
)


class ThreadPosition(BaseModel):
    # The bounds keep the conversion to UTC within the range of datetime.
    last_message_at: AwareDatetime = Field(
        gt=datetime.min.replace(tzinfo=UTC), lt=datetime.max.replace(tzinfo=UTC)
    )
    id: UUID


async def get_thread(db: AsyncSession, participant: Participant, thread_id: UUID) -> Thread:
    statement = select(Thread).where(participant.can_see_thread, Thread.id == thread_id)
    return _require_thread(await db.scalar(statement), thread_id)


async def lock_thread(db: AsyncSession, participant: Participant, thread_id: UUID) -> Thread:
    statement = select(Thread).where(participant.can_see_thread, Thread.id == thread_id)
    return _require_thread(await db.scalar(statement.with_for_update()), thread_id)


async def get_thread_details(
    db: AsyncSession, participant: Participant, thread_id: UUID
) -> schemas.Thread:
    thread = await find_thread_details(db, thread_id, participant.can_see_thread)
    return _require_thread(thread, thread_id)


async def find_thread_details(
    db: AsyncSession, thread_id: UUID, condition: ColumnElement[bool]
) -> schemas.Thread | None:
    result = await db.execute(_SELECT_THREAD_DETAILS.where(Thread.id == thread_id, condition))
    row = result.one_or_none()
    return None if row is None else schemas.Thread.model_validate(row._asdict())


async def list_threads(
    db: AsyncSession, participant: Participant, query: schemas.ThreadQuery
) -> schemas.ThreadPage:
    statement = _SELECT_THREAD_DETAILS.where(participant.can_see_thread)
    if query.unread_only:
        statement = statement.where(participant.side.has_unread)
    if query.item_id is not None:
        statement = statement.where(Thread.item_id == query.item_id)
    if query.business_id is not None:
        statement = statement.where(Thread.business_id == query.business_id)
    if query.cursor is not None:
        position = decode_cursor(query.cursor, ThreadPosition)
        statement = statement.where(
            tuple_(Thread.last_message_at, Thread.id) < (position.last_message_at, position.id)
        )
    statement = statement.order_by(Thread.last_message_at.desc(), Thread.id.desc())
    rows = await db.execute(statement.limit(THREAD_PAGE_SIZE + 1))
    return _build_thread_page([schemas.Thread.model_validate(row._asdict()) for row in rows])


async def count_unread_messages(db: AsyncSession, participant: Participant) -> int:
    side = participant.side
    unread_count = await db.scalar(
        select(func.sum(side.unread_count)).where(participant.can_see_thread, side.has_unread)
    )
    return unread_count or 0


async def list_messages(
    db: AsyncSession, participant: Participant, thread_id: UUID, query: schemas.MessageQuery
) -> schemas.MessagePage:
    thread = await get_thread(db, participant, thread_id)
    statement = select(Message).where(Message.thread_id == thread.id).limit(MESSAGE_PAGE_SIZE + 1)
    if query.before is not None:
        statement = statement.where(Message.sequence < query.before)
    if query.after is None:
        statement = statement.order_by(Message.sequence.desc())
    else:
        statement = statement.where(Message.sequence > query.after).order_by(Message.sequence)
    messages = [schemas.Message.model_validate(row) for row in await db.scalars(statement)]
    return schemas.MessagePage(
        messages=sorted(messages[:MESSAGE_PAGE_SIZE], key=lambda message: message.sequence),
        has_more=len(messages) > MESSAGE_PAGE_SIZE,
    )


async def get_photo_file(db: AsyncSession, participant: Participant, photo_id: UUID) -> PhotoFile:
    is_in_visible_thread = exists().where(
        MessagePhoto.photo_id == photo_id,
        MessagePhoto.thread_id == Thread.id,
        participant.can_see_thread,
    )
    photo_file = await db.scalar(
        select(PhotoFile).where(
            PhotoFile.id == photo_id,
            or_(PhotoFile.uploader_id == participant.user_id, is_in_visible_thread),
        )
    )
    if photo_file is None:
        raise PhotoNotFoundError(f"photo {photo_id} not found")
    return photo_file


def _require_thread(thread: ThreadT | None, thread_id: UUID) -> ThreadT:
    if thread is None:
        raise ThreadNotFoundError(thread_id)
    return thread


def _build_thread_page(threads: list[schemas.Thread]) -> schemas.ThreadPage:
    if len(threads) <= THREAD_PAGE_SIZE:
        return schemas.ThreadPage(threads=threads, next_cursor=None)
    page = threads[:THREAD_PAGE_SIZE]
    position = ThreadPosition(last_message_at=page[-1].last_message_at, id=page[-1].id)
    return schemas.ThreadPage(threads=page, next_cursor=encode_cursor(position))
