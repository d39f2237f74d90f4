from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from balcao.audit.service import record_audit
from balcao.clinic import agenda, blocks, slot_generation
from balcao.clinic.errors import ProcedureMismatchError, SlotInUseError
from balcao.clinic.models import Professional, ScheduleBlock
from balcao.clinic.schedule_schemas import (
    AgendaSlot,
    ScheduleBlockDetail,
    ScheduleBlockInput,
    ScheduleBlockSummary,
    SlotPattern,
    SlotPlan,
)
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.schemas import CalendarDate, ItemList
from balcao.idempotency.dependencies import Idempotency
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(
    tags=["Clinic"],
    dependencies=[require_roles(StaffRole.CLINIC)],
    responses=declare_errors(NotFoundError),
)


@router.get("/agenda")
async def get_agenda(
    session: TransactionSession,
    day: CalendarDate,
    professional_id: Annotated[UUID | None, Query(alias="professionalId")] = None,
) -> ItemList[AgendaSlot]:
    return ItemList(items=await agenda.build_agenda(session, day, professional_id))


@router.post("/slots/preview", responses=declare_errors(ProcedureMismatchError))
async def preview_slots(pattern: SlotPattern, session: TransactionSession) -> SlotPlan:
    return (await slot_generation.plan_slots(session, pattern)).plan


@router.post("/slots", status_code=201, responses=declare_errors(ProcedureMismatchError))
async def generate_slots(
    pattern: SlotPattern, staff: CurrentStaff, session: TransactionSession
) -> SlotPlan:
    plan = await slot_generation.create_slots(session, pattern)
    period = f"de {pattern.first_day:%d/%m/%Y} a {pattern.last_day:%d/%m/%Y}"
    record_audit(session, staff, f"Abriu {plan.new_slot_count} horários {period}")
    return plan


@router.delete("/slots/{slot_id}", status_code=204, responses=declare_errors(SlotInUseError))
async def delete_slot(slot_id: UUID, staff: CurrentStaff, session: TransactionSession) -> None:
    await agenda.delete_unused_slot(session, slot_id)
    record_audit(session, staff, "Removeu um horário da agenda")


@router.get("/schedule-blocks")
async def list_schedule_blocks(
    session: TransactionSession, pagination: Pagination
) -> Page[ScheduleBlockSummary]:
    statement = blocks.SELECT_BLOCKS.order_by(ScheduleBlock.starts_at.desc(), ScheduleBlock.id)
    return await fetch_page(session, statement, pagination, ScheduleBlockSummary)


@router.post("/schedule-blocks", status_code=201)
async def create_schedule_block(
    body: ScheduleBlockInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> ScheduleBlockDetail:
    professional = await get_record(session, Professional, body.professional_id)

    async def create() -> ScheduleBlock:
        record_audit(session, staff, f"Bloqueou a agenda de {professional.name}")
        return await blocks.create_block(session, body)

    block = await idempotency.create_once(ScheduleBlock, staff.id, create)
    return await blocks.build_block_detail(session, block.id)


@router.get("/schedule-blocks/{block_id}")
async def get_schedule_block(block_id: UUID, session: TransactionSession) -> ScheduleBlockDetail:
    return await blocks.build_block_detail(session, block_id)


@router.delete("/schedule-blocks/{block_id}", status_code=204)
async def delete_schedule_block(
    block_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    """Reopen the range. The appointments that the block cancelled stay cancelled."""
    await session.delete(await get_record(session, ScheduleBlock, block_id))
    record_audit(session, staff, "Desfez um bloqueio de agenda")
