from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fixfolio.core.database import Base


class PhotoFile(Base):
    """An uploaded JPEG. Inventory records and messages refer to it by `id`."""

    __tablename__ = "photo_files"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    remote_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int]
    unreferenced_since: Mapped[datetime | None]
