"""Creates and changes member records."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.auth.access_codes import revoke_emailed_codes
from balcao.core.clock import get_union_today
from balcao.core.database import add_record, get_record, translate_constraint_errors
from balcao.live.events import LiveTopic, publish_event
from balcao.members import errors
from balcao.members.defaults import get_default_card_expiry
from balcao.members.models import Member
from balcao.members.registration_numbers import (
    allocate_registration_numbers,
    lock_registration_numbers,
)
from balcao.members.schemas import MemberCreation, MemberInput, MemberStatusChange

CONSTRAINT_ERRORS = {
    "members_cpf_key": errors.CpfTakenError,
    "members_registration_number_key": errors.RegistrationNumberTakenError,
    "members_employer_id_fkey": errors.EmployerNotFoundError,
}


async def register_member(session: AsyncSession, creation: MemberCreation) -> Member:
    """Insert an active member without a password."""
    member = Member(**creation.model_dump(exclude={"address"}))
    member.set_address(creation.address)
    member.member_since = creation.member_since or get_union_today()
    member.card_expiry = creation.card_expiry or get_default_card_expiry()
    if creation.registration_number is None:
        [member.registration_number] = await allocate_registration_numbers(session, 1)
    else:
        await lock_registration_numbers(session)
    with translate_constraint_errors(CONSTRAINT_ERRORS):
        return await add_record(session, member)


async def lock_editable_member(session: AsyncSession, member_id: UUID) -> Member:
    member = await get_record(session, Member, member_id, for_update=True)
    if member.erased_at is not None:
        raise errors.MemberErasedError
    return member


async def replace_member_data(session: AsyncSession, member: Member, values: MemberInput) -> None:
    if values.email != member.email:
        await revoke_emailed_codes(session, [member.id])
    member.assign_values(values.model_dump(exclude={"address"}))
    member.set_address(values.address)
    with translate_constraint_errors(CONSTRAINT_ERRORS):
        await session.flush()
    await publish_event(session, LiveTopic.CARD, member.id)


async def apply_status_change(
    session: AsyncSession, member: Member, change: MemberStatusChange
) -> None:
    if member.status is change.status:
        raise errors.StatusUnchangedError
    member.status = change.status
    member.status_reason = change.reason
    await publish_event(session, LiveTopic.CARD, member.id)
