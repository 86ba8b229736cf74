from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import TypeVar

from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel

PositionT = TypeVar("PositionT", bound=BaseModel)


def encode_cursor(position: BaseModel) -> str:
    """Encode the sort key of a page's last row as an opaque string."""
    return urlsafe_b64encode(position.model_dump_json().encode()).decode()


def decode_cursor(cursor: str, position_type: type[PositionT]) -> PositionT:
    try:
        return position_type.model_validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        message = "cursor must be the nextCursor of an earlier response"
        raise RequestValidationError(
            [{"type": "value_error", "loc": ("query", "cursor"), "msg": message}]
        ) from error
