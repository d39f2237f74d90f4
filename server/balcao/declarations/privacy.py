from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.schemas import ApiModel
from balcao.declarations.models import DeclarationRequest
from balcao.declarations.schemas import BeneficiaryDependent, DeclarationProgress
from balcao.declarations.workflow import SELECT_REQUESTS
from balcao.media.cleanup import delete_file_after_commit


class ExportedDeclaration(DeclarationProgress):
    dependent: BeneficiaryDependent | None
    issued_text: str | None


class DeclarationsExport(ApiModel):
    requests: list[ExportedDeclaration]


async def export_member_data(session: AsyncSession, member_id: UUID) -> DeclarationsExport:
    requests = await session.scalars(
        SELECT_REQUESTS.where(DeclarationRequest.member_id == member_id).order_by(
            DeclarationRequest.created_at
        )
    )
    return DeclarationsExport.model_validate({"requests": requests.all()})


async def erase_member_data(session: AsyncSession, member_id: UUID) -> None:
    file_paths = await session.scalars(
        delete(DeclarationRequest)
        .where(DeclarationRequest.member_id == member_id)
        .returning(DeclarationRequest.file_path)
    )
    for file_path in file_paths:
        delete_file_after_commit(session, file_path)
