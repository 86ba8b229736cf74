from uuid import UUID

from fixfolio.core.errors import ApiError, NotFoundError


class ThreadNotFoundError(NotFoundError):
    code = "thread_not_found"

    def __init__(self, thread_id: UUID) -> None:
        super().__init__(f"thread {thread_id} not found")


class ThreadBlockedError(ApiError):
    status_code = 409
    code = "thread_blocked"


class ThreadClosedError(ApiError):
    status_code = 409
    code = "thread_closed"


class BusinessNotAcceptingMessagesError(ApiError):
    status_code = 409
    code = "business_not_accepting_messages"


class PhoneRequiredError(ApiError):
    status_code = 409
    code = "phone_required"


class InvalidFrameError(ApiError):
    status_code = 422
    code = "invalid_frame"


class EmptyMessageError(InvalidFrameError):
    code = "empty_message"


class MessageTooLongError(InvalidFrameError):
    code = "message_too_long"


class TooManyPhotosError(InvalidFrameError):
    code = "too_many_photos"
