import pytest

from tests.factories.messaging import insert_threads


@pytest.mark.parametrize(
    ("params", "expected_sequences", "expected_has_more"),
    [
        ({}, range(71, 121), True),
        ({"before": 71}, range(21, 71), True),
        ({"before": 51}, range(1, 51), False),
        ({"after": 0}, range(1, 51), True),
        ({"after": 70}, range(71, 121), False),
        ({"after": 120}, [], False),
    ],
    ids=str,
)
async def test_page_holds_adjacent_messages_in_ascending_order(
    db, owner, business, params, expected_sequences, expected_has_more
):
    [thread_id] = await insert_threads(db, owner.user, business.id, 1, message_count=120)

    page = (await owner.client.get(f"/threads/{thread_id}/messages", params=params)).json()

    assert [message["sequence"] for message in page["messages"]] == list(expected_sequences)
    assert page["hasMore"] is expected_has_more


@pytest.mark.parametrize(
    "params", [{"before": 2, "after": 0}, {"after": -1}, {"before": 2**31}], ids=str
)
async def test_invalid_sequence_bounds_return_422(owner, thread_id, params):
    response = await owner.client.get(f"/threads/{thread_id}/messages", params=params)

    assert response.status_code == 422
