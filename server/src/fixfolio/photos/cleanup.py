from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import ColumnElement, and_, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fixfolio.photos.models import PhotoFile
from fixfolio.photos.service import lock_uploads
from fixfolio.photos.storage import PhotoStorage

UNREFERENCED_FILE_RETENTION = timedelta(days=7)


async def erase_photo_files(db: AsyncSession, storage: PhotoStorage, uploader_id: UUID) -> None:
    await lock_uploads(db, uploader_id)
    await to_thread.run_sync(storage.remove_uploader_directory, uploader_id)
    await db.execute(delete(PhotoFile).where(PhotoFile.uploader_id == uploader_id))


async def remove_unreferenced_photo_files(
    db: AsyncSession,
    storage: PhotoStorage,
    reference_columns: Sequence[InstrumentedAttribute[UUID]],
) -> int:
    """Remove the files that `reference_columns` have not named for 7 days; return their count."""
    is_unreferenced = and_(
        *(~exists().where(column == PhotoFile.id) for column in reference_columns)
    )
    await _update_unreferenced_since(db, is_unreferenced)

    # A locked row is being uploaded again or attached to a message.
    expired_ids = (
        select(PhotoFile.id)
        .where(
            is_unreferenced, PhotoFile.unreferenced_since < func.now() - UNREFERENCED_FILE_RETENTION
        )
        .with_for_update(skip_locked=True)
    )
    result = await db.scalars(
        delete(PhotoFile).where(PhotoFile.id.in_(expired_ids)).returning(PhotoFile.remote_key)
    )
    remote_keys = result.all()
    # The caller commits after the files are gone, so an interrupted run is repeated in full.
    for remote_key in remote_keys:
        await to_thread.run_sync(storage.remove_photo, remote_key)
    return len(remote_keys)


async def _update_unreferenced_since(
    db: AsyncSession, is_unreferenced: ColumnElement[bool]
) -> None:
    await db.execute(
        update(PhotoFile)
        .where(PhotoFile.unreferenced_since.is_not(None), ~is_unreferenced)
        .values(unreferenced_since=None)
    )
    await db.execute(
        update(PhotoFile)
        .where(PhotoFile.unreferenced_since.is_(None), is_unreferenced)
        .values(unreferenced_since=func.now())
    )
