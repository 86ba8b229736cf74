from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from fixfolio.core.database import DbSession
from fixfolio.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(db: DbSession) -> Health:
    await db.execute(select(1))
    return Health(status="ok")
