from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.brazil.text import remove_punctuation
from balcao.core.database import add_record, translate_constraint_errors
from balcao.core.search import match_words
from balcao.employers.errors import CnpjTakenError, EmployerInUseError
from balcao.employers.schemas import EmployerInput
from balcao.fees.models import Fee, FeeStatus
from balcao.live.events import LiveTopic, publish_event
from balcao.members.models import Employer, Member, MemberStatus


def select_employers(search_text: str | None) -> Select[UUID, str, str | None, int]:
    active_member_count = (
        select(func.count())
        .where(Member.employer_id == Employer.id, Member.status == MemberStatus.ACTIVE)
        .scalar_subquery()
    )
    statement = select(
        Employer.id, Employer.name, Employer.cnpj, active_member_count.label("active_member_count")
    )
    if search_text:
        cnpj_prefix = remove_punctuation(search_text).upper()
        statement = statement.where(
            match_words(Employer.search_name, search_text)
            | Employer.cnpj.startswith(cnpj_prefix, autoescape=True)
        )
    return statement.order_by(Employer.search_name, Employer.id)


async def save_employer(session: AsyncSession, employer: Employer, values: EmployerInput) -> None:
    employer.name = values.name
    employer.cnpj = values.cnpj
    with translate_constraint_errors({"employers_cnpj_key": CnpjTakenError}):
        await add_record(session, employer)
    # The card shows the employer's name.
    member_ids = await session.scalars(select(Member.id).where(Member.employer_id == employer.id))
    await publish_event(session, LiveTopic.CARD, *member_ids)


async def remove_employer(session: AsyncSession, employer: Employer) -> None:
    has_open_fees = exists().where(Fee.employer_id == employer.id, Fee.status == FeeStatus.OPEN)
    if await session.scalar(select(has_open_fees)):
        raise EmployerInUseError
    await session.delete(employer)
    with translate_constraint_errors({"members_employer_id_fkey": EmployerInUseError}):
        await session.flush()
