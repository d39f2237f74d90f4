"""Creates valid records for tests, the dev-only routes and the demo."""

import random
from datetime import date, timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.brazil.identifiers import complete_cpf
from balcao.core.clock import get_union_today
from balcao.core.database import RecordT
from balcao.core.passwords import hasher
from balcao.dependents.models import Dependent, Kinship
from balcao.members.models import Member
from balcao.staff.models import StaffAccount, StaffRole

FACTORY_PASSWORD = "senha-de-teste"
# The lowest cost keeps tests fast; verification reads the cost from the hash.
FACTORY_PASSWORD_HASH = hasher.using(memory_cost=8, time_cost=1).hash(FACTORY_PASSWORD)


def generate_cpf() -> str:
    return complete_cpf("".join(random.sample("0123456789", 2)) + f"{uuid4().int % 10**7:07}")


async def save_record(session: AsyncSession, record: RecordT) -> RecordT:
    session.add(record)
    await session.commit()
    return record


def build_member(**overrides: Any) -> Member:
    cpf = generate_cpf()
    defaults = {
        "cpf": cpf,
        "registration_number": cpf[:9],
        "name": "Joana Pereira Lima",
        "birth_date": date(1990, 5, 10),
        "email": f"socio{cpf}@example.org",
        "phone": "19991234567",
        "job_title": "Vendedora",
        "card_expiry": get_union_today() + timedelta(days=365),
        "password_hash": FACTORY_PASSWORD_HASH,
        "postal_code": "13990010",
        "street": "Rua das Acácias",
        "number": "120",
        "district": "Centro",
        "city": "Vale Sereno",
        "state": "SP",
    }
    return Member(**defaults | overrides)


async def create_member(session: AsyncSession, **overrides: Any) -> Member:
    return await save_record(session, build_member(**overrides))


async def create_dependent(session: AsyncSession, member: Member, **overrides: Any) -> Dependent:
    defaults = {
        "member_id": member.id,
        "name": "Davi Pereira Lima",
        "birth_date": get_union_today() - timedelta(days=8 * 365),
        "kinship": Kinship.CHILD,
    }
    return await save_record(session, Dependent(**defaults | overrides))


async def create_staff(session: AsyncSession, role: StaffRole, **overrides: Any) -> StaffAccount:
    defaults = {
        "name": "Rita Campos",
        "email": f"equipe-{uuid4().hex[:8]}@example.org",
        "role": role,
        "password_hash": FACTORY_PASSWORD_HASH,
    }
    return await save_record(session, StaffAccount(**defaults | overrides))
