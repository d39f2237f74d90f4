from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.applications import emails
from balcao.applications.errors import (
    AlreadyMemberError,
    ApplicationDecidedError,
    EmployerAmbiguousError,
)
from balcao.applications.models import ApplicationStatus, MembershipApplication
from balcao.applications.schemas import ApplicationApproval
from balcao.applications.submission import find_member_by_cpf
from balcao.auth.service import remove_member_credentials
from balcao.brazil.text import normalize_search_text
from balcao.core.clock import get_now, get_union_today
from balcao.core.database import add_record, get_record
from balcao.core.runtime import Runtime
from balcao.members.defaults import get_default_card_expiry
from balcao.members.errors import IdentityUnconfirmedError
from balcao.members.models import Employer, Member, MemberStatus
from balcao.members.registry import register_member, replace_member_data
from balcao.members.schemas import MemberCreation, MemberInput

REJECTED_APPLICATION_LIFETIME = timedelta(days=180)


async def decide_application(
    session: AsyncSession, application_id: UUID, status: ApplicationStatus
) -> MembershipApplication:
    application = await get_record(session, MembershipApplication, application_id, for_update=True)
    if application.status is not ApplicationStatus.PENDING:
        raise ApplicationDecidedError
    application.status = status
    application.decided_at = get_now()
    return application


async def find_or_create_employer(session: AsyncSession, name: str) -> Employer:
    statement = select(Employer).where(Employer.search_name == normalize_search_text(name))
    employers = (await session.scalars(statement)).all()
    if len(employers) > 1:
        raise EmployerAmbiguousError
    return employers[0] if employers else await add_record(session, Employer(name=name))


async def reactivate_member(session: AsyncSession, member: Member, values: MemberInput) -> None:
    """Reuse the record and its registration number, without its former credentials."""
    await remove_member_credentials(session, member)
    member.status = MemberStatus.ACTIVE
    member.status_reason = None
    member.erased_at = None
    member.card_expiry = get_default_card_expiry()
    await replace_member_data(session, member, values)


async def admit_applicant(
    session: AsyncSession, application: MembershipApplication, approval: ApplicationApproval
) -> Member:
    values = MemberInput.model_validate(application)
    values.employer_id = (
        approval.employer_id or (await find_or_create_employer(session, application.employer)).id
    )
    member = await find_member_by_cpf(session, application.cpf)
    if member is None:
        return await register_member(session, MemberCreation.model_validate(values))
    if member.status is not MemberStatus.CANCELLED:
        raise AlreadyMemberError
    if not approval.identity_confirmed:
        raise IdentityUnconfirmedError
    values.member_since = get_union_today()
    await reactivate_member(session, member, values)
    return member


async def approve_application(
    runtime: Runtime, session: AsyncSession, application_id: UUID, approval: ApplicationApproval
) -> Member:
    application = await decide_application(session, application_id, ApplicationStatus.APPROVED)
    member = await admit_applicant(session, application, approval)
    await emails.queue_approval_email(runtime, session, member)
    return member


async def reject_application(
    runtime: Runtime, session: AsyncSession, application_id: UUID, reason: str
) -> None:
    application = await decide_application(session, application_id, ApplicationStatus.REJECTED)
    application.rejection_reason = reason
    application.expires_at = get_now() + REJECTED_APPLICATION_LIFETIME
    await emails.queue_rejection_email(runtime, session, application)
