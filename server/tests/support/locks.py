"""Controls the interleaving of transactions through PostgreSQL locks."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

from tests.support.waiting import wait_until

_BLOCKED_BACKENDS = "pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"


@asynccontextmanager
async def lock_table(db, table_name):
    """Block every other transaction at its first write to `table_name`."""
    await db.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
    try:
        yield
    finally:
        await db.commit()


async def wait_for_blocked_backend(db):
    await wait_until(lambda: _has_blocked_backend(db))


async def terminate_blocked_backend(db):
    await wait_for_blocked_backend(db)
    await db.execute(text(f"SELECT pg_terminate_backend(pid) FROM {_BLOCKED_BACKENDS}"))


async def run_before_commit(db, coroutine):
    """Return the result of `coroutine`, and commit `db` once it has finished or waits for `db`."""
    task = asyncio.create_task(coroutine)

    async def is_finished_or_blocked():
        return task.done() or await _has_blocked_backend(db)

    await wait_until(is_finished_or_blocked)
    await db.commit()
    return await task


async def _has_blocked_backend(db):
    return await db.scalar(text(f"SELECT EXISTS (SELECT FROM {_BLOCKED_BACKENDS})"))
