async def test_private_response_is_not_stored(member_client):
    assert (await member_client.get("/me/card")).headers["cache-control"] == "no-store"


async def test_public_response_keeps_its_cache_policy(client):
    assert (await client.get("/news")).headers["cache-control"] == "public, no-cache"


async def test_error_response_has_the_security_headers(client):
    assert (await client.get("/unknown")).headers["x-content-type-options"] == "nosniff"
