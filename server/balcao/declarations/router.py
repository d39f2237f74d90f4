from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from balcao.auth.dependencies import CurrentClaims, CurrentMember
from balcao.core.dependencies import CurrentRuntime, ReadSession, TransactionSession
from balcao.core.errors import NotFoundError, UnauthenticatedError, declare_errors
from balcao.core.schemas import ItemList
from balcao.declarations import service
from balcao.declarations.errors import DeclarationTypeUnavailableError, TooManyOpenDeclarationsError
from balcao.declarations.models import DeclarationRequest, DeclarationType
from balcao.declarations.schemas import Declaration, DeclarationInput, DeclarationTypeOption
from balcao.dependents.errors import DependentNotFoundError
from balcao.idempotency.dependencies import Idempotency

router = APIRouter(tags=["Declarations"], responses=declare_errors(UnauthenticatedError))


@router.get("/declarations")
async def list_declarations(
    claims: CurrentClaims, runtime: CurrentRuntime
) -> ItemList[Declaration]:
    items = await service.fetch_declarations(runtime.database, runtime.media, claims.member_id)
    return ItemList[Declaration](items=items)


@router.get("/declarations/{declaration_id}", responses=declare_errors(NotFoundError))
async def get_declaration(
    declaration_id: UUID, claims: CurrentClaims, session: ReadSession, runtime: CurrentRuntime
) -> Declaration:
    return await service.fetch_declaration(session, runtime.media, claims.member_id, declaration_id)


@router.post(
    "/declarations",
    status_code=201,
    responses=declare_errors(
        DeclarationTypeUnavailableError, TooManyOpenDeclarationsError, DependentNotFoundError
    ),
)
async def create_declaration(
    values: DeclarationInput,
    member: CurrentMember,
    session: TransactionSession,
    runtime: CurrentRuntime,
    idempotency: Idempotency,
) -> Declaration:
    request = await idempotency.create_once(
        DeclarationRequest, member.id, lambda: service.submit_request(session, member.id, values)
    )
    return await service.fetch_declaration(session, runtime.media, member.id, request.id)


@router.get("/declaration-types")
async def list_declaration_types(
    _claims: CurrentClaims, session: ReadSession
) -> ItemList[DeclarationTypeOption]:
    types = await session.scalars(
        select(DeclarationType)
        .where(DeclarationType.is_active)
        .order_by(DeclarationType.created_at)
    )
    return ItemList[DeclarationTypeOption].model_validate({"items": types.all()})
