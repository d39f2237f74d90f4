import pytest
from sqlalchemy import func, select

from balcao.audit.models import AuditAction, AuditEntry
from balcao.staff.models import StaffRole


@pytest.mark.parametrize(
    ("role", "section"), [(StaffRole.CLINIC, "dependents"), (StaffRole.TREASURY, "statement")]
)
async def test_opening_a_section_of_a_member_record_is_audited(
    create_staff_client, session, member, role, section
):
    client = await create_staff_client(role)

    await client.get(f"/staff/members/{member.id}/{section}")

    entry = await session.scalar(select(AuditEntry))
    assert (entry.action, entry.member_id) == (AuditAction.VIEW, member.id)


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/staff/professionals", {"name": "Dra. Ana", "specialty": "dental"}),
        ("/staff/procedures", {"name": "Profilaxia", "specialty": "dental", "durationMin": 30}),
        (
            "/staff/members/{member_id}/dependents",
            {"name": "Paulo", "birthDate": "1988-09-03", "kinship": "spouse", "cpf": "52998224725"},
        ),
    ],
)
async def test_repeated_create_is_audited_once(create_staff_client, session, member, path, body):
    client = await create_staff_client(StaffRole.ADMINISTRATOR)

    for _ in range(2):
        await client.post(
            path.format(member_id=member.id), json=body, headers={"Idempotency-Key": "key"}
        )

    assert await session.scalar(select(func.count(AuditEntry.id))) == 1
