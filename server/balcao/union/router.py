from fastapi import APIRouter

from balcao.core.dependencies import ReadSession
from balcao.middleware.public_cache import PUBLIC_READ
from balcao.union.schemas import UnionProfile
from balcao.union.service import get_union_settings

router = APIRouter(tags=["Union"], dependencies=[PUBLIC_READ])


@router.get("/union")
async def get_union(session: ReadSession) -> UnionProfile:
    return UnionProfile.model_validate(await get_union_settings(session))
