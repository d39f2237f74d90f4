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
    StoredMember,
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
        plan = MemberPlan(
            employers,
            await load_stored_members(context, rows),
            await find_taken_numbers(session, rows),
        )
        for row in rows:
            plan.add_row(row)
        if context.is_preview:
            continue
        await write_plan(session, plan)
        unnumbered += [new for new in plan.creations if not new["registration_number"]]
        # When the file has numbers, a later row could bring one that was generated here.
        if "registration_number" not in context.mapped_column_names:
            await insert_with_generated_numbers(session, unnumbered)
            unnumbered = []
    await insert_with_generated_numbers(session, unnumbered)


async def load_stored_members(
    context: ImportContext, rows: list[ImportRow]
) -> dict[str, StoredMember]:
    cpfs = [row.values["cpf"] for row in rows]
    statement = SELECT_STORED_MEMBERS.where(match_any(Member.cpf, cpfs))
    if not context.is_preview:
        statement = statement.with_for_update(key_share=True)
    result = await context.session.execute(statement)
    return {member["cpf"]: member for member in result.mappings()}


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
