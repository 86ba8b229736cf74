import typer

from fixfolio.core.database import run_with_database
from fixfolio.inventory.sync_state import reset_epochs

commands = typer.Typer()


@commands.command()
def reset_sync_epoch() -> None:
    """After a database restore, make every device push the records that the backup lacks."""
    run_with_database(reset_epochs)
    typer.echo("Reset the sync epoch. Each device pushes all its records on its next sync.")
