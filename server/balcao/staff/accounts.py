from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.database import translate_constraint_errors
from balcao.core.passwords import hash_password
from balcao.staff.errors import StaffEmailTakenError
from balcao.staff.models import StaffAccount
from balcao.staff.schemas import StaffAccountCreation


async def create_staff_account(
    session: AsyncSession, creation: StaffAccountCreation
) -> StaffAccount:
    account = StaffAccount(
        name=creation.name,
        email=creation.email,
        role=creation.role,
        password_hash=await hash_password(creation.password),
    )
    session.add(account)
    with translate_constraint_errors({"staff_accounts_email_key": StaffEmailTakenError}):
        await session.flush()
    return account
