from contextlib import suppress

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses.models import Business
from fixfolio.core.mail import MailUnavailableError, send_mail
from fixfolio.core.settings import Settings
from fixfolio.messaging.models import Message, Report, Thread

QUOTED_MESSAGE_COUNT = 20


async def send_report_emails(db: AsyncSession, settings: Settings) -> None:
    pending_ids = await db.scalars(
        select(Report.id).where(~Report.is_mailed).order_by(Report.created_at)
    )
    for report_id in pending_ids.all():
        # The row lock keeps an overlapping run from mailing the same report.
        report = await db.scalar(
            select(Report)
            .where(Report.id == report_id, ~Report.is_mailed)
            .with_for_update(skip_locked=True)
        )
        if report is not None:
            with suppress(MailUnavailableError):
                await _send_report_email(db, settings, report)
                report.is_mailed = True
        await db.commit()


async def _send_report_email(db: AsyncSession, settings: Settings, report: Report) -> None:
    thread = await db.get_one(Thread, report.thread_id)
    business = await db.get_one(Business, thread.business_id)
    latest_messages = await db.scalars(
        select(Message)
        .where(Message.thread_id == thread.id, Message.sequence <= report.last_sequence)
        .order_by(Message.sequence.desc())
        .limit(QUOTED_MESSAGE_COUNT)
    )
    fields = {
        "Reason": report.reason,
        "Details": report.details or "none",
        "Reported account": report.reported_user_id or "none (no staff account has replied)",
        "Reported by": report.reporter_id,
        "Business": f"{business.name} ({business.id})",
        "Thread": thread.id,
    }
    await send_mail(
        settings,
        recipient=settings.support_email,
        subject=f"Conversation reported: {report.reason}",
        template="report",
        context={"fields": fields, "messages": latest_messages.all()[::-1]},
    )
