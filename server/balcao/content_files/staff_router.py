from fastapi import APIRouter, UploadFile

from balcao.audit.service import record_audit
from balcao.content_files.errors import InvalidPanoramaError
from balcao.content_files.models import FilePurpose
from balcao.content_files.schemas import UploadedFile
from balcao.content_files.service import store_upload
from balcao.core.database import add_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import PayloadTooLargeError, declare_errors
from balcao.media.errors import (
    ImageTooLargeError,
    InvalidImageError,
    InvalidPdfError,
    StorageUnavailableError,
)
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(tags=["ContentFiles"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])


@router.post(
    "/content-files",
    status_code=201,
    responses=declare_errors(
        InvalidImageError,
        ImageTooLargeError,
        InvalidPanoramaError,
        InvalidPdfError,
        PayloadTooLargeError,
        StorageUnavailableError,
    ),
)
async def upload_content_file(
    purpose: FilePurpose,
    file: UploadFile,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> UploadedFile:
    content_file = await store_upload(runtime.media, purpose, file)
    await add_record(session, content_file)
    record_audit(session, staff, "Enviou um arquivo para o conteúdo do aplicativo")
    return UploadedFile.model_validate(content_file)
