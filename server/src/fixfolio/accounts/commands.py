from typing import Annotated

import typer

from fixfolio.accounts import service
from fixfolio.core.database import run_with_database

UserArgument = Annotated[str, typer.Argument(help="The account's e-mail address or user id.")]

commands = typer.Typer()


@commands.command()
def suspend_user(email_or_id: UserArgument) -> None:
    """Refuse an account's requests and sign-ins, and close its sockets."""
    user = run_with_database(lambda db: service.suspend_user(db, email_or_id))
    typer.echo(f"Suspended {user.email} ({user.id})")


@commands.command()
def unsuspend_user(email_or_id: UserArgument) -> None:
    """Restore a suspended account's access."""
    user = run_with_database(lambda db: service.unsuspend_user(db, email_or_id))
    typer.echo(f"Unsuspended {user.email} ({user.id})")
