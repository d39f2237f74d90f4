"""Set BAD_VALUES_PER_FIELD=30 to send every bad value to every field, which takes minutes."""

import os
from random import Random

from balcao.staff.models import StaffRole
from tests.faults import bad_input
from tests.faults.operations import OPERATIONS, RequestBuilder, fetch_record_ids
from tests.support.notifications import create_device_token

BAD_VALUES_PER_FIELD = int(os.environ.get("BAD_VALUES_PER_FIELD", "1"))
CREATORS_OF_UNSEEDED_RECORDS = {
    "/staff/import-kinds/{kind_name}/imports",
    "/staff/schedule-blocks",
}


def generate_requests(operation, ids_by_table, foreign_id):
    random = Random(str(operation))
    builder = RequestBuilder(operation, ids_by_table, random)
    minimal_paths = bad_input.list_field_paths(builder.build_request(has_optional_fields=False))
    full_request = builder.build_request(has_optional_fields=True)
    for key_path in bad_input.list_field_paths(full_request):
        values = bad_input.list_bad_values(bad_input.get_value(full_request, key_path), foreign_id)
        for value in random.sample(values, min(BAD_VALUES_PER_FIELD, len(values))):
            request = builder.build_request(has_optional_fields=False)
            if key_path not in minimal_paths:
                # Add only the optional field under test, since another could fail first.
                field_value = bad_input.get_value(full_request, key_path[:2])
                request = bad_input.replace_value(request, key_path[:2], field_value)
            yield bad_input.replace_value(request, key_path, value)
    yield builder.build_request(has_optional_fields=False)
    yield full_request


async def find_server_errors(client, operation, ids_by_table, foreign_id):
    return [
        f"{operation} {request!r:.600}"
        for request in generate_requests(operation, ids_by_table, str(foreign_id))
        if (await bad_input.send_request(client, operation, request)).is_server_error
    ]


def select_operations(*, is_staff):
    """Deletions come last, and a sign-out after them, so that the others find their records."""
    operations = [item for item in OPERATIONS if item.path.startswith("/staff/") == is_staff]
    return sorted(operations, key=lambda item: ("logout" in item.path, item.method == "DELETE"))


async def fetch_staff_record_ids(server):
    ids_by_table = await fetch_record_ids(server)
    # Only the demo's accounts, so that no request demotes or signs out a test's own client.
    return ids_by_table | {"staff_accounts": ids_by_table["staff_accounts"][: len(StaffRole)]}


async def test_no_member_or_public_operation_fails(server, staff_client, member, owner_ids):
    partner = await staff_client.post("/staff/partner-keys", json={"partnerName": "Ótica Central"})
    failures = []

    for index, operation in enumerate(select_operations(is_staff=False)):
        # A new session and address for each operation, which can end one or exhaust the other.
        client = await server.create_member_client(member.id)
        client.headers["X-Forwarded-For"] = f"2001:db8:{index + 1}::1"
        client.headers["X-Device-Token"] = await create_device_token(client)
        client.headers["X-Partner-Key"] = partner.json()["key"]
        failures += await find_server_errors(client, operation, owner_ids, member.id)

    assert failures == []


async def test_no_staff_operation_or_its_job_fails(server, owner_ids):
    client = await server.create_administrator_client()
    earlier_errors = server.read_logged_errors()
    ids_by_table = await fetch_staff_record_ids(server)
    failures = []

    for operation in select_operations(is_staff=True):
        is_family_operation = "/dependents" in operation.path
        record_ids = owner_ids if is_family_operation else ids_by_table
        failures += await find_server_errors(client, operation, record_ids, owner_ids["slips"][0])
        if operation.path in CREATORS_OF_UNSEEDED_RECORDS:
            await server.wait_for_jobs()
            ids_by_table = await fetch_staff_record_ids(server)
    await server.wait_for_jobs()

    assert failures == []
    assert server.read_logged_errors() == earlier_errors
