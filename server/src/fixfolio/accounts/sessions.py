from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Text, bindparam, cast, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.errors import AccountDeletedError, AccountSuspendedError, UnauthorizedError
from fixfolio.accounts.models import User, UserSession
from fixfolio.accounts.tokens import TokenAudience, TokenClaims, decode_token, encode_session_token
from fixfolio.core.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# `last_used_at` is written at most this often, so that most requests write nothing.
LAST_USED_UPDATE_INTERVAL = timedelta(hours=1)
# PostgreSQL NOTIFY channel. The payload is the id of a session whose sockets must close.
CLOSE_SOCKETS_CHANNEL = "close_sockets"

# An outer join, because a deleted account has no sessions and must still be recognised.
_SELECT_USER_AND_SESSION = (
    select(User, UserSession.last_used_at)
    .outerjoin(UserSession, UserSession.id == bindparam("session_id"))
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class Authentication:
    user: User
    session_id: UUID


async def create_session(db: AsyncSession, settings: Settings, user: User) -> str:
    """Start a session for `user` and return its token."""
    session = UserSession(user_id=user.id)
    db.add(session)
    await db.flush()
    return encode_session_token(settings, TokenClaims(user.id, session.id))


async def authenticate_request(db: AsyncSession, settings: Settings, token: str) -> Authentication:
    return await _authenticate_token(db, settings, token, [TokenAudience.SESSION])


async def authenticate_socket(db: AsyncSession, settings: Settings, token: str) -> Authentication:
    return await _authenticate_token(db, settings, token, list(TokenAudience))


def require_active_account(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise AccountDeletedError(f"account {user.id} was deleted")
    if user.suspended_at is not None:
        raise AccountSuspendedError(f"account {user.id} is suspended")


async def revoke_session(db: AsyncSession, session_id: UUID) -> None:
    await _revoke_sessions(db, UserSession.id == session_id)


async def revoke_user_sessions(db: AsyncSession, user_id: UUID) -> None:
    await _revoke_sessions(db, UserSession.user_id == user_id)


async def revoke_expired_sessions(db: AsyncSession) -> None:
    await _revoke_sessions(db, UserSession.last_used_at < func.now() - SESSION_IDLE_TIMEOUT)


async def close_user_sockets(db: AsyncSession, user_id: UUID) -> None:
    """Make the user's sockets authenticate again. The sessions stay valid."""
    await _close_sockets(db, select(UserSession.id).where(UserSession.user_id == user_id).cte())


async def _authenticate_token(
    db: AsyncSession, settings: Settings, token: str, audiences: Collection[TokenAudience]
) -> Authentication:
    claims = decode_token(settings, token, audiences)
    result = await db.execute(
        _SELECT_USER_AND_SESSION, {"user_id": claims.user_id, "session_id": claims.session_id}
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError(f"account {claims.user_id} does not exist")
    user, last_used_at = row
    require_active_account(user)

    now = datetime.now(UTC)
    if last_used_at is None or now - last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("session was revoked or has expired")
    if now - last_used_at > LAST_USED_UPDATE_INTERVAL:
        await db.execute(
            update(UserSession).where(UserSession.id == claims.session_id).values(last_used_at=now)
        )
        # Releases the row lock, which would block the session's other requests.
        await db.commit()
    return Authentication(user, claims.session_id)


async def _revoke_sessions(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    await _close_sockets(db, delete(UserSession).where(condition).returning(UserSession.id).cte())


async def _close_sockets(db: AsyncSession, sessions: CTE) -> None:
    await db.execute(select(func.pg_notify(CLOSE_SOCKETS_CHANNEL, cast(sessions.c.id, Text))))
