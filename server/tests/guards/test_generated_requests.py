"""Set GENERATED_REQUEST_COUNT to send more requests to each operation."""

import os
from uuid import UUID

import hypothesis
import pytest
from hypothesis import strategies as st

from tests.support.operations import OPERATIONS
from tests.support.request_strategies import build_request_strategy

OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.has_input]


@pytest.fixture
def request_strategy(operation, thread_id, business):
    return build_request_strategy(operation, [thread_id, business.id, UUID(int=0)])


@pytest.fixture
def account(operation, owner, staff):
    return staff if operation.path.startswith("/businesses/{") else owner


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
@hypothesis.settings(
    max_examples=int(os.environ.get("GENERATED_REQUEST_COUNT", 30)),
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
@hypothesis.given(data=st.data())
async def test_generated_request_causes_no_server_error(account, request_strategy, data):
    response = await account.client.request(**data.draw(request_strategy))
    hypothesis.event(f"status {response.status_code}")

    assert response.status_code < 500
