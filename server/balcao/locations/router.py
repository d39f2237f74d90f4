from fastapi import APIRouter
from sqlalchemy.orm import selectinload

from balcao.core.dependencies import ReadSession
from balcao.core.schemas import ItemList
from balcao.locations.models import Location
from balcao.locations.schemas import UnionLocation
from balcao.locations.service import select_locations
from balcao.middleware.public_cache import PUBLIC_READ

router = APIRouter(tags=["Locations"], dependencies=[PUBLIC_READ])


@router.get("/locations")
async def list_locations(session: ReadSession) -> ItemList[UnionLocation]:
    locations = await session.scalars(
        select_locations().where(Location.is_published).options(selectinload(Location.tour_spaces))
    )
    return ItemList(items=[UnionLocation.model_validate(location) for location in locations])
