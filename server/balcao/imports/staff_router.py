import asyncio
from uuid import UUID

from fastapi import APIRouter, UploadFile
from sqlalchemy import select

from balcao.audit.models import AuditAction
from balcao.audit.service import record_audit
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, PayloadTooLargeError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.schemas import ItemList
from balcao.imports import service
from balcao.imports.errors import ImportExpiredError, ImportStepError
from balcao.imports.kinds import ImportKind
from balcao.imports.models import FileImport
from balcao.imports.registry import IMPORT_KINDS, get_import_kind
from balcao.imports.schemas import (
    ImportDetail,
    ImportKindDetail,
    ImportListItem,
    ImportMappingInput,
)
from balcao.media.errors import StorageUnavailableError
from balcao.spreadsheets.responses import XlsxResponse
from balcao.spreadsheets.writer import write_xlsx
from balcao.staff.dependencies import CurrentStaff, check_role, require_roles
from balcao.staff.models import StaffAccount, StaffRole

LOOKUP_ERRORS = declare_errors(NotFoundError)
STEP_ERRORS = declare_errors(NotFoundError, ImportStepError, ImportExpiredError)

router = APIRouter(
    tags=["Imports"], dependencies=[require_roles(StaffRole.FRONT_DESK, StaffRole.TREASURY)]
)


def list_allowed_kinds(staff: StaffAccount) -> list[ImportKind]:
    return [kind for kind in IMPORT_KINDS if staff.role in (StaffRole.ADMINISTRATOR, *kind.roles)]


@router.get("/import-kinds")
async def list_import_kinds(staff: CurrentStaff) -> ItemList[ImportKindDetail]:
    return ItemList(items=[*map(ImportKindDetail.model_validate, list_allowed_kinds(staff))])


@router.get(
    "/import-kinds/{kind_name}/template", response_class=XlsxResponse, responses=LOOKUP_ERRORS
)
async def download_import_template(kind_name: str) -> XlsxResponse:
    labels = [column.label for column in get_import_kind(kind_name).columns]
    return XlsxResponse(await asyncio.to_thread(write_xlsx, "Dados", labels, []), "modelo.xlsx")


@router.post(
    "/import-kinds/{kind_name}/imports",
    status_code=201,
    responses=declare_errors(NotFoundError, PayloadTooLargeError, StorageUnavailableError),
)
async def create_import(
    kind_name: str,
    file: UploadFile,
    runtime: CurrentRuntime,
    session: TransactionSession,
    staff: CurrentStaff,
) -> ImportDetail:
    kind = get_import_kind(kind_name)
    check_role(staff, *kind.roles)
    file_import = await service.create_import(runtime, session, staff, kind, file)
    return ImportDetail.model_validate(file_import)


@router.get("/imports")
async def list_imports(
    session: TransactionSession, staff: CurrentStaff, page_range: Pagination
) -> Page[ImportListItem]:
    statement = (
        select(FileImport)
        .where(FileImport.kind.in_([kind.name for kind in list_allowed_kinds(staff)]))
        .order_by(FileImport.created_at.desc())
    )
    return await fetch_page(session, statement, page_range, ImportListItem)


@router.get("/imports/{import_id}", responses=LOOKUP_ERRORS)
async def get_import(
    import_id: UUID, session: TransactionSession, staff: CurrentStaff
) -> ImportDetail:
    return ImportDetail.model_validate(await service.get_staff_import(session, staff, import_id))


@router.post("/imports/{import_id}/preview", responses=STEP_ERRORS)
async def preview_import(
    import_id: UUID, body: ImportMappingInput, session: TransactionSession, staff: CurrentStaff
) -> ImportDetail:
    file_import = await service.lock_staff_import(session, staff, import_id)
    await service.start_preview(session, staff, file_import, body)
    return ImportDetail.model_validate(file_import)


@router.post("/imports/{import_id}/commit", responses=STEP_ERRORS)
async def commit_import(
    import_id: UUID, session: TransactionSession, staff: CurrentStaff
) -> ImportDetail:
    file_import = await service.lock_staff_import(session, staff, import_id)
    await service.start_commit(session, staff, file_import)
    return ImportDetail.model_validate(file_import)


@router.get(
    "/imports/{import_id}/rejected-rows", response_class=XlsxResponse, responses=LOOKUP_ERRORS
)
async def download_rejected_rows(
    import_id: UUID, runtime: CurrentRuntime, session: TransactionSession, staff: CurrentStaff
) -> XlsxResponse:
    file_import = await service.get_staff_import(session, staff, import_id)
    if file_import.rejected_rows_path is None:
        raise NotFoundError("The import has no rejected rows, or they have expired.")
    description = f"Baixou as linhas recusadas de “{get_import_kind(file_import.kind).title}”"
    record_audit(session, staff, description, action=AuditAction.EXPORT)
    workbook = await runtime.media.read(file_import.rejected_rows_path)
    return XlsxResponse(workbook, "linhas-recusadas.xlsx")
