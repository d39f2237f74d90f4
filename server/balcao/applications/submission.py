from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.applications import errors
from balcao.applications.agreements import get_current_agreement
from balcao.applications.models import MembershipApplication
from balcao.applications.schemas import ApplicationInput
from balcao.audit.models import AuditAction
from balcao.audit.service import record_audit
from balcao.core.clock import get_now
from balcao.core.database import add_record, translate_constraint_errors
from balcao.members.models import Member, MemberStatus

CONSTRAINT_ERRORS = {"membership_applications_pending_cpf_index": errors.ApplicationPendingError}


async def find_member_by_cpf(session: AsyncSession, cpf: str) -> Member | None:
    return await session.scalar(select(Member).where(Member.cpf == cpf))


async def refuse_current_member(session: AsyncSession, cpf: str, client_address: str) -> None:
    """Raise for a current member's CPF. That discloses the membership, so it is audited."""
    member = await find_member_by_cpf(session, cpf)
    if member is None or member.status is MemberStatus.CANCELLED:
        return
    description = f"Pedido de filiação com o CPF de um sócio, enviado de {client_address}"
    record_audit(session, None, description, member_id=member.id, action=AuditAction.DISCLOSURE)
    await session.commit()
    raise errors.AlreadyMemberError


async def submit_application(
    session: AsyncSession, values: ApplicationInput, client_address: str
) -> MembershipApplication:
    if values.agreement_version != (await get_current_agreement(session)).version:
        raise errors.AgreementOutdatedError
    await refuse_current_member(session, values.cpf, client_address)
    application = MembershipApplication(
        **values.model_dump(exclude={"address"}), accepted_at=get_now()
    )
    application.set_address(values.address)
    with translate_constraint_errors(CONSTRAINT_ERRORS):
        return await add_record(session, application)
