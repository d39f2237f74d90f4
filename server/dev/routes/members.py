from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from balcao.core.clock import get_union_today
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.schemas import ApiModel
from balcao.members.models import Employer, MemberStatus, PaymentMethod
from balcao.members.photos import set_member_photo
from dev import factories
from dev.seed.assets import read_portrait

router = APIRouter()


class MemberOptions(ApiModel):
    name: str = "Joana Pereira Lima"
    status: MemberStatus = MemberStatus.ACTIVE
    payment_method: PaymentMethod = PaymentMethod.SLIP
    days_until_card_expiry: int = 365
    has_password: bool = True
    has_photo: bool = True
    dependent_names: list[str] = []  # noqa: RUF012


class CreatedMember(ApiModel):
    id: UUID
    name: str
    cpf: str
    email: str
    registration_number: str
    password: str = factories.FACTORY_PASSWORD


@router.post("/members")
async def create_test_member(
    options: MemberOptions, session: TransactionSession, runtime: CurrentRuntime
) -> CreatedMember:
    member = await factories.create_member(
        session,
        name=options.name,
        status=options.status,
        payment_method=options.payment_method,
        card_expiry=get_union_today() + timedelta(days=options.days_until_card_expiry),
        password_hash=factories.FACTORY_PASSWORD_HASH if options.has_password else None,
        employer=await session.scalar(select(Employer).filter_by(name="Lojas Girassol")),
    )
    for name in options.dependent_names:
        await factories.create_dependent(session, member, name=name)
    if options.has_photo:
        await set_member_photo(session, runtime.media, member, read_portrait("woman-1"))
    return CreatedMember.model_validate(member)
