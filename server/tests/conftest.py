import secrets
import shutil

import pytest
from aiosmtpd.controller import Controller
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event

from fixfolio.accounts.sessions import create_session
from fixfolio.core.database import Base
from fixfolio.core.settings import Settings
from fixfolio.main import create_app
from fixfolio.migrations.runner import upgrade_database
from tests.factories.accounts import Account, build_auth_headers, create_user
from tests.support.databases import create_temporary_database
from tests.support.mail import Mailbox
from tests.support.ports import find_free_port

pytest_plugins = ["tests.fixtures.messaging"]


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def settings(database_url, smtp_server, tmp_path_factory):
    """Settings that are also in the environment, for commands and subprocesses."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("DATABASE_URL", database_url)
        patch.setenv("DATABASE_POOL_SIZE", "6")
        patch.setenv("REDIS_URL", f"redis://127.0.0.1:{find_free_port()}")
        patch.setenv("SMTP_URL", f"smtp://127.0.0.1:{smtp_server.port}")
        patch.setenv("MAIL_FROM", "Fixfolio <no-reply@example.com>")
        patch.setenv("SUPPORT_EMAIL", "support@example.com")
        patch.setenv("SECRET_KEY", secrets.token_urlsafe(48))
        patch.setenv("PHOTO_DIRECTORY", str(tmp_path_factory.mktemp("photos")))
        patch.delenv("SIGN_IN_CODES_PER_EMAIL", raising=False)
        patch.delenv("SIGN_IN_CODES_PER_IP", raising=False)
        yield Settings()


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def app(running_app, settings):
    """The application, with empty tables and an empty photo directory."""
    async with running_app.state.session_factory.begin() as db:
        for table in reversed(Base.metadata.sorted_tables):
            await db.execute(table.delete())
    shutil.rmtree(settings.photo_directory)
    settings.photo_directory.mkdir()
    return running_app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def db(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def executed_statements(db):
    """The SQL statements that the application has run since this fixture was set up."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(db.get_bind(), "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(db.get_bind(), "before_cursor_execute", record_statement)


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.handler.messages.clear()
    return smtp_server.handler


@pytest.fixture
def override_settings(app, settings):
    def set_values(**values):
        app.state.settings = Settings(**{**dict(settings), **values})
        return app.state.settings

    yield set_values
    app.state.settings = settings


@pytest.fixture
def create_client(app):
    def create_asgi_client(headers=None):
        return AsyncClient(transport=ASGITransport(app), base_url="http://test", headers=headers)

    return create_asgi_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def create_account(db, settings, create_client):
    async def create_signed_in_account(**overrides):
        user = await create_user(db, **overrides)
        token = await create_session(db, settings, user)
        await db.commit()
        return Account(user, token, create_client(build_auth_headers(token)))

    return create_signed_in_account


@pytest.fixture
async def owner(create_account):
    return await create_account()


@pytest.fixture
async def other_owner(create_account):
    return await create_account()
