"""Recognises the stored business that an imported listing describes."""

import re
from collections.abc import Sequence

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses.importing.listings import ImportedListing
from fixfolio.businesses.importing.records import SourceRecord
from fixfolio.businesses.models import Business
from fixfolio.businesses.postcodes import FULL_POSTCODE_PATTERN

_OSM_ID = re.compile(r"(node|way|relation)/\d+")


def list_match_keys(record: SourceRecord, listing: ImportedListing) -> list[str]:
    """Return the keys that identify the listing, most reliable first."""
    osm_id = record.tags.get("@id", "")
    name_keys = _list_name_keys(listing)
    return [osm_id, *name_keys] if _OSM_ID.fullmatch(osm_id) else name_keys


async def lock_matching_businesses(
    db: AsyncSession, entries: Sequence[tuple[SourceRecord, ImportedListing]]
) -> dict[str, Business]:
    """Return the businesses that could match `entries`, under each of their keys."""
    keys = literal([key for entry in entries for key in list_match_keys(*entry)], ARRAY(Text))
    names = literal([listing.name for _, listing in entries], ARRAY(Text))
    result = await db.scalars(
        select(Business)
        .where(
            (Business.import_key == any_(keys))
            | _normalize_name_sql(Business.name).in_(
                select(_normalize_name_sql(func.unnest(names)))
            )
        )
        .with_for_update(key_share=True)
    )
    businesses = result.all()
    by_name_key = {key: business for business in businesses for key in _list_name_keys(business)}
    by_import_key = {
        business.import_key: business for business in businesses if business.import_key
    }
    return by_name_key | by_import_key


def _normalize_name_sql(name: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.replace(func.lower(name), "’", "'")


def _list_name_keys(listing: ImportedListing | Business) -> list[str]:
    name = listing.name.casefold().replace("’", "'")
    # Three decimal places make a cell of about 100 m.
    keys = [f"{name}@{listing.lat:.3f},{listing.lng:.3f}"]
    if re.fullmatch(FULL_POSTCODE_PATTERN, listing.postcode or ""):
        keys.append(f"{name}@{listing.postcode}")
    return keys
