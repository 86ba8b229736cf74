from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from fixfolio.accounts.errors import UnauthorizedError
from fixfolio.core.settings import Settings

ALGORITHM = "HS256"
SOCKET_TOKEN_LIFETIME = timedelta(seconds=60)


class TokenAudience(StrEnum):
    SESSION = "session"
    SOCKET = "socket"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def encode_session_token(settings: Settings, claims: TokenClaims) -> str:
    """Return a token without `exp`: it is valid for as long as its session row is."""
    return _encode_token(settings, claims, aud=TokenAudience.SESSION)


def encode_socket_token(settings: Settings, claims: TokenClaims) -> str:
    expires_at = datetime.now(UTC) + SOCKET_TOKEN_LIFETIME
    return _encode_token(settings, claims, aud=TokenAudience.SOCKET, exp=expires_at)


def decode_token(
    settings: Settings, token: str, audiences: Collection[TokenAudience]
) -> TokenClaims:
    try:
        payload = jwt.decode(token, _load_key(settings), algorithms=[ALGORITHM], audience=audiences)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("token is invalid or expired") from error
    return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def _encode_token(settings: Settings, claims: TokenClaims, **registered_claims: object) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), **registered_claims}
    return jwt.encode(payload, _load_key(settings), ALGORITHM)


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)
