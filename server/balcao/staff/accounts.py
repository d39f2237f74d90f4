from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.database import add_record, get_record, translate_constraint_errors
from balcao.core.passwords import hash_password
from balcao.core.search import match_words
from balcao.rate_limits.lockout import clear_lockout
from balcao.staff.errors import LastAdministratorError, StaffEmailTakenError
from balcao.staff.models import StaffAccount, StaffRole
from balcao.staff.schemas import StaffAccountCreation, StaffAccountUpdate
from balcao.staff.sessions import end_account_sessions

ROLE_NAMES = {
    StaffRole.ADMINISTRATOR: "Administração",
    StaffRole.FRONT_DESK: "Atendimento",
    StaffRole.CLINIC: "Clínica",
    StaffRole.TREASURY: "Tesouraria",
    StaffRole.COMMUNICATIONS: "Comunicação",
}


def describe_account(account: StaffAccount) -> str:
    """Describe the account's access, for the audit log."""
    state = "ativa" if account.is_active else "desativada"
    return f"{account.email} ({ROLE_NAMES[account.role]}, {state})"


def select_staff_accounts(search_text: str) -> Select[StaffAccount]:
    return (
        select(StaffAccount)
        .where(match_words(StaffAccount.search_text, search_text))
        .order_by(StaffAccount.is_active.desc(), StaffAccount.search_text)
    )


async def save_account(session: AsyncSession, account: StaffAccount) -> None:
    with translate_constraint_errors({"staff_accounts_email_key": StaffEmailTakenError}):
        await add_record(session, account)


async def create_staff_account(
    session: AsyncSession, creation: StaffAccountCreation
) -> StaffAccount:
    account = StaffAccount(
        name=creation.name,
        email=creation.email,
        role=creation.role,
        password_hash=await hash_password(creation.password),
    )
    await save_account(session, account)
    return account


async def lock_administrator_ids(session: AsyncSession) -> list[UUID]:
    """Lock the active administrators, so that two cannot demote each other concurrently."""
    administrator_ids = await session.scalars(
        select(StaffAccount.id)
        .where(StaffAccount.role == StaffRole.ADMINISTRATOR, StaffAccount.is_active)
        .order_by(StaffAccount.id)
        .with_for_update(key_share=True)
    )
    return list(administrator_ids)


async def update_staff_account(
    session: AsyncSession, account_id: UUID, values: StaffAccountUpdate
) -> StaffAccount:
    is_last_administrator = await lock_administrator_ids(session) == [account_id]
    if is_last_administrator and not (values.is_active and values.role is StaffRole.ADMINISTRATOR):
        raise LastAdministratorError
    account = await get_record(session, StaffAccount, account_id, for_update=True)
    account.assign_values(dict(values))
    await save_account(session, account)
    if not account.is_active:
        await end_account_sessions(session, account.id)
    return account


async def set_staff_password(
    session: AsyncSession, account: StaffAccount, password: str, *, kept_token: str | None
) -> None:
    """Replace the password, lift any lockout, and end every session except `kept_token`'s."""
    account.password_hash = await hash_password(password)
    await clear_lockout(session, account.email)
    await end_account_sessions(session, account.id, kept_token)
