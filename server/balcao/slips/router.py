from uuid import UUID

from fastapi import APIRouter, Response

from balcao.auth.dependencies import CurrentClaims
from balcao.core.dependencies import CurrentRuntime, ReadSession
from balcao.core.errors import UnauthenticatedError, declare_errors
from balcao.slips import queries
from balcao.slips.documents import PDF_MEDIA_TYPE, SLIP_PDF_PURPOSE, render_slip_pdf
from balcao.slips.schemas import SlipVerification, SlipVerificationInput

router = APIRouter(tags=["Slips"])


@router.post("/slips/verification", responses=declare_errors(UnauthenticatedError))
async def verify_slip(
    body: SlipVerificationInput, claims: CurrentClaims, session: ReadSession
) -> SlipVerification:
    """Tell whether the union issued a digital line to this member."""
    return await queries.verify_slip(session, claims.member_id, body.digital_line)


@router.get("/files/slips/{token}", include_in_schema=False)
async def download_slip_pdf(token: str, session: ReadSession, runtime: CurrentRuntime) -> Response:
    slip_id = UUID(runtime.url_signer.read_token(SLIP_PDF_PURPOSE, token))
    content = await render_slip_pdf(session, slip_id)
    return Response(content, media_type=PDF_MEDIA_TYPE, headers={"Cache-Control": "no-store"})
