from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.inventory.bulk_writes import upsert_records
from fixfolio.inventory.clock import get_server_time
from fixfolio.inventory.collections import COLLECTIONS, load_records, match_keys
from fixfolio.inventory.deletions import delete_records
from fixfolio.inventory.merge import MergePlan, plan_merge
from fixfolio.inventory.models import SyncState
from fixfolio.inventory.schemas import PushRequest, PushResponse, RecordKey, SyncRecord
from fixfolio.inventory.stored_versions import load_stored_versions
from fixfolio.inventory.sync_state import lock_sync_state

MAX_ACCOUNT_RECORD_COUNT = 100_000


async def apply_changes(db: AsyncSession, owner_id: UUID, changes: PushRequest) -> PushResponse:
    """Store `changes`; return what the client must change to match the server."""
    state = await lock_sync_state(db, owner_id)
    previous_revision = state.revision
    now = get_server_time()

    requested_keys = {RecordKey(deletion.type, deletion.id) for deletion in changes.deletions}
    cascaded_keys = await delete_records(db, state, requested_keys)

    stored = await load_stored_versions(db, owner_id, changes.records)
    free_capacity = MAX_ACCOUNT_RECORD_COUNT - state.record_count
    plan = plan_merge(changes.records, stored, free_capacity=free_capacity, now=now)
    await _write_records(db, state, plan)
    cascaded_keys |= await delete_records(db, state, plan.deleted_keys - stored.deleted_keys)

    return PushResponse.model_validate(
        {
            **await _load_differing_records(db, owner_id, changes, plan),
            "deletions": [key._asdict() for key in sorted(cascaded_keys | plan.deleted_keys)],
            "rejections": plan.rejections,
            "previous_cursor": previous_revision,
            "cursor": state.revision,
            "server_time": now,
            "epoch": state.epoch,
        }
    )


async def _write_records(db: AsyncSession, state: SyncState, plan: MergePlan) -> None:
    state.record_count += plan.created_count
    for record_type, collection in COLLECTIONS.items():
        if records := [record for key, record in plan.writes.items() if key.type is record_type]:
            await upsert_records(db, collection.model, state, records)


async def _load_differing_records(
    db: AsyncSession, owner_id: UUID, changes: PushRequest, plan: MergePlan
) -> dict[str, list[SyncRecord]]:
    """Return, by collection name, the stored records that differ from the pushed ones."""
    # An accepted photo can differ too, because the server sets its remote_key.
    keys = plan.overridden_keys | {photo.key for photo in changes.photos}
    if not keys:
        return {}

    pushed_records = {record.key: record for record in changes.records}
    differing_records = {}
    for record_type in {key.type for key in keys}:
        collection = COLLECTIONS[record_type]
        condition = match_keys(collection.model.id, record_type, keys)
        differing_records[collection.name] = [
            record
            for record in await load_records(db, collection, owner_id, condition)
            if vars(record) != vars(pushed_records[record.key])
        ]
    return differing_records
