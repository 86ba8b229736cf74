from datetime import timedelta

from sqlalchemy import select, text

from fixfolio.core.rate_limits import (
    RateLimit,
    RateLimitCounter,
    consume_rate_limit,
    delete_expired_counters,
)
from tests.support.timestamps import backdate_column

LIMIT = RateLimit("events", 5, timedelta(hours=1))


async def test_cleanup_does_not_wait_for_a_locked_counter(db, session_factory):
    await consume_rate_limit(db, LIMIT, "subject")
    await backdate_column(db, RateLimitCounter.expires_at, hours=1)
    await consume_rate_limit(db, LIMIT, "subject")

    async with session_factory.begin() as cleanup_db:
        await cleanup_db.execute(text("SET LOCAL lock_timeout = '5s'"))
        await delete_expired_counters(cleanup_db)

    assert await db.scalar(select(RateLimitCounter.event_count)) == 1
