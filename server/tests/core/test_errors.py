import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select

from fixfolio.accounts.models import UserSession
from fixfolio.core.database import DbSession
from fixfolio.core.error_handlers import add_error_handlers
from fixfolio.core.middleware import RequestIdMiddleware
from tests.support.responses import get_error


@pytest.fixture
def failing_app_client(session_factory):
    app = FastAPI()
    app.state.session_factory = session_factory
    app.add_middleware(RequestIdMiddleware)
    add_error_handlers(app)

    @app.post("/fail-commit")
    async def add_invalid_row(db: DbSession):
        db.add(UserSession(user_id=None))

    @app.post("/drop-connection")
    async def drop_connection(db: DbSession):
        await db.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))

    transport = ASGITransport(app, raise_app_exceptions=False)
    return AsyncClient(transport=transport, base_url="http://test")


async def test_connection_lost_during_a_request_returns_503(failing_app_client):
    response = await failing_app_client.post("/drop-connection")

    assert get_error(response) == (503, "database_unavailable")


async def test_failed_commit_returns_500(failing_app_client):
    response = await failing_app_client.post("/fail-commit")

    assert get_error(response) == (500, "internal_error")


async def test_unknown_path_returns_an_error_code(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")
