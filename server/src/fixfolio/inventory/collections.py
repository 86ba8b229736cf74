"""The record types, and the query that reads any of them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fixfolio.inventory.models import (
    Item,
    Photo,
    RecordModel,
    Repair,
    Warranty,
)
from fixfolio.inventory.schemas import (
    ItemRecord,
    PhotoRecord,
    RecordKey,
    RecordType,
    RepairRecord,
    SyncRecord,
    WarrantyRecord,
)

RecordT_co = TypeVar("RecordT_co", bound=SyncRecord, covariant=True)


@dataclass(frozen=True)
class RecordCollection(Generic[RecordT_co]):
    name: str
    """The field of `ChangeSet` that lists these records."""
    model: type[RecordModel]
    schema: type[RecordT_co]


ITEMS = RecordCollection("items", Item, ItemRecord)
WARRANTIES = RecordCollection("warranties", Warranty, WarrantyRecord)
REPAIRS = RecordCollection("repairs", Repair, RepairRecord)
PHOTOS = RecordCollection("photos", Photo, PhotoRecord)

# Parents precede their children.
COLLECTIONS: dict[RecordType, RecordCollection[SyncRecord]] = {
    RecordType.ITEM: ITEMS,
    RecordType.WARRANTY: WARRANTIES,
    RecordType.REPAIR: REPAIRS,
    RecordType.PHOTO: PHOTOS,
}


def match_ids(column: InstrumentedAttribute[Any], ids: Sequence[UUID]) -> ColumnElement[bool]:
    # Unlike IN, one array parameter keeps the SQL text, and so the prepared statement, constant.
    return column == any_(literal(ids, ARRAY(Uuid)))


def match_keys(
    column: InstrumentedAttribute[Any], record_type: RecordType, keys: Collection[RecordKey]
) -> ColumnElement[bool]:
    """Build the condition that `column` holds the id of one of the `keys` of `record_type`."""
    return match_ids(column, [key.id for key in keys if key.type is record_type])


async def load_records(
    db: AsyncSession,
    collection: RecordCollection[RecordT_co],
    owner_id: UUID,
    condition: ColumnElement[bool],
    order_by: Sequence[SQLColumnExpression[Any]] = (),
) -> list[RecordT_co]:
    model, field_names = collection.model, list(collection.schema.model_fields)
    # Columns load about twice as fast as ORM instances.
    rows = await db.execute(
        select(*(getattr(model, name) for name in field_names))
        .where(model.owner_id == owner_id, condition)
        .order_by(*order_by)
    )
    return [
        collection.schema.model_validate(dict(zip(field_names, row, strict=True))) for row in rows
    ]
