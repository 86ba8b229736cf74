import pytest

from fixfolio.core.mail import MailUnavailableError, send_mail
from tests.support.mail import get_html_body, get_text_body


async def send_code_mail(settings, subject="Subject", code="123456"):
    await send_mail(
        settings,
        recipient="ada@example.com",
        subject=subject,
        template="sign_in_code",
        context={"code": code, "lifetime_minutes": 10},
    )


async def test_line_break_in_the_subject_adds_no_header(settings, mailbox):
    await send_code_mail(settings, subject="Laptop\r\nBcc: eve@example.com")

    assert mailbox.messages[0]["Subject"] == "Laptop Bcc: eve@example.com"


async def test_markup_is_escaped_in_the_html_part_only(settings, mailbox):
    await send_code_mail(settings, code="<b>")

    assert "&lt;b&gt;" in get_html_body(mailbox.messages[0])
    assert "<b>" in get_text_body(mailbox.messages[0])


async def test_password_is_not_sent_to_a_server_without_tls(override_settings, smtp_server):
    settings = override_settings(smtp_url=f"smtp://user:password@127.0.0.1:{smtp_server.port}")

    with pytest.raises(MailUnavailableError) as raised:
        await send_code_mail(settings)

    assert "STARTTLS" in str(raised.value.__cause__)


async def test_encoded_word_in_the_subject_adds_no_header(settings, mailbox):
    await send_code_mail(settings, subject="=?utf-8?q?Laptop=0D=0AReply-To:_eve@example.com?=")

    assert mailbox.messages[0]["Reply-To"] is None
