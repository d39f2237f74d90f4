from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.member_views import record_member_view
from balcao.audit.service import record_audit
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination
from balcao.fees import adjustments, billing, errors
from balcao.fees.fields import ReferenceMonth
from balcao.fees.models import Fee, FeeStatus
from balcao.fees.schemas import StatementItem
from balcao.fees.staff_queries import FeeFilter, get_staff_fee, list_staff_fees
from balcao.fees.staff_schemas import (
    BillingPeriod,
    BillingPreview,
    FeeAdjustment,
    FeeCancellation,
    FeeCreation,
    ReasonInput,
    StaffFee,
    StaffFeeDetail,
)
from balcao.fees.statement import list_statement_items
from balcao.idempotency.dependencies import Idempotency
from balcao.jobs.schemas import JobDetail
from balcao.jobs.service import enqueue_job
from balcao.members.models import Member
from balcao.slips.lifecycle import reissue_slip
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffAccount, StaffRole
from balcao.treasury.errors import FeeAmountMissingError

router = APIRouter(tags=["Fees"], dependencies=[require_roles(StaffRole.TREASURY)])

OPEN_FEE_ERRORS = (NotFoundError, errors.FeeNotOpenError)


def audit_fee(session: AsyncSession, staff: StaffAccount, fee: Fee, action: str) -> Fee:
    description = f"{action} mensalidade de {fee.reference_month:%m/%Y}"
    record_audit(session, staff, description, member_id=fee.member_id)
    return fee


@router.get("/billing/preview", responses=declare_errors(FeeAmountMissingError))
async def preview_billing(
    period: Annotated[BillingPeriod, Query()], session: TransactionSession
) -> BillingPreview:
    return await billing.preview_billing(session, period)


@router.post("/billing/runs", status_code=202)
async def start_billing(
    period: BillingPeriod, session: TransactionSession, staff: CurrentStaff
) -> JobDetail:
    """Start a job whose result is `{feeCount, totalAmount}`. It skips members already billed."""
    job = await enqueue_job(session, billing.BILLING_JOB, staff, period.model_dump(mode="json"))
    return JobDetail.model_validate(job)


@router.get("/fees")
async def list_treasury_fees(
    session: TransactionSession,
    page_range: Pagination,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    employer_id: Annotated[UUID | None, Query(alias="employerId")] = None,
    reference_month: Annotated[ReferenceMonth | None, Query(alias="referenceMonth")] = None,
    statuses: Annotated[list[FeeStatus] | None, Query(alias="status")] = None,
) -> Page[StaffFee]:
    fee_filter = FeeFilter(member_id, employer_id, reference_month, statuses or [])
    return await list_staff_fees(session, fee_filter, page_range)


@router.post(
    "/fees",
    status_code=201,
    responses=declare_errors(NotFoundError, errors.FeeAlreadyIssuedError, FeeAmountMissingError),
)
async def issue_fee(
    creation: FeeCreation,
    session: TransactionSession,
    staff: CurrentStaff,
    idempotency: Idempotency,
) -> StaffFeeDetail:
    async def create() -> Fee:
        return audit_fee(session, staff, await billing.issue_fee(session, creation), "Emitiu a")

    fee = await idempotency.create_once(Fee, staff.id, create)
    return await get_staff_fee(session, fee.id)


@router.get("/fees/{fee_id}", responses=declare_errors(NotFoundError))
async def get_treasury_fee(fee_id: UUID, session: TransactionSession) -> StaffFeeDetail:
    return await get_staff_fee(session, fee_id)


@router.post(
    "/fees/{fee_id}/adjustments",
    responses=declare_errors(*OPEN_FEE_ERRORS, errors.AdjustmentTooLargeError),
)
async def adjust_fee(
    fee_id: UUID,
    adjustment: FeeAdjustment,
    session: TransactionSession,
    staff: CurrentStaff,
    idempotency: Idempotency,
) -> StaffFeeDetail:
    async def create() -> Fee:
        fee = await adjustments.adjust_fee(session, fee_id, adjustment)
        return audit_fee(session, staff, fee, "Ajustou o valor da")

    await idempotency.create_once(Fee, staff.id, create)
    return await get_staff_fee(session, fee_id)


@router.post("/fees/{fee_id}/cancel", responses=declare_errors(*OPEN_FEE_ERRORS))
async def cancel_fee(
    fee_id: UUID, cancellation: FeeCancellation, session: TransactionSession, staff: CurrentStaff
) -> StaffFeeDetail:
    fee = await adjustments.cancel_fee(session, fee_id, cancellation)
    audit_fee(session, staff, fee, "Cancelou a")
    return await get_staff_fee(session, fee_id)


@router.post(
    "/fees/{fee_id}/reopen", responses=declare_errors(NotFoundError, errors.FeeNotCancelledError)
)
async def reopen_fee(
    fee_id: UUID, reopening: ReasonInput, session: TransactionSession, staff: CurrentStaff
) -> StaffFeeDetail:
    fee = await adjustments.reopen_fee(session, fee_id, reopening.reason)
    audit_fee(session, staff, fee, "Reabriu a")
    return await get_staff_fee(session, fee_id)


@router.post("/fees/{fee_id}/slip", responses=declare_errors(*OPEN_FEE_ERRORS))
async def reissue_fee_slip(
    fee_id: UUID, session: TransactionSession, staff: CurrentStaff
) -> StaffFeeDetail:
    """Replace the fee's slip, if any, with a new one. A payroll fee becomes payable by slip."""
    audit_fee(session, staff, await reissue_slip(session, fee_id), "Pediu novo boleto da")
    return await get_staff_fee(session, fee_id)


@router.get("/members/{member_id}/statement", responses=declare_errors(NotFoundError))
async def list_member_statement(
    member_id: UUID, session: TransactionSession, staff: CurrentStaff, page_range: Pagination
) -> Page[StatementItem]:
    await record_member_view(session, staff, await get_record(session, Member, member_id))
    items = await list_statement_items(session, member_id)
    return Page(items=items[page_range.offset :][: page_range.limit], total=len(items))
