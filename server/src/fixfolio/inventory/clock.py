from datetime import UTC, datetime


def get_server_time() -> datetime:
    """Return the current time in whole milliseconds, the precision of a client's `updatedAt`."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)
