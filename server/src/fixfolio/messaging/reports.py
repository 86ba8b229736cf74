from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import Role
from fixfolio.core.rate_limits import RateLimit, consume_rate_limit
from fixfolio.messaging.models import Message, Report, Thread
from fixfolio.messaging.participants import BUSINESS_SIDE, Participant
from fixfolio.messaging.queries import lock_thread
from fixfolio.messaging.schemas import ReportCreate

REPORT_LIMIT = RateLimit("reports", 30, timedelta(days=1))


async def create_report(
    db: AsyncSession, reporter: Participant, thread_id: UUID, request: ReportCreate
) -> None:
    """Store a report. A job mails it, so that an SMTP outage loses none."""
    thread = await lock_thread(db, reporter, thread_id)
    await consume_rate_limit(db, REPORT_LIMIT, reporter.user_id)
    db.add(
        Report(
            thread_id=thread.id,
            last_sequence=thread.last_sequence,
            reporter_id=reporter.user_id,
            reported_user_id=await _find_reported_user_id(db, reporter, thread),
            reason=request.reason,
            details=request.details or "",
        )
    )


async def _find_reported_user_id(
    db: AsyncSession, reporter: Participant, thread: Thread
) -> UUID | None:
    if reporter.side is BUSINESS_SIDE:
        return thread.owner_id
    return await db.scalar(
        select(Message.sender_id)
        .where(Message.thread_id == thread.id, Message.sender_role == Role.BUSINESS)
        .order_by(Message.sequence.desc())
        .limit(1)
    )
