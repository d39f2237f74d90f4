from sqlalchemy import update

from balcao.union.models import UnionSettings
from dev.factories import create_member


async def rename_union(session, name):
    await session.execute(update(UnionSettings).values(name=name))
    await session.commit()


async def test_matching_etag_answers_304(client):
    etag = (await client.get("/union")).headers["etag"]

    response = await client.get("/union", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_body_is_plain_for_a_client_without_gzip(client):
    await client.get("/union")

    response = await client.get("/union", headers={"Accept-Encoding": "identity"})

    assert (response.headers.get("content-encoding"), response.json()["name"]) == (
        None,
        "Sindicato",
    )


async def test_staff_write_clears_the_cache(client, session):
    await client.get("/union")
    await rename_union(session, "Sindicato Novo")

    await client.post("/staff/auth/logout")

    assert (await client.get("/union")).json()["name"] == "Sindicato Novo"


async def test_member_responses_are_not_shared(member_client, session, create_member_client):
    other_client = await create_member_client(await create_member(session, name="Outra Pessoa"))
    await member_client.get("/me/card")

    assert (await other_client.get("/me/card")).json()["member"]["name"] == "Outra Pessoa"
