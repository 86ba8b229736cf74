"""Rate limits shared by all API processes. A window starts at its first event."""

import hashlib
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Interval, bindparam, case, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from fixfolio.core.database import Base
from fixfolio.core.errors import ApiError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        super().__init__(
            f"{limit.name}: limit of {limit.max_count} "
            f"per {limit.window.total_seconds():.0f} seconds exceeded",
            headers={"Retry-After": str(math.ceil(retry_after.total_seconds()))},
        )


_IS_EXPIRED = RateLimitCounter.expires_at <= func.now()
_WINDOW_END = func.now() + bindparam("window", type_=Interval)
_INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key=bindparam("counter_key"), event_count=1, expires_at=_WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "event_count": case((_IS_EXPIRED, 1), else_=RateLimitCounter.event_count + 1),
            "expires_at": case((_IS_EXPIRED, _WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.event_count, RateLimitCounter.expires_at, func.now())
)


async def consume_rate_limit(db: AsyncSession, limit: RateLimit, subject: str | UUID) -> None:
    """Count one event for `subject`, or raise RateLimitedError.

    The counter row stays locked until the transaction ends, and a rollback undoes the count.
    """
    connection = await db.connection()
    result = await connection.execute(
        _INCREMENT_COUNTER, {"counter_key": _build_key(limit, subject), "window": limit.window}
    )
    event_count, expires_at, now = result.one()
    if event_count > limit.max_count:
        raise RateLimitedError(limit, expires_at - now)


async def refund_rate_limit(db: AsyncSession, limit: RateLimit, subject: str | UUID) -> None:
    await db.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == _build_key(limit, subject))
        .values(event_count=RateLimitCounter.event_count - 1)
    )


@asynccontextmanager
async def limit_failed_attempts(
    db: AsyncSession, limit: RateLimit, subject: str | UUID
) -> AsyncIterator[None]:
    """Count the block against `limit` only if it raises an ApiError.

    Counting comes first, so concurrent attempts queue on the counter row and cannot exceed `limit`.
    """
    await consume_rate_limit(db, limit, subject)
    try:
        async with db.begin_nested():
            yield
    except ApiError:
        await db.commit()
        raise
    await refund_rate_limit(db, limit, subject)


async def delete_expired_counters(db: AsyncSession) -> None:
    # Waiting for a locked row could deadlock with a request that increments two counters.
    expired_keys = select(RateLimitCounter.key).where(_IS_EXPIRED).with_for_update(skip_locked=True)
    await db.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys)))


def _build_key(limit: RateLimit, subject: str | UUID) -> str:
    # Hashed, because `subject` can be an e-mail or IP address.
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()
