import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select

from fixfolio.accounts.models import UserSession
from fixfolio.core.database import DbSession, create_database_engine
from fixfolio.core.error_handlers import add_error_handlers
from fixfolio.core.middleware import RequestIdMiddleware
from tests.support.commands import run_command
from tests.support.ports import find_free_port
from tests.support.responses import get_error


@pytest.fixture
def closed_database_url():
    return f"postgresql://127.0.0.1:{find_free_port()}/fixfolio"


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


async def test_health_returns_200_when_the_database_answers(client):
    response = await client.get("/health")

    assert response.status_code == 200


async def test_health_returns_503_when_the_database_is_unreachable(
    session_factory, client, monkeypatch, closed_database_url
):
    monkeypatch.setitem(session_factory.kw, "bind", create_database_engine(closed_database_url))

    response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")


async def test_command_names_database_url_when_the_database_is_unreachable(
    monkeypatch, closed_database_url
):
    monkeypatch.setenv("DATABASE_URL", closed_database_url)

    result = await run_command("migrate")

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.stderr


async def test_connection_lost_during_a_request_returns_503(failing_app_client):
    response = await failing_app_client.post("/drop-connection")

    assert get_error(response) == (503, "database_unavailable")


async def test_failed_commit_returns_500(failing_app_client):
    response = await failing_app_client.post("/fail-commit")

    assert get_error(response) == (500, "internal_error")


async def test_unknown_path_returns_an_error_code(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")
