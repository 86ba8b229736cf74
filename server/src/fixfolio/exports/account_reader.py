from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, tuple_, union
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.businesses.schemas import BusinessResponse
from fixfolio.businesses.service import get_business
from fixfolio.core.database import SessionFactory
from fixfolio.exports.records import BATCH_SIZE
from fixfolio.inventory.models import Photo
from fixfolio.inventory.schemas import PhotoKind
from fixfolio.messaging import schemas
from fixfolio.messaging.models import Message, MessagePhoto, Thread
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.queries import list_threads
from fixfolio.photos.models import PhotoFile


class ExportedPhoto(NamedTuple):
    id: UUID
    remote_key: str
    is_receipt: bool


@dataclass(frozen=True)
class AccountReader:
    """Reads threads, messages and photos in batches, holding no connection between batches."""

    session_factory: SessionFactory
    user: User

    @property
    def participant(self) -> Participant:
        return Participant.from_user(self.user)

    async def load_business(self) -> BusinessResponse | None:
        if self.user.business_id is None:
            return None
        async with self.session_factory() as db:
            return BusinessResponse.model_validate(await get_business(db, self.user.business_id))

    async def iterate_thread_batches(self) -> AsyncIterator[Sequence[schemas.Thread]]:
        query = schemas.ThreadQuery()
        while True:
            async with self.session_factory() as db:
                page = await list_threads(db, self.participant, query)
            yield page.threads
            if page.next_cursor is None:
                return
            query = schemas.ThreadQuery(cursor=page.next_cursor)

    async def iterate_message_batches(self) -> AsyncIterator[Sequence[schemas.Message]]:
        position = tuple_(Message.thread_id, Message.sequence)
        is_remaining: ColumnElement[bool] = true()
        while True:
            async with self.session_factory() as db:
                messages = await self._load_messages(db, is_remaining)
            if not messages:
                return
            yield messages
            is_remaining = position > (messages[-1].thread_id, messages[-1].sequence)

    async def iterate_photos(self) -> AsyncIterator[ExportedPhoto]:
        is_remaining: ColumnElement[bool] = true()
        while True:
            async with self.session_factory() as db:
                photos = await self._load_photos(db, is_remaining)
            if not photos:
                return
            for photo in photos:
                yield photo
            is_remaining = PhotoFile.id > photos[-1].id

    async def _load_messages(
        self, db: AsyncSession, condition: ColumnElement[bool]
    ) -> list[schemas.Message]:
        messages = await db.scalars(
            select(Message)
            .join(Thread)
            .where(self.participant.can_see_thread, condition)
            .order_by(Message.thread_id, Message.sequence)
            .limit(BATCH_SIZE)
        )
        return [schemas.Message.model_validate(message) for message in messages]

    async def _load_photos(
        self, db: AsyncSession, condition: ColumnElement[bool]
    ) -> list[ExportedPhoto]:
        # A record can name any id; remote_key is set only if its owner uploaded the file.
        item_photo_ids = (
            select(Photo.id)
            .where(Photo.match_owner_rows(self.user.id))
            .where(Photo.remote_key.is_not(None))
        )
        thread_photo_ids = (
            select(MessagePhoto.photo_id).join(Thread).where(self.participant.can_see_thread)
        )
        is_receipt = PhotoFile.id.in_(item_photo_ids.where(Photo.kind == PhotoKind.RECEIPT))
        rows = await db.execute(
            select(PhotoFile.id, PhotoFile.remote_key, is_receipt)
            .where(PhotoFile.id.in_(union(item_photo_ids, thread_photo_ids)), condition)
            .order_by(PhotoFile.id)
            .limit(BATCH_SIZE)
        )
        return [ExportedPhoto(*row) for row in rows]
