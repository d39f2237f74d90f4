from uuid import UUID

from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.content_files.errors import UnknownFileError
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.idempotency.dependencies import Idempotency
from balcao.leaders.models import Leader
from balcao.leaders.schemas import LeaderInput, StaffLeader
from balcao.leaders.service import save_leader, select_leaders
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(tags=["Pages"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])


@router.get("/leaders")
async def list_staff_leaders(
    page_range: Pagination, session: TransactionSession
) -> Page[StaffLeader]:
    return await fetch_page(session, select_leaders(), page_range, StaffLeader)


@router.get("/leaders/{leader_id}", responses=declare_errors(NotFoundError))
async def get_staff_leader(leader_id: UUID, session: TransactionSession) -> StaffLeader:
    return StaffLeader.model_validate(await get_record(session, Leader, leader_id))


@router.post("/leaders", status_code=201, responses=declare_errors(UnknownFileError))
async def create_leader(
    values: LeaderInput, staff: CurrentStaff, session: TransactionSession, idempotency: Idempotency
) -> StaffLeader:
    async def create() -> Leader:
        leader = await save_leader(session, Leader(), values)
        record_audit(session, staff, f"Criou o dirigente do cargo “{leader.role}”")
        return leader

    return StaffLeader.model_validate(await idempotency.create_once(Leader, staff.id, create))


@router.put("/leaders/{leader_id}", responses=declare_errors(NotFoundError, UnknownFileError))
async def update_leader(
    leader_id: UUID, values: LeaderInput, staff: CurrentStaff, session: TransactionSession
) -> StaffLeader:
    leader = await get_record(session, Leader, leader_id, for_update=True)
    await save_leader(session, leader, values)
    record_audit(session, staff, f"Alterou o dirigente do cargo “{leader.role}”")
    return StaffLeader.model_validate(leader)


@router.delete("/leaders/{leader_id}", status_code=204, responses=declare_errors(NotFoundError))
async def delete_leader(leader_id: UUID, staff: CurrentStaff, session: TransactionSession) -> None:
    leader = await get_record(session, Leader, leader_id, for_update=True)
    await session.delete(leader)
    record_audit(session, staff, f"Excluiu o dirigente do cargo “{leader.role}”")
