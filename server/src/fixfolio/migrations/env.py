import asyncio

from alembic import context
from sqlalchemy import Connection

from fixfolio.core.database import Base, open_db_session
from fixfolio.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database(database_url: str) -> None:
    async with open_db_session(database_url) as db:
        connection = await db.connection()
        await connection.run_sync(run_migrations)


configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or DatabaseSettings().database_url))
