from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, func, text, true
from sqlalchemy.orm import Mapped, mapped_column

from fixfolio.core.database import Base


class Role(StrEnum):
    OWNER = "owner"
    BUSINESS = "business"


class User(Base):
    """An account. After deletion the row stays as a tombstone without personal data."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_pending_erasure",
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(server_default="")
    phone: Mapped[str | None]
    role: Mapped[Role | None]
    business_id: Mapped[UUID | None] = mapped_column(ForeignKey("businesses.id"), index=True)
    warranty_reminders_enabled: Mapped[bool] = mapped_column(server_default=true())
    message_notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    email_notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())


class VerificationCode(Base):
    """The latest code for one purpose and e-mail address. Both columns are keyed hashes."""

    __tablename__ = "verification_codes"

    scope_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
