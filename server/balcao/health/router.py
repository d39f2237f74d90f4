from fastapi import APIRouter
from sqlalchemy import select

from balcao.core.dependencies import ReadSession
from balcao.core.errors import ServiceUnavailableError, declare_errors
from balcao.core.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["Health"])


class Health(ApiModel):
    status: str


@router.get("")
async def check_liveness() -> Health:
    """Answer without touching the database."""
    return Health(status="ok")


@router.get("/ready", responses=declare_errors(ServiceUnavailableError))
async def check_readiness(session: ReadSession) -> Health:
    await session.execute(select(1))
    return Health(status="ok")


@router.head("/reachability", status_code=204)
async def confirm_reachability() -> None:
    """Answer the app's connectivity probe."""
