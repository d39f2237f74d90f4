from fastapi import APIRouter

from balcao.auth.dependencies import CurrentClaims
from balcao.cards.schemas import MembershipCard
from balcao.cards.service import build_card
from balcao.core.dependencies import CurrentRuntime, ReadSession
from balcao.core.errors import UnauthenticatedError, declare_errors

router = APIRouter(tags=["Card"], responses=declare_errors(UnauthenticatedError))


@router.get("/me/card")
async def get_card(
    claims: CurrentClaims, session: ReadSession, runtime: CurrentRuntime
) -> MembershipCard:
    return await build_card(runtime, session, claims.member_id)
