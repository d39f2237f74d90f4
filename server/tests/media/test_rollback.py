import pytest
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.errors import ConflictError
from balcao.core.runtime import open_transaction
from balcao.members.models import Employer
from balcao.payments import staff_router
from balcao.staff.models import StaffRole


def list_contents(runtime):
    return [path.read_bytes() for path in runtime.media.directory.rglob("*.ret")]


async def save_with_employer(runtime, employer_name):
    async with open_transaction(runtime) as session:
        await runtime.media.save(b"content", ".ret")
        session.add(Employer(name=employer_name))


async def test_failed_request_leaves_no_file(create_staff_client, runtime, monkeypatch):
    async def refuse_job(*_):
        raise ConflictError

    monkeypatch.setattr(staff_router, "enqueue_job", refuse_job)
    client = await create_staff_client(StaffRole.TREASURY)

    response = await client.post("/staff/return-imports", files={"file": b"content"})

    assert (response.status_code, list_contents(runtime)) == (409, [])


async def test_constraint_violation_at_the_end_leaves_no_file(runtime):
    with pytest.raises(IntegrityError):
        await save_with_employer(runtime, employer_name=None)

    assert list_contents(runtime) == []


async def test_commit_with_an_unknown_outcome_keeps_the_file(runtime, monkeypatch):
    async def lose_connection(_):
        raise ConnectionError

    monkeypatch.setattr(AsyncSession, "commit", lose_connection)

    with pytest.raises(ConnectionError):
        await save_with_employer(runtime, employer_name="Lojas Girassol")

    assert list_contents(runtime) == [b"content"]
