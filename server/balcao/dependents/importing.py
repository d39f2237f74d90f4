from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import select

from balcao.brazil.text import normalize_search_text
from balcao.core.bulk import AnyRow
from balcao.core.clock import get_union_today
from balcao.dependents.models import Dependent, Kinship
from balcao.dependents.rules import CPF_REQUIRED_AGE, MAX_DEPENDENTS, is_cpf_required
from balcao.imports.columns import Column
from balcao.imports.kinds import ImportContext, ImportKind
from balcao.imports.rows import ImportRow, RowOutcome
from balcao.live.events import LiveTopic, publish_event
from balcao.members.models import Member
from balcao.spreadsheets.cells import create_choice_parser, parse_cpf, parse_person_name
from balcao.spreadsheets.dates import parse_birth_date
from balcao.staff.models import StaffRole

KINSHIP_SPELLINGS = {
    Kinship.SPOUSE: (
        *("Cônjuge", "Esposa", "Esposo", "Marido", "Mulher"),
        *("Companheiro", "Companheira"),
    ),
    Kinship.CHILD: ("Filho", "Filha"),
    Kinship.STEPCHILD: ("Enteado", "Enteada"),
    Kinship.PARENT: ("Pai ou mãe", "Pai", "Mãe", "Pai/mãe"),
    Kinship.OTHER: (
        *("Outro", "Outra", "Outros", "Neto", "Neta", "Irmão", "Irmã", "Avô", "Sogro", "Sogra"),
        *("Sobrinho", "Sobrinha"),
    ),
}
DEPENDENT_COLUMNS = (
    Column(
        "member_cpf",
        "CPF do sócio",
        parse_cpf,
        ("CPF do titular", "CPF do associado", "CPF do responsável"),
        is_required=True,
    ),
    Column(
        "name", "Nome do dependente", parse_person_name, ("Dependente", "Nome"), is_required=True
    ),
    Column(
        "birth_date",
        "Data de nascimento",
        parse_birth_date,
        ("Nascimento do dependente", "Nascimento", "Data nasc.", "Dt. nascimento", "Dt. nasc."),
        is_required=True,
    ),
    Column(
        "kinship",
        "Parentesco",
        create_choice_parser(KINSHIP_SPELLINGS),
        ("Grau de parentesco", "Vínculo"),
        is_required=True,
        hint="Cônjuge, filho, enteado, pai, mãe ou outro.",
    ),
    Column(
        "cpf",
        "CPF do dependente",
        parse_cpf,
        ("CPF",),
        hint=f"Necessário a partir dos {CPF_REQUIRED_AGE} anos.",
    ),
)
FIELD_LABELS = {column.name: column.label for column in DEPENDENT_COLUMNS[1:]}


async def import_dependents(context: ImportContext) -> None:
    async for rows in context.read_batches():
        members = await load_members(context, rows)
        families = await load_families(context, [member.id for member in members.values()])
        changed_member_ids = set()
        for row in rows:
            member = members.get(row.values["member_cpf"])
            if member is None:
                row.reject("CPF do sócio: não é de nenhum sócio cadastrado.")
                continue
            import_row(context, row, member, families[member.id])
            if row.outcome in (RowOutcome.CREATED, RowOutcome.UPDATED):
                changed_member_ids.add(member.id)
        if not context.is_preview:
            await context.session.flush()
            await publish_event(context.session, LiveTopic.DEPENDENTS, *changed_member_ids)


async def load_members(context: ImportContext, rows: list[ImportRow]) -> dict[str, AnyRow]:
    statement = select(
        Member.id, Member.cpf, Member.password_hash.is_not(None).label("has_password")
    ).where(Member.cpf.in_({row.values["member_cpf"] for row in rows}), Member.erased_at.is_(None))
    if not context.is_preview:
        statement = statement.with_for_update(key_share=True)
    return {member.cpf: member for member in await context.session.execute(statement)}


async def load_families(
    context: ImportContext, member_ids: list[UUID]
) -> defaultdict[UUID, list[Dependent]]:
    """Return each member's dependents, the deleted ones last."""
    families = defaultdict(list)
    for dependent in await context.session.scalars(
        select(Dependent)
        .where(Dependent.member_id.in_(member_ids))
        .order_by(Dependent.deleted_at.nulls_first())
    ):
        families[dependent.member_id].append(dependent)
    return families


def import_row(
    context: ImportContext, row: ImportRow, member: AnyRow, family: list[Dependent]
) -> None:
    values = {name: value for name, value in row.values.items() if name in FIELD_LABELS}
    stored = find_dependent(family, values)
    cpf = values.get("cpf") or (stored.cpf if stored else None)
    if cpf == member.cpf:
        row.reject("CPF do dependente: é o CPF do próprio sócio.")
    elif stored and stored.deleted_at:
        row.mark(RowOutcome.UNCHANGED, "O dependente foi excluído do cadastro.")
    elif cpf is None and is_cpf_required(values["birth_date"], get_union_today()):
        row.reject(f"CPF do dependente: é necessário a partir dos {CPF_REQUIRED_AGE} anos.")
    elif stored:
        update_dependent(context, row, stored, select_changes(stored, values, member.has_password))
    elif sum(dependent.deleted_at is None for dependent in family) >= MAX_DEPENDENTS:
        row.reject(f"O sócio já tem {MAX_DEPENDENTS} dependentes, que é o limite.")
    else:
        family.append(Dependent(member_id=member.id, **values))
        row.mark(RowOutcome.CREATED)
        if not context.is_preview:
            context.session.add(family[-1])


def find_dependent(family: list[Dependent], values: dict[str, Any]) -> Dependent | None:
    """Match by CPF; where either side has none, by name with the birth date or the kinship."""
    cpf, name = values.get("cpf"), normalize_search_text(values["name"])
    matches = [dependent for dependent in family if cpf and dependent.cpf == cpf] or [
        dependent
        for dependent in family
        if not (cpf and dependent.cpf)
        and normalize_search_text(dependent.name) == name
        and (dependent.birth_date == values["birth_date"] or dependent.kinship == values["kinship"])
    ]
    return matches[0] if matches else None


def select_changes(
    stored: Dependent, values: dict[str, Any], member_has_password: bool
) -> dict[str, Any]:
    """A member with a password maintains the dependents, so the file only fills blanks."""
    return {
        name: value
        for name, value in values.items()
        if getattr(stored, name) != value
        and (getattr(stored, name) is None or not member_has_password)
    }


def update_dependent(
    context: ImportContext, row: ImportRow, stored: Dependent, changes: dict[str, Any]
) -> None:
    if changes:
        row.mark(RowOutcome.UPDATED, f"Muda: {', '.join(FIELD_LABELS[name] for name in changes)}.")
    if not context.is_preview:
        stored.assign_values(changes)


DEPENDENT_IMPORT = ImportKind(
    name="dependents",
    title="Dependentes",
    description="Ligue dependentes aos sócios, pelo CPF de cada sócio.",
    roles=(StaffRole.FRONT_DESK,),
    columns=DEPENDENT_COLUMNS,
    run=import_dependents,
    summary_columns=("name", "kinship"),
    unique_keys=[("member_cpf", "cpf"), ("member_cpf", "name", "birth_date")],
    notes=(
        "Importe os sócios primeiro. Use uma linha para cada dependente.",
        "O dependente é reconhecido pelo CPF ou, sem ele, pelo nome. Ninguém é duplicado.",
        "Se o sócio já tem senha no aplicativo, a importação só completa o que falta.",
    ),
)
