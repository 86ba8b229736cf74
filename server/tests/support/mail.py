import re
from email import message_from_bytes, policy


class Mailbox:
    """An aiosmtpd handler that keeps every message it receives."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1]["Subject"]).group()


def get_text_body(message):
    return message.get_body("plain").get_content()


def get_html_body(message):
    return message.get_body("html").get_content()
