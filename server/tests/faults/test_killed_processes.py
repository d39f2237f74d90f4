"""SIGKILL in mid-transaction. A lock on the last table that each one writes holds it there."""

import asyncio
from contextlib import asynccontextmanager
from types import SimpleNamespace

import pytest
from sqlalchemy import text

from dev.clinic_factories import create_practice, create_slot
from dev.factories import create_member, generate_cpf
from dev.fee_factories import configure_treasury
from tests.faults.server import wait_until
from tests.support.clinic import add_hours, book

IMPORTED_MEMBERS = "members WHERE name = 'Nome Importado'"
BILLED_FEES = "fees WHERE reference_month = '2001-01-01'"


@asynccontextmanager
async def block_writes(server, *table_names):
    async with server.runtime.database.create_session() as session:
        await session.execute(text(f"LOCK {', '.join(table_names)} IN SHARE MODE"))
        yield


async def wait_for_blocked_writers(server, table_name, expected_count):
    async def are_blocked():
        waiting_locks = (
            f"pg_locks WHERE NOT granted AND relation = '{table_name}'::regclass"
            " AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
        )
        return await server.count_rows(waiting_locks) >= expected_count

    await wait_until(are_blocked)


async def preview_member_import(server, staff_client):
    rows = "".join(f"Nome Importado;{generate_cpf()}\n" for _ in range(50))
    files = {"file": ("socios.csv", f"Nome;CPF\n{rows}")}
    upload = await staff_client.post("/staff/import-kinds/members/imports", files=files)
    url = f"/staff/imports/{upload.json()['id']}"
    await server.wait_for_jobs()
    mapping = (await staff_client.get(url)).json()["mapping"]
    await staff_client.post(f"{url}/preview", json={"mapping": mapping, "parameters": {}})
    await server.wait_for_jobs()
    return url


async def start_billing(staff_client, reference_month):
    body = {"referenceMonth": reference_month}
    response = await staff_client.post("/staff/billing/runs", json=body)
    assert response.status_code == 202, response.text
    return f"/staff/jobs/{response.json()['id']}"


@pytest.fixture(scope="module")
async def workload(server, staff_client):
    async with server.runtime.database.create_session() as session:
        await configure_treasury(session)
        slot = await create_slot(session, await create_practice(session), add_hours(48), capacity=9)
        members = [await create_member(session) for _ in range(6)]
    return SimpleNamespace(
        slot=slot,
        clients=[await server.create_member_client(member.id) for member in members],
        import_url=await preview_member_import(server, staff_client),
    )


@pytest.fixture(scope="module")
async def crash(server, staff_client, workload):
    """Kill the server during three bookings, an import and a billing run, and start it again."""
    acknowledged = [await book(client, workload.slot) for client in workload.clients[:3]]
    async with block_writes(server, "audit_entries", "appointments"):
        (await staff_client.post(f"{workload.import_url}/commit")).raise_for_status()
        billing_url = await start_billing(staff_client, "2001-01")
        await wait_for_blocked_writers(server, "audit_entries", 2)
        bookings = (book(client, workload.slot) for client in workload.clients[3:])
        interrupted_bookings = asyncio.gather(*bookings, return_exceptions=True)
        await wait_for_blocked_writers(server, "appointments", 1)
        server.kill()
        await interrupted_bookings
    row_counts = [await server.count_rows(rows) for rows in (IMPORTED_MEMBERS, BILLED_FEES)]
    server.start()
    await wait_until(server.is_ready)
    await server.wait_for_jobs()
    return SimpleNamespace(
        appointment_ids={response.json()["id"] for response in acknowledged},
        row_counts_before_restart=row_counts,
        billing_url=billing_url,
    )


async def test_exactly_the_acknowledged_bookings_survive(server, workload, crash):
    statement = "SELECT id::text FROM appointments WHERE slot_id = :id"

    assert set(await server.fetch_column(statement, id=workload.slot.id)) == crash.appointment_ids


async def test_interrupted_bookings_hold_no_seat(server, workload, crash):
    statement = "SELECT booked FROM slots WHERE id = :id"

    assert await server.fetch_column(statement, id=workload.slot.id) == [3]


async def test_interrupted_jobs_apply_nothing(crash):
    assert crash.row_counts_before_restart == [0, 0]


async def test_interrupted_import_completes_after_the_restart(server, crash):
    assert await server.count_rows(IMPORTED_MEMBERS) == 50


async def test_interrupted_billing_charges_each_fee_once(server, staff_client, crash):
    fee_count = (await staff_client.get(crash.billing_url)).json()["result"]["feeCount"]

    entries = f"statement_entries WHERE fee_id IN (SELECT id FROM {BILLED_FEES})"
    assert await server.count_rows(entries) == await server.count_rows(BILLED_FEES) == fee_count > 0


async def test_killed_job_process_is_replaced_and_finishes_its_job(server, staff_client, workload):
    async with block_writes(server, "audit_entries"):
        job_url = await start_billing(staff_client, "2001-02")
        await wait_for_blocked_writers(server, "audit_entries", 1)
        server.kill_job_process()

    await server.wait_for_jobs()

    assert (await staff_client.get(job_url)).json()["status"] == "succeeded"
