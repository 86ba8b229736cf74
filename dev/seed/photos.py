from io import BytesIO
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.core.settings import Settings
from fixfolio.photos.models import PhotoFile
from fixfolio.photos.service import store_photo
from fixfolio.photos.storage import PhotoStorage

PICTURE_DIRECTORY = Path(__file__).with_name("pictures")


async def upload_picture(db: AsyncSession, uploader: User, picture_name: str) -> PhotoFile:
    content = BytesIO((PICTURE_DIRECTORY / f"{picture_name}.jpg").read_bytes())
    storage = PhotoStorage(Settings().photo_directory)
    return await store_photo(db, storage, uploader.id, uuid4(), content)
