import asyncio
import os
from contextlib import asynccontextmanager, contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

from fixfolio.core.database import Base
from tests.support.waiting import wait_until

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")


@contextmanager
def create_temporary_database(synchronous_commit="off"):
    """Create an empty, uniquely named database on the DATABASE_URL server and yield its URL."""
    name = f"fixfolio_test_{uuid4().hex}"
    server = urlsplit(SERVER_URL)
    asyncio.run(_execute_on_server(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
    try:
        asyncio.run(
            _execute_on_server(
                f"ALTER DATABASE {name} SET synchronous_commit = {synchronous_commit}"
            )
        )
        yield f"{server.scheme}://{server.netloc}/{name}?{server.query}".removesuffix("?")
    finally:
        asyncio.run(_execute_on_server(f"DROP DATABASE {name} WITH (FORCE)"))


@asynccontextmanager
async def simulate_database_outage(database_url):
    """Drop the connections to one test database and refuse new ones, as a restart would."""
    name = urlsplit(database_url).path.removeprefix("/")
    await _execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        await wait_until(lambda: _terminate_backends(name))
        yield
    finally:
        await _execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


async def dump_tables(db):
    """Return every row of every table as one string."""
    results = [await db.execute(table.select()) for table in Base.metadata.sorted_tables]
    return "\n".join(str(tuple(row)) for result in results for row in result)


async def _terminate_backends(database_name):
    """Signal each client backend to exit, and return whether none was left."""
    signalled_backends = await _execute_on_server(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        f"WHERE datname = '{database_name}' AND backend_type = 'client backend'"
    )
    return signalled_backends == []


async def _execute_on_server(statement):
    connection = await asyncpg.connect(SERVER_URL, database="postgres")
    try:
        return await connection.fetch(statement)
    finally:
        await connection.close()
