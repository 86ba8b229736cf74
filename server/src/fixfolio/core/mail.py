import logging
from collections.abc import Mapping
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from pydantic import AnyUrl

from fixfolio.core.errors import ApiError
from fixfolio.core.settings import Settings
from fixfolio.core.text import collapse_whitespace

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)

_templates = Environment(
    loader=PackageLoader("fixfolio", "templates/mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


async def send_mail(
    settings: Settings,
    *,
    recipient: str,
    subject: str,
    template: str,
    context: Mapping[str, object],
) -> None:
    """Send templates/mail/`template`.txt and .html, or raise MailUnavailableError."""
    variables = {**context, "subject": subject, "support_email": settings.support_email}
    _, sender_address = parseaddr(settings.mail_from)

    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = _sanitize_header_value(subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(_templates.get_template(f"{template}.txt").render(variables))
    message.add_alternative(
        _templates.get_template(f"{template}.html").render(variables), subtype="html"
    )
    await _deliver_message(message, settings.smtp_url)


def _sanitize_header_value(text: str) -> str:
    # EmailMessage decodes RFC 2047 words (`=?...?=`), which can hide a line break in user text.
    return collapse_whitespace(text).replace("=?", "= ?")


async def _deliver_message(message: EmailMessage, smtp_url: AnyUrl) -> None:
    uses_implicit_tls = smtp_url.scheme == "smtps"
    try:
        await aiosmtplib.send(
            message,
            hostname=smtp_url.host,
            port=smtp_url.port,
            username=unquote(smtp_url.username) if smtp_url.username else None,
            password=unquote(smtp_url.password) if smtp_url.password else None,
            use_tls=uses_implicit_tls,
            # STARTTLS is mandatory before a password is sent, and opportunistic otherwise.
            start_tls=True if smtp_url.password and not uses_implicit_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The exception's text can contain the recipient's address.
        logger.error("SMTP delivery through %s failed: %s", smtp_url.host, type(error).__name__)
        raise MailUnavailableError("the SMTP server did not accept the message") from error
