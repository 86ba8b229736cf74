from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Uuid, any_, bindparam, cast, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.inventory.collections import COLLECTIONS
from fixfolio.inventory.merge import StoredVersions
from fixfolio.inventory.models import Tombstone
from fixfolio.inventory.schemas import RecordKey, RecordType, SyncRecord

# Each record type names the parameter that lists its ids.
_ID_PARAMETERS = {
    record_type: bindparam(record_type.value, type_=ARRAY(Uuid)) for record_type in RecordType
}
# A tombstone is the row without an update time.
_SELECT_TOMBSTONES = select(
    Tombstone.type, Tombstone.id, cast(None, DateTime(timezone=True))
).where(
    Tombstone.owner_id == bindparam("owner_id"),
    or_(*(Tombstone.id == any_(ids) for ids in _ID_PARAMETERS.values())),
)
_SELECT_RECORDS = [
    select(literal(record_type.value), collection.model.id, collection.model.updated_at).where(
        collection.model.owner_id == bindparam("owner_id"),
        collection.model.id == any_(_ID_PARAMETERS[record_type]),
    )
    for record_type, collection in COLLECTIONS.items()
]
_SELECT_VERSIONS = _SELECT_TOMBSTONES.union_all(*_SELECT_RECORDS)


async def load_stored_versions(
    db: AsyncSession, owner_id: UUID, records: Sequence[SyncRecord]
) -> StoredVersions:
    """Load the update times and tombstones of `records` and their parents in one query."""
    ids_by_type: dict[str, list[UUID]] = {record_type: [] for record_type in RecordType}
    for record in records:
        for key in (record.key, *record.parent_keys):
            ids_by_type[key.type].append(key.id)

    rows = await db.execute(_SELECT_VERSIONS, {"owner_id": owner_id, **ids_by_type})
    versions = {RecordKey(record_type, record_id): time for record_type, record_id, time in rows}
    return StoredVersions(
        update_times={key: time for key, time in versions.items() if time},
        deleted_keys={key for key, time in versions.items() if not time},
    )
