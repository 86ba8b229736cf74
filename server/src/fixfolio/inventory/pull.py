from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.inventory.clock import get_server_time
from fixfolio.inventory.collections import COLLECTIONS, load_records
from fixfolio.inventory.models import REVISIONED_MODELS, SyncState, Tombstone
from fixfolio.inventory.schemas import PullResponse
from fixfolio.inventory.sync_state import get_sync_state

PULL_PAGE_SIZE = 1000


async def load_changes(db: AsyncSession, owner_id: UUID, cursor: int) -> PullResponse:
    """Return one page of the records and tombstones whose revision is above `cursor`."""
    # Every revision up to state.revision is committed, so no lock or snapshot is needed.
    state = await get_sync_state(db, owner_id)
    last_revision = state.revision
    changes: dict[str, object] = {}
    if cursor < state.revision:
        last_revision = await _get_page_end(db, state, cursor)
        changes = await _load_revision_range(db, owner_id, cursor + 1, last_revision)
        # A row that changed meanwhile has moved above last_revision, which has_more must report.
        await db.refresh(state, ["revision"])

    return PullResponse.model_validate(
        {
            **changes,
            "cursor": last_revision,
            "has_more": last_revision < state.revision,
            "server_time": get_server_time(),
            "epoch": state.epoch,
        }
    )


async def _get_page_end(db: AsyncSession, state: SyncState, cursor: int) -> int:
    """Return the last revision of the page that starts after `cursor`."""
    revisions = union_all(
        *(
            select(model.revision)
            .where(model.match_owner_rows(state.owner_id, after_revision=cursor))
            .order_by(model.revision)
            .limit(PULL_PAGE_SIZE + 1)
            for model in REVISIONED_MODELS
        )
    )
    next_page_start: int | None = await db.scalar(
        revisions.order_by("revision").offset(PULL_PAGE_SIZE).limit(1)
    )
    return min(next_page_start - 1, state.revision) if next_page_start else state.revision


async def _load_revision_range(
    db: AsyncSession, owner_id: UUID, first_revision: int, last_revision: int
) -> dict[str, object]:
    changes: dict[str, object] = {}
    for collection in COLLECTIONS.values():
        is_in_range = collection.model.revision.between(first_revision, last_revision)
        changes[collection.name] = await load_records(db, collection, owner_id, is_in_range)
    tombstones = await db.execute(
        select(Tombstone.type, Tombstone.id).where(
            Tombstone.owner_id == owner_id,
            Tombstone.revision.between(first_revision, last_revision),
        )
    )
    return {**changes, "deletions": tombstones.all()}
