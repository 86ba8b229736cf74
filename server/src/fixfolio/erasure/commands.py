import typer
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.commands import UserArgument
from fixfolio.accounts.service import get_user
from fixfolio.core.database import run_with_database
from fixfolio.erasure.service import request_deletion

commands = typer.Typer()


@commands.command()
def delete_user(email_or_id: UserArgument) -> None:
    """Delete an account for a user who cannot sign in. The worker erases its data."""

    async def request_user_deletion(db: AsyncSession) -> None:
        await request_deletion(db, await get_user(db, email_or_id))

    typer.confirm(f"Permanently delete {email_or_id} and all its data?", abort=True)
    run_with_database(request_user_deletion)
    typer.echo(f"Deleted {email_or_id}")
