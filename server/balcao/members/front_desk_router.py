"""Writes to the member registry."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile

from balcao.audit.service import record_audit
from balcao.auth.access_codes import issue_access_code
from balcao.auth.models import CodeChannel
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, PayloadTooLargeError, declare_errors
from balcao.idempotency.dependencies import Idempotency
from balcao.media.errors import ImageTooLargeError, InvalidImageError
from balcao.media.images import MAX_IMAGE_BYTES
from balcao.media.uploads import read_upload
from balcao.members import errors, registry, schemas
from balcao.members.models import Member, MemberStatus
from balcao.members.photos import remove_member_photo, set_member_photo
from balcao.members.renewal import extend_card_expiries
from balcao.members.staff_router import build_staff_member
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

STATUS_CHANGE_DESCRIPTIONS = {
    MemberStatus.ACTIVE: "Reativou o sócio",
    MemberStatus.SUSPENDED: "Suspendeu o sócio",
    MemberStatus.CANCELLED: "Cancelou a filiação",
}
EDIT_ERRORS = (NotFoundError, errors.MemberErasedError)
SAVE_ERRORS = tuple(registry.CONSTRAINT_ERRORS.values())
PHOTO_ERRORS = (InvalidImageError, ImageTooLargeError, PayloadTooLargeError)

router = APIRouter(tags=["Members"], dependencies=[require_roles(StaffRole.FRONT_DESK)])


async def get_editable_member(member_id: UUID, session: TransactionSession) -> Member:
    return await registry.lock_editable_member(session, member_id)


EditableMember = Annotated[Member, Depends(get_editable_member)]


@router.post("/members", status_code=201, responses=declare_errors(*SAVE_ERRORS))
async def create_member(
    creation: schemas.MemberCreation,
    idempotency: Idempotency,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> schemas.StaffMember:
    async def create() -> Member:
        member = await registry.register_member(session, creation)
        record_audit(session, staff, "Cadastrou o sócio", member_id=member.id)
        return member

    member = await idempotency.create_once(Member, staff.id, create)
    return await build_staff_member(session, runtime.media, member)


@router.put("/members/{member_id}", responses=declare_errors(*EDIT_ERRORS, *SAVE_ERRORS))
async def update_member(
    values: schemas.MemberInput,
    member: EditableMember,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> schemas.StaffMember:
    await registry.replace_member_data(session, member, values)
    record_audit(session, staff, "Alterou o cadastro", member_id=member.id)
    return await build_staff_member(session, runtime.media, member)


@router.put(
    "/members/{member_id}/status",
    status_code=204,
    responses=declare_errors(*EDIT_ERRORS, errors.StatusUnchangedError),
)
async def change_member_status(
    change: schemas.MemberStatusChange,
    member: EditableMember,
    staff: CurrentStaff,
    session: TransactionSession,
) -> None:
    await registry.apply_status_change(session, member, change)
    record_audit(session, staff, STATUS_CHANGE_DESCRIPTIONS[change.status], member_id=member.id)


@router.put(
    "/members/{member_id}/photo",
    status_code=204,
    responses=declare_errors(*EDIT_ERRORS, *PHOTO_ERRORS),
)
async def replace_member_photo(
    file: UploadFile,
    member: EditableMember,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> None:
    await set_member_photo(session, runtime.media, member, await read_upload(file, MAX_IMAGE_BYTES))
    record_audit(session, staff, "Trocou a foto", member_id=member.id)


@router.delete(
    "/members/{member_id}/photo", status_code=204, responses=declare_errors(*EDIT_ERRORS)
)
async def delete_member_photo(
    member: EditableMember, staff: CurrentStaff, session: TransactionSession
) -> None:
    await remove_member_photo(session, member)
    record_audit(session, staff, "Removeu a foto", member_id=member.id)


@router.post(
    "/members/{member_id}/access-codes", status_code=201, responses=declare_errors(*EDIT_ERRORS)
)
async def issue_front_desk_access_code(
    member: EditableMember,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> schemas.FrontDeskAccessCode:
    issued = await issue_access_code(session, runtime.settings, member, CodeChannel.FRONT_DESK)
    record_audit(session, staff, "Gerou um código de acesso", member_id=member.id)
    return schemas.FrontDeskAccessCode.model_validate(issued)


@router.post("/card-renewals", responses=declare_errors(errors.ExpiryOutOfRangeError))
async def renew_cards(
    renewal: schemas.CardRenewalRequest, staff: CurrentStaff, session: TransactionSession
) -> schemas.CardRenewalResult:
    member_ids = await extend_card_expiries(session, renewal)
    expiry = f"{renewal.card_expiry:%d/%m/%Y}"
    if len(member_ids) == 1:
        record_audit(session, staff, f"Renovou a carteirinha até {expiry}", member_id=member_ids[0])
    elif member_ids:
        record_audit(session, staff, f"Renovou {len(member_ids)} carteirinhas até {expiry}")
    return schemas.CardRenewalResult(renewed_count=len(member_ids))
