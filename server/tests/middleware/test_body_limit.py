import asyncio

import httpx

from sidelight.middleware.body_limit import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK_BYTES = 64 * 1024


def post_padded_body(client, byte_count):
    return client.post("/v1/geocode/batch", content=b"{}".ljust(byte_count), headers=JSON_HEADERS)


def test_body_at_limit_reaches_validation(client):
    response = post_padded_body(client, MAX_BODY_BYTES)

    assert response.json()["message"] == "body.queries: Field required"


def test_body_over_limit_is_rejected(client):
    response = post_padded_body(client, MAX_BODY_BYTES + 1)

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "message": "The request body exceeds 1048576 bytes.",
    }


def test_chunked_body_is_rejected_at_first_chunk_over_limit(client):
    sent_byte_count = 0

    async def generate_chunks():
        nonlocal sent_byte_count
        while sent_byte_count < 10 * MAX_BODY_BYTES:
            sent_byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES

    # TestClient would join the chunks into one message.
    async def post_chunks():
        async with httpx.AsyncClient(transport=httpx.ASGITransport(client.app)) as async_client:
            return await async_client.post(
                "http://testserver/v1/geocode/batch",
                content=generate_chunks(),
                headers=JSON_HEADERS,
            )

    response = asyncio.run(post_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert sent_byte_count == MAX_BODY_BYTES + CHUNK_BYTES
