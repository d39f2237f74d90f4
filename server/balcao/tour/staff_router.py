from uuid import UUID

from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.content_files.errors import UnknownFileError
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.idempotency.dependencies import Idempotency
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole
from balcao.tour.models import TourSpace
from balcao.tour.schemas import StaffTourSpace, TourSpaceInput
from balcao.tour.service import save_tour_space, select_tour_spaces

router = APIRouter(tags=["Tour"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])


@router.get("/tour-spaces")
async def list_staff_tour_spaces(
    page_range: Pagination, session: TransactionSession
) -> Page[StaffTourSpace]:
    return await fetch_page(session, select_tour_spaces(), page_range, StaffTourSpace)


@router.get("/tour-spaces/{space_id}", responses=declare_errors(NotFoundError))
async def get_staff_tour_space(space_id: UUID, session: TransactionSession) -> StaffTourSpace:
    return StaffTourSpace.model_validate(await get_record(session, TourSpace, space_id))


@router.post("/tour-spaces", status_code=201, responses=declare_errors(UnknownFileError))
async def create_tour_space(
    values: TourSpaceInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> StaffTourSpace:
    async def create() -> TourSpace:
        space = await save_tour_space(session, TourSpace(), values)
        record_audit(session, staff, f"Criou o espaço do tour “{space.name}”")
        return space

    return StaffTourSpace.model_validate(await idempotency.create_once(TourSpace, staff.id, create))


@router.put("/tour-spaces/{space_id}", responses=declare_errors(NotFoundError, UnknownFileError))
async def update_tour_space(
    space_id: UUID, values: TourSpaceInput, staff: CurrentStaff, session: TransactionSession
) -> StaffTourSpace:
    space = await get_record(session, TourSpace, space_id, for_update=True)
    await save_tour_space(session, space, values)
    record_audit(session, staff, f"Alterou o espaço do tour “{space.name}”")
    return StaffTourSpace.model_validate(space)


@router.delete("/tour-spaces/{space_id}", status_code=204, responses=declare_errors(NotFoundError))
async def delete_tour_space(
    space_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    space = await get_record(session, TourSpace, space_id, for_update=True)
    await session.delete(space)
    record_audit(session, staff, f"Excluiu o espaço do tour “{space.name}”")
