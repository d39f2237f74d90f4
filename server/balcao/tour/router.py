from fastapi import APIRouter

from balcao.core.dependencies import ReadSession
from balcao.core.schemas import ItemList
from balcao.middleware.public_cache import PUBLIC_READ
from balcao.tour.models import TourSpace
from balcao.tour.schemas import TourSpaceSummary
from balcao.tour.service import select_tour_spaces

router = APIRouter(tags=["Tour"], dependencies=[PUBLIC_READ])


@router.get("/tour-spaces")
async def list_tour_spaces(session: ReadSession) -> ItemList[TourSpaceSummary]:
    spaces = await session.scalars(select_tour_spaces().where(TourSpace.is_published))
    return ItemList(items=[TourSpaceSummary.model_validate(space) for space in spaces])
