import hmac

from fixfolio.core.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Return an HMAC of `value`, so that a database dump alone cannot reveal a short code."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()
