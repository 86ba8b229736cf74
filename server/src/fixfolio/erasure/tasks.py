import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.codes import delete_expired_codes
from fixfolio.accounts.models import User
from fixfolio.accounts.sessions import revoke_expired_sessions
from fixfolio.core.rate_limits import delete_expired_counters
from fixfolio.core.settings import Settings
from fixfolio.erasure.service import erase_account
from fixfolio.inventory.models import Photo
from fixfolio.messaging.models import MessagePhoto
from fixfolio.photos.cleanup import remove_unreferenced_photo_files
from fixfolio.photos.storage import PhotoStorage

# A request that authenticated before the deletion can commit after it. An account is therefore
# erased again by every run until one starts at least this long after the deletion.
MAX_REQUEST_DURATION = timedelta(minutes=10)

logger = logging.getLogger(__name__)


async def erase_deleted_accounts(db: AsyncSession, settings: Settings) -> None:
    """Erase each deleted account in its own transaction, so that a failure affects no other."""
    storage = PhotoStorage(settings.photo_directory)
    user_ids = await db.scalars(
        select(User.id)
        .where(User.deletion_requested_at.is_not(None), User.erased_at.is_(None))
        .order_by(User.deletion_requested_at)
    )
    for user_id in user_ids.all():
        try:
            await erase_account(db, storage, user_id)
            await _mark_erased_if_final(db, user_id)
            await db.commit()
        except Exception:
            logger.exception("Erasure of user %s failed; the next run retries it", user_id)
            await db.rollback()


async def remove_expired_data(db: AsyncSession, settings: Settings) -> None:
    await delete_expired_counters(db)
    await delete_expired_codes(db)
    await revoke_expired_sessions(db)
    await db.commit()
    await remove_unreferenced_photo_files(
        db, PhotoStorage(settings.photo_directory), [Photo.id, MessagePhoto.photo_id]
    )


async def _mark_erased_if_final(db: AsyncSession, user_id: UUID) -> None:
    await db.execute(
        update(User)
        .where(User.id == user_id, User.deletion_requested_at < func.now() - MAX_REQUEST_DURATION)
        .values(erased_at=func.now())
    )
