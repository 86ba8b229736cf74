from tests.support.databases import simulate_database_outage
from tests.support.responses import get_error


async def test_health_returns_200_when_the_database_answers(client):
    response = await client.get("/health")

    assert response.status_code == 200


async def test_health_returns_503_when_the_database_is_unavailable(client, database_url):
    async with simulate_database_outage(database_url):
        response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
