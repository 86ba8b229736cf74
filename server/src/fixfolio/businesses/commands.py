from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses import invites, postcode_loader, service
from fixfolio.businesses.importing import importer
from fixfolio.businesses.models import Business
from fixfolio.businesses.postcode_loader import PostcodeRow
from fixfolio.core.database import run_with_database

PROGRESS_STEP_ROW_COUNT = 250_000

commands = typer.Typer()


@commands.command()
def load_postcodes(
    file: Annotated[
        Path | None,
        typer.Argument(
            exists=True,
            dir_okay=False,
            help="A .csv or .csv.xz file with the columns postcode,lat,lng.",
            show_default="the bundled table",
        ),
    ] = None,
) -> None:
    """Replace the postcode table. If the file is invalid, the table stays as it was."""
    content = postcode_loader.read_postcode_file(file or postcode_loader.BUNDLED_POSTCODE_FILE)
    rows = _report_progress(postcode_loader.parse_postcode_rows(content), content.count("\n"))
    row_count = run_with_database(lambda db: postcode_loader.replace_postcodes(db, rows))
    typer.echo(f"Postcodes loaded: {row_count:,}")


@commands.command()
def import_businesses(
    file: Annotated[
        Path,
        typer.Argument(
            exists=True, dir_okay=False, help="A CSV or XLSX table, or OpenStreetMap GeoJSON."
        ),
    ],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report, but save nothing.")] = False,
) -> None:
    """Create and update listings from a file. Listings that have staff are left unchanged."""
    report = run_with_database(
        lambda db: importer.import_businesses(db, file.name, file.read_bytes(), dry_run=dry_run)
    )
    for line in report.lines:
        typer.echo(line)
    typer.echo(report.format_summary())
    if dry_run:
        typer.echo("Dry run: nothing was saved.")


@commands.command()
def create_invite(business_id: UUID) -> None:
    """Print a code that makes one account staff of a business."""

    async def add_invite(db: AsyncSession) -> tuple[Business, str]:
        return await service.get_business(db, business_id), invites.create_invite(db, business_id)

    business, code = run_with_database(add_invite)
    typer.echo(f"Invite code for {business.name}, valid for {invites.INVITE_LIFETIME.days} days:")
    typer.echo(code)


@commands.command()
def activate_business(business_id: UUID) -> None:
    """Show a business in the directory."""
    business = run_with_database(
        lambda db: service.set_business_active(db, business_id, active=True)
    )
    typer.echo(f"Activated {business.name}.")


@commands.command()
def deactivate_business(business_id: UUID) -> None:
    """Hide a business from the directory and stop new requests to it."""
    business = run_with_database(
        lambda db: service.set_business_active(db, business_id, active=False)
    )
    typer.echo(f"Deactivated {business.name}.")


def _report_progress(rows: Iterable[PostcodeRow], line_count: int) -> Iterator[PostcodeRow]:
    # Whole lines instead of a progress bar, which prints nothing to a pipe or a log.
    for index, row in enumerate(rows):
        if index % PROGRESS_STEP_ROW_COUNT == 0:
            typer.echo(f"Loading postcodes: {index / max(line_count, 1):.0%}")
        yield row
