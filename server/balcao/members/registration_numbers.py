from sqlalchemy import BigInteger, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.members.models import Member

REGISTRATION_NUMBER_PATTERN = r"^[0-9A-Z./-]{1,20}$"


async def lock_registration_numbers(session: AsyncSession) -> None:
    """Make other transactions wait with their new numbers until this one ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("registration_numbers"))))


async def allocate_registration_numbers(session: AsyncSession, count: int) -> list[str]:
    """Return the `count` numbers after the highest numeric one, which staff may have imported."""
    await lock_registration_numbers(session)
    highest_number = await session.scalar(
        select(func.max(Member.registration_number.cast(BigInteger))).where(
            Member.registration_number.regexp_match("^[0-9]{1,15}$")
        )
    )
    first_number = (highest_number or 0) + 1
    return [f"{number:06}" for number in range(first_number, first_number + count)]
