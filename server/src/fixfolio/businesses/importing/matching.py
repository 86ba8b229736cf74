"""Recognises the stored business that an imported listing describes."""

import re
from collections.abc import Sequence

from sqlalchemy import Text, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses.importing.listings import ImportedListing
from fixfolio.businesses.importing.records import SourceRecord
from fixfolio.businesses.models import Business

_OSM_ID = re.compile(r"(node|way|relation)/\d+")
_FULL_POSTCODE = re.compile(r"\w+ \w{3}")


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
            | func.lower(Business.name).in_(select(func.lower(func.unnest(names))))
        )
        .with_for_update(key_share=True)
    )
    businesses = result.all()
    return {
        **{key: business for business in businesses for key in _list_name_keys(business)},
        **{business.import_key: business for business in businesses if business.import_key},
    }


def _list_name_keys(listing: ImportedListing | Business) -> list[str]:
    name = listing.name.casefold()
    # Three decimal places make a cell of about 100 m.
    keys = [f"{name}@{listing.lat:.3f},{listing.lng:.3f}"]
    if _FULL_POSTCODE.fullmatch(listing.postcode or ""):
        keys.append(f"{name}@{listing.postcode}")
    return keys
