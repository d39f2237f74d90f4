from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from balcao.auth.dependencies import CurrentClaims, CurrentMember
from balcao.core.dependencies import CurrentRuntime, ReadSession, TransactionSession
from balcao.core.errors import NotFoundError, UnauthenticatedError, declare_errors
from balcao.fees import member_fees
from balcao.fees.errors import TreasuryBusyError
from balcao.fees.locking import lock_ledger_with_timeout
from balcao.fees.schemas import (
    MemberFeeDetail,
    MemberFeeList,
    OutstandingFees,
    SlipState,
    StatementPage,
)
from balcao.fees.statement import get_statement_page
from balcao.slips.errors import SlipNotApplicableError
from balcao.slips.lifecycle import replace_slips

router = APIRouter(tags=["Fees"], responses=declare_errors(UnauthenticatedError))


@router.get("/fees")
async def list_fees(
    claims: CurrentClaims,
    runtime: CurrentRuntime,
    year: Annotated[int | None, Query(ge=1900, le=2100)] = None,
) -> MemberFeeList:
    """List the fees of `year`, which defaults to the latest year that has any."""
    return await member_fees.list_member_fees(
        runtime.database, runtime.url_signer, claims.member_id, year
    )


@router.get("/fees/summary")
async def get_fee_summary(claims: CurrentClaims, session: ReadSession) -> OutstandingFees:
    return await member_fees.get_outstanding_fees(session, claims.member_id)


@router.get("/fees/{fee_id}", responses=declare_errors(NotFoundError))
async def get_fee(
    fee_id: UUID, claims: CurrentClaims, session: ReadSession, runtime: CurrentRuntime
) -> MemberFeeDetail:
    return await member_fees.get_member_fee(session, runtime.url_signer, claims.member_id, fee_id)


@router.post(
    "/fees/{fee_id}/slip",
    responses=declare_errors(NotFoundError, SlipNotApplicableError, TreasuryBusyError),
)
async def request_slip(
    fee_id: UUID, member: CurrentMember, session: TransactionSession, runtime: CurrentRuntime
) -> MemberFeeDetail:
    """Ask for a new slip. Changes nothing while one is payable or being prepared."""
    await lock_ledger_with_timeout(session)
    fee = await member_fees.get_member_fee(session, runtime.url_signer, member.id, fee_id)
    if fee.slip_state == SlipState.NONE:
        raise SlipNotApplicableError
    if fee.slip_state == SlipState.UNAVAILABLE:
        await replace_slips(session, [fee_id])
        fee.slip_state = SlipState.PREPARING
    return fee


@router.get("/statement")
async def get_statement(
    claims: CurrentClaims,
    runtime: CurrentRuntime,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
) -> StatementPage:
    return await get_statement_page(runtime.database, claims.member_id, cursor)
