from fixfolio.core.errors import ApiError
from fixfolio.imports.schemas import RowErrorCode


class AmbiguousDateOrderError(ApiError):
    status_code = 422
    code = "ambiguous_date_order"


class CellError(Exception):
    """One cell is unreadable. Its row is reported, and the other rows are still imported."""

    def __init__(self, code: RowErrorCode) -> None:
        super().__init__(code)
        self.code = code
