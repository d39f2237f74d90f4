"""A member sends the ids of another member's records."""

from random import Random

import pytest

from dev.clinic_factories import create_practice, create_slot
from dev.factories import create_member
from tests.faults.bad_input import send_request
from tests.faults.operations import OPERATIONS, RequestBuilder
from tests.support.clinic import add_hours, book

MEMBER_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if {"MemberBearer": []} in operation.definition.get("security", [])
]


@pytest.fixture
async def other_client(server, session):
    return await server.create_member_client((await create_member(session)).id)


async def send_valid_request(client, operation, ids_by_table):
    builder = RequestBuilder(operation, ids_by_table, Random(1))
    return await send_request(client, operation, builder.build_request(has_optional_fields=False))


async def test_every_operation_with_an_id_answers_404(other_client, member_client, owner_ids):
    operations = [operation for operation in MEMBER_OPERATIONS if "_id}" in operation.path]
    assert operations

    for operation in sorted(
        operations, key=lambda item: (item.method == "DELETE", -len(item.path))
    ):
        other_response = await send_valid_request(other_client, operation, owner_ids)
        owner_response = await send_valid_request(member_client, operation, owner_ids)

        assert other_response.status_code == 404, operation
        assert owner_response.status_code != 404, operation


async def test_no_read_mentions_another_members_record(other_client, owner_ids):
    table_names = ("fees", "dependents", "appointments", "declaration_requests")
    reads = [item for item in MEMBER_OPERATIONS if item.method == "GET" and "{" not in item.path]

    text = "".join([(await send_valid_request(other_client, i, owner_ids)).text for i in reads])

    assert [name for name in table_names if owner_ids[name][0] in text] == []


async def test_booking_for_another_members_dependent_is_refused(session, other_client, owner_ids):
    slot = await create_slot(session, await create_practice(session), add_hours(96))

    response = await book(other_client, slot, patientDependentId=owner_ids["dependents"][0])

    assert response.json()["code"] == "dependent_not_found"


async def test_declaration_for_another_members_dependent_is_refused(other_client, owner_ids):
    type_id = (await other_client.get("/declaration-types")).json()["items"][0]["id"]

    body = {"typeId": type_id, "dependentId": owner_ids["dependents"][0]}
    response = await other_client.post("/declarations", json=body)

    assert response.json()["code"] == "dependent_not_found"
