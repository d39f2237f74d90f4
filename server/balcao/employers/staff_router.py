from uuid import UUID

from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.search import SearchText
from balcao.employers import service
from balcao.employers.errors import CnpjTakenError, EmployerInUseError
from balcao.employers.schemas import EmployerInput, EmployerSummary, StaffEmployer
from balcao.idempotency.dependencies import Idempotency
from balcao.members.models import Employer
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(
    prefix="/employers",
    tags=["Employers"],
    dependencies=[require_roles(StaffRole.FRONT_DESK, StaffRole.TREASURY)],
)


@router.get("")
async def list_employers(
    pagination: Pagination, session: TransactionSession, q: SearchText | None = None
) -> Page[EmployerSummary]:
    return await fetch_page(session, service.select_employers(q), pagination, EmployerSummary)


@router.get("/{employer_id}", responses=declare_errors(NotFoundError))
async def get_employer(employer_id: UUID, session: TransactionSession) -> StaffEmployer:
    return StaffEmployer.model_validate(await get_record(session, Employer, employer_id))


@router.post("", status_code=201, responses=declare_errors(CnpjTakenError))
async def create_employer(
    values: EmployerInput,
    idempotency: Idempotency,
    staff: CurrentStaff,
    session: TransactionSession,
) -> StaffEmployer:
    async def create() -> Employer:
        employer = Employer()
        await service.save_employer(session, employer, values)
        record_audit(session, staff, f"Cadastrou a empresa {employer.name}")
        return employer

    return StaffEmployer.model_validate(await idempotency.create_once(Employer, staff.id, create))


@router.put("/{employer_id}", responses=declare_errors(NotFoundError, CnpjTakenError))
async def update_employer(
    employer_id: UUID, values: EmployerInput, staff: CurrentStaff, session: TransactionSession
) -> StaffEmployer:
    employer = await get_record(session, Employer, employer_id, for_update=True)
    await service.save_employer(session, employer, values)
    record_audit(session, staff, f"Alterou a empresa {employer.name}")
    return StaffEmployer.model_validate(employer)


@router.delete(
    "/{employer_id}", status_code=204, responses=declare_errors(NotFoundError, EmployerInUseError)
)
async def delete_employer(
    employer_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    employer = await get_record(session, Employer, employer_id, for_update=True)
    await service.remove_employer(session, employer)
    record_audit(session, staff, f"Excluiu a empresa {employer.name}")
