import math
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses.errors import PostcodeNotFoundError
from fixfolio.businesses.importing.geojson_reader import read_geojson_records
from fixfolio.businesses.importing.listings import ImportedListing, parse_listing
from fixfolio.businesses.importing.matching import list_match_keys, lock_matching_businesses
from fixfolio.businesses.importing.records import SourceRecord
from fixfolio.businesses.importing.report import ImportReport, Outcome
from fixfolio.businesses.importing.table_reader import read_table_records
from fixfolio.businesses.models import Business
from fixfolio.core.tables import normalize_label

GEOJSON_SUFFIXES = (".geojson", ".json")
# About 1 m. Two sources can round the same position differently.
POSITION_TOLERANCE_DEGREES = 0.00001


async def import_businesses(
    db: AsyncSession, file_name: str, content: bytes, *, dry_run: bool
) -> ImportReport:
    report = ImportReport()
    if file_name.lower().endswith(GEOJSON_SUFFIXES):
        records = read_geojson_records(content)
    else:
        records = read_table_records(content, report)
    entries = await _parse_listings(db, records, report)
    await _save_listings(db, entries, report)
    if dry_run:
        await db.rollback()
    return report


async def _parse_listings(
    db: AsyncSession, records: list[SourceRecord], report: ImportReport
) -> list[tuple[SourceRecord, ImportedListing]]:
    brand_names = {
        normalize_label(record.tags["brand"]) for record in records if "brand" in record.tags
    }
    entries = []
    for record in records:
        try:
            entries.append((record, await parse_listing(db, record, brand_names, report)))
        except (ValueError, PostcodeNotFoundError) as error:
            report.add_outcome(record, Outcome.SKIPPED, str(error))
    return entries


async def _save_listings(
    db: AsyncSession, entries: list[tuple[SourceRecord, ImportedListing]], report: ImportReport
) -> None:
    businesses_by_key = await lock_matching_businesses(db, entries)
    first_locations: dict[UUID, str] = {}
    for record, listing in entries:
        keys = list_match_keys(record, listing)
        business = next((businesses_by_key[key] for key in keys if key in businesses_by_key), None)
        if business is None:
            business = _create_business(db, listing, import_key=keys[0])
            report.add_outcome(record, Outcome.CREATED)
            if not business.active:
                report.inactive_count += 1
        elif business.id in first_locations:
            reason = f"duplicate of {first_locations[business.id]}"
            report.add_outcome(record, Outcome.SKIPPED, reason)
        elif business.has_staff:
            report.add_outcome(record, Outcome.SKIPPED, f"business {business.id} has staff")
        elif changed_fields := _update_business(business, listing):
            report.add_outcome(record, Outcome.UPDATED, ", ".join(changed_fields))
        else:
            report.add_outcome(record, Outcome.UNCHANGED)
        first_locations.setdefault(business.id, record.location)
        for key in keys:
            businesses_by_key.setdefault(key, business)


def _create_business(db: AsyncSession, listing: ImportedListing, import_key: str) -> Business:
    business = Business(
        id=uuid4(),
        import_key=import_key,
        active=listing.has_contact_details,
        **listing.model_dump(exclude_none=True),
    )
    db.add(business)
    return business


def _update_business(business: Business, listing: ImportedListing) -> list[str]:
    """Copy the values of `listing` to `business` and return the names of the changed fields."""
    values = listing.model_dump(exclude_none=True)
    if listing.has_contact_details and business.deactivated_at is None:
        values["active"] = True
    offset_degrees = math.dist((business.lat, business.lng), (listing.lat, listing.lng))
    if offset_degrees < POSITION_TOLERANCE_DEGREES:
        del values["lat"], values["lng"]
    changed_fields = [name for name, value in values.items() if getattr(business, name) != value]
    for name in changed_fields:
        setattr(business, name, values[name])
    return changed_fields
