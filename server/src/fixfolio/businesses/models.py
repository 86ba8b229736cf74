from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Computed, Double, ForeignKey, Index, Text, exists, false, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from fixfolio.accounts.models import User
from fixfolio.businesses.categories import RepairCategory
from fixfolio.businesses.geometry import UNIT_VECTOR_SQL, Cube
from fixfolio.core.database import Base


class Business(Base):
    __tablename__ = "businesses"
    __table_args__ = (
        Index(
            "ix_businesses_name",
            "name",
            postgresql_using="gin",
            postgresql_ops={"name": "gin_trgm_ops"},
        ),
        # One partial index per category, so that a search reads no row of another category.
        *(
            Index(
                f"ix_businesses_unit_vector_{category}",
                "unit_vector",
                postgresql_using="gist",
                postgresql_where=f"active AND '{category}' = ANY (categories)",
            )
            for category in RepairCategory
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    categories: Mapped[list[str]] = mapped_column(ARRAY(Text))
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    unit_vector: Mapped[str] = mapped_column(
        Cube, Computed(UNIT_VECTOR_SQL, persisted=True), deferred=True
    )
    postcode: Mapped[str] = mapped_column(default="", server_default="")
    address: Mapped[str] = mapped_column(default="", server_default="")
    hours_text: Mapped[str] = mapped_column(default="", server_default="")
    description: Mapped[str] = mapped_column(default="", server_default="")
    phone: Mapped[str | None]
    website: Mapped[str | None]
    is_independent: Mapped[bool] = mapped_column(default=True, server_default=true())
    is_paused: Mapped[bool] = mapped_column(server_default=false())
    active: Mapped[bool] = mapped_column(server_default=true())
    # Set by deactivate-business. Neither an import nor an invite activates such a listing.
    deactivated_at: Mapped[datetime | None]
    # Identifies the imported row, also after staff have renamed or moved the listing.
    import_key: Mapped[str | None] = mapped_column(unique=True)

    @declared_attr
    @classmethod
    def has_staff(cls) -> Mapped[bool]:
        return column_property(exists().where(User.business_id == cls.id).correlate_except(User))

    @declared_attr
    @classmethod
    def accepts_messages(cls) -> Mapped[bool]:
        has_unsuspended_staff = (
            exists()
            .where(User.business_id == cls.id, User.suspended_at.is_(None))
            .correlate_except(User)
        )
        return column_property(cls.active & ~cls.is_paused & has_unsuspended_staff)


class Postcode(Base):
    __tablename__ = "postcodes"

    # Byte order makes every sector and outward code a contiguous range of the primary key.
    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)


class Invite(Base):
    __tablename__ = "invites"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"))
    expires_at: Mapped[datetime]
    redeemed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
