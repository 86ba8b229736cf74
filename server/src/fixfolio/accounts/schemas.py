from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import MISSING, AfterValidator, BeforeValidator, Field

from fixfolio.accounts.models import Role
from fixfolio.core.phone_numbers import PhoneNumber
from fixfolio.core.schemas import ApiModel, ShortText
from fixfolio.core.text import collapse_whitespace


def normalize_email_address(text: str) -> str:
    # A mail header would decode this RFC 2047 prefix, and the result is a different address.
    if "=?" in text:
        raise ValueError("email must not contain '=?'")
    # test_environment skips the DNS lookup and admits the reserved .test domain.
    address = validate_email(text.strip(), allow_smtputf8=False, test_environment=True)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


EmailAddress = Annotated[
    ShortText, AfterValidator(normalize_email_address), Field(json_schema_extra={"format": "email"})
]
DisplayName = Annotated[ShortText, AfterValidator(collapse_whitespace)]
OptionalPhoneNumber = Annotated[PhoneNumber | None, BeforeValidator(convert_blank_to_none)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: ShortText


class UserUpdate(ApiModel):
    """An omitted field keeps its stored value."""

    display_name: DisplayName | MISSING = MISSING
    phone: OptionalPhoneNumber | MISSING = MISSING
    warranty_reminders_enabled: bool | MISSING = MISSING
    message_notifications_enabled: bool | MISSING = MISSING
    email_notifications_enabled: bool | MISSING = MISSING


class UserProfile(ApiModel):
    id: UUID
    email: str
    display_name: str
    phone: str | None
    role: Role | None
    business_id: UUID | None
    warranty_reminders_enabled: bool
    message_notifications_enabled: bool
    email_notifications_enabled: bool
    created_at: datetime
    deletion_requested_at: datetime | None


class UserResponse(UserProfile):
    support_email: str


class SignInResponse(ApiModel):
    token: str
    user: UserResponse


class SocketTokenResponse(ApiModel):
    token: str
