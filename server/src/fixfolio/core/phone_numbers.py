from typing import Annotated

import phonenumbers
from pydantic import AfterValidator

from fixfolio.core.schemas import ShortText

DEFAULT_REGION = "GB"


def normalize_phone_number(text: str) -> str:
    """Return `text` in E.164 format with any extension as in RFC 3966, or raise ValueError.

    A national number is read as British.
    """
    message = f"phone must be a valid phone number, got {text!r}"
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError(message) from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError(message)
    e164_number = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return f"{e164_number};ext={number.extension}" if number.extension else e164_number


PhoneNumber = Annotated[ShortText, AfterValidator(normalize_phone_number)]
