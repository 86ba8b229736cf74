import pytest

from fixfolio.accounts.models import Role
from tests.factories.businesses import create_business


@pytest.fixture
async def business(db):
    return await create_business(db)


@pytest.fixture
async def staff(create_account, business):
    return await create_account(role=Role.BUSINESS, business_id=business.id)
