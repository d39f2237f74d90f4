"""Walks every operation of the OpenAPI document."""

import re
from uuid import uuid4

import pytest

from balcao.staff.models import StaffRole

# Operations that need neither a member's token nor a staff session, one per line.
PUBLIC_OPERATIONS = {
    "GET /agreement",
    "GET /benefits",
    "GET /benefits/{benefit_id}",
    "GET /categories",
    "GET /cep/{code}",
    "GET /health",
    "GET /health/ready",
    "GET /locations",
    "GET /news",
    "GET /news/{article_id}",
    "GET /notices",
    "GET /pages",
    "GET /pages/{slug}",
    "GET /tour-spaces",
    "GET /union",
    "GET /web/card-public-key",
    "GET /web/partner",
    "HEAD /health/reachability",
    "POST /applications",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/refresh",
    "POST /auth/reset",
    "POST /auth/reset/confirm",
    "POST /devices",
    "POST /staff/auth/login",
    "POST /staff/auth/logout",
    "POST /web/declaration-checks",
    "POST /web/card-checks",
    "POST /web/deletion-requests",
}


@pytest.fixture
def operations(app):
    paths = app.openapi()["paths"]
    return {f"{method.upper()} {path}" for path in paths for method in paths[path]}


async def find_unrefused(client, operations, expected_status):
    statuses = {}
    for operation in sorted(operations - PUBLIC_OPERATIONS):
        method, path = operation.split()
        response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
        statuses[operation] = response.status_code
    return {name: status for name, status in statuses.items() if status != expected_status}


def select_staff_operations(operations):
    return {operation for operation in operations if " /staff/" in operation}


def test_every_listed_public_operation_exists(operations):
    assert PUBLIC_OPERATIONS - operations == set()


async def test_every_other_operation_refuses_anonymous_callers(client, operations):
    assert await find_unrefused(client, operations, 401) == {}


async def test_staff_operations_refuse_members(member_client, operations):
    assert await find_unrefused(member_client, select_staff_operations(operations), 401) == {}


async def test_member_operations_refuse_staff(create_staff_client, operations):
    client = await create_staff_client(StaffRole.ADMINISTRATOR)

    member_operations = operations - select_staff_operations(operations)

    assert await find_unrefused(client, member_operations, 401) == {}
