from dataclasses import replace
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from balcao.core.clock import get_union_today
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError
from balcao.core.responses import AttachmentResponse
from balcao.fees.member_fees import get_member_fee
from balcao.fees.models import Fee
from balcao.fees.schemas import MemberFeeDetail
from balcao.members.models import Member
from balcao.slips.models import Remittance, Slip
from dev.bank import BankAction, answer_remittance, write_return_file
from dev.fee_factories import FeeOptions, create_fee

router = APIRouter()


@router.post("/members/{member_id}/fees")
async def create_test_fee(
    member_id: UUID, options: FeeOptions, session: TransactionSession, runtime: CurrentRuntime
) -> MemberFeeDetail:
    member = await get_record(session, Member, member_id)
    fee = await create_fee(session, member, **options.model_dump())
    return await get_member_fee(session, runtime.url_signer, member.id, fee.id)


@router.get("/bank/{action}", response_class=AttachmentResponse)
async def download_return_file(
    action: BankAction,
    session: TransactionSession,
    runtime: CurrentRuntime,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
) -> AttachmentResponse:
    """Answer the latest remittance as the bank would: all its slips, or those of `memberId`."""
    remittances = select(Remittance).order_by(Remittance.created_at.desc())
    member_slips = (
        select(Slip.remittance_id, Slip.nosso_numero).join(Fee).filter_by(member_id=member_id)
    )
    slips = (await session.execute(member_slips)).all()
    if member_id:
        remittances = remittances.where(Remittance.id.in_([slip.remittance_id for slip in slips]))
    remittance = await session.scalar(remittances.limit(1))
    if remittance is None:
        raise NotFoundError("No remittance has been exported.")
    content = await runtime.media.read(remittance.media_path)
    file = answer_remittance(content, action, get_union_today())
    if member_id:
        nosso_numeros = {slip.nosso_numero for slip in slips}
        file = replace(file, events=[e for e in file.events if e.nosso_numero in nosso_numeros])
    return AttachmentResponse(
        write_return_file(file), f"retorno-{file.sequence_number}-{action}.ret"
    )
