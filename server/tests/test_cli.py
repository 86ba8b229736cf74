from tests.support.commands import run_command
from tests.support.ports import find_free_port


async def test_command_names_database_url_when_the_database_is_unreachable(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/fixfolio")

    result = await run_command("migrate")

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.stderr
