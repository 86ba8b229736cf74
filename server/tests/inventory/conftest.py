import pytest

from tests.factories.inventory import build_item, push_changes


@pytest.fixture
async def item(owner):
    """An item that `owner` has pushed."""
    record = build_item()
    await push_changes(owner.client, items=[record])
    return record
