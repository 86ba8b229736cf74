"""The rules that decide what happens to each pushed record. No database access."""

from collections.abc import Iterable, Mapping, Set
from dataclasses import dataclass, field
from datetime import datetime

from fixfolio.inventory.schemas import RecordKey, Rejection, RejectionCode, SyncRecord


@dataclass(frozen=True)
class StoredVersions:
    """What the server holds of the pushed records and their parents."""

    update_times: Mapping[RecordKey, datetime]
    deleted_keys: Set[RecordKey]


@dataclass
class MergePlan:
    writes: dict[RecordKey, SyncRecord] = field(default_factory=dict)
    created_count: int = 0
    rejections: list[Rejection] = field(default_factory=list)
    deleted_keys: set[RecordKey] = field(default_factory=set)
    """Records that are deleted or have a deleted parent, and those parents."""
    overridden_keys: set[RecordKey] = field(default_factory=set)
    """Records that lost to the stored version, or whose `updated_at` was clamped."""

    def reject_record(self, key: RecordKey, code: RejectionCode) -> None:
        self.rejections.append(Rejection(type=key.type, id=key.id, code=code))


def plan_merge(
    records: Iterable[SyncRecord], stored: StoredVersions, *, free_capacity: int, now: datetime
) -> MergePlan:
    """Merge `records`, parents first, adding at most `free_capacity` new ones."""
    plan = MergePlan()
    update_times = dict(stored.update_times)
    deleted_keys = set(stored.deleted_keys)

    for record in records:
        key, parent_keys = record.key, record.parent_keys
        stored_time = update_times.get(key)
        updated_at = min(record.updated_at, now)
        if tombstone_keys := deleted_keys.intersection([key, *parent_keys]):
            deleted_keys.add(key)
            plan.deleted_keys |= {key, *tombstone_keys}
        elif stored_time and stored_time >= updated_at:
            plan.overridden_keys.add(key)
        elif not all(parent_key in update_times for parent_key in parent_keys):
            plan.reject_record(key, RejectionCode.PARENT_NOT_FOUND)
        elif not stored_time and plan.created_count >= free_capacity:
            plan.reject_record(key, RejectionCode.RECORD_LIMIT_EXCEEDED)
        else:
            if updated_at != record.updated_at:
                record = record.model_copy(update={"updated_at": updated_at})
                plan.overridden_keys.add(key)
            if not stored_time:
                plan.created_count += 1
            update_times[key] = updated_at
            plan.writes[key] = record
    return plan
