from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, union
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.core.database import SessionFactory
from fixfolio.inventory.collections import RecordCollection, load_records
from fixfolio.inventory.models import Photo
from fixfolio.inventory.schemas import PhotoKind, SyncRecord
from fixfolio.messaging import models as messaging_models
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.queries import list_messages, list_threads
from fixfolio.messaging.schemas import Message, MessageQuery, Thread, ThreadQuery
from fixfolio.photos.models import PhotoFile

BATCH_SIZE = 500


class ExportedPhoto(NamedTuple):
    id: UUID
    remote_key: str
    is_receipt: bool


@dataclass(frozen=True)
class AccountReader:
    """Reads an account's data in batches, with no connection held between two of them."""

    session_factory: SessionFactory
    user: User

    async def iterate_record_batches(
        self, collection: RecordCollection[SyncRecord]
    ) -> AsyncIterator[Sequence[SyncRecord]]:
        record_id = collection.model.id
        is_remaining: ColumnElement[bool] = true()
        while True:
            async with self.session_factory() as db:
                records = await load_records(
                    db,
                    collection,
                    self.user.id,
                    is_remaining,
                    order_by=[record_id],
                    limit=BATCH_SIZE,
                )
            if not records:
                return
            yield records
            is_remaining = record_id > records[-1].id

    async def iterate_thread_batches(self) -> AsyncIterator[Sequence[Thread]]:
        query = ThreadQuery()
        while True:
            async with self.session_factory() as db:
                page = await list_threads(db, Participant.from_user(self.user), query)
            yield page.threads
            if page.next_cursor is None:
                return
            query = ThreadQuery(cursor=page.next_cursor)

    async def iterate_message_batches(self) -> AsyncIterator[Sequence[Message]]:
        async for threads in self.iterate_thread_batches():
            for thread in threads:
                async for messages in self._iterate_thread_messages(thread.id):
                    yield messages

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

    async def _iterate_thread_messages(self, thread_id: UUID) -> AsyncIterator[Sequence[Message]]:
        query = MessageQuery(after=0)
        while True:
            async with self.session_factory() as db:
                page = await list_messages(db, Participant.from_user(self.user), thread_id, query)
            yield page.messages
            if not page.has_more:
                return
            query = MessageQuery(after=page.messages[-1].sequence)

    async def _load_photos(
        self, db: AsyncSession, condition: ColumnElement[bool]
    ) -> list[ExportedPhoto]:
        # A record can name any id; remote_key is set only if its owner uploaded the file.
        item_photo_ids = (
            select(Photo.id)
            .where(Photo.owner_id == self.user.id)
            .where(Photo.remote_key.is_not(None))
        )
        thread_photo_ids = (
            select(messaging_models.MessagePhoto.photo_id)
            .join(messaging_models.Thread)
            .where(Participant.from_user(self.user).can_see_thread)
        )
        is_receipt = PhotoFile.id.in_(item_photo_ids.where(Photo.kind == PhotoKind.RECEIPT))
        rows = await db.execute(
            select(PhotoFile.id, PhotoFile.remote_key, is_receipt)
            .where(PhotoFile.id.in_(union(item_photo_ids, thread_photo_ids)), condition)
            .order_by(PhotoFile.id)
            .limit(BATCH_SIZE)
        )
        return [ExportedPhoto(*row) for row in rows]
