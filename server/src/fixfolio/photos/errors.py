from fixfolio.core.errors import ApiError, NotFoundError, PayloadTooLargeError


class PhotoNotFoundError(NotFoundError):
    code = "photo_not_found"


class PhotoNotJpegError(ApiError):
    status_code = 415
    code = "photo_not_jpeg"


class PhotoTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"


class PhotoQuotaExceededError(PayloadTooLargeError):
    code = "photo_quota_exceeded"


class PhotoStorageUnavailableError(ApiError):
    status_code = 503
    code = "photo_storage_unavailable"
