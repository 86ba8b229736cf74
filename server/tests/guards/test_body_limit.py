import pytest

from tests.support.responses import get_error

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
FILE_PART_START = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


class ChunkedBody:
    """A 20 MB body without Content-Length, which counts the megabytes that were read."""

    def __init__(self, prefix):
        self.prefix = prefix
        self.read_megabyte_count = 0

    async def __aiter__(self):
        yield self.prefix
        for _ in range(20):
            self.read_megabyte_count += 1
            yield b" " * MEGABYTE


async def test_body_of_10_mb_is_accepted(owner):
    body = b"{}".ljust(10 * MEGABYTE)

    response = await owner.client.put("/sync", content=body, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_refusal_names_the_limit(owner):
    body = b"{}".ljust(10 * MEGABYTE + 1)

    response = await owner.client.put("/sync", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
    assert "10 MB" in response.json()["detail"]


async def test_declared_length_over_the_limit_is_refused_unread(owner):
    body = ChunkedBody(b"{}")
    headers = {**JSON_HEADERS, "Content-Length": str(20 * MEGABYTE)}

    response = await owner.client.put("/sync", content=body, headers=headers)

    assert (response.status_code, body.read_megabyte_count) == (413, 0)


@pytest.mark.parametrize(
    ("path", "headers", "prefix"),
    [
        ("/auth/request", JSON_HEADERS, b"{}"),
        ("/photos", MULTIPART_HEADERS, FILE_PART_START),
        ("/imports/preview", MULTIPART_HEADERS, FILE_PART_START),
    ],
    ids=["json", "photo", "import"],
)
async def test_chunked_body_is_read_only_up_to_the_limit(owner, path, headers, prefix):
    body = ChunkedBody(prefix)

    response = await owner.client.post(path, content=body, headers=headers)

    assert get_error(response) == (413, "payload_too_large")
    assert body.read_megabyte_count == 10
