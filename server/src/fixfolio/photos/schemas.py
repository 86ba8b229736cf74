from enum import StrEnum
from uuid import UUID

from fastapi import UploadFile

from fixfolio.core.schemas import ApiModel

MAX_PHOTO_EDGE = 2048


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoUploadForm(ApiModel):
    id: UUID
    file: UploadFile


class PhotoUpload(ApiModel):
    remote_key: str
    width: int
    height: int
