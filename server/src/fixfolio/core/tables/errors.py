from fixfolio.core.errors import ApiError


class TableError(ApiError):
    """The file as a whole cannot be read as a table."""

    status_code = 422
    code = "unreadable_file"


class HeaderNotFoundError(TableError):
    code = "header_not_found"


class TooManyRowsError(TableError):
    status_code = 413
    code = "too_many_rows"


class WorkbookTooLargeError(TableError):
    status_code = 413
    code = "payload_too_large"
