"""One-time codes that prove access to an e-mail address."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.errors import InvalidCodeError, InvalidEmailChangeCodeError
from fixfolio.accounts.models import VerificationCode
from fixfolio.core.errors import ApiError
from fixfolio.core.mail import MailUnavailableError, send_mail
from fixfolio.core.rate_limits import (
    RateLimit,
    consume_rate_limit,
    limit_failed_attempts,
    refund_rate_limit,
)
from fixfolio.core.settings import Settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
RATE_LIMIT_WINDOW = timedelta(hours=1)
WRONG_CODE_LIMIT = RateLimit("wrong codes", 10, RATE_LIMIT_WINDOW)


@dataclass(frozen=True)
class CodePurpose:
    template: str
    subject: str
    error_type: type[ApiError]


SIGN_IN = CodePurpose("sign_in_code", "{code} is your Fixfolio sign-in code", InvalidCodeError)
EMAIL_CHANGE = CodePurpose(
    "email_change_code",
    "{code} is your code to confirm this address for Fixfolio",
    InvalidEmailChangeCodeError,
)


async def send_code(
    db: AsyncSession, settings: Settings, purpose: CodePurpose, email: str, client_ip: str
) -> None:
    """Mail a new code. If the mail fails, the earlier code stays valid and no limit is used."""
    email_limit = RateLimit("codes per email", settings.sign_in_codes_per_email, RATE_LIMIT_WINDOW)
    ip_limit = RateLimit("codes per IP address", settings.sign_in_codes_per_ip, RATE_LIMIT_WINDOW)
    await consume_rate_limit(db, email_limit, email)
    await consume_rate_limit(db, ip_limit, client_ip)
    # Returns the connection to the pool, which a slow SMTP server would otherwise exhaust.
    await db.commit()

    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    try:
        await send_mail(
            settings,
            recipient=email,
            subject=purpose.subject.format(code=code),
            template=purpose.template,
            context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
        )
    except MailUnavailableError:
        await refund_rate_limit(db, email_limit, email)
        await refund_rate_limit(db, ip_limit, client_ip)
        await db.commit()
        raise
    await _store_code(db, settings, purpose, email, code)


async def redeem_code(
    db: AsyncSession, settings: Settings, purpose: CodePurpose, email: str, code: str
) -> None:
    async with limit_failed_attempts(db, WRONG_CODE_LIMIT, email):
        redeemed_scope = await db.scalar(
            delete(VerificationCode)
            .where(
                VerificationCode.scope_hash == _hash_scope(settings, purpose, email),
                VerificationCode.code_hash == _hash_code(settings, email, code),
                VerificationCode.expires_at > func.now(),
            )
            .returning(VerificationCode.scope_hash)
        )
        if redeemed_scope is None:
            raise purpose.error_type("code is wrong, expired or already used")


async def delete_expired_codes(db: AsyncSession) -> None:
    await db.execute(delete(VerificationCode).where(VerificationCode.expires_at <= func.now()))


async def _store_code(
    db: AsyncSession, settings: Settings, purpose: CodePurpose, email: str, code: str
) -> None:
    values = {
        "code_hash": _hash_code(settings, email, code),
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await db.execute(
        insert(VerificationCode)
        .values(scope_hash=_hash_scope(settings, purpose, email), **values)
        .on_conflict_do_update(index_elements=[VerificationCode.scope_hash], set_=values)
    )


def _hash_scope(settings: Settings, purpose: CodePurpose, email: str) -> str:
    return _compute_keyed_hash(settings, f"{purpose.template}:{email}")


def _hash_code(settings: Settings, email: str, code: str) -> str:
    digits = "".join(code.split())
    return _compute_keyed_hash(settings, f"{email}:{digits}")


def _compute_keyed_hash(settings: Settings, value: str) -> str:
    # Without the key, a six-digit code could be recovered from a database dump by enumeration.
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()
