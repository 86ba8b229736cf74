"""A thread has two sides: its owner, and all staff of its business, who share one read state."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, and_, literal_column
from sqlalchemy.orm import InstrumentedAttribute

from fixfolio.accounts.models import Role, User
from fixfolio.messaging.models import Message, Thread


@dataclass(frozen=True, eq=False)
class ThreadSide:
    """The columns of `threads` that hold the state of one side."""

    role: Role
    party_id: InstrumentedAttribute[UUID]
    unread_count: InstrumentedAttribute[int]
    read_sequence: InstrumentedAttribute[int]
    mailed_sequence: InstrumentedAttribute[int]
    is_blocking: InstrumentedAttribute[bool]

    @property
    def has_unread(self) -> ColumnElement[bool]:
        # A generic query plan cannot match a bound parameter to the partial index.
        return self.unread_count > literal_column("0")

    @property
    def is_received_message(self) -> ColumnElement[bool]:
        """The other side sent the message, and it has not been erased."""
        return and_(Message.sender_role != self.role, Message.sender_id.is_not(None))

    @property
    def is_unread_message(self) -> ColumnElement[bool]:
        return and_(
            Message.thread_id == Thread.id,
            Message.sequence > self.read_sequence,
            self.is_received_message,
        )


OWNER_SIDE = ThreadSide(
    role=Role.OWNER,
    party_id=Thread.owner_id,
    unread_count=Thread.unread_owner,
    read_sequence=Thread.owner_read_sequence,
    mailed_sequence=Thread.owner_mailed_sequence,
    is_blocking=Thread.is_blocked_by_owner,
)
BUSINESS_SIDE = ThreadSide(
    role=Role.BUSINESS,
    party_id=Thread.business_id,
    unread_count=Thread.unread_business,
    read_sequence=Thread.business_read_sequence,
    mailed_sequence=Thread.business_mailed_sequence,
    is_blocking=Thread.is_blocked_by_business,
)


@dataclass(frozen=True)
class Participant:
    """A user acting for a party: an owner for their own account, staff for their business."""

    user_id: UUID
    party_id: UUID
    side: ThreadSide

    @classmethod
    def from_user(cls, user: User) -> Self:
        if user.business_id is None:
            return cls(user.id, user.id, OWNER_SIDE)
        return cls(user.id, user.business_id, BUSINESS_SIDE)

    @property
    def can_see_thread(self) -> ColumnElement[bool]:
        is_member = self.side.party_id == self.party_id
        if self.side is BUSINESS_SIDE:
            return and_(is_member, Thread.last_sequence > 0)
        return is_member
