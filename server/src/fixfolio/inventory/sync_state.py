from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.inventory.models import SyncState


async def lock_sync_state(db: AsyncSession, owner_id: UUID) -> SyncState:
    """Return the owner's state, created if absent and locked until the transaction ends."""
    result = await db.scalars(
        insert(SyncState)
        .values(owner_id=owner_id)
        .on_conflict_do_update(index_elements=[SyncState.owner_id], set_={"owner_id": owner_id})
        .returning(SyncState)
        .execution_options(populate_existing=True)
    )
    return result.one()


async def get_sync_state(db: AsyncSession, owner_id: UUID) -> SyncState:
    return await db.get(SyncState, owner_id) or await lock_sync_state(db, owner_id)


async def reset_epochs(db: AsyncSession) -> None:
    await db.execute(update(SyncState).values(epoch=func.gen_random_uuid()))
