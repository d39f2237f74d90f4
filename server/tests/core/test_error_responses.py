async def test_unknown_path_has_an_error_code(client):
    assert (await client.get("/unknown")).json()["code"] == "not_found"


async def test_malformed_json_is_a_validation_error(client):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/login", content=b'{"cpf": \xff', headers=headers)

    assert response.json()["code"] == "validation_failed"


async def test_body_with_an_oversized_declared_length_is_refused(client):
    response = await client.post("/auth/login", json={"cpf": "1" * 1_048_576})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_endless_chunked_body_is_refused(client):
    async def stream_chunks():
        while True:
            yield b" " * 65_536

    assert (await client.post("/auth/login", content=stream_chunks())).status_code == 413


async def test_response_carries_a_request_id(client):
    assert len((await client.get("/health")).headers["x-request-id"]) == 16
