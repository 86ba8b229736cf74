from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.service import get_user
from fixfolio.accounts.sessions import revoke_user_sessions
from fixfolio.businesses.models import Business, Invite
from fixfolio.businesses.service import get_business
from fixfolio.core.errors import NotFoundError


async def remove_staff(db: AsyncSession, email_or_id: str) -> Business:
    """Detach an account from its business, sign it out and return that business."""
    user = await get_user(db, email_or_id)
    if user.business_id is None:
        raise NotFoundError(f"account {email_or_id!r} is not staff of any business")
    business = await get_business(db, user.business_id)
    user.business_id = None
    user.role = None
    # An account may repeat its own invite code, which would restore its access.
    await db.execute(delete(Invite).where(Invite.redeemed_by_id == user.id))
    await revoke_user_sessions(db, user.id)
    await deactivate_if_unreachable(db, business.id)
    return business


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
