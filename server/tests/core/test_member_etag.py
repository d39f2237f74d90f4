async def test_unchanged_member_read_answers_304(member_client):
    etag = (await member_client.get("/me/card")).headers["etag"]

    response = await member_client.get("/me/card", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_member_read_answers_the_new_body(member_client, member, session):
    etag = (await member_client.get("/me/card")).headers["etag"]
    member.name = "Mariana Rocha"
    await session.commit()

    response = await member_client.get("/me/card", headers={"If-None-Match": etag})

    assert response.json()["member"]["name"] == "Mariana Rocha"


async def test_member_read_is_excluded_from_http_caches(member_client):
    response = await member_client.get("/me/card")

    assert response.headers["cache-control"] == "no-store"


async def test_public_read_stays_cacheable_for_a_member(member_client):
    response = await member_client.get("/union")

    assert response.headers["cache-control"] == "public, no-cache"
