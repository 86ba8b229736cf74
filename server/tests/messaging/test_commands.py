import csv

import pytest

from tests.factories.businesses import create_business
from tests.factories.messaging import create_message, mark_read
from tests.support.commands import run_command


async def get_printed_rows(command_name):
    result = await run_command(command_name)
    return list(csv.DictReader(result.stdout.splitlines(), delimiter="\t"))


@pytest.mark.usefixtures("staff", "second_staff")
async def test_list_businesses_prints_staff_count(db):
    await create_business(db, name="Unstaffed Repairs")

    rows = await get_printed_rows("list-businesses")

    staff_counts = {row["name"]: row["staff_count"] for row in rows}
    assert staff_counts == {"Saffron Hill Cycles": "2", "Unstaffed Repairs": "0"}


async def test_list_businesses_starts_with_oldest_unread_request(
    db, owner, business, staff, thread_id
):
    await create_business(db, name="Abbey Repairs")
    await mark_read(db, staff.user, thread_id, 1)
    unread_message = await create_message(db, owner.user, thread_id)

    first_row, second_row = await get_printed_rows("list-businesses")

    assert first_row["id"] == str(business.id)
    assert first_row["oldest_unread"] == unread_message.sent_at.isoformat(timespec="minutes")
    assert second_row["oldest_unread"] == "-"


async def test_list_reports_names_both_accounts(owner, staff, thread_id):
    await staff.client.post(f"/threads/{thread_id}/reports", json={"reason": "spam"})

    [row] = await get_printed_rows("list-reports")

    assert (row["reporter_email"], row["reported_email"]) == (staff.user.email, owner.user.email)


async def test_list_reports_replaces_control_characters(owner, thread_id):
    report = {"reason": "other", "details": "one\ttwo\nthree\x1b[2J"}
    await owner.client.post(f"/threads/{thread_id}/reports", json=report)

    [row] = await get_printed_rows("list-reports")

    assert row["details"] == "one two three [2J"
