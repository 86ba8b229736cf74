from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.businesses.errors import BusinessNotFoundError
from fixfolio.businesses.models import Business
from fixfolio.businesses.postcodes import resolve_postcode
from fixfolio.businesses.schemas import BusinessUpdate


async def get_business(
    db: AsyncSession, business_id: UUID, *conditions: ColumnElement[bool]
) -> Business:
    business = await db.scalar(select(Business).where(Business.id == business_id, *conditions))
    if business is None:
        raise BusinessNotFoundError(f"business {business_id} does not exist")
    return business


async def get_visible_business(db: AsyncSession, user: User, business_id: UUID) -> Business:
    """Return an active business, or the one where `user` is staff."""
    return await get_business(db, business_id, Business.active | (Business.id == user.business_id))


async def update_business(
    db: AsyncSession, staff: User, business_id: UUID, update: BusinessUpdate
) -> Business:
    business = await get_business(db, business_id, Business.id == staff.business_id)
    changes = update.model_dump(by_alias=False)
    postcode = changes.pop("postcode", business.postcode)
    if postcode != business.postcode:
        await _change_postcode(db, business, postcode)
    for field_name, value in changes.items():
        setattr(business, field_name, value)
    await db.flush()
    await db.refresh(business)
    return business


async def set_business_active(db: AsyncSession, business_id: UUID, *, active: bool) -> Business:
    business = await get_business(db, business_id)
    business.active = active
    business.deactivated_at = None if active else datetime.now(UTC)
    return business


async def _change_postcode(db: AsyncSession, business: Business, text: str) -> None:
    postcode, position = await resolve_postcode(db, text)
    # An unchanged postcode keeps the stored position, which may be more precise than its centre.
    if postcode != business.postcode:
        business.postcode = postcode
        business.lat, business.lng = position
