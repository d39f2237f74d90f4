from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from balcao.audit.service import record_audit
from balcao.core.clock import get_now
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.search import SearchText, match_words
from balcao.idempotency.dependencies import Idempotency
from balcao.partners.keys import add_partner_key, derive_key
from balcao.partners.models import PartnerKey
from balcao.partners.schemas import IssuedPartnerKey, PartnerKeyInput, StaffPartnerKey
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(
    prefix="/partner-keys", tags=["Partners"], dependencies=[require_roles(StaffRole.FRONT_DESK)]
)


@router.get("")
async def list_partner_keys(
    pagination: Pagination, session: TransactionSession, q: SearchText = ""
) -> Page[StaffPartnerKey]:
    statement = (
        select(PartnerKey)
        .where(match_words(PartnerKey.search_name, q))
        .order_by(PartnerKey.revoked_at.is_not(None), PartnerKey.search_name, PartnerKey.id)
    )
    return await fetch_page(session, statement, pagination, StaffPartnerKey)


@router.post("", status_code=201)
async def issue_partner_key(
    values: PartnerKeyInput,
    idempotency: Idempotency,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> IssuedPartnerKey:
    async def create() -> PartnerKey:
        record_audit(session, staff, f"Emitiu uma chave para o convênio {values.partner_name}")
        return add_partner_key(session, runtime.settings, values.partner_name)

    partner_key = await idempotency.create_once(PartnerKey, staff.id, create)
    return IssuedPartnerKey(
        id=partner_key.id,
        partner_name=partner_key.partner_name,
        key=derive_key(runtime.settings, partner_key.id),
    )


@router.delete("/{key_id}", status_code=204, responses=declare_errors(NotFoundError))
async def revoke_partner_key(
    key_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    partner_key = await get_record(session, PartnerKey, key_id, for_update=True)
    if partner_key.revoked_at is None:
        partner_key.revoked_at = get_now()
        record_audit(session, staff, f"Revogou a chave do convênio {partner_key.partner_name}")
