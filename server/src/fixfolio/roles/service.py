from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.codes import WRONG_CODE_LIMIT
from fixfolio.accounts.models import Role, User
from fixfolio.accounts.service import get_user, lock_active_user, lock_user
from fixfolio.accounts.sessions import close_user_sockets, revoke_user_sessions
from fixfolio.businesses.invites import redeem_invite
from fixfolio.businesses.models import Business, Invite
from fixfolio.businesses.service import get_business
from fixfolio.businesses.staff import deactivate_if_unreachable
from fixfolio.core.errors import ApiError, NotFoundError
from fixfolio.core.rate_limits import limit_failed_attempts
from fixfolio.inventory.service import has_items
from fixfolio.messaging.account_data import close_threads, has_threads
from fixfolio.roles.schemas import RoleChoice


class AlreadyStaffError(ApiError):
    status_code = 409
    code = "already_staff"

    def __init__(self, user: User) -> None:
        super().__init__(f"account is already staff of business {user.business_id}")


class AccountNotEmptyError(ApiError):
    status_code = 409
    code = "account_not_empty"


async def set_role(db: AsyncSession, user: User, choice: RoleChoice) -> None:
    await lock_active_user(db, user.id)
    if choice.role == Role.BUSINESS:
        await _join_business(db, user, choice.invite_code or "")
    elif user.role == Role.BUSINESS:
        raise AlreadyStaffError(user)
    user.role = choice.role


async def remove_staff(db: AsyncSession, email_or_id: str) -> Business:
    """Detach an account from its business, sign it out and return that business."""
    user = await get_user(db, email_or_id)
    await lock_user(db, user.id)
    if user.business_id is None:
        raise NotFoundError(f"account {email_or_id!r} is not staff of any business")
    business = await get_business(db, user.business_id)
    await close_threads(db, user)
    user.business_id = None
    user.role = None
    # An account may repeat its own invite code, which would restore its access.
    await db.execute(delete(Invite).where(Invite.redeemed_by_id == user.id))
    await revoke_user_sessions(db, user.id)
    await deactivate_if_unreachable(db, business.id)
    return business


async def _join_business(db: AsyncSession, user: User, invite_code: str) -> None:
    if await has_items(db, user.id) or await has_threads(db, user.id):
        raise AccountNotEmptyError("an account with items or threads cannot join a business")

    async with limit_failed_attempts(db, WRONG_CODE_LIMIT, user.id):
        business_id = await redeem_invite(db, user, invite_code)
    if user.business_id is None:
        user.business_id = business_id
        # A socket acts for the party that it had when it connected.
        await close_user_sockets(db, user.id)
    elif user.business_id != business_id:
        raise AlreadyStaffError(user)
