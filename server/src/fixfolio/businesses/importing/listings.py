"""Converts a source record to the values of a listing."""

import re
from collections.abc import Callable, Collection, Mapping

from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses.geometry import Position
from fixfolio.businesses.importing.category_tags import list_unknown_categories, parse_categories
from fixfolio.businesses.importing.opening_hours import format_opening_hours
from fixfolio.businesses.importing.records import SourceRecord
from fixfolio.businesses.importing.report import ImportReport
from fixfolio.businesses.postcodes import normalize_postcode, resolve_postcode
from fixfolio.businesses.schemas import BusinessName, Categories
from fixfolio.businesses.websites import normalize_website
from fixfolio.core.phone_numbers import normalize_phone_number
from fixfolio.core.schemas import LongText, ShortText
from fixfolio.core.tables import normalize_label
from fixfolio.core.text import collapse_whitespace

UK_SOUTH_WEST = Position(49, -11)
UK_NORTH_EAST = Position(61, 2.4)
# About 0.1 m.
COORDINATE_DECIMAL_PLACES = 6
PHONE_KEYS = ("phone", "contact:phone", "mobile", "contact:mobile")
WEBSITE_KEYS = ("website", "contact:website", "url")

_VALUE_SEPARATOR = re.compile(r"[;\n]|, | / | or ")


class ImportedListing(BaseModel):
    """None stands for a value that the file lacks, which leaves the stored value unchanged."""

    name: BusinessName
    categories: Categories
    lat: float
    lng: float
    postcode: str | None
    address: ShortText | None
    hours_text: LongText | None
    description: LongText | None
    phone: str | None
    website: ShortText | None
    is_independent: bool | None

    @property
    def has_contact_details(self) -> bool:
        return bool(self.phone or self.website)


class _ChainFlags(BaseModel):
    is_chain: bool | None = None
    is_independent: bool | None = None


async def parse_listing(
    db: AsyncSession, record: SourceRecord, brand_names: Collection[str], report: ImportReport
) -> ImportedListing:
    """Return the listing in `record`, or raise ValueError or PostcodeNotFoundError."""
    tags = record.tags
    if record.error:
        raise ValueError(record.error)
    if "name" not in tags:
        raise ValueError("name is missing")

    def parse_optional_tag(normalize: Callable[[str], str], *keys: str) -> str | None:
        text, *_other_values = _VALUE_SEPARATOR.split(_get_first_tag(tags, *keys))
        try:
            return normalize(text) if text else None
        except ValueError as error:
            report.add_warning(f"ignored a value in {record.label}: {error}")
            return None

    categories = parse_categories(tags)
    if unknown_names := list_unknown_categories(tags.get("category", "")):
        report.add_warning(f"ignored unknown categories in {record.label}: {unknown_names}")
    position = await _resolve_position(db, tags)
    try:
        return ImportedListing(
            name=collapse_whitespace(tags["name"]),
            categories=categories,
            lat=round(position.lat, COORDINATE_DECIMAL_PLACES),
            lng=round(position.lng, COORDINATE_DECIMAL_PLACES),
            postcode=parse_optional_tag(normalize_postcode, "addr:postcode"),
            address=_format_address(tags) or None,
            hours_text=format_opening_hours(tags.get("opening_hours", "")) or None,
            description=tags.get("description"),
            phone=parse_optional_tag(normalize_phone_number, *PHONE_KEYS),
            website=parse_optional_tag(normalize_website, *WEBSITE_KEYS),
            is_independent=_parse_is_independent(tags, brand_names),
        )
    except ValidationError as error:
        first_error = error.errors()[0]
        raise ValueError(f"{first_error['loc'][0]}: {first_error['msg']}") from error


async def _resolve_position(db: AsyncSession, tags: Mapping[str, str]) -> Position:
    if "lat" in tags and "lng" in tags:
        return Position(
            _parse_coordinate("lat", tags["lat"], UK_SOUTH_WEST.lat, UK_NORTH_EAST.lat),
            _parse_coordinate("lng", tags["lng"], UK_SOUTH_WEST.lng, UK_NORTH_EAST.lng),
        )
    if "addr:postcode" not in tags:
        raise ValueError("neither coordinates nor a postcode is given")
    _, position = await resolve_postcode(db, tags["addr:postcode"])
    return position


def _parse_coordinate(name: str, text: str, minimum: float, maximum: float) -> float:
    message = f"{name} must be decimal degrees from {minimum} to {maximum} (the UK), got {text!r}"
    try:
        # Degrees never have a thousands separator, so a comma is a decimal separator.
        degrees = float(text.replace(",", ".").replace("\N{MINUS SIGN}", "-"))
    except ValueError as error:
        raise ValueError(message) from error
    if not minimum <= degrees <= maximum:
        raise ValueError(message)
    return degrees


def _parse_is_independent(tags: Mapping[str, str], brand_names: Collection[str]) -> bool | None:
    # Some branches of a chain lack the brand tag that its other branches have.
    if "brand" in tags or "brand:wikidata" in tags or normalize_label(tags["name"]) in brand_names:
        return False
    flags = _ChainFlags.model_validate(tags)
    return flags.is_independent if flags.is_chain is None else not flags.is_chain


def _format_address(tags: Mapping[str, str]) -> str:
    street = f"{tags.get('addr:housenumber', '')} {tags.get('addr:street', '')}"
    town = _get_first_tag(tags, "addr:city", "addr:town", "addr:village")
    parts = [
        tags.get("addr:housename", ""),
        *street.splitlines(),
        tags.get("addr:suburb", ""),
        town,
    ]
    return ", ".join(filter(None, map(collapse_whitespace, parts)))


def _get_first_tag(tags: Mapping[str, str], *keys: str) -> str:
    return next((tags[key] for key in keys if key in tags), "")
