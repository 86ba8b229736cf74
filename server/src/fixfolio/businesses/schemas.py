from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    MISSING,
    AfterValidator,
    BeforeValidator,
    Field,
    StringConstraints,
    model_validator,
)

from fixfolio.accounts.schemas import OptionalPhoneNumber, convert_blank_to_none
from fixfolio.businesses.categories import RepairCategory
from fixfolio.businesses.websites import Website
from fixfolio.core.schemas import ApiModel, LongText, ShortText

MIN_RADIUS_KM = 1
DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 50
MIN_NAME_QUERY_LENGTH = 2


def validate_radius(radius: float) -> float:
    if not MIN_RADIUS_KM <= radius <= MAX_RADIUS_KM:
        raise ValueError(
            f"radius must be between {MIN_RADIUS_KM} and {MAX_RADIUS_KM}, got {radius:g}"
        )
    return radius


def deduplicate_categories(categories: list[RepairCategory]) -> list[RepairCategory]:
    return list(dict.fromkeys(categories))


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
TrimmedShortText = Annotated[ShortText, StringConstraints(strip_whitespace=True)]
TrimmedLongText = Annotated[LongText, StringConstraints(strip_whitespace=True)]
BusinessName = Annotated[TrimmedShortText, StringConstraints(min_length=1)]
NameQuery = Annotated[TrimmedShortText, StringConstraints(min_length=MIN_NAME_QUERY_LENGTH)]
OptionalWebsite = Annotated[Website | None, BeforeValidator(convert_blank_to_none)]
Categories = Annotated[
    list[RepairCategory], Field(min_length=1), AfterValidator(deduplicate_categories)
]


class BusinessSearch(ApiModel):
    category: RepairCategory
    lat: Latitude | None = None
    lng: Longitude | None = None
    postcode: ShortText | None = None
    radius: Annotated[float, AfterValidator(validate_radius)] = Field(
        default=DEFAULT_RADIUS_KM, description=f"In km, from {MIN_RADIUS_KM} to {MAX_RADIUS_KM}."
    )
    include_chains: bool = False
    accepts_messages: bool = Field(
        default=False, description="If true, only businesses that accept messages."
    )
    cursor: ShortText | None = None

    @model_validator(mode="after")
    def require_one_origin(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        if (self.lat is None) == (self.postcode is None):
            raise ValueError("exactly one of postcode and the pair lat, lng must be given")
        return self


class BusinessNameSearch(ApiModel):
    name: NameQuery


class BusinessUpdate(ApiModel):
    """An omitted field keeps its stored value. A new postcode moves the map pin."""

    name: BusinessName | MISSING = MISSING
    description: TrimmedLongText | MISSING = MISSING
    categories: Categories | MISSING = MISSING
    hours_text: TrimmedLongText | MISSING = MISSING
    phone: OptionalPhoneNumber | MISSING = MISSING
    website: OptionalWebsite | MISSING = MISSING
    address: TrimmedShortText | MISSING = MISSING
    postcode: ShortText | MISSING = MISSING
    is_paused: bool | MISSING = MISSING


class Coordinates(ApiModel):
    lat: float
    lng: float


class BusinessResponse(ApiModel):
    id: UUID
    name: str
    categories: list[RepairCategory]
    lat: float
    lng: float
    postcode: str
    address: str
    hours_text: str
    description: str
    phone: str | None
    website: str | None
    is_independent: bool
    is_paused: bool
    active: bool
    has_staff: bool
    accepts_messages: bool


class NearbyBusiness(BusinessResponse):
    distance_km: float


class BusinessPage(ApiModel):
    origin: Coordinates
    postcode: str | None = Field(description="The postcode of the search, in standard format.")
    businesses: list[NearbyBusiness]
    next_cursor: str | None


class BusinessList(ApiModel):
    businesses: list[BusinessResponse]
