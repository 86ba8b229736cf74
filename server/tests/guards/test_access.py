from uuid import uuid4

import pytest

from tests.factories.messaging import build_thread_request
from tests.factories.photos import upload_photo
from tests.support.operations import OPERATIONS
from tests.support.responses import get_error

PUBLIC_ROUTES = {"GET /health", "POST /auth/request", "POST /auth/verify"}
OWNER_ROUTES = {
    "GET /sync",
    "PUT /sync",
    "PUT /threads/{id}",
    "PATCH /threads/{id}",
    "POST /imports/preview",
    "GET /exports/inventory.csv",
}
STAFF_ROUTES = {"PATCH /businesses/{business_id}"}
ROUTES_WITH_PUBLIC_RESOURCE = {"GET /businesses/{business_id}"}

ALL_ROUTES = set(map(str, OPERATIONS))
ROUTES_WITH_ID = {str(operation) for operation in OPERATIONS if operation.has_path_id}
ROUTES_WITH_PRIVATE_RESOURCE = ROUTES_WITH_ID - ROUTES_WITH_PUBLIC_RESOURCE


def parametrize_operation(routes):
    operations = {str(operation): operation for operation in OPERATIONS}
    return pytest.mark.parametrize(
        "operation", [operations[route] for route in sorted(routes)], ids=str
    )


@pytest.fixture
async def request_existing_resource(owner, business, thread_id):
    """Sends a valid request for a thread, photo or business of `owner` and `staff`."""
    photo_id = await upload_photo(owner.client)
    resource_ids = {"threads": thread_id, "photos": photo_id, "businesses": business.id}
    bodies = {
        "PUT /threads/{id}": build_thread_request(business.id),
        "PATCH /threads/{id}": {"shareEmail": True},
        "POST /threads/{id}/reports": {"reason": "spam"},
        "PATCH /businesses/{business_id}": {"name": "Renamed"},
    }

    async def send_request(account, operation):
        url = operation.build_url(resource_ids[operation.path.split("/")[1]])
        return await account.client.request(operation.method, url, json=bodies.get(str(operation)))

    return send_request


@parametrize_operation(ALL_ROUTES - PUBLIC_ROUTES)
async def test_route_requires_a_token(client, operation):
    response = await client.request(operation.method, operation.build_url(uuid4()))

    assert get_error(response) == (401, "unauthorized")


@parametrize_operation(OWNER_ROUTES)
async def test_owner_route_refuses_staff(staff, operation):
    response = await staff.client.request(operation.method, operation.build_url(uuid4()))

    assert get_error(response) == (403, "wrong_role")


@parametrize_operation(STAFF_ROUTES)
async def test_staff_route_refuses_an_owner(owner, operation):
    response = await owner.client.request(operation.method, operation.build_url(uuid4()))

    assert get_error(response) == (403, "wrong_role")


@parametrize_operation(ROUTES_WITH_PRIVATE_RESOURCE - STAFF_ROUTES)
async def test_resource_is_available_to_its_owner(request_existing_resource, owner, operation):
    response = await request_existing_resource(owner, operation)

    assert response.is_success


@parametrize_operation(ROUTES_WITH_PRIVATE_RESOURCE - STAFF_ROUTES)
async def test_resource_is_404_for_another_owner(request_existing_resource, other_owner, operation):
    response = await request_existing_resource(other_owner, operation)

    assert response.status_code == 404


@parametrize_operation(ROUTES_WITH_PRIVATE_RESOURCE - OWNER_ROUTES)
async def test_resource_is_404_for_staff_of_another_business(
    request_existing_resource, other_staff, operation
):
    response = await request_existing_resource(other_staff, operation)

    assert response.status_code == 404
