from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.errors import EmailInUseError
from fixfolio.accounts.models import User
from fixfolio.accounts.schemas import UserProfile, UserResponse, UserUpdate
from fixfolio.accounts.sessions import close_user_sockets, require_active_account
from fixfolio.core.errors import NotFoundError
from fixfolio.core.settings import Settings


def build_user_response(user: User, settings: Settings) -> UserResponse:
    profile = UserProfile.model_validate(user)
    return UserResponse(**dict(profile), support_email=settings.support_email)


async def get_or_create_user(db: AsyncSession, email: str) -> User:
    # The update changes nothing: it returns the existing row, locked against a deletion.
    users = await db.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"role": User.role})
        .returning(User)
    )
    return users.one()


async def get_user(db: AsyncSession, email_or_id: str) -> User:
    try:
        condition = User.id == UUID(email_or_id)
    except ValueError:
        condition = User.email == email_or_id.strip().lower()
    user = await db.scalar(select(User).where(condition, User.deletion_requested_at.is_(None)))
    if user is None:
        raise NotFoundError(f"no account has the e-mail address or id {email_or_id!r}")
    return user


async def lock_user(db: AsyncSession, user_id: UUID) -> User:
    """Reload the user with FOR NO KEY UPDATE, which does not block rows that refer to it."""
    return await db.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_active_user(db: AsyncSession, user_id: UUID) -> None:
    """Lock the user, or raise if it was deleted or suspended after the request authenticated."""
    require_active_account(await lock_user(db, user_id))


async def update_profile(db: AsyncSession, user: User, update: UserUpdate) -> None:
    await lock_active_user(db, user.id)
    for field_name in update.model_fields_set:
        setattr(user, field_name, getattr(update, field_name))


async def change_email(db: AsyncSession, user: User, email: str) -> None:
    await lock_active_user(db, user.id)
    user.email = email
    try:
        await db.flush()
    except IntegrityError as error:
        raise EmailInUseError("email belongs to another account") from error


async def suspend_user(db: AsyncSession, email_or_id: str) -> User:
    user = await get_user(db, email_or_id)
    user.suspended_at = datetime.now(UTC)
    await close_user_sockets(db, user.id)
    return user


async def unsuspend_user(db: AsyncSession, email_or_id: str) -> User:
    user = await get_user(db, email_or_id)
    user.suspended_at = None
    return user
