import typer

from fixfolio.accounts.commands import UserArgument
from fixfolio.core.database import run_with_database
from fixfolio.roles import service

commands = typer.Typer()


@commands.command()
def remove_staff(email_or_id: UserArgument) -> None:
    """Remove an account from its business. Removing the last one closes the threads."""
    business = run_with_database(lambda db: service.remove_staff(db, email_or_id))
    typer.echo(f"Removed {email_or_id} from {business.name}.")
