import hashlib
import re
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import User
from fixfolio.businesses.errors import (
    ExpiredInviteCodeError,
    InvalidInviteCodeError,
    UsedInviteCodeError,
)
from fixfolio.businesses.models import Business, Invite

INVITE_LIFETIME = timedelta(days=14)
# Without 0, 1, I and O, which are confused when a code is read out or copied by hand.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_GROUP_COUNT = 3
CODE_GROUP_LENGTH = 4


def create_invite(db: AsyncSession, business_id: UUID) -> str:
    """Add an invite to the session and return its code. Only a hash of the code is stored."""
    code = "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
        for _ in range(CODE_GROUP_COUNT)
    )
    expires_at = datetime.now(UTC) + INVITE_LIFETIME
    db.add(Invite(code_hash=_hash_code(code), business_id=business_id, expires_at=expires_at))
    return code


async def redeem_invite(db: AsyncSession, user: User, code: str) -> UUID:
    """Mark the invite as redeemed by `user`, activate its listing and return the listing's id."""
    invite = await db.get(Invite, _hash_code(code), with_for_update=True)
    if invite is None:
        raise InvalidInviteCodeError("inviteCode does not exist")
    if invite.redeemed_by_id == user.id:
        return invite.business_id
    if invite.redeemed_by_id is not None:
        raise UsedInviteCodeError("inviteCode was redeemed by another account")
    if invite.expires_at <= datetime.now(UTC):
        raise ExpiredInviteCodeError(f"inviteCode expired on {invite.expires_at.date()}")

    invite.redeemed_by_id = user.id
    await db.execute(
        update(Business)
        .where(Business.id == invite.business_id, Business.deactivated_at.is_(None))
        .values(active=True)
    )
    return invite.business_id


def _hash_code(code: str) -> str:
    # A code has 60 random bits, so its hash needs no key.
    return hashlib.sha256(re.sub(r"[\W_]", "", code).upper().encode()).hexdigest()
