from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fixfolio.accounts.errors import UnauthorizedError, WrongRoleError
from fixfolio.accounts.models import Role, User
from fixfolio.accounts.sessions import Authentication, authenticate_request
from fixfolio.core.database import DbSession
from fixfolio.core.settings import AppSettings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_authentication(
    credentials: BearerCredentials, db: DbSession, settings: AppSettings
) -> Authentication:
    if credentials is None:
        raise UnauthorizedError("Authorization header must contain a bearer token")
    return await authenticate_request(db, settings, credentials.credentials)


CurrentAuthentication = Annotated[Authentication, Depends(get_authentication)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


async def get_current_owner(authentication: CurrentAuthentication) -> User:
    return _require_role(authentication.user, Role.OWNER)


async def get_current_staff(authentication: CurrentAuthentication) -> User:
    return _require_role(authentication.user, Role.BUSINESS)


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


def _require_role(user: User, role: Role) -> User:
    if user.role != role:
        raise WrongRoleError(f"account role must be {role}, got {user.role or 'null'}")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentOwner = Annotated[User, Depends(get_current_owner)]
CurrentStaff = Annotated[User, Depends(get_current_staff)]
ClientIp = Annotated[str, Depends(get_client_ip)]
