import datetime as dt
from enum import StrEnum
from typing import Annotated, ClassVar, NamedTuple, Self
from uuid import UUID

from pydantic import (
    AwareDatetime,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
    model_validator,
)

from fixfolio.core.schemas import ApiModel, Category, ItemName, LongText, ShortText
from fixfolio.photos.schemas import MAX_PHOTO_EDGE

MAX_PUSH_RECORD_COUNT = 500
MAX_WARRANTY_MONTHS = 1200
MONEY_PATTERN = r"^[0-9]{1,12}(\.[0-9]{1,4})?$"

Money = Annotated[str, StringConstraints(pattern=MONEY_PATTERN)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
PhotoEdge = Annotated[int, Field(ge=1, le=MAX_PHOTO_EDGE)]


class RecordType(StrEnum):
    ITEM = "item"
    WARRANTY = "warranty"
    REPAIR = "repair"
    PHOTO = "photo"


class FixPriority(StrEnum):
    FIX_NOW = "fix_now"
    FIX_LATER = "fix_later"
    FINE = "fine"


class RepairOutcome(StrEnum):
    FIXED = "fixed"
    PARTLY_FIXED = "partly_fixed"
    NOT_FIXED = "not_fixed"


class PhotoKind(StrEnum):
    CONDITION = "condition"
    RECEIPT = "receipt"
    ISSUE = "issue"
    REPAIR = "repair"


class RejectionCode(StrEnum):
    PARENT_NOT_FOUND = "parent_not_found"
    RECORD_LIMIT_EXCEEDED = "record_limit_exceeded"


class RecordKey(NamedTuple):
    type: RecordType
    id: UUID


class SyncModel(ApiModel):
    """A model whose defaulted fields are optional in a request and present in a response."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class SyncRecord(SyncModel):
    record_type: ClassVar[RecordType]

    id: UUID
    updated_at: AwareDatetime = Field(ge=dt.datetime(1970, 1, 1, tzinfo=dt.UTC))

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.record_type, self.id)

    @property
    def parent_keys(self) -> list[RecordKey]:
        return []


class ItemRecord(SyncRecord):
    record_type = RecordType.ITEM

    name: ItemName
    category: Category
    currency: CurrencyCode
    fix_priority: FixPriority
    brand: ShortText | None = None
    model_number: ShortText | None = None
    serial_number: ShortText | None = None
    purchase_date: dt.date | None = None
    purchase_price: Money | None = None
    store: ShortText | None = None
    condition_notes: LongText | None = None
    import_key: ShortText | None = None


class ItemChildRecord(SyncRecord):
    item_id: UUID

    @property
    def parent_keys(self) -> list[RecordKey]:
        return [RecordKey(RecordType.ITEM, self.item_id)]


class WarrantyRecord(ItemChildRecord):
    """A null `endDate` is a lifetime warranty. `lengthMonths` is set if it was entered that way."""

    record_type = RecordType.WARRANTY

    provider: ShortText = ""
    coverage: LongText = ""
    start_date: dt.date
    end_date: dt.date | None
    length_months: int | None = Field(default=None, ge=1, le=MAX_WARRANTY_MONTHS)
    reminder: bool = False
    receipt_photo_id: UUID | None = None

    @field_validator("end_date")
    @classmethod
    def validate_end_date(cls, end_date: dt.date | None, info: ValidationInfo) -> dt.date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise ValueError(f"endDate {end_date} must not be before startDate {start_date}")
        return end_date


class RepairRecord(ItemChildRecord):
    record_type = RecordType.REPAIR

    date: dt.date
    outcome: RepairOutcome
    business_id: UUID | None = None
    business_name: ShortText = ""
    description: LongText = ""
    cost: Money | None = None


class PhotoRecord(ItemChildRecord):
    """The server sets `remoteKey` while it holds the file, and ignores the value in a push."""

    record_type = RecordType.PHOTO

    kind: PhotoKind
    width: PhotoEdge
    height: PhotoEdge
    repair_id: UUID | None = None
    remote_key: ShortText | None = None

    @property
    def parent_keys(self) -> list[RecordKey]:
        repair_keys = [RecordKey(RecordType.REPAIR, self.repair_id)] if self.repair_id else []
        return [*super().parent_keys, *repair_keys]


class Deletion(ApiModel):
    type: RecordType
    id: UUID


class Rejection(ApiModel):
    type: RecordType
    id: UUID
    code: RejectionCode


class ChangeSet(SyncModel):
    items: list[ItemRecord] = Field(default_factory=list)
    warranties: list[WarrantyRecord] = Field(default_factory=list)
    repairs: list[RepairRecord] = Field(default_factory=list)
    photos: list[PhotoRecord] = Field(default_factory=list)
    deletions: list[Deletion] = Field(default_factory=list)

    @property
    def records(self) -> list[SyncRecord]:
        """Every record, parents first."""
        return [*self.items, *self.warranties, *self.repairs, *self.photos]


class PushRequest(ChangeSet):
    @model_validator(mode="after")
    def validate_record_count(self) -> Self:
        record_count = len(self.records) + len(self.deletions)
        if record_count > MAX_PUSH_RECORD_COUNT:
            raise ValueError(
                f"a push must have at most {MAX_PUSH_RECORD_COUNT} records, got {record_count}"
            )
        return self


class SyncResponse(ChangeSet):
    cursor: int
    server_time: dt.datetime
    epoch: UUID = Field(description="When it changes, push every record and pull from cursor 0.")


class PushResponse(SyncResponse):
    rejections: list[Rejection]
    previous_cursor: int = Field(
        description="The cursor before this push. A client with another cursor has changes to pull."
    )


class PullResponse(SyncResponse):
    has_more: bool
