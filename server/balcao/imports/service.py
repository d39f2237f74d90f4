"""Moves an import through its steps: upload, column mapping, preview and commit."""

from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.service import record_audit
from balcao.core.clock import get_now
from balcao.core.database import add_record, get_record
from balcao.core.errors import PayloadTooLargeError, ValidationFailedError
from balcao.core.runtime import Runtime, open_transaction
from balcao.imports.errors import ImportExpiredError, ImportStepError
from balcao.imports.jobs import IMPORT_STEP_JOB
from balcao.imports.kinds import ImportKind
from balcao.imports.models import FileImport, ImportStep
from balcao.imports.parameters import parse_parameters
from balcao.imports.registry import get_import_kind
from balcao.imports.schemas import FileLayout, ImportMappingInput
from balcao.jobs.models import JobStatus
from balcao.jobs.service import enqueue_job
from balcao.media.cleanup import delete_file_after_commit
from balcao.media.uploads import get_file_name
from balcao.staff.dependencies import check_role
from balcao.staff.models import StaffAccount

FILE_LIFETIME = timedelta(days=7)


async def create_import(
    runtime: Runtime,
    session: AsyncSession,
    staff: StaffAccount,
    kind: ImportKind,
    upload: UploadFile,
) -> FileImport:
    if (upload.size or 0) > kind.limits.max_file_size:
        raise PayloadTooLargeError(f"The file exceeds {kind.limits.max_file_size} bytes.")
    file_import = FileImport(
        id=uuid4(),
        kind=kind.name,
        staff=staff,
        file_name=get_file_name(upload),
        file_path=await runtime.media.save(upload.file, ".upload"),
        expires_at=get_now() + FILE_LIFETIME,
    )
    await start_step(session, staff, file_import, ImportStep.MAPPING)
    await add_record(session, file_import)
    record_audit(session, staff, f"Enviou um arquivo para importar “{kind.title}”")
    return file_import


async def get_staff_import(
    session: AsyncSession, staff: StaffAccount, import_id: UUID
) -> FileImport:
    file_import = await get_record(session, FileImport, import_id)
    check_role(staff, *get_import_kind(file_import.kind).roles)
    return file_import


async def lock_staff_import(
    session: AsyncSession, staff: StaffAccount, import_id: UUID
) -> FileImport:
    # Locking the joined row would lose it when a concurrent request replaces its job.
    await session.execute(select(FileImport.id).where(FileImport.id == import_id).with_for_update())
    return await get_staff_import(session, staff, import_id)


async def start_step(
    session: AsyncSession, staff: StaffAccount, file_import: FileImport, step: ImportStep
) -> None:
    file_import.step = step
    file_import.job = await enqueue_job(
        session, IMPORT_STEP_JOB, staff, {"id": str(file_import.id)}
    )


async def start_preview(
    session: AsyncSession, staff: StaffAccount, file_import: FileImport, body: ImportMappingInput
) -> None:
    """Confirm the mapping. It can be confirmed again until a commit succeeds."""
    if file_import.is_expired:
        raise ImportExpiredError
    job = file_import.job
    is_committed = file_import.step is ImportStep.COMMIT and job.status is JobStatus.SUCCEEDED
    if file_import.layout is None or job.finished_at is None or is_committed:
        raise ImportStepError
    kind = get_import_kind(file_import.kind)
    validate_mapping(kind, FileLayout.model_validate(file_import.layout), body.mapping)
    parse_parameters(kind, body.parameters)
    file_import.mapping = body.mapping
    file_import.parameters = body.parameters
    file_import.counts = None
    await start_step(session, staff, file_import, ImportStep.PREVIEW)


def validate_mapping(kind: ImportKind, layout: FileLayout, mapping: dict[str, int]) -> None:
    field_errors = {
        f"mapping.{column.name}": "missing"
        for column in kind.columns
        if column.is_required and column.name not in mapping
    }
    column_names = {column.name for column in kind.columns}
    for name, index in mapping.items():
        if name not in column_names or index >= len(layout.columns):
            field_errors[f"mapping.{name}"] = "invalid"
        elif list(mapping.values()).count(index) > 1:
            field_errors[f"mapping.{name}"] = "column_repeated"
    if field_errors:
        raise ValidationFailedError(field_errors=field_errors)


async def start_commit(session: AsyncSession, staff: StaffAccount, file_import: FileImport) -> None:
    """Queue the commit of a previewed import. Repeating the call changes nothing."""
    if file_import.step is ImportStep.COMMIT:
        return
    if file_import.is_expired:
        raise ImportExpiredError
    if file_import.counts is None:
        raise ImportStepError
    await start_step(session, staff, file_import, ImportStep.COMMIT)


async def delete_expired_import_files(runtime: Runtime) -> None:
    """Erase the personal data of old imports. The history keeps their counts."""
    async with open_transaction(runtime) as session:
        expired_imports = select(FileImport).where(
            FileImport.expires_at < get_now(), FileImport.file_path.is_not(None)
        )
        for file_import in await session.scalars(expired_imports):
            delete_file_after_commit(session, file_import.file_path)
            delete_file_after_commit(session, file_import.rejected_rows_path)
            file_import.file_path = file_import.rejected_rows_path = file_import.layout = None
            file_import.sample_rows = []
