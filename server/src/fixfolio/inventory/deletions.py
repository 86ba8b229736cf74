from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.inventory.bulk_writes import insert_tombstones
from fixfolio.inventory.collections import COLLECTIONS, match_keys
from fixfolio.inventory.models import Photo, Repair, SyncState, Warranty
from fixfolio.inventory.schemas import RecordKey, RecordType


async def delete_records(
    db: AsyncSession, state: SyncState, keys: Collection[RecordKey]
) -> set[RecordKey]:
    """Replace `keys` and their descendants with tombstones; return the descendants' keys."""
    if not keys:
        return set()

    removed_keys: set[RecordKey] = set()
    cascade_conditions = _build_cascade_conditions(state.owner_id, keys)
    for record_type, collection in reversed(COLLECTIONS.items()):
        model = collection.model
        is_deleted = or_(match_keys(model.id, record_type, keys), *cascade_conditions[record_type])
        removed_ids = await db.scalars(
            delete(model).where(model.owner_id == state.owner_id, is_deleted).returning(model.id)
        )
        removed_keys.update(RecordKey(record_type, record_id) for record_id in removed_ids)
    state.record_count -= len(removed_keys)

    # A key that was never stored gets a tombstone too: its first push may still be in flight.
    await insert_tombstones(db, state, sorted(removed_keys.union(keys)))
    return removed_keys.difference(keys)


def _build_cascade_conditions(
    owner_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordType, list[ColumnElement[bool]]]:
    repair_has_deleted_item = match_keys(Repair.item_id, RecordType.ITEM, keys)
    cascaded_repair_ids = select(Repair.id).where(
        Repair.owner_id == owner_id, repair_has_deleted_item
    )
    return {
        RecordType.ITEM: [],
        RecordType.WARRANTY: [match_keys(Warranty.item_id, RecordType.ITEM, keys)],
        RecordType.REPAIR: [repair_has_deleted_item],
        RecordType.PHOTO: [
            match_keys(Photo.item_id, RecordType.ITEM, keys),
            match_keys(Photo.repair_id, RecordType.REPAIR, keys),
            Photo.repair_id.in_(cascaded_repair_ids),
        ],
    }
