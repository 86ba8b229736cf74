from typing import Annotated

from fastapi import APIRouter, File

from fixfolio.accounts.dependencies import CurrentUser
from fixfolio.core.database import DbSession
from fixfolio.photos.schemas import PhotoUpload, PhotoUploadForm
from fixfolio.photos.service import store_photo
from fixfolio.photos.storage import AppPhotoStorage

router = APIRouter(tags=["photos"])


@router.post("/photos")
async def upload_photo(
    form: Annotated[PhotoUploadForm, File()],
    user: CurrentUser,
    db: DbSession,
    storage: AppPhotoStorage,
) -> PhotoUpload:
    # Returns the connection to the pool while the image is processed.
    await db.commit()
    photo_file = await store_photo(db, storage, user.id, form.id, form.file.file)
    return PhotoUpload.model_validate(photo_file)
