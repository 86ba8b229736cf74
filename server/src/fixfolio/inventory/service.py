from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.inventory.models import REVISIONED_MODELS, Item, SyncState
from fixfolio.inventory.sync_state import lock_sync_state


async def has_items(db: AsyncSession, owner_id: UUID) -> bool:
    return bool(await db.scalar(select(exists().where(Item.match_owner_rows(owner_id)))))


async def erase_inventory(db: AsyncSession, owner_id: UUID) -> None:
    await lock_sync_state(db, owner_id)
    for model in REVISIONED_MODELS:
        await db.execute(delete(model).where(model.match_owner_rows(owner_id)))
    await db.execute(delete(SyncState).where(SyncState.owner_id == owner_id))
