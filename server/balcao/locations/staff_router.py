from uuid import UUID

from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.idempotency.dependencies import Idempotency
from balcao.locations.models import Location
from balcao.locations.schemas import LocationInput, StaffLocation
from balcao.locations.service import save_location, select_locations
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(tags=["Locations"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])


@router.get("/locations")
async def list_staff_locations(
    page_range: Pagination, session: TransactionSession
) -> Page[StaffLocation]:
    return await fetch_page(session, select_locations(), page_range, StaffLocation)


@router.get("/locations/{location_id}", responses=declare_errors(NotFoundError))
async def get_staff_location(location_id: UUID, session: TransactionSession) -> StaffLocation:
    return StaffLocation.model_validate(await get_record(session, Location, location_id))


@router.post("/locations", status_code=201)
async def create_location(
    values: LocationInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> StaffLocation:
    async def create() -> Location:
        location = await save_location(session, Location(), values)
        record_audit(session, staff, f"Criou o local “{location.name}”")
        return location

    return StaffLocation.model_validate(await idempotency.create_once(Location, staff.id, create))


@router.put("/locations/{location_id}", responses=declare_errors(NotFoundError))
async def update_location(
    location_id: UUID, values: LocationInput, staff: CurrentStaff, session: TransactionSession
) -> StaffLocation:
    location = await get_record(session, Location, location_id, for_update=True)
    await save_location(session, location, values)
    record_audit(session, staff, f"Alterou o local “{location.name}”")
    return StaffLocation.model_validate(location)


@router.delete("/locations/{location_id}", status_code=204, responses=declare_errors(NotFoundError))
async def delete_location(
    location_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    location = await get_record(session, Location, location_id, for_update=True)
    await session.delete(location)
    record_audit(session, staff, f"Excluiu o local “{location.name}”")
