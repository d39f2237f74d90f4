from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.database import add_record
from balcao.locations.models import Location, LocationKind
from balcao.locations.schemas import LocationInput


def select_locations() -> Select[Location]:
    """Select the headquarters first, then the branches, then the leisure spaces."""
    return select(Location).order_by(
        Location.kind != LocationKind.HEADQUARTERS, Location.kind, Location.name, Location.id
    )


async def save_location(
    session: AsyncSession, location: Location, values: LocationInput
) -> Location:
    location.assign_values(values.model_dump(exclude={"address"}))
    location.set_address(values.address)
    return await add_record(session, location)
