from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fixfolio.accounts.dependencies import CurrentStaff, CurrentUser
from fixfolio.businesses import search, service
from fixfolio.businesses.schemas import (
    BusinessList,
    BusinessNameSearch,
    BusinessPage,
    BusinessResponse,
    BusinessSearch,
    BusinessUpdate,
)
from fixfolio.core.database import DbSession

router = APIRouter(prefix="/businesses", tags=["businesses"])


@router.get("")
async def search_nearby_businesses(
    query: Annotated[BusinessSearch, Query()], _user: CurrentUser, db: DbSession
) -> BusinessPage:
    return await search.search_nearby_businesses(db, query)


@router.get("/by-name")
async def search_businesses_by_name(
    query: Annotated[BusinessNameSearch, Query()], _user: CurrentUser, db: DbSession
) -> BusinessList:
    return await search.search_businesses_by_name(db, query.name)


@router.get("/{business_id}")
async def get_business(business_id: UUID, user: CurrentUser, db: DbSession) -> BusinessResponse:
    business = await service.get_visible_business(db, user, business_id)
    return BusinessResponse.model_validate(business)


@router.patch("/{business_id}")
async def update_business(
    business_id: UUID, body: BusinessUpdate, staff: CurrentStaff, db: DbSession
) -> BusinessResponse:
    business = await service.update_business(db, staff, business_id, body)
    return BusinessResponse.model_validate(business)
