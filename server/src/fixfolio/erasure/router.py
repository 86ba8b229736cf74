from fastapi import APIRouter, Response

from fixfolio.accounts.dependencies import CurrentUser
from fixfolio.core.database import DbSession
from fixfolio.erasure.service import request_deletion

router = APIRouter(tags=["accounts"])


@router.delete("/account", status_code=202, response_class=Response)
async def delete_account(user: CurrentUser, db: DbSession) -> None:
    await request_deletion(db, user.id)
