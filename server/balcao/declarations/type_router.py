"""Staff edit the declaration types. A type is deactivated, never deleted: requests refer to it."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.service import record_audit
from balcao.core.database import add_record, get_record, translate_constraint_errors
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.declarations.errors import DeclarationTypeNameTakenError
from balcao.declarations.models import DeclarationType
from balcao.declarations.schemas import DeclarationTypeInput, StaffDeclarationType
from balcao.idempotency.dependencies import Idempotency
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffAccount, StaffRole

router = APIRouter(
    prefix="/declaration-types",
    tags=["StaffDeclarationTypes"],
    dependencies=[require_roles(StaffRole.FRONT_DESK)],
)


async def save_type(
    session: AsyncSession,
    staff: StaffAccount,
    declaration_type: DeclarationType,
    values: DeclarationTypeInput,
) -> DeclarationType:
    declaration_type.assign_values(dict(values))
    with translate_constraint_errors({"declaration_types_name_key": DeclarationTypeNameTakenError}):
        await add_record(session, declaration_type)
    record_audit(session, staff, f"Salvou o tipo de declaração “{values.name}”")
    return declaration_type


@router.get("")
async def list_staff_declaration_types(
    session: TransactionSession, page_range: Pagination
) -> Page[StaffDeclarationType]:
    statement = select(DeclarationType).order_by(DeclarationType.created_at)
    return await fetch_page(session, statement, page_range, StaffDeclarationType)


@router.get("/{type_id}", responses=declare_errors(NotFoundError))
async def get_declaration_type(type_id: UUID, session: TransactionSession) -> StaffDeclarationType:
    return StaffDeclarationType.model_validate(await get_record(session, DeclarationType, type_id))


@router.post("", status_code=201, responses=declare_errors(DeclarationTypeNameTakenError))
async def create_declaration_type(
    values: DeclarationTypeInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> StaffDeclarationType:
    declaration_type = await idempotency.create_once(
        DeclarationType, staff.id, lambda: save_type(session, staff, DeclarationType(), values)
    )
    return StaffDeclarationType.model_validate(declaration_type)


@router.put("/{type_id}", responses=declare_errors(NotFoundError, DeclarationTypeNameTakenError))
async def update_declaration_type(
    type_id: UUID, values: DeclarationTypeInput, staff: CurrentStaff, session: TransactionSession
) -> StaffDeclarationType:
    declaration_type = await get_record(session, DeclarationType, type_id, for_update=True)
    await save_type(session, staff, declaration_type, values)
    return StaffDeclarationType.model_validate(declaration_type)
