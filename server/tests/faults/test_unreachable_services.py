import asyncio
import socket

import pytest
from anyio import Path

from fixfolio.messaging.models import Message
from fixfolio.messaging.tasks import send_report_emails, send_unread_emails
from tests.support.processes import run_python_process
from tests.support.timestamps import backdate_column
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def reserved_socket():
    """A bound socket, which refuses connections until `listen` is called."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        bound_socket.settimeout(TIMEOUT_SECONDS)
        yield bound_socket


@pytest.fixture
def closed_address(reserved_socket):
    return f"127.0.0.1:{reserved_socket.getsockname()[1]}"


async def contains_text(path, text):
    return text in await Path(path).read_text()


@pytest.mark.parametrize("job", [send_unread_emails, send_report_emails])
async def test_email_is_sent_once_smtp_is_reachable(
    db, settings, override_settings, closed_address, mailbox, owner, thread_id, job
):
    await owner.client.post(f"/threads/{thread_id}/reports", json={"reason": "spam"})
    await backdate_column(db, Message.sent_at, minutes=6)
    await job(db, override_settings(smtp_url=f"smtp://{closed_address}"))

    await job(db, settings)

    assert len(mailbox.messages) == 1


@pytest.mark.usefixtures("settings")
async def test_worker_reconnects_once_redis_is_reachable(reserved_socket, closed_address, tmp_path):
    log_path = tmp_path / "worker.log"
    log_path.touch()
    arguments = ("-m", "celery", "--app", "fixfolio.worker", "worker", "--pool", "solo")

    with run_python_process(*arguments, "-f", log_path, REDIS_URL=f"redis://{closed_address}"):
        await wait_until(lambda: contains_text(log_path, "Cannot connect"))
        reserved_socket.listen()
        connection, _ = await asyncio.to_thread(reserved_socket.accept)
        with connection:
            first_byte = connection.recv(1)

    # Every command in the Redis protocol is an array, which starts with an asterisk.
    assert first_byte == b"*"
