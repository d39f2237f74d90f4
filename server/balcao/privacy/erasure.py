"""Erases an account. docs/privacy.md lists what is erased and what is kept."""

from sqlalchemy.ext.asyncio import AsyncSession

import balcao.applications.privacy
import balcao.appointments.privacy
import balcao.declarations.privacy
import balcao.dependents.privacy
import balcao.fees.privacy
import balcao.notifications.privacy
from balcao.auth.service import find_member_with_own_email, remove_member_credentials
from balcao.brazil.address import PartialAddressInput
from balcao.core.clock import get_now
from balcao.core.runtime import Runtime
from balcao.mail.service import queue_email
from balcao.members.models import Member, MemberStatus
from balcao.members.photos import remove_member_photo

# Fees come first, so that no slot stays locked while an import holds the ledger lock.
# Appointments and declarations refer to dependents, so they come before them.
ERASURE_STEPS = [
    balcao.fees.privacy.erase_member_data,
    balcao.appointments.privacy.erase_member_data,
    balcao.declarations.privacy.erase_member_data,
    balcao.dependents.privacy.erase_member_data,
    balcao.notifications.privacy.erase_member_data,
    balcao.applications.privacy.erase_member_data,
]

CONFIRMATION_TEXT = """Sua conta foi excluída, como você pediu. Apagamos sua senha, fotos, \
contatos, dependentes, consultas e declarações.

Guardamos apenas seu nome, CPF, matrícula, empresa e o histórico de mensalidades, que fazem \
parte da contabilidade do sindicato."""


async def erase_account(runtime: Runtime, session: AsyncSession, member: Member) -> None:
    # A shared address is often the employer's, who must not learn of the membership.
    if await find_member_with_own_email(session, member.cpf):
        await queue_email(runtime, session, member, "Sua conta foi excluída", CONFIRMATION_TEXT)
    for erase_member_data in ERASURE_STEPS:
        await erase_member_data(session, member.id)
    await remove_member_credentials(session, member)
    await remove_member_photo(session, member)
    member.set_address(PartialAddressInput())
    member.email = member.phone = member.job_title = member.status_reason = None
    member.birth_date = member.admission_date = None
    member.status = MemberStatus.CANCELLED
    member.erased_at = get_now()
