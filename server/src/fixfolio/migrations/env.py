import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from fixfolio.core.database import Base, open_db_session
from fixfolio.core.settings import DatabaseSettings

# Importing a models module registers its tables in Base.metadata.
for package in ("accounts", "businesses", "photos", "inventory", "messaging"):
    import_module(f"fixfolio.{package}.models")
import_module("fixfolio.core.rate_limits")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database(database_url: str) -> None:
    async with open_db_session(database_url) as db:
        connection = await db.connection()
        await connection.run_sync(run_migrations)


configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or DatabaseSettings().database_url))
