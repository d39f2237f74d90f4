from typing import Annotated

from fastapi import APIRouter, Body

from balcao.core.dependencies import ReadSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.declarations import verification
from balcao.declarations.schemas import VerifiedDeclaration

router = APIRouter(tags=["DeclarationCheck"])


@router.post("/declaration-checks", responses=declare_errors(NotFoundError))
async def check_declaration(
    code: Annotated[str, Body(embed=True, max_length=100)], session: ReadSession
) -> VerifiedDeclaration:
    """Confirm a generated declaration. A POST keeps `code` out of URLs and their logs."""
    return await verification.verify_declaration(session, code)
