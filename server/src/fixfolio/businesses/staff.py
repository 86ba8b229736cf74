from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses.models import Business


async def deactivate_if_unreachable(db: AsyncSession, business_id: UUID) -> None:
    """Hide a listing that has no staff, phone or website, until it is claimed again."""
    await db.execute(
        update(Business)
        .where(
            Business.id == business_id,
            ~Business.has_staff,
            Business.phone.is_(None),
            Business.website.is_(None),
        )
        .values(active=False)
    )
