from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.content_files.models import FilePurpose
from balcao.content_files.service import resolve_file
from balcao.core.database import add_record
from balcao.core.errors import ValidationFailedError
from balcao.tour.models import TourSpace
from balcao.tour.schemas import TourSpaceInput


def select_tour_spaces() -> Select[TourSpace]:
    return select(TourSpace).order_by(TourSpace.position, TourSpace.created_at)


async def save_tour_space(
    session: AsyncSession, space: TourSpace, values: TourSpaceInput
) -> TourSpace:
    if (values.panorama is None) == (values.external_url is None):
        raise ValidationFailedError(field_errors={"externalUrl": "one_tour_source_required"})
    space.panorama = await resolve_file(session, values.panorama, FilePurpose.PANORAMA)
    space.assign_values(values.model_dump(exclude={"panorama"}))
    return await add_record(session, space)
