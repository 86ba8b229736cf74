from collections.abc import AsyncIterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select

from fixfolio.core.database import SessionFactory
from fixfolio.inventory.collections import RecordCollection, RecordT_co, load_records, match_ids

BATCH_SIZE = 500


async def iterate_record_batches(
    session_factory: SessionFactory,
    collection: RecordCollection[RecordT_co],
    owner_id: UUID,
    order_by: Sequence[SQLColumnExpression[Any]] = (),
) -> AsyncIterator[list[RecordT_co]]:
    """Each batch has its own session, so a slow download holds no database connection."""
    model = collection.model
    order_by = [*order_by, model.revision]
    async with session_factory() as db:
        statement = select(model.id).where(model.match_owner_rows(owner_id)).order_by(*order_by)
        record_ids = (await db.scalars(statement)).all()

    for offset in range(0, len(record_ids), BATCH_SIZE):
        is_in_batch = match_ids(model.id, record_ids[offset : offset + BATCH_SIZE])
        async with session_factory() as db:
            records = await load_records(db, collection, owner_id, is_in_batch, order_by)
        yield records
