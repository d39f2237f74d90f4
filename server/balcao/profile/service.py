from sqlalchemy.ext.asyncio import AsyncSession

from balcao.auth.access_codes import revoke_emailed_codes
from balcao.core.runtime import Runtime
from balcao.mail.service import queue_email
from balcao.members.models import Member
from balcao.members.registry import lock_editable_member
from balcao.profile.errors import CurrentPasswordError, PasswordRequiredError, PhotoAlreadySetError
from balcao.profile.schemas import ProfileInput
from balcao.rate_limits.lockout import check_password_with_lockout

EMAIL_CHANGED_TEXT = """O e-mail do seu cadastro foi alterado no aplicativo Balcão. \
Os códigos de acesso não chegam mais a este endereço.

Se não foi você, fale com o sindicato o quanto antes."""


async def confirm_password(session: AsyncSession, member: Member, password: str | None) -> None:
    if password is None:
        raise PasswordRequiredError
    password_hash = member.password_hash
    await check_password_with_lockout(
        session, member.cpf, password, password_hash, CurrentPasswordError
    )
    # The check commits, which releases the lock on the member.
    await lock_editable_member(session, member.id)
    if member.password_hash != password_hash:
        raise CurrentPasswordError


async def replace_email(
    runtime: Runtime, session: AsyncSession, member: Member, email: str | None
) -> None:
    await queue_email(runtime, session, member, "Seu e-mail foi alterado", EMAIL_CHANGED_TEXT)
    await revoke_emailed_codes(session, [member.id])
    member.email = email


async def save_profile(
    runtime: Runtime, session: AsyncSession, member: Member, values: ProfileInput
) -> None:
    if values.email != member.email:
        await confirm_password(session, member, values.current_password)
        await replace_email(runtime, session, member, values.email)
    member.birth_date = values.birth_date
    member.phone = values.phone
    member.set_address(values.address)


def check_photo_is_missing(member: Member) -> None:
    if member.photo_path is not None:
        raise PhotoAlreadySetError
