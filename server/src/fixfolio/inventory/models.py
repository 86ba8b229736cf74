import datetime as dt
from typing import TypeAlias
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    and_,
    func,
    select,
    text,
)
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column
from sqlalchemy.schema import SchemaItem

from fixfolio.core.database import Base
from fixfolio.core.schemas import Category
from fixfolio.inventory.schemas import FixPriority, PhotoKind, RecordType, RepairOutcome
from fixfolio.photos.models import PhotoFile

# Amounts are stored as text: the server does no arithmetic, and returns the digits as sent.
MoneyText: TypeAlias = str


def build_revision_index() -> Index:
    # The predicate limits this index to queries on revision. Otherwise the planner, expecting a
    # small inventory, picks it for lookups by id too, and each one scans all of the owner's rows.
    return Index(None, "owner_id", "revision", postgresql_where=text("revision IS NOT NULL"))


def build_item_child_constraints() -> tuple[SchemaItem, ...]:
    item_key = ForeignKeyConstraint(["owner_id", "item_id"], ["items.owner_id", "items.id"])
    return build_revision_index(), item_key


class SyncState(Base):
    """An owner's revision counter. A push locks this row, so revisions commit in order."""

    __tablename__ = "sync_states"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    record_count: Mapped[int] = mapped_column(server_default="0")


class RevisionedModel(Base):
    """A row that clients pull. Its `revision` is unique among all of the owner's rows."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)

    @classmethod
    def match_owner_rows(cls, owner_id: UUID, after_revision: int = 0) -> ColumnElement[bool]:
        """Build the condition for listing an owner's rows; `owner_id` alone has no index."""
        return and_(cls.owner_id == owner_id, cls.revision > after_revision)


class RecordModel(RevisionedModel):
    __abstract__ = True

    updated_at: Mapped[dt.datetime]


class Item(RecordModel):
    __tablename__ = "items"
    __table_args__ = (build_revision_index(),)

    name: Mapped[str]
    category: Mapped[Category]
    currency: Mapped[str]
    fix_priority: Mapped[FixPriority]
    brand: Mapped[str | None]
    model_number: Mapped[str | None]
    serial_number: Mapped[str | None]
    purchase_date: Mapped[dt.date | None]
    purchase_price: Mapped[MoneyText | None]
    store: Mapped[str | None]
    condition_notes: Mapped[str | None]
    import_key: Mapped[str | None]


class Warranty(RecordModel):
    __tablename__ = "warranties"
    __table_args__ = build_item_child_constraints()

    item_id: Mapped[UUID] = mapped_column(index=True)
    provider: Mapped[str]
    coverage: Mapped[str]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date | None]
    length_months: Mapped[int | None]
    reminder: Mapped[bool]
    receipt_photo_id: Mapped[UUID | None]


class Repair(RecordModel):
    __tablename__ = "repairs"
    __table_args__ = build_item_child_constraints()

    item_id: Mapped[UUID] = mapped_column(index=True)
    date: Mapped[dt.date]
    business_id: Mapped[UUID | None]
    business_name: Mapped[str]
    description: Mapped[str]
    cost: Mapped[MoneyText | None]
    outcome: Mapped[RepairOutcome]


class Photo(RecordModel):
    """A photo of an item. Its `PhotoFile` has the same id and is uploaded separately."""

    __tablename__ = "photos"
    __table_args__ = build_item_child_constraints()

    item_id: Mapped[UUID] = mapped_column(index=True)
    repair_id: Mapped[UUID | None] = mapped_column(index=True)
    kind: Mapped[PhotoKind]
    width: Mapped[int]
    height: Mapped[int]

    @declared_attr
    @classmethod
    def remote_key(cls) -> Mapped[str | None]:
        return column_property(
            select(PhotoFile.remote_key)
            .where(PhotoFile.id == cls.id, PhotoFile.uploader_id == cls.owner_id)
            .scalar_subquery()
        )


class Tombstone(RevisionedModel):
    """The permanent marker of a deleted record."""

    __tablename__ = "tombstones"
    __table_args__ = (build_revision_index(),)

    type: Mapped[RecordType] = mapped_column(primary_key=True)


# Children precede their parents, the order in which rows can be deleted.
REVISIONED_MODELS: tuple[type[RevisionedModel], ...] = (Tombstone, Photo, Repair, Warranty, Item)
