from fastapi import APIRouter

from fixfolio.accounts.dependencies import CurrentUser
from fixfolio.accounts.schemas import UserResponse
from fixfolio.accounts.service import build_user_response
from fixfolio.core.database import DbSession
from fixfolio.core.settings import AppSettings
from fixfolio.roles import service
from fixfolio.roles.schemas import RoleChoice

router = APIRouter(tags=["accounts"])


@router.put("/account/role")
async def set_role(
    body: RoleChoice, user: CurrentUser, db: DbSession, settings: AppSettings
) -> UserResponse:
    await service.set_role(db, user, body)
    return build_user_response(user, settings)
