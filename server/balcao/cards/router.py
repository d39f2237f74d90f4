from fastapi import APIRouter

from balcao.auth.dependencies import CurrentClaims
from balcao.cards.schemas import MembershipCard
from balcao.cards.service import build_card
from balcao.core.dependencies import CurrentRuntime
from balcao.core.errors import UnauthenticatedError, declare_errors

router = APIRouter(tags=["Card"], responses=declare_errors(UnauthenticatedError))


@router.get("/me/card")
async def get_card(claims: CurrentClaims, runtime: CurrentRuntime) -> MembershipCard:
    return await build_card(runtime, claims.member_id)
