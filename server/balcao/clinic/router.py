from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from balcao.auth.dependencies import CurrentClaims
from balcao.clinic import availability
from balcao.clinic.models import Specialty
from balcao.clinic.schemas import BookableProfessional, FreeSlotList, ProcedureDetail
from balcao.core.dependencies import CurrentRuntime, ReadSession
from balcao.core.errors import UnauthenticatedError, declare_errors
from balcao.core.schemas import ItemList

router = APIRouter(tags=["Appointments"], responses=declare_errors(UnauthenticatedError))


@router.get("/slots")
async def list_slots(
    _claims: CurrentClaims,
    runtime: CurrentRuntime,
    professional_id: Annotated[UUID, Query(alias="professionalId")],
    procedure_id: Annotated[UUID, Query(alias="procedureId")],
) -> FreeSlotList:
    """List the free slots from two hours to 90 days ahead, earliest first."""
    return await availability.find_free_slots(runtime.database, professional_id, procedure_id)


@router.get("/professionals")
async def list_professionals(
    _claims: CurrentClaims, session: ReadSession, specialty: Specialty | None = None
) -> ItemList[BookableProfessional]:
    """List the active professionals, by their next free slot."""
    return ItemList(items=await availability.find_bookable_professionals(session, specialty))


@router.get("/procedures")
async def list_procedures(
    _claims: CurrentClaims,
    session: ReadSession,
    specialty: Specialty | None = None,
    professional_id: Annotated[UUID | None, Query(alias="professionalId")] = None,
) -> ItemList[ProcedureDetail]:
    """List the active procedures; with `professionalId`, those that have a free slot."""
    procedures = await availability.find_bookable_procedures(session, specialty, professional_id)
    return ItemList(items=procedures)
