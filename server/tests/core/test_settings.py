import pytest
from pydantic import ValidationError

from fixfolio.main import create_app

pytestmark = pytest.mark.usefixtures("settings")


def test_app_refuses_to_start_without_a_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="SECRET_KEY"):
        create_app()


@pytest.mark.parametrize("secret_key", ["0123456789abcdef", "a" * 64, "changeme" * 8])
def test_app_refuses_to_start_with_a_weak_secret_key(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="SECRET_KEY must have at least 32 characters"):
        create_app()


def test_empty_variable_counts_as_missing(monkeypatch):
    monkeypatch.setenv("PHOTO_DIRECTORY", "")

    with pytest.raises(ValidationError, match="PHOTO_DIRECTORY"):
        create_app()


def test_settings_error_does_not_print_the_value(monkeypatch):
    monkeypatch.setenv("SMTP_URL", "imap://user:hunter2@127.0.0.1")

    with pytest.raises(ValidationError) as raised:
        create_app()

    assert "hunter2" not in str(raised.value)
