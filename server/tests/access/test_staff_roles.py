"""Which role reaches which staff operation. A new resource fails until it is listed here."""

import re
from uuid import uuid4

import pytest

from balcao.staff.models import StaffRole

SHARED_IMPORT_RESOURCES = "import-kinds imports"
RESOURCES_BY_ROLE = {
    StaffRole.FRONT_DESK: f"""
        members member-options member-exports card-renewals employers applications agreement
        deletion-requests partner-keys declarations declaration-types {SHARED_IMPORT_RESOURCES}""",
    StaffRole.TREASURY: f"""
        member-options employers billing fees slips remittances payments return-imports treasury
        {SHARED_IMPORT_RESOURCES}""",
    StaffRole.CLINIC: "member-options appointments professionals procedures agenda slots "
    "schedule-blocks",
    StaffRole.COMMUNICATIONS: "notices news benefits categories locations tour-spaces pages "
    "leaders content-files rich-text",
}
# Operations whose roles differ from their resource's.
ROLES_BY_OPERATION = {
    "GET /staff/members": {StaffRole.FRONT_DESK, StaffRole.TREASURY},
    "GET /staff/members/{member_id}": {StaffRole.FRONT_DESK, StaffRole.TREASURY},
    "GET /staff/members/{member_id}/dependents": {StaffRole.FRONT_DESK, StaffRole.CLINIC},
    "GET /staff/members/{member_id}/statement": {StaffRole.TREASURY},
}
# Every role signs in, and a job is authorized by its kind.
UNRESTRICTED_RESOURCES = {"auth", "jobs"}


def get_resource(operation):
    return operation.split("/")[2]


def is_allowed(role, operation):
    if operation in ROLES_BY_OPERATION:
        return role in ROLES_BY_OPERATION[operation]
    return get_resource(operation) in RESOURCES_BY_ROLE[role].split()


@pytest.fixture
def staff_operations(app):
    return {
        f"{method.upper()} {path}"
        for path, methods in app.openapi()["paths"].items()
        for method in methods
        if path.startswith("/staff/") and get_resource(path) not in UNRESTRICTED_RESOURCES
    }


@pytest.mark.parametrize("role", RESOURCES_BY_ROLE)
async def test_role_reaches_only_its_operations(create_staff_client, staff_operations, role):
    client = await create_staff_client(role)
    reached_operations = set()

    for operation in staff_operations:
        method, path = operation.split()
        response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
        if response.status_code != 403:
            reached_operations.add(operation)

    assert reached_operations == {item for item in staff_operations if is_allowed(role, item)}
