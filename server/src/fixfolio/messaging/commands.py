import re
from collections.abc import Iterable
from datetime import datetime

import typer
from sqlalchemy import Executable, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fixfolio.accounts.models import User
from fixfolio.businesses.models import Business
from fixfolio.core.database import run_with_database
from fixfolio.messaging.models import Message, Report, Thread
from fixfolio.messaging.participants import BUSINESS_SIDE

ROWS_PER_FETCH = 1000
# User text can contain tabs, line breaks and terminal escape sequences.
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")

commands = typer.Typer()


@commands.command()
def list_businesses() -> None:
    """Print the businesses as tab-separated values, sorted by oldest unread message."""
    staff = (
        select(User.business_id, func.count().label("staff_count"))
        .group_by(User.business_id)
        .subquery()
    )
    unread = (
        select(Thread.business_id, func.min(Message.sent_at).label("oldest_unread"))
        .where(BUSINESS_SIDE.has_unread, BUSINESS_SIDE.is_unread_message)
        .group_by(Thread.business_id)
        .subquery()
    )
    statement = (
        select(
            Business.id,
            Business.name,
            Business.postcode,
            Business.active,
            Business.is_paused.label("paused"),
            func.coalesce(staff.c.staff_count, 0).label("staff_count"),
            unread.c.oldest_unread,
        )
        .outerjoin_from(Business, staff, staff.c.business_id == Business.id)
        .outerjoin(unread, unread.c.business_id == Business.id)
        .order_by(unread.c.oldest_unread.nulls_last(), Business.name)
    )
    run_with_database(lambda db: _print_rows(db, statement))


@commands.command()
def list_reports() -> None:
    """Print the reports as tab-separated values, the newest first."""
    reporter, reported_user = aliased(User), aliased(User)
    statement = (
        select(
            Report.created_at,
            Report.reason,
            reporter.email.label("reporter_email"),
            reported_user.email.label("reported_email"),
            Report.reported_user_id,
            Business.name.label("business"),
            Report.thread_id,
            Report.details,
        )
        .join_from(Report, reporter, reporter.id == Report.reporter_id)
        .outerjoin(reported_user, reported_user.id == Report.reported_user_id)
        .join(Thread, Thread.id == Report.thread_id)
        .join(Business, Business.id == Thread.business_id)
        .order_by(Report.created_at.desc())
    )
    run_with_database(lambda db: _print_rows(db, statement))


async def _print_rows(db: AsyncSession, statement: Executable) -> None:
    result = await db.stream(statement, execution_options={"yield_per": ROWS_PER_FETCH})
    typer.echo(_format_row(result.keys()))
    async for rows in result.partitions():
        typer.echo("\n".join(map(_format_row, rows)))


def _format_row(values: Iterable[object]) -> str:
    return "\t".join(map(_format_value, values))


def _format_value(value: object) -> str:
    if value is None or value == "":
        return "-"
    if isinstance(value, datetime):
        return value.isoformat(timespec="minutes")
    return CONTROL_CHARACTER.sub(" ", str(value))
