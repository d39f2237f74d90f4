from uuid import UUID

from fastapi import APIRouter, UploadFile

from balcao.auth.dependencies import CurrentClaims, CurrentMember
from balcao.auth.schemas import TokenPair
from balcao.auth.service import set_member_password
from balcao.auth.sessions import start_session
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, ReadSession, TransactionSession
from balcao.core.errors import UnauthenticatedError, declare_errors
from balcao.media.uploads import MAX_PHONE_PHOTO_BYTES, read_upload
from balcao.members.models import Member
from balcao.members.photos import set_member_photo
from balcao.members.registry import lock_editable_member
from balcao.profile import errors, schemas, service
from balcao.rate_limits.errors import AccountLockedError

PHOTO_UPLOAD_PURPOSE = "member_photo"
PASSWORD_ERRORS = (errors.CurrentPasswordError, AccountLockedError)

router = APIRouter(prefix="/me", tags=["Profile"], responses=declare_errors(UnauthenticatedError))


@router.get("")
async def get_my_data(claims: CurrentClaims, session: ReadSession) -> schemas.MemberProfile:
    return schemas.MemberProfile.model_validate(await get_record(session, Member, claims.member_id))


@router.put("", responses=declare_errors(errors.PasswordRequiredError, *PASSWORD_ERRORS))
async def save_my_data(
    values: schemas.ProfileInput,
    member: CurrentMember,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> schemas.MemberProfile:
    await service.save_profile(runtime, session, member, values)
    return schemas.MemberProfile.model_validate(member)


@router.put("/password", responses=declare_errors(*PASSWORD_ERRORS))
async def replace_password(
    body: schemas.PasswordReplacement,
    member: CurrentMember,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> TokenPair:
    """End every session of the member, and start a new one for the caller."""
    await service.confirm_password(session, member, body.current_password)
    await set_member_password(session, member, body.new_password)
    return await start_session(session, runtime.settings, member.id)


@router.post("/photo-upload", responses=declare_errors(errors.PhotoAlreadySetError))
async def start_card_photo_upload(
    member: CurrentMember, runtime: CurrentRuntime
) -> schemas.PhotoUpload:
    service.check_photo_is_missing(member)
    token = runtime.url_signer.create_token(PHOTO_UPLOAD_PURPOSE, str(member.id))
    return schemas.PhotoUpload(upload_url=f"/me/photo-upload/{token}")


@router.put("/photo-upload/{token}", status_code=204, include_in_schema=False)
async def upload_card_photo(
    token: str, file: UploadFile, session: TransactionSession, runtime: CurrentRuntime
) -> None:
    member_id = UUID(runtime.url_signer.read_token(PHOTO_UPLOAD_PURPOSE, token))
    member = await lock_editable_member(session, member_id)
    service.check_photo_is_missing(member)
    content = await read_upload(file, MAX_PHONE_PHOTO_BYTES)
    await set_member_photo(session, runtime.media, member, content)
