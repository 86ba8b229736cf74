import asyncio

from typer.testing import CliRunner

from fixfolio import cli


async def run_command(*arguments, stdin=None):
    """Run `fixfolio *arguments` in a thread, because a command starts its own event loop."""
    return await asyncio.to_thread(
        CliRunner().invoke, cli.app, list(map(str, arguments)), input=stdin, catch_exceptions=False
    )
