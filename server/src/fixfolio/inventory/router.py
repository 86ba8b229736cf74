from typing import Annotated

from fastapi import APIRouter, Query

from fixfolio.accounts.dependencies import CurrentOwner
from fixfolio.core.database import DbSession
from fixfolio.inventory.pull import load_changes
from fixfolio.inventory.push import apply_changes
from fixfolio.inventory.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.put("/sync")
async def push_changes(body: PushRequest, owner: CurrentOwner, db: DbSession) -> PushResponse:
    return await apply_changes(db, owner.id, body)


@router.get("/sync")
async def pull_changes(
    owner: CurrentOwner, db: DbSession, cursor: Annotated[int, Query(ge=0)] = 0
) -> PullResponse:
    return await load_changes(db, owner.id, cursor)
