from typing import Any, NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import ProgrammingError
from typer.core import TyperGroup

from fixfolio.accounts.commands import commands as account_commands
from fixfolio.businesses.commands import commands as business_commands
from fixfolio.core.errors import ApiError
from fixfolio.core.settings import DatabaseSettings
from fixfolio.erasure.commands import commands as erasure_commands
from fixfolio.inventory.commands import commands as inventory_commands
from fixfolio.messaging.commands import commands as messaging_commands
from fixfolio.migrations.runner import upgrade_database
from fixfolio.roles.commands import commands as role_commands


class ErrorReportingGroup(TyperGroup):
    """Prints a domain, settings or database error as a message instead of a traceback."""

    def invoke(self, ctx: Any) -> object:
        try:
            return super().invoke(ctx)
        except (ApiError, ValidationError) as error:
            _exit_with_error(str(error))
        except ProgrammingError as error:
            _exit_with_error(f"{error.orig}; run `fixfolio migrate` if the schema is out of date")


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


app = typer.Typer(
    cls=ErrorReportingGroup,
    help="Operate a Fixfolio server. Commands connect to the database at DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(business_commands)
app.add_typer(role_commands)
app.add_typer(messaging_commands)
app.add_typer(account_commands)
app.add_typer(erasure_commands)
app.add_typer(inventory_commands)


@app.command("migrate")
def migrate_database() -> None:
    """Create the database schema, or upgrade it to this version."""
    upgrade_database(DatabaseSettings().database_url)
    typer.echo("The database schema is up to date.")
