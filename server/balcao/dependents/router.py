from uuid import UUID

from fastapi import APIRouter, UploadFile

from balcao.auth.dependencies import CurrentClaims, CurrentMember
from balcao.core.dependencies import CurrentRuntime, ReadSession, TransactionSession
from balcao.core.errors import UnauthenticatedError, declare_errors
from balcao.core.runtime import Runtime
from balcao.core.schemas import ItemList
from balcao.dependents import lookup, photos, service
from balcao.dependents.errors import SAVE_ERRORS, DependentLimitError, DependentNotFoundError
from balcao.dependents.models import Dependent
from balcao.dependents.schemas import DependentDetail, DependentInput, SavedDependent
from balcao.idempotency.dependencies import Idempotency
from balcao.media.uploads import MAX_PHONE_PHOTO_BYTES, read_upload
from balcao.members.registry import lock_editable_member

PHOTO_UPLOAD_PURPOSE = "dependent_photo"
NOT_FOUND = declare_errors(DependentNotFoundError)

router = APIRouter(
    prefix="/dependents", tags=["Dependents"], responses=declare_errors(UnauthenticatedError)
)


def build_saved_dependent(runtime: Runtime, dependent: Dependent) -> SavedDependent:
    token = runtime.url_signer.create_token(
        PHOTO_UPLOAD_PURPOSE, f"{dependent.member_id} {dependent.id}"
    )
    detail = lookup.build_dependent_detail(runtime.media, dependent)
    return SavedDependent(**dict(detail), photo_upload_url=f"/dependents/photo-upload/{token}")


@router.get("")
async def list_dependents(
    claims: CurrentClaims, session: ReadSession, runtime: CurrentRuntime
) -> ItemList[DependentDetail]:
    dependents = await lookup.find_member_dependents(session, claims.member_id)
    return ItemList(
        items=[lookup.build_dependent_detail(runtime.media, item) for item in dependents]
    )


@router.post("", status_code=201, responses=declare_errors(*SAVE_ERRORS, DependentLimitError))
async def create_dependent(
    values: DependentInput,
    member: CurrentMember,
    session: TransactionSession,
    runtime: CurrentRuntime,
    idempotency: Idempotency,
) -> SavedDependent:
    dependent = await idempotency.create_once(
        Dependent, member.id, lambda: service.add_dependent(session, member, values)
    )
    return build_saved_dependent(runtime, dependent)


@router.put("/{dependent_id}", responses=declare_errors(*SAVE_ERRORS, DependentNotFoundError))
async def update_dependent(
    dependent_id: UUID,
    values: DependentInput,
    member: CurrentMember,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> SavedDependent:
    dependent = await lookup.get_member_dependent(session, member.id, dependent_id)
    await service.save_dependent(session, member, dependent, values)
    return build_saved_dependent(runtime, dependent)


@router.delete("/{dependent_id}", status_code=204, responses=NOT_FOUND)
async def delete_dependent(
    dependent_id: UUID, member: CurrentMember, session: TransactionSession
) -> None:
    dependent = await lookup.get_member_dependent(session, member.id, dependent_id)
    await service.remove_dependent(session, dependent)


@router.delete("/{dependent_id}/photo", status_code=204, responses=NOT_FOUND)
async def delete_dependent_photo(
    dependent_id: UUID, member: CurrentMember, session: TransactionSession
) -> None:
    dependent = await lookup.get_member_dependent(session, member.id, dependent_id)
    await photos.remove_dependent_photo(session, dependent)


@router.put("/photo-upload/{token}", status_code=204, include_in_schema=False)
async def upload_dependent_photo(
    token: str, file: UploadFile, session: TransactionSession, runtime: CurrentRuntime
) -> None:
    signed_ids = runtime.url_signer.read_token(PHOTO_UPLOAD_PURPOSE, token)
    member_id, dependent_id = map(UUID, signed_ids.split())
    await lock_editable_member(session, member_id)
    dependent = await lookup.get_member_dependent(session, member_id, dependent_id)
    content = await read_upload(file, MAX_PHONE_PHOTO_BYTES)
    await photos.set_dependent_photo(session, runtime.media, dependent, content)
