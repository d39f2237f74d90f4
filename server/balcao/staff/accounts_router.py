from uuid import UUID

from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.search import SearchText
from balcao.idempotency.dependencies import Idempotency
from balcao.staff import accounts
from balcao.staff.dependencies import CurrentStaff, SessionToken, require_roles
from balcao.staff.errors import LastAdministratorError, StaffEmailTakenError
from balcao.staff.models import StaffAccount
from balcao.staff.schemas import (
    ManagedAccount,
    StaffAccountCreation,
    StaffAccountUpdate,
    StaffPasswordReset,
)

router = APIRouter(prefix="/accounts", tags=["StaffAccounts"], dependencies=[require_roles()])


@router.get("")
async def list_accounts(
    pagination: Pagination, session: TransactionSession, q: SearchText = ""
) -> Page[ManagedAccount]:
    return await fetch_page(session, accounts.select_staff_accounts(q), pagination, ManagedAccount)


@router.get("/{account_id}", responses=declare_errors(NotFoundError))
async def get_account(account_id: UUID, session: TransactionSession) -> ManagedAccount:
    return ManagedAccount.model_validate(await get_record(session, StaffAccount, account_id))


@router.post("", status_code=201, responses=declare_errors(StaffEmailTakenError))
async def create_account(
    creation: StaffAccountCreation,
    idempotency: Idempotency,
    staff: CurrentStaff,
    session: TransactionSession,
) -> ManagedAccount:
    async def create() -> StaffAccount:
        account = await accounts.create_staff_account(session, creation)
        record_audit(session, staff, f"Criou a conta {accounts.describe_account(account)}")
        return account

    account = await idempotency.create_once(StaffAccount, staff.id, create)
    return ManagedAccount.model_validate(account)


@router.put(
    "/{account_id}",
    responses=declare_errors(NotFoundError, StaffEmailTakenError, LastAdministratorError),
)
async def update_account(
    account_id: UUID, values: StaffAccountUpdate, staff: CurrentStaff, session: TransactionSession
) -> ManagedAccount:
    account = await accounts.update_staff_account(session, account_id, values)
    record_audit(session, staff, f"Alterou a conta {accounts.describe_account(account)}")
    return ManagedAccount.model_validate(account)


@router.put("/{account_id}/password", status_code=204, responses=declare_errors(NotFoundError))
async def reset_account_password(
    account_id: UUID,
    reset: StaffPasswordReset,
    staff: CurrentStaff,
    token: SessionToken,
    session: TransactionSession,
) -> None:
    account = await get_record(session, StaffAccount, account_id)
    await accounts.set_staff_password(session, account, reset.password, kept_token=token)
    record_audit(session, staff, f"Definiu a senha da conta {account.email}")
