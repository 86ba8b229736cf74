from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import asyncpg

from tests.support.databases import SERVER_URL
from tests.support.waiting import wait_until

_BLOCKED_BACKENDS = "pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"


class TableLock:
    def __init__(self, connection):
        self._connection = connection

    async def wait_for_writer(self):
        await wait_until(lambda: self._connection.fetch(f"SELECT pid FROM {_BLOCKED_BACKENDS}"))

    async def terminate_writer(self):
        await self.wait_for_writer()
        await self._connection.execute(f"SELECT pg_terminate_backend(pid) FROM {_BLOCKED_BACKENDS}")


@asynccontextmanager
async def lock_table(database_url, table_name):
    """Pause each transaction at its first write to `table_name`, so that a fault hits it midway."""
    async with _open_connection(database_url) as connection, connection.transaction():
        await connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
        yield TableLock(connection)


@asynccontextmanager
async def simulate_database_outage(database_url):
    """Drop the connections to one test database and refuse new ones, as a restart would."""
    name = urlsplit(database_url).path.removeprefix("/")
    async with _open_connection(SERVER_URL) as connection:
        await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            await connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = $1 AND backend_type = 'client backend'",
                name,
            )
            yield
        finally:
            await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@asynccontextmanager
async def _open_connection(database_url):
    connection = await asyncpg.connect(database_url)
    try:
        yield connection
    finally:
        await connection.close()
