from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.photos.errors import PhotoNotFoundError, PhotoQuotaExceededError
from fixfolio.photos.images import ProcessedPhoto, process_photo
from fixfolio.photos.models import PhotoFile
from fixfolio.photos.storage import PhotoStorage, build_remote_key

MAX_ACCOUNT_PHOTO_BYTES = 5 * 1024**3

# Pillow releases the GIL; one thread per process leaves CPU time for the event loop.
_image_limiter = CapacityLimiter(1)


async def store_photo(
    db: AsyncSession, storage: PhotoStorage, uploader_id: UUID, photo_id: UUID, file: BinaryIO
) -> PhotoFile:
    """Store `file` as `photo_id`. A repeated upload only restores files that are missing."""
    photo = await to_thread.run_sync(process_photo, file, limiter=_image_limiter)

    await lock_uploads(db, uploader_id)
    photo_file = await _upsert_photo_file(db, uploader_id, photo_id, photo)
    if not await to_thread.run_sync(storage.has_photo, photo_file.remote_key):
        await _check_quota(db, uploader_id)
        await to_thread.run_sync(storage.write_photo, photo_file.remote_key, photo.contents)
    return photo_file


async def get_uploaded_photo_files(
    db: AsyncSession, uploader_id: UUID, photo_ids: Sequence[UUID]
) -> list[PhotoFile]:
    """Return the files in the order of `photo_ids`, locked against removal until the commit."""
    photo_files = await db.scalars(
        select(PhotoFile)
        .where(PhotoFile.uploader_id == uploader_id, PhotoFile.id.in_(photo_ids))
        .with_for_update(read=True, key_share=True)
    )
    files_by_id = {photo_file.id: photo_file for photo_file in photo_files}
    if missing_ids := [photo_id for photo_id in photo_ids if photo_id not in files_by_id]:
        raise PhotoNotFoundError(f"photo {missing_ids[0]} not found")
    return [files_by_id[photo_id] for photo_id in photo_ids]


async def lock_uploads(db: AsyncSession, uploader_id: UUID) -> None:
    """Serialise writes to the files of `uploader_id` until the transaction ends."""
    lock_key = int.from_bytes(uploader_id.bytes[:8], signed=True)
    await db.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def _upsert_photo_file(
    db: AsyncSession, uploader_id: UUID, photo_id: UUID, photo: ProcessedPhoto
) -> PhotoFile:
    photo_file = await db.scalar(
        insert(PhotoFile)
        .values(
            id=photo_id,
            uploader_id=uploader_id,
            remote_key=build_remote_key(uploader_id, photo_id),
            width=photo.width,
            height=photo.height,
            byte_count=photo.byte_count,
        )
        .on_conflict_do_update(
            index_elements=[PhotoFile.id],
            set_={"unreferenced_since": None},
            where=PhotoFile.uploader_id == uploader_id,
        )
        .returning(PhotoFile)
    )
    if photo_file is None:
        raise PhotoNotFoundError(f"photo {photo_id} not found")
    return photo_file


async def _check_quota(db: AsyncSession, uploader_id: UUID) -> None:
    result = await db.execute(
        select(func.sum(PhotoFile.byte_count)).where(PhotoFile.uploader_id == uploader_id)
    )
    if result.scalar_one() > MAX_ACCOUNT_PHOTO_BYTES:
        raise PhotoQuotaExceededError(
            f"an account's photos must total at most {MAX_ACCOUNT_PHOTO_BYTES} bytes"
        )
