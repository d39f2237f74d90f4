from balcao.core.clock import get_now
from balcao.core.runtime import open_transaction
from balcao.declarations import privacy
from dev.factories import create_dependent, create_member


async def test_new_request_is_listed_as_submitted(member_client, submit):
    await submit(notes="Para o banco")

    [item] = (await member_client.get("/declarations")).json()["items"]

    assert (item["type"], item["status"], item["notes"], item["fileUrl"]) == (
        "Declaração de filiação",
        "submitted",
        "Para o banco",
        None,
    )


async def test_repeated_request_creates_one_record(member_client, type_id):
    for _ in range(2):
        await member_client.post(
            "/declarations", json={"typeId": type_id}, headers={"Idempotency-Key": "1"}
        )

    assert len((await member_client.get("/declarations")).json()["items"]) == 1


async def test_another_members_dependent_is_refused(session, submit):
    dependent = await create_dependent(session, await create_member(session))

    response = await submit(dependentId=str(dependent.id))

    assert (response.status_code, response.json()["code"]) == (404, "dependent_not_found")


async def test_deleted_dependent_stays_on_past_requests(session, member, member_client, submit):
    dependent = await create_dependent(session, member)
    await submit(dependentId=str(dependent.id))

    dependent.deleted_at = get_now()
    await session.commit()

    [item] = (await member_client.get("/declarations")).json()["items"]
    assert item["dependentName"] == "Davi Pereira Lima"


async def test_inactive_type_is_refused(clerk_client, type_id, submit):
    url = f"/staff/declaration-types/{type_id}"
    await clerk_client.put(url, json=(await clerk_client.get(url)).json() | {"isActive": False})

    assert (await submit()).json()["code"] == "declaration_type_unavailable"


async def test_duplicate_type_name_is_refused(clerk_client):
    values = {"name": "Declaração de filiação", "description": "Outra", "template": "Texto"}

    response = await clerk_client.post("/staff/declaration-types", json=values)

    assert response.json()["code"] == "declaration_type_name_taken"


async def test_eleventh_open_request_is_refused(submit):
    responses = [await submit() for _ in range(11)]

    assert [response.status_code for response in responses[-2:]] == [201, 422]


async def test_another_members_request_answers_404(session, create_member_client, request_id):
    other_client = await create_member_client(await create_member(session))

    assert (await other_client.get(f"/declarations/{request_id}")).status_code == 404


async def test_export_includes_the_issued_text(session, member, clerk_client, started_url):
    await clerk_client.post(f"{started_url}/generate", json={"text": "Consta no quadro social."})

    export = await privacy.export_member_data(session, member.id)

    assert [request.issued_text for request in export.requests] == ["Consta no quadro social."]


async def test_erasure_deletes_requests_and_their_files(
    runtime, member, client, clerk_client, started_url, read_request
):
    await clerk_client.post(f"{started_url}/generate", json={"text": "Texto"})
    file_url = (await read_request())["fileUrl"]

    async with open_transaction(runtime) as session:
        await privacy.erase_member_data(session, member.id)

    assert (await clerk_client.get(started_url)).status_code == 404
    assert (await client.get(file_url)).status_code == 404
