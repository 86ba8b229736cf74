from fixfolio.core.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, detail: str) -> None:
        super().__init__(detail, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"


class AccountSuspendedError(UnauthorizedError):
    code = "account_suspended"


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"


class InvalidEmailChangeCodeError(ApiError):
    # Not 401, which on an authenticated route tells the client that its session has ended.
    status_code = 400
    code = "invalid_code"


class EmailInUseError(ApiError):
    status_code = 409
    code = "email_in_use"


class WrongRoleError(ApiError):
    status_code = 403
    code = "wrong_role"
