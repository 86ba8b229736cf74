import asyncio

from fixfolio.messaging.tasks import send_report_emails
from tests.factories.messaging import create_message
from tests.support.mail import get_text_body
from tests.support.responses import count_statuses

REPORT = {"reason": "scam", "details": "Asked for my card number"}


async def test_report_is_mailed_to_support_with_evidence(
    db, settings, mailbox, owner, staff, thread_id
):
    await staff.client.post(f"/threads/{thread_id}/reports", json=REPORT)

    await send_report_emails(db, settings)

    [mail] = mailbox.messages
    assert (mail["To"], mail["Subject"]) == (settings.support_email, "Conversation reported: scam")
    assert f"Reported account: {owner.id}" in get_text_body(mail)
    assert "Details: Asked for my card number" in get_text_body(mail)
    assert "Owner: Gears slip under load." in get_text_body(mail)


async def test_owners_report_names_staff_account_that_wrote_last(
    db, settings, mailbox, owner, staff, second_staff, thread_id
):
    await create_message(db, staff.user, thread_id)
    await create_message(db, second_staff.user, thread_id)
    await owner.client.post(f"/threads/{thread_id}/reports", json=REPORT)

    await send_report_emails(db, settings)

    assert f"Reported account: {second_staff.id}" in get_text_body(mailbox.messages[0])


async def test_report_is_mailed_once(db, settings, mailbox, owner, thread_id):
    await owner.client.post(f"/threads/{thread_id}/reports", json={"reason": "spam"})
    await send_report_emails(db, settings)

    await send_report_emails(db, settings)

    assert len(mailbox.messages) == 1


async def test_blocked_side_can_report(owner, staff, thread_id):
    await staff.client.put(f"/threads/{thread_id}/block")

    response = await owner.client.post(f"/threads/{thread_id}/reports", json=REPORT)

    assert response.status_code == 204


async def test_account_can_send_30_reports_a_day(owner, thread_id):
    requests = [owner.client.post(f"/threads/{thread_id}/reports", json=REPORT) for _ in range(31)]

    responses = await asyncio.gather(*requests)

    assert count_statuses(responses) == {204: 30, 429: 1}
