import pytest

from tests.support.commands import run_command
from tests.support.databases import create_temporary_database
from tests.support.ports import find_free_port


@pytest.fixture
def unmigrated_database_url():
    with create_temporary_database() as database_url:
        yield database_url


async def test_command_suggests_migrate_when_a_table_is_missing(
    monkeypatch, unmigrated_database_url
):
    monkeypatch.setenv("DATABASE_URL", unmigrated_database_url)

    result = await run_command("list-reports")

    assert result.exit_code == 1
    assert "run `fixfolio migrate`" in result.stderr


async def test_command_names_database_url_when_it_is_unset(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    result = await run_command("migrate")

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.stderr


async def test_command_names_database_url_when_the_database_is_unreachable(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/fixfolio")

    result = await run_command("migrate")

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.stderr
