"""Creates, migrates and seeds the database at DATABASE_URL, for development and browser tests."""

import asyncio
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
import typer
from sqlalchemy import exists, select

from dev.seed.businesses import seed_businesses
from dev.seed.inventory import seed_inventory
from dev.seed.threads import seed_threads
from fixfolio.accounts.models import Role, User
from fixfolio.businesses.commands import load_postcodes
from fixfolio.businesses.models import Business, Postcode
from fixfolio.core.database import Base, open_db_session, run_with_database
from fixfolio.core.settings import Settings
from fixfolio.migrations.runner import upgrade_database

commands = typer.Typer(pretty_exceptions_enable=False)


@commands.command("prepare")
def prepare_database(postcode_file: Path | None = None) -> None:
    """Create and migrate the database, and fill it on the first run."""
    database_url = Settings().database_url
    try:
        asyncio.run(create_missing_database(database_url))
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(f"Cannot use PostgreSQL at DATABASE_URL={database_url}: {error}") from None

    upgrade_database(database_url)
    if not has_rows(Postcode):
        load_postcodes(postcode_file)
    if not has_rows(Business):
        asyncio.run(seed_database(database_url))
        typer.echo("Added the demo data.")


@commands.command("drop")
def drop_database() -> None:
    """Delete the database, so that the next run starts from fresh demo data."""
    database_url = Settings().database_url
    statement = f'DROP DATABASE IF EXISTS "{get_database_name(database_url)}" WITH (FORCE)'
    asyncio.run(execute_on_server(database_url, statement))


async def create_missing_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        statement = f'CREATE DATABASE "{get_database_name(database_url)}"'
        await execute_on_server(database_url, f"{statement} TEMPLATE template0 ENCODING 'UTF8'")
    else:
        await connection.close()


async def seed_database(database_url: str) -> None:
    async with open_db_session(database_url) as db:
        owner = User(
            email="owner@example.com", display_name="Sam", phone="+442079460958", role=Role.OWNER
        )
        db.add(owner)
        staff_by_business_name = await seed_businesses(db)
        await seed_inventory(db, owner)
        await seed_threads(db, owner, staff_by_business_name)


async def execute_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def has_rows(model: type[Base]) -> bool:
    return bool(run_with_database(lambda db: db.scalar(select(exists().select_from(model)))))


if __name__ == "__main__":
    commands()
