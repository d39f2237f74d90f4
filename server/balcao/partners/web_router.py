from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import APIKeyHeader

from balcao.core.dependencies import CurrentRuntime, ReadSession, TransactionSession
from balcao.core.errors import declare_errors
from balcao.partners.card_checks import check_code, encode_public_key
from balcao.partners.errors import InvalidPartnerKeyError, PartnerKeyRequiredError
from balcao.partners.keys import authenticate_partner
from balcao.partners.schemas import CardCheck, CardCheckRequest, CardPublicKey, PartnerProfile
from balcao.rate_limits.errors import RateLimitedError

KEY_ERRORS = (PartnerKeyRequiredError, InvalidPartnerKeyError)

PartnerKeyHeader = Annotated[
    str | None, Depends(APIKeyHeader(name="X-Partner-Key", auto_error=False))
]

router = APIRouter(tags=["Partners"])


@router.post("/card-checks", responses=declare_errors(*KEY_ERRORS, RateLimitedError))
async def check_card(
    request: CardCheckRequest,
    key: PartnerKeyHeader,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> CardCheck:
    return await check_code(runtime, session, request.code, key)


@router.get("/partner", responses=declare_errors(*KEY_ERRORS))
async def get_partner_profile(key: PartnerKeyHeader, session: ReadSession) -> PartnerProfile:
    return PartnerProfile.model_validate(await authenticate_partner(session, key))


@router.get("/card-public-key")
async def get_card_public_key(runtime: CurrentRuntime) -> CardPublicKey:
    return encode_public_key(runtime.settings)
