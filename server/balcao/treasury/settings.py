from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.database import add_record
from balcao.fees.locking import lock_ledger
from balcao.treasury.errors import BankAccountMissingError, UnionDetailsMissingError
from balcao.treasury.models import BankAccount, TreasurySettings
from balcao.treasury.schemas import BankAccountFields, TreasurySettingsFields
from balcao.union.models import UnionSettings
from balcao.union.service import get_union_settings

COUNTER_NAMES = ("next_slip_number", "next_remittance_number")


async def get_treasury_settings(session: AsyncSession) -> TreasurySettings:
    return await session.get_one(TreasurySettings, 1, populate_existing=True)


async def get_bank_account(session: AsyncSession) -> BankAccount:
    account = (await get_treasury_settings(session)).bank_account
    if account is None:
        raise BankAccountMissingError
    return account


async def get_beneficiary(session: AsyncSession) -> UnionSettings:
    """Return the union's settings, provided that they can identify it to a bank."""
    union = await get_union_settings(session)
    if not (union.cnpj and union.city):
        raise UnionDetailsMissingError
    return union


async def check_beneficiary_details(session: AsyncSession) -> None:
    """Raise if slips or Pix are set up and the union's settings cannot identify it."""
    settings = await get_treasury_settings(session)
    if settings.bank_account or settings.pix_key:
        await get_beneficiary(session)


async def save_treasury_settings(
    session: AsyncSession, fields: TreasurySettingsFields
) -> TreasurySettings:
    await lock_ledger(session)
    account = await save_bank_account(session, fields.bank_account) if fields.bank_account else None
    settings = await get_treasury_settings(session)
    settings.assign_values(fields.model_dump(exclude={"bank_account"}))
    settings.bank_account = account
    await session.flush()
    await check_beneficiary_details(session)
    return await get_treasury_settings(session)


async def save_bank_account(session: AsyncSession, fields: BankAccountFields) -> BankAccount:
    account = await session.scalar(
        select(BankAccount).filter_by(
            bank_code=fields.bank_code, beneficiary_code=fields.beneficiary_code
        )
    )
    values = fields.model_dump()
    if account is None:
        return await add_record(session, BankAccount(**values))
    # A form opened before the last remittance must not make the bank see a number twice.
    counters = {name: max(values[name], getattr(account, name)) for name in COUNTER_NAMES}
    account.assign_values(values | counters)
    return account
