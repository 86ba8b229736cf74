from enum import StrEnum
from zoneinfo import available_timezones

from fastapi import UploadFile
from pydantic import Field, field_validator

from fixfolio.core.schemas import ApiModel, ShortText
from fixfolio.inventory.schemas import CurrencyCode, ItemRecord, WarrantyRecord

TIME_ZONE_NAMES = available_timezones()


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class ImportOptions(ApiModel):
    currency: CurrencyCode = Field(description="For rows that name no currency.")
    time_zone: ShortText = Field(description="The IANA zone in which a timestamp becomes a date.")
    date_order: DateOrder | None = Field(
        default=None, description="For date columns whose values do not show their order."
    )

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        if time_zone not in TIME_ZONE_NAMES:
            raise ValueError(f"timeZone must be an IANA time zone name, got {time_zone!r}")
        return time_zone


class ImportPreviewForm(ImportOptions):
    file: UploadFile


class RowErrorCode(StrEnum):
    MISSING_NAME = "missing_name"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    INVALID_PRICE = "invalid_price"
    AMBIGUOUS_PRICE = "ambiguous_price"
    INVALID_CURRENCY = "invalid_currency"
    INVALID_WARRANTY_LENGTH = "invalid_warranty_length"
    AMBIGUOUS_WARRANTY_LENGTH = "ambiguous_warranty_length"
    MISSING_WARRANTY_START = "missing_warranty_start"
    WARRANTY_ENDS_BEFORE_START = "warranty_ends_before_start"
    ROUNDED_NUMBER = "rounded_number"
    EXTRA_CELLS = "extra_cells"
    INVALID_VALUE = "invalid_value"


class RowError(ApiModel):
    row: int = Field(description="The row number that a spreadsheet shows.")
    column: str | None
    value: str | None
    code: RowErrorCode


class ImportPreview(ApiModel):
    """A row with an error contributes no item and no warranty."""

    items: list[ItemRecord]
    warranties: list[WarrantyRecord]
    row_errors: list[RowError]
    ignored_columns: list[str]
    ignored_sheets: list[str]
