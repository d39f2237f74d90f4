from uuid import UUID

from fastapi import APIRouter, UploadFile
from sqlalchemy import select

from balcao.audit.service import record_audit
from balcao.clinic import catalog
from balcao.clinic.errors import SpecialtyLockedError
from balcao.clinic.models import Procedure, Professional
from balcao.clinic.schemas import (
    ProcedureDetail,
    ProcedureInput,
    ProfessionalInput,
    ProfessionalProfile,
)
from balcao.core.database import add_record, get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.idempotency.dependencies import Idempotency
from balcao.media.errors import ImageTooLargeError, InvalidImageError
from balcao.media.images import MAX_IMAGE_BYTES
from balcao.media.uploads import read_upload
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(
    tags=["Clinic"],
    dependencies=[require_roles(StaffRole.CLINIC)],
    responses=declare_errors(NotFoundError),
)


@router.get("/professionals")
async def list_staff_professionals(
    session: TransactionSession, pagination: Pagination
) -> Page[ProfessionalProfile]:
    statement = select(Professional).order_by(~Professional.active, Professional.name)
    return await fetch_page(session, statement, pagination, ProfessionalProfile)


@router.post("/professionals", status_code=201)
async def create_professional(
    body: ProfessionalInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> ProfessionalProfile:
    async def create() -> Professional:
        record_audit(session, staff, f"Cadastrou o profissional {body.name}")
        return await add_record(session, Professional(**dict(body)))

    professional = await idempotency.create_once(Professional, staff.id, create)
    return ProfessionalProfile.model_validate(professional)


@router.get("/professionals/{professional_id}")
async def get_professional(
    professional_id: UUID, session: TransactionSession
) -> ProfessionalProfile:
    return ProfessionalProfile.model_validate(
        await get_record(session, Professional, professional_id)
    )


@router.put("/professionals/{professional_id}", responses=declare_errors(SpecialtyLockedError))
async def update_professional(
    professional_id: UUID, body: ProfessionalInput, staff: CurrentStaff, session: TransactionSession
) -> ProfessionalProfile:
    professional = await get_record(session, Professional, professional_id, for_update=True)
    await catalog.apply_changes(session, professional, body)
    record_audit(session, staff, f"Alterou o profissional {professional.name}")
    return ProfessionalProfile.model_validate(professional)


@router.put(
    "/professionals/{professional_id}/photo",
    responses=declare_errors(InvalidImageError, ImageTooLargeError),
)
async def upload_professional_photo(
    professional_id: UUID,
    file: UploadFile,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> ProfessionalProfile:
    professional = await get_record(session, Professional, professional_id, for_update=True)
    content = await read_upload(file, MAX_IMAGE_BYTES)
    await catalog.set_professional_photo(session, runtime.media, professional, content)
    record_audit(session, staff, f"Trocou a foto do profissional {professional.name}")
    return ProfessionalProfile.model_validate(professional)


@router.get("/procedures")
async def list_staff_procedures(
    session: TransactionSession, pagination: Pagination
) -> Page[ProcedureDetail]:
    statement = select(Procedure).order_by(~Procedure.active, Procedure.specialty, Procedure.name)
    return await fetch_page(session, statement, pagination, ProcedureDetail)


@router.post("/procedures", status_code=201)
async def create_procedure(
    body: ProcedureInput, staff: CurrentStaff, session: TransactionSession, idempotency: Idempotency
) -> ProcedureDetail:
    async def create() -> Procedure:
        record_audit(session, staff, f"Cadastrou o procedimento {body.name}")
        return await add_record(session, Procedure(**dict(body)))

    procedure = await idempotency.create_once(Procedure, staff.id, create)
    return ProcedureDetail.model_validate(procedure)


@router.get("/procedures/{procedure_id}")
async def get_procedure(procedure_id: UUID, session: TransactionSession) -> ProcedureDetail:
    return ProcedureDetail.model_validate(await get_record(session, Procedure, procedure_id))


@router.put("/procedures/{procedure_id}", responses=declare_errors(SpecialtyLockedError))
async def update_procedure(
    procedure_id: UUID, body: ProcedureInput, staff: CurrentStaff, session: TransactionSession
) -> ProcedureDetail:
    procedure = await get_record(session, Procedure, procedure_id, for_update=True)
    await catalog.apply_changes(session, procedure, body)
    record_audit(session, staff, f"Alterou o procedimento {procedure.name}")
    return ProcedureDetail.model_validate(procedure)
