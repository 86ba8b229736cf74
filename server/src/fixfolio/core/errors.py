from collections.abc import Mapping


class ApiError(Exception):
    """An error that the API reports as `{code, detail}` with `status_code`."""

    status_code: int
    code: str

    def __init__(self, detail: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
