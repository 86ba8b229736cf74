from fixfolio.core.errors import ApiError, NotFoundError


class BusinessNotFoundError(NotFoundError):
    code = "business_not_found"


class PostcodeNotFoundError(NotFoundError):
    code = "postcode_not_found"


class InviteError(ApiError):
    """An invite code cannot be redeemed."""


class InvalidInviteCodeError(InviteError):
    status_code = 400
    code = "invalid_invite_code"


class UsedInviteCodeError(InviteError):
    status_code = 409
    code = "invite_code_used"


class ExpiredInviteCodeError(InviteError):
    status_code = 410
    code = "invite_code_expired"
