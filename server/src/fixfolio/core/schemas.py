from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MAX_ITEM_NAME_LENGTH = 80
MAX_SHORT_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 2000

# PostgreSQL cannot store NUL. Pydantic itself refuses lone surrogates in a constrained string.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
ItemName = Annotated[StorableText, StringConstraints(min_length=1, max_length=MAX_ITEM_NAME_LENGTH)]
ShortText = Annotated[StorableText, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH)]
LongText = Annotated[StorableText, StringConstraints(max_length=MAX_LONG_TEXT_LENGTH)]


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON fields."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ErrorResponse(ApiModel):
    code: str
    detail: str


class Category(StrEnum):
    PHONE = "phone"
    COMPUTER = "computer"
    BIKE = "bike"
    FASHION_LEATHER = "fashion_leather"
    GAME_CONSOLE = "game_console"
    OTHER = "other"
