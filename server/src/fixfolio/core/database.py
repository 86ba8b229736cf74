import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated, TypeVar

import asyncpg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

from fixfolio.core.errors import ApiError
from fixfolio.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")
SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_SECONDS = 10
NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as VARCHAR(32), so adding a member needs no migration.
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"

    def __init__(self, cause: Exception) -> None:
        super().__init__(f"the database at DATABASE_URL is unavailable: {type(cause).__name__}")


def create_database_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    # asyncpg parses database_url itself, because SQLAlchemy's dialect rejects `?sslmode=`.
    async def open_connection() -> "asyncpg.Connection[asyncpg.Record]":
        try:
            return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        except (OSError, asyncpg.PostgresError) as error:
            raise DatabaseUnavailableError(error) from error

    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=open_connection,
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


DbSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_db_session(session_factory: DbSessionFactory) -> AsyncIterator[AsyncSession]:
    async with session_factory() as db:
        yield db
        await db.commit()


# With the default scope, FastAPI would send the response before the commit.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]


@asynccontextmanager
async def open_db_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Open a session outside a request. It commits unless the block raises."""
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine)() as db:
            yield db
            await db.commit()
    finally:
        await engine.dispose()


def run_with_database(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` on DATABASE_URL from synchronous code: a command or a Celery task."""

    async def run_operation() -> ResultT:
        async with open_db_session(DatabaseSettings().database_url) as db:
            return await operation(db)

    return asyncio.run(run_operation())
