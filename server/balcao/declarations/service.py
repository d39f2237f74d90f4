"""A member's own requests."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.database import Database, add_record, fetch_rows
from balcao.core.errors import NotFoundError
from balcao.declarations.errors import DeclarationTypeUnavailableError, TooManyOpenDeclarationsError
from balcao.declarations.models import OPEN_STATUSES, DeclarationRequest, DeclarationType
from balcao.declarations.schemas import Declaration, DeclarationInput
from balcao.dependents.lookup import get_member_dependent
from balcao.dependents.models import Dependent
from balcao.live.events import LiveTopic, publish_event
from balcao.media.store import MediaStore

MAX_OPEN_REQUESTS = 10

SELECT_DECLARATIONS = (
    select(
        DeclarationRequest.id,
        DeclarationRequest.type,
        DeclarationRequest.notes,
        DeclarationRequest.status,
        DeclarationRequest.rejection_reason,
        DeclarationRequest.created_at,
        DeclarationRequest.started_at,
        DeclarationRequest.updated_at,
        DeclarationRequest.file_path,
        DeclarationRequest.dependent_id,
        Dependent.name.label("dependent_name"),
    )
    .outerjoin(DeclarationRequest.dependent)
    .where(DeclarationRequest.member_id == bindparam("member_id"))
    .order_by(DeclarationRequest.created_at.desc())
)
SELECT_DECLARATION = SELECT_DECLARATIONS.where(DeclarationRequest.id == bindparam("request_id"))


def build_declaration(row: dict[str, Any], media: MediaStore) -> Declaration:
    file_url = media.get_signed_url(row["file_path"]) if row["file_path"] else None
    return Declaration.model_validate(row | {"file_url": file_url})


async def fetch_declarations(
    database: Database, media: MediaStore, member_id: UUID
) -> list[Declaration]:
    rows = await database.read_rows(SELECT_DECLARATIONS, {"member_id": member_id})
    return [build_declaration(row, media) for row in rows]


async def fetch_declaration(
    session: AsyncSession, media: MediaStore, member_id: UUID, request_id: UUID
) -> Declaration:
    parameters = {"member_id": member_id, "request_id": request_id}
    rows = await fetch_rows(session, SELECT_DECLARATION, parameters)
    if not rows:
        raise NotFoundError(f"The member has no declaration request {request_id}.")
    return build_declaration(rows[0], media)


async def check_open_request_limit(session: AsyncSession, member_id: UUID) -> None:
    open_counts = await session.scalars(
        select(func.count()).where(
            DeclarationRequest.member_id == member_id, DeclarationRequest.status.in_(OPEN_STATUSES)
        )
    )
    if open_counts.one() >= MAX_OPEN_REQUESTS:
        raise TooManyOpenDeclarationsError


async def submit_request(
    session: AsyncSession, member_id: UUID, values: DeclarationInput
) -> DeclarationRequest:
    declaration_type = await session.get(DeclarationType, values.type_id)
    if declaration_type is None or not declaration_type.is_active:
        raise DeclarationTypeUnavailableError
    if values.dependent_id is not None:
        await get_member_dependent(session, member_id, values.dependent_id)
    await check_open_request_limit(session, member_id)
    request = DeclarationRequest(
        member_id=member_id, type=declaration_type.name, **values.model_dump()
    )
    await add_record(session, request)
    await publish_event(session, LiveTopic.DECLARATIONS, member_id)
    return request
