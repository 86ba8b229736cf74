from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid, false, func, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fixfolio.accounts.models import Role
from fixfolio.core.database import Base
from fixfolio.messaging.schemas import ReportReason


class Thread(Base):
    __tablename__ = "threads"
    __table_args__ = (
        Index("ix_threads_owner", "owner_id", "last_message_at", "id"),
        Index("ix_threads_business", "business_id", "last_message_at", "id"),
        Index(
            "ix_threads_owner_unread",
            "owner_id",
            "last_message_at",
            "id",
            postgresql_where=text("unread_owner > 0"),
        ),
        Index(
            "ix_threads_business_unread",
            "business_id",
            "last_message_at",
            "id",
            postgresql_where=text("unread_business > 0"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"))
    # Not a foreign key: the item can be unsynced or deleted.
    item_id: Mapped[UUID | None]
    item_snapshot: Mapped[dict[str, str | None] | None] = mapped_column(JSONB(none_as_null=True))
    shared_phone: Mapped[str | None]
    shared_email: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_message_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    has_business_reply: Mapped[bool] = mapped_column(server_default=false())
    is_closed: Mapped[bool] = mapped_column(server_default=false())

    unread_owner: Mapped[int] = mapped_column(server_default="0")
    owner_read_sequence: Mapped[int] = mapped_column(server_default="0")
    owner_mailed_sequence: Mapped[int] = mapped_column(server_default="0")
    is_blocked_by_owner: Mapped[bool] = mapped_column(server_default=false())

    unread_business: Mapped[int] = mapped_column(server_default="0")
    business_read_sequence: Mapped[int] = mapped_column(server_default="0")
    business_mailed_sequence: Mapped[int] = mapped_column(server_default="0")
    is_blocked_by_business: Mapped[bool] = mapped_column(server_default=false())


class Message(Base):
    """Erasure keeps the row without its content, because clients refetch a gap in `sequence`."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("thread_id", "sequence"),)

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    sender_role: Mapped[Role]
    body: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    sent_at: Mapped[datetime]

    @property
    def is_erased(self) -> bool:
        return self.sender_id is None


class MessagePhoto(Base):
    """Gives a thread's members access to a photo file, and keeps the file from removal."""

    __tablename__ = "message_photos"

    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("photo_files.id", ondelete="CASCADE"), primary_key=True
    )
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"), primary_key=True)


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    last_sequence: Mapped[int]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Null when an owner reports a business whose staff have not written in the thread.
    reported_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    is_mailed: Mapped[bool] = mapped_column(server_default=false())
