import typer

from fixfolio.accounts.commands import UserArgument
from fixfolio.accounts.service import get_user
from fixfolio.core.database import run_with_database
from fixfolio.erasure.service import request_deletion

commands = typer.Typer()


@commands.command()
def delete_user(email_or_id: UserArgument) -> None:
    """Delete an account for a user who cannot sign in. The worker erases its data."""
    user = run_with_database(lambda db: get_user(db, email_or_id))
    typer.confirm(f"Permanently delete {user.email} and all its data?", abort=True)
    run_with_database(lambda db: request_deletion(db, user.id))
    typer.echo(f"Deleted {user.email} ({user.id})")
