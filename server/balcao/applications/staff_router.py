from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from balcao.applications import agreements, decisions, schemas
from balcao.applications.errors import (
    AlreadyMemberError,
    ApplicationDecidedError,
    EmployerAmbiguousError,
)
from balcao.applications.models import ApplicationStatus, MembershipApplication
from balcao.applications.submission import find_member_by_cpf
from balcao.audit.service import record_audit
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.members.errors import IdentityUnconfirmedError
from balcao.members.schemas import MemberOption
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

DECISION_ERRORS = (NotFoundError, ApplicationDecidedError)

router = APIRouter(tags=["Applications"], dependencies=[require_roles(StaffRole.FRONT_DESK)])


@router.get("/applications")
async def list_applications(
    session: TransactionSession,
    pagination: Pagination,
    status: ApplicationStatus = ApplicationStatus.PENDING,
) -> Page[schemas.ApplicationDetail]:
    """List pending applications oldest first, and decided ones newest first."""
    statement = (
        select(MembershipApplication)
        .where(MembershipApplication.status == status)
        .order_by(MembershipApplication.decided_at.desc(), MembershipApplication.created_at)
    )
    return await fetch_page(session, statement, pagination, schemas.ApplicationDetail)


@router.get("/applications/{application_id}", responses=declare_errors(NotFoundError))
async def get_application(
    application_id: UUID, session: TransactionSession
) -> schemas.ApplicationReview:
    application = await get_record(session, MembershipApplication, application_id)
    member = await find_member_by_cpf(session, application.cpf)
    return schemas.ApplicationReview(
        **dict(schemas.ApplicationDetail.model_validate(application)),
        member=MemberOption.model_validate(member) if member else None,
    )


@router.post(
    "/applications/{application_id}/approval",
    responses=declare_errors(
        *DECISION_ERRORS, AlreadyMemberError, EmployerAmbiguousError, IdentityUnconfirmedError
    ),
)
async def approve_application(
    application_id: UUID,
    approval: schemas.ApplicationApproval,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> MemberOption:
    member = await decisions.approve_application(runtime, session, application_id, approval)
    record_audit(session, staff, "Aprovou um pedido de filiação", member_id=member.id)
    return MemberOption.model_validate(member)


@router.post(
    "/applications/{application_id}/rejection",
    status_code=204,
    responses=declare_errors(*DECISION_ERRORS),
)
async def reject_application(
    application_id: UUID,
    rejection: schemas.ApplicationRejection,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> None:
    await decisions.reject_application(runtime, session, application_id, rejection.reason)
    record_audit(session, staff, "Recusou um pedido de filiação")


@router.get("/agreement")
async def get_staff_agreement(session: TransactionSession) -> schemas.AgreementDetail:
    return schemas.AgreementDetail.model_validate(await agreements.get_current_agreement(session))


@router.put("/agreement")
async def publish_agreement(
    values: schemas.AgreementInput, staff: CurrentStaff, session: TransactionSession
) -> schemas.AgreementDetail:
    agreement = await agreements.publish_agreement(session, values.text)
    record_audit(session, staff, f"Publicou a versão {agreement.version} do termo de filiação")
    return schemas.AgreementDetail.model_validate(agreement)
