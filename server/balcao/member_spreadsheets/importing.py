from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.auth.access_codes import revoke_emailed_codes
from balcao.core.bulk import insert_rows, match_any, update_rows
from balcao.imports.execution import BATCH_SIZE
from balcao.imports.kinds import ImportContext, ImportKind
from balcao.imports.rows import ImportRow
from balcao.live.events import LiveTopic, publish_event
from balcao.member_spreadsheets.columns import MEMBER_COLUMNS
from balcao.member_spreadsheets.employers import EmployerIndex
from balcao.member_spreadsheets.planning import (
    FIELD_LABELS,
    MemberPlan,
    MemberValues,
)
from balcao.members.models import Member
from balcao.members.registration_numbers import allocate_registration_numbers
from balcao.members.search import list_number_spellings
from balcao.staff.models import StaffRole

SELECT_STORED_MEMBERS = select(
    Member.id,
    Member.erased_at,
    Member.password_hash.is_not(None).label("has_password"),
    *(getattr(Member, name) for name in FIELD_LABELS),
)


async def import_members(context: ImportContext) -> None:
    session = context.session
    employers = await EmployerIndex.load(session)
    unnumbered: list[MemberValues] = []
    async for rows in context.read_batches():
        plan = await plan_rows(session, employers, rows)
        if context.is_preview:
            continue
        while not await lock_planned_members(session, plan):
            plan = await plan_rows(session, employers, rows)
        await write_plan(session, plan)
        unnumbered += [new for new in plan.creations if not new["registration_number"]]
        # When the file has numbers, a later row could bring one that was generated here.
        if "registration_number" not in context.mapped_column_names:
            await insert_with_generated_numbers(session, unnumbered)
            unnumbered = []
    await insert_with_generated_numbers(session, unnumbered)


async def plan_rows(
    session: AsyncSession, employers: EmployerIndex, rows: list[ImportRow]
) -> MemberPlan:
    cpfs = [row.values["cpf"] for row in rows]
    result = await session.execute(SELECT_STORED_MEMBERS.where(match_any(Member.cpf, cpfs)))
    stored_members = {member["cpf"]: member for member in result.mappings()}
    plan = MemberPlan(employers, stored_members, await find_taken_numbers(session, rows))
    for row in rows:
        plan.add_row(row)
    return plan


async def lock_planned_members(session: AsyncSession, plan: MemberPlan) -> bool:
    """Lock the members that `plan` updates, and return whether they are still as it read them.

    The members that the file leaves unchanged stay unlocked, so they can sign in and book.
    """
    is_updated = match_any(Member.id, [values["id"] for values in plan.updates])
    result = await session.execute(
        SELECT_STORED_MEMBERS.where(is_updated).with_for_update(key_share=True)
    )
    return all(
        member == plan.stored_members_by_cpf.get(member["cpf"]) for member in result.mappings()
    )


async def find_taken_numbers(session: AsyncSession, rows: list[ImportRow]) -> set[str]:
    numbers = filter(None, (row.values.get("registration_number") for row in rows))
    spellings = {spelling for number in numbers for spelling in list_number_spellings(number)}
    taken_numbers = await session.scalars(
        select(Member.registration_number).where(match_any(Member.registration_number, spellings))
    )
    return {number.lstrip("0") for number in taken_numbers}


async def write_plan(session: AsyncSession, plan: MemberPlan) -> None:
    """Write everything except the new members that still need a registration number."""
    await plan.employers.save_entries(session)
    await update_rows(session, Member, plan.updates)
    numbered = [values for values in plan.creations if values["registration_number"]]
    await insert_rows(session, Member, numbered)
    await revoke_emailed_codes(session, plan.changed_email_ids)
    await publish_event(session, LiveTopic.CARD, *(values["id"] for values in plan.updates))


async def insert_with_generated_numbers(
    session: AsyncSession, creations: list[MemberValues]
) -> None:
    if creations:
        numbers = await allocate_registration_numbers(session, len(creations))
        for values, number in zip(creations, numbers, strict=True):
            values["registration_number"] = number
        for start in range(0, len(creations), BATCH_SIZE):
            await insert_rows(session, Member, creations[start : start + BATCH_SIZE])


MEMBER_IMPORT = ImportKind(
    name="members",
    title="Sócios",
    description="Cadastre sócios novos e atualize os que já existem.",
    roles=(StaffRole.FRONT_DESK,),
    columns=MEMBER_COLUMNS,
    run=import_members,
    summary_columns=("name", "cpf"),
    unique_keys=[("cpf",), ("registration_number",)],
    notes=(
        "Cada sócio é reconhecido pelo CPF. Importar o mesmo arquivo de novo não duplica ninguém.",
        "Uma célula em branco não apaga o que já está no cadastro.",
        "A importação não muda a situação de um sócio nem encurta a validade da carteirinha.",
        "Quem já tem senha no aplicativo mantém contato, endereço, nascimento e matrícula.",
    ),
)
