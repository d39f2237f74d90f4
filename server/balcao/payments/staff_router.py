from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.service import record_audit
from balcao.banking.amounts import format_amount
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, PayloadTooLargeError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.schemas import CalendarDate
from balcao.fees.errors import FeeNotOpenError
from balcao.fees.staff_schemas import ReasonInput
from balcao.idempotency.dependencies import Idempotency
from balcao.jobs.schemas import JobDetail
from balcao.jobs.service import enqueue_job
from balcao.media.errors import StorageUnavailableError
from balcao.media.uploads import get_file_name, read_upload
from balcao.payments import errors, service
from balcao.payments.models import Payment, PaymentSource, PaymentStatus, ReturnImport
from balcao.payments.queries import get_payment_item, select_payments
from balcao.payments.return_imports import MAX_RETURN_FILE_BYTES, RETURN_IMPORT_JOB
from balcao.payments.schemas import (
    CounterPayment,
    PaymentAssignment,
    PaymentItem,
    PaymentResolution,
    ReturnImportItem,
)
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffAccount, StaffRole

router = APIRouter(tags=["Payments"], dependencies=[require_roles(StaffRole.TREASURY)])

SETTLEMENT_ERRORS = (NotFoundError, FeeNotOpenError, errors.AmountMismatchError)


async def audit_payment(
    session: AsyncSession, staff: StaffAccount, payment_id: UUID, action: str
) -> PaymentItem:
    payment = await get_payment_item(session, payment_id)
    description = f"{action} pagamento de R$ {format_amount(payment.amount)}"
    record_audit(session, staff, description, member_id=payment.member_id)
    return payment


@router.get("/payments")
async def list_payments(
    session: TransactionSession,
    page_range: Pagination,
    status: PaymentStatus = PaymentStatus.IN_REVIEW,
    source: PaymentSource | None = None,
    paid_from: Annotated[CalendarDate | None, Query(alias="paidFrom")] = None,
    paid_until: Annotated[CalendarDate | None, Query(alias="paidUntil")] = None,
) -> Page[PaymentItem]:
    """List the review queue by default. Applied payments default to the last 31 days."""
    statement = select_payments(status, source, paid_from, paid_until)
    return await fetch_page(session, statement, page_range, PaymentItem)


@router.post("/payments", status_code=201, responses=declare_errors(*SETTLEMENT_ERRORS))
async def record_counter_payment(
    fields: CounterPayment,
    session: TransactionSession,
    staff: CurrentStaff,
    idempotency: Idempotency,
) -> PaymentItem:
    async def create() -> Payment:
        payment = await service.record_counter_payment(session, fields)
        await audit_payment(session, staff, payment.id, "Recebeu no balcão um")
        return payment

    payment = await idempotency.create_once(Payment, staff.id, create)
    return await get_payment_item(session, payment.id)


@router.get("/payments/{payment_id}", responses=declare_errors(NotFoundError))
async def get_payment(payment_id: UUID, session: TransactionSession) -> PaymentItem:
    return await get_payment_item(session, payment_id)


@router.post(
    "/payments/{payment_id}/assign",
    responses=declare_errors(*SETTLEMENT_ERRORS, errors.PaymentNotInReviewError),
)
async def assign_payment(
    payment_id: UUID,
    assignment: PaymentAssignment,
    session: TransactionSession,
    staff: CurrentStaff,
) -> PaymentItem:
    """Settle a fee with a payment in review. To accept its amount, pass its own `feeId`."""
    await service.assign_payment(session, payment_id, assignment)
    return await audit_payment(session, staff, payment_id, "Conferiu e aplicou um")


@router.post(
    "/payments/{payment_id}/resolve",
    responses=declare_errors(NotFoundError, errors.PaymentNotInReviewError),
)
async def resolve_payment(
    payment_id: UUID,
    resolution: PaymentResolution,
    session: TransactionSession,
    staff: CurrentStaff,
) -> PaymentItem:
    """Record that a payment in review was refunded, or that it is not a fee payment."""
    await service.resolve_payment(session, payment_id, resolution)
    action = "Devolveu um" if resolution.status == PaymentStatus.REFUNDED else "Descartou um"
    return await audit_payment(session, staff, payment_id, action)


@router.post(
    "/payments/{payment_id}/reverse",
    responses=declare_errors(NotFoundError, errors.PaymentNotAppliedError),
)
async def reverse_payment(
    payment_id: UUID, reversal: ReasonInput, session: TransactionSession, staff: CurrentStaff
) -> PaymentItem:
    """Reopen the payment's fee. An imported payment returns to the review queue."""
    await audit_payment(session, staff, payment_id, "Estornou um")
    await service.reverse_payment(session, payment_id, reversal.reason)
    return await get_payment_item(session, payment_id)


@router.get("/return-imports")
async def list_return_imports(
    session: TransactionSession, page_range: Pagination
) -> Page[ReturnImportItem]:
    statement = select(ReturnImport).order_by(ReturnImport.created_at.desc())
    return await fetch_page(session, statement, page_range, ReturnImportItem)


@router.post(
    "/return-imports",
    status_code=202,
    responses=declare_errors(PayloadTooLargeError, StorageUnavailableError),
)
async def start_return_import(
    file: UploadFile, session: TransactionSession, staff: CurrentStaff, runtime: CurrentRuntime
) -> JobDetail:
    """Start a job whose result is `{returnImportId, isRepeated}`.

    A bad file fails it with `job_refused` and a cause that names the line.
    """
    media_path = await runtime.media.save(await read_upload(file, MAX_RETURN_FILE_BYTES), ".ret")
    parameters = {"media_path": media_path, "file_name": get_file_name(file)}
    return JobDetail.model_validate(
        await enqueue_job(session, RETURN_IMPORT_JOB, staff, parameters)
    )


@router.get("/return-imports/{return_import_id}", responses=declare_errors(NotFoundError))
async def get_return_import(
    return_import_id: UUID, session: TransactionSession
) -> ReturnImportItem:
    return ReturnImportItem.model_validate(
        await get_record(session, ReturnImport, return_import_id)
    )
