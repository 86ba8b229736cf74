from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AnyUrl, Field, PositiveInt, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(
        # A validation error names the environment variable and omits its possibly secret value.
        alias_generator=str.upper,
        hide_input_in_errors=True,
        validate_by_name=True,
        env_ignore_empty=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable with its upper-case name."""

    database_pool_size: PositiveInt = 10
    redis_url: str = Field(repr=False)
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str = Field(pattern="@")
    support_email: str = Field(pattern="@")
    secret_key: SecretStr
    photo_directory: Path
    sign_in_codes_per_email: PositiveInt = 5
    sign_in_codes_per_ip: PositiveInt = 100

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters, "
                f"{MIN_SECRET_KEY_DISTINCT_CHARACTERS} of them distinct; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
