"""Changes a family. Callers hold the lock on the member."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments.cancellation import cancel_dependent_appointments
from balcao.brazil.text import normalize_search_text
from balcao.core.clock import get_now, get_union_today
from balcao.core.database import add_record, translate_constraint_errors
from balcao.core.errors import ValidationFailedError
from balcao.dependents import errors
from balcao.dependents.lookup import find_member_dependents
from balcao.dependents.models import Dependent
from balcao.dependents.photos import remove_dependent_photo
from balcao.dependents.rules import MAX_DEPENDENTS, is_cpf_required
from balcao.dependents.schemas import DependentInput
from balcao.live.events import LiveTopic, publish_event
from balcao.members.models import Member


def get_identity(person: Dependent | DependentInput) -> tuple[list[str], date]:
    return normalize_search_text(person.name).split(), person.birth_date


async def refuse_repeated_person(session: AsyncSession, dependent: Dependent) -> None:
    family = await find_member_dependents(session, dependent.member_id)
    if [get_identity(person) for person in family].count(get_identity(dependent)) > 1:
        raise ValidationFailedError(field_errors={"name": "dependent_repeated"})


async def save_dependent(
    session: AsyncSession, member: Member, dependent: Dependent, values: DependentInput
) -> Dependent:
    if values.cpf is None and is_cpf_required(values.birth_date, get_union_today()):
        raise errors.DependentCpfRequiredError
    if values.cpf == member.cpf:
        raise errors.FamilyCpfRepeatedError
    # A repeat that was imported or stored earlier stays editable.
    keeps_identity = dependent in session and get_identity(dependent) == get_identity(values)
    dependent.assign_values(dict(values))
    with translate_constraint_errors(
        {"dependents_family_cpf_index": errors.FamilyCpfRepeatedError}
    ):
        await add_record(session, dependent)
    if not keeps_identity:
        await refuse_repeated_person(session, dependent)
    await publish_event(session, LiveTopic.DEPENDENTS, member.id)
    return dependent


async def add_dependent(session: AsyncSession, member: Member, values: DependentInput) -> Dependent:
    if len(await find_member_dependents(session, member.id)) >= MAX_DEPENDENTS:
        raise errors.DependentLimitError
    return await save_dependent(session, member, Dependent(member_id=member.id), values)


async def remove_dependent(session: AsyncSession, dependent: Dependent) -> None:
    """Erase the photo and the CPF, and cancel future appointments. History keeps the name."""
    await cancel_dependent_appointments(session, dependent.id)
    await remove_dependent_photo(session, dependent)
    dependent.cpf = None
    dependent.deleted_at = get_now()
