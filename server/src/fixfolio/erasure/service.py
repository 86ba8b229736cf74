import logging
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.accounts.service import lock_user
from fixfolio.accounts.sessions import revoke_user_sessions
from fixfolio.businesses.staff import deactivate_if_unreachable
from fixfolio.inventory.service import erase_inventory
from fixfolio.messaging.account_data import close_threads, erase_messaging_data
from fixfolio.photos.cleanup import erase_photo_files
from fixfolio.photos.storage import PhotoStorage

logger = logging.getLogger(__name__)


async def request_deletion(db: AsyncSession, user_id: UUID) -> None:
    """End all access to the account and release its e-mail address. A job erases the rest."""
    user = await lock_user(db, user_id)
    await close_threads(db, user)
    await revoke_user_sessions(db, user.id)
    business_id = user.business_id
    _clear_profile(user)
    user.deletion_requested_at = datetime.now(UTC)
    await db.flush()
    if business_id is not None:
        await deactivate_if_unreachable(db, business_id)
    # After a restore from backup, the operator repeats the deletions from these lines.
    logger.info("Deletion requested for user %s", user.id)


async def erase_account(db: AsyncSession, storage: PhotoStorage, user_id: UUID) -> None:
    """Erase everything that a deleted account stored. Safe to repeat after an interruption."""
    # Overlapping runs would each subtract the erased messages from the unread counts.
    await lock_user(db, user_id)
    await erase_messaging_data(db, user_id)
    await erase_inventory(db, user_id)
    await erase_photo_files(db, storage, user_id)


def _clear_profile(user: User) -> None:
    user.email = None
    user.display_name = ""
    user.phone = None
    user.business_id = None
