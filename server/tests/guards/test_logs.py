import logging

from fixfolio.core.logs import RedactingFormatter
from tests.factories.accounts import build_auth_headers, request_code, verify_code
from tests.support.processes import run_api_process


async def test_log_holds_no_token_code_email_message_or_position(
    owner, thread_id, mailbox, connect_socket, capfd
):
    email = owner.user.email
    search = {"category": "bike", "lat": "51.50135", "lng": "-0.14189"}
    message_body = "The rear brake squeals."

    async with run_api_process(log_level="info") as api, api.create_client() as client:
        code = await request_code(client, mailbox, email)
        token = (await verify_code(client, email, code)).json()["token"]
        await client.get("/businesses", params=search, headers=build_auth_headers(token))
        socket = await connect_socket(token, api.port)
        await socket.send_message(thread_id, body=message_body)

    log = "".join(capfd.readouterr())
    secrets = [token, code, email, message_body, search["lat"], search["lng"]]
    assert '"GET /businesses HTTP/1.1" 200' in log
    assert '"WebSocket /ws" [accepted]' in log
    assert [secret for secret in secrets if secret in log] == []


async def test_access_log_line_holds_the_request_id_of_the_response(app, capfd):
    async with run_api_process(log_level="info") as api, api.create_client() as client:
        response = await client.get("/account")

    assert f"[{response.headers['X-Request-ID']}] uvicorn.access" in capfd.readouterr().out


def test_formatter_removes_row_values_from_a_database_error():
    message = "duplicate key value\nDETAIL:  Key (email)=(ada@example.com) already exists."

    line = RedactingFormatter().format(logging.makeLogRecord({"msg": message}))

    assert line == "duplicate key value"
