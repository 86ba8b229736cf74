from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from fixfolio.accounts.models import Role
from fixfolio.core.schemas import ApiModel, Category, ItemName, LongText, ShortText

MAX_SEQUENCE = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class WarrantyStatus(StrEnum):
    ACTIVE = "active"
    EXPIRING = "expiring"
    EXPIRED = "expired"
    NONE = "none"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    SCAM = "scam"
    OTHER = "other"


class ItemSnapshot(ApiModel):
    name: ItemName
    category: Category
    brand: ShortText | None = None
    model_number: ShortText | None = None
    serial_number: ShortText | None = None
    purchase_date: date | None = None
    warranty_status: WarrantyStatus
    issue: LongText


class ThreadCreate(ApiModel):
    business_id: UUID
    item_id: UUID
    item_snapshot: ItemSnapshot
    include_serial: bool = False
    share_phone: bool = False
    share_email: bool = False


class ThreadUpdate(ApiModel):
    share_phone: bool | None = None
    share_email: bool | None = None


class ThreadQuery(ApiModel):
    cursor: str | None = None
    unread_only: bool = False
    item_id: UUID | None = None
    business_id: UUID | None = None


class MessageQuery(ApiModel):
    before: SequenceNumber | None = None
    after: SequenceNumber | None = None

    @model_validator(mode="after")
    def validate_direction(self) -> Self:
        if self.before is not None and self.after is not None:
            raise ValueError("before and after cannot be combined")
        return self


class ReportCreate(ApiModel):
    reason: ReportReason
    details: LongText | None = None


class Message(ApiModel):
    id: UUID
    thread_id: UUID
    sequence: int
    sender_role: Role
    body: str
    photo_ids: list[UUID]
    sent_at: datetime
    is_erased: bool


class Thread(ApiModel):
    """`itemId` and `itemSnapshot` are null once the owner's account is erased."""

    id: UUID
    owner_id: UUID
    owner_name: str | None
    business_id: UUID
    business_name: str
    item_id: UUID | None
    item_snapshot: ItemSnapshot | None
    shared_phone: str | None
    shared_email: str | None
    created_at: datetime
    last_message_at: datetime
    last_message: Message | None
    unread_owner: int
    unread_business: int
    owner_read_sequence: int
    business_read_sequence: int
    has_business_reply: bool
    is_blocked_by_owner: bool
    is_blocked_by_business: bool
    is_closed: bool


class ThreadPage(ApiModel):
    threads: list[Thread]
    next_cursor: str | None


class MessagePage(ApiModel):
    messages: list[Message]
    has_more: bool


class UnreadCount(ApiModel):
    unread_count: int
