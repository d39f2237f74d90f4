from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile

from balcao.audit.member_views import record_member_view
from balcao.audit.service import record_audit
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.schemas import ItemList
from balcao.dependents import lookup, photos, service
from balcao.dependents.errors import SAVE_ERRORS, DependentLimitError, DependentNotFoundError
from balcao.dependents.models import Dependent
from balcao.dependents.schemas import DependentDetail, DependentInput
from balcao.idempotency.dependencies import Idempotency
from balcao.media.errors import ImageTooLargeError, InvalidImageError
from balcao.media.images import MAX_IMAGE_BYTES
from balcao.media.uploads import read_upload
from balcao.members.front_desk_router import EditableMember
from balcao.members.models import Member
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(
    prefix="/members/{member_id}/dependents",
    tags=["Dependents"],
    responses=declare_errors(NotFoundError, DependentNotFoundError),
)
FRONT_DESK_ONLY = [require_roles(StaffRole.FRONT_DESK)]


async def get_editable_dependent(
    dependent_id: UUID, member: EditableMember, session: TransactionSession
) -> Dependent:
    return await lookup.get_member_dependent(session, member.id, dependent_id)


EditableDependent = Annotated[Dependent, Depends(get_editable_dependent)]


@router.get("", dependencies=[require_roles(StaffRole.FRONT_DESK, StaffRole.CLINIC)])
async def list_member_dependents(
    member_id: UUID, staff: CurrentStaff, session: TransactionSession, runtime: CurrentRuntime
) -> ItemList[DependentDetail]:
    await record_member_view(session, staff, await get_record(session, Member, member_id))
    dependents = await lookup.find_member_dependents(session, member_id)
    return ItemList(
        items=[lookup.build_dependent_detail(runtime.media, item) for item in dependents]
    )


@router.post(
    "",
    status_code=201,
    dependencies=FRONT_DESK_ONLY,
    responses=declare_errors(*SAVE_ERRORS, DependentLimitError),
)
async def create_member_dependent(
    values: DependentInput,
    member: EditableMember,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
    idempotency: Idempotency,
) -> DependentDetail:
    async def create() -> Dependent:
        record_audit(session, staff, "Cadastrou um dependente", member_id=member.id)
        return await service.add_dependent(session, member, values)

    dependent = await idempotency.create_once(Dependent, staff.id, create)
    return lookup.build_dependent_detail(runtime.media, dependent)


@router.put(
    "/{dependent_id}",
    status_code=204,
    dependencies=FRONT_DESK_ONLY,
    responses=declare_errors(*SAVE_ERRORS),
)
async def update_member_dependent(
    values: DependentInput,
    member: EditableMember,
    dependent: EditableDependent,
    staff: CurrentStaff,
    session: TransactionSession,
) -> None:
    await service.save_dependent(session, member, dependent, values)
    record_audit(session, staff, "Alterou um dependente", member_id=member.id)


@router.delete("/{dependent_id}", status_code=204, dependencies=FRONT_DESK_ONLY)
async def delete_member_dependent(
    dependent: EditableDependent, staff: CurrentStaff, session: TransactionSession
) -> None:
    await service.remove_dependent(session, dependent)
    record_audit(session, staff, "Excluiu um dependente", member_id=dependent.member_id)


@router.put(
    "/{dependent_id}/photo",
    status_code=204,
    dependencies=FRONT_DESK_ONLY,
    responses=declare_errors(InvalidImageError, ImageTooLargeError),
)
async def replace_member_dependent_photo(
    file: UploadFile,
    dependent: EditableDependent,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> None:
    content = await read_upload(file, MAX_IMAGE_BYTES)
    await photos.set_dependent_photo(session, runtime.media, dependent, content)
    record_audit(session, staff, "Trocou a foto de um dependente", member_id=dependent.member_id)
