from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.applications.models import MembershipApplication
from balcao.auth.access_codes import issue_access_code
from balcao.auth.models import CodeChannel
from balcao.auth.service import find_member_with_own_email
from balcao.core.runtime import Runtime
from balcao.mail.service import queue_email
from balcao.members.models import Member

WELCOME_CODE_LIFETIME = timedelta(days=7)

APPROVAL_TEXT = """Seu pedido de filiação foi aprovado. Boas-vindas!

{instructions}

Sua matrícula é {registration_number}. A carteirinha aparece no aplicativo assim que você entrar."""
CODE_INSTRUCTIONS = """Para criar sua senha, abra o aplicativo Balcão, toque em "Entrar" e depois \
em "Primeiro acesso". Informe seu CPF, escolha "Já tenho um código" e digite:

{code}

O código vale por 7 dias."""
FRONT_DESK_INSTRUCTIONS = """Outra pessoa usa este mesmo e-mail no cadastro. Por isso, peça seu \
código de "Primeiro acesso" no atendimento do sindicato."""
REJECTION_TEXT = """Não foi possível aprovar seu pedido de filiação. Motivo:

{reason}

Você pode falar com o sindicato ou enviar um novo pedido pelo aplicativo Balcão."""


async def build_access_instructions(runtime: Runtime, session: AsyncSession, member: Member) -> str:
    if await find_member_with_own_email(session, member.cpf) is None:
        return FRONT_DESK_INSTRUCTIONS
    issued = await issue_access_code(
        session, runtime.settings, member, CodeChannel.EMAIL, WELCOME_CODE_LIFETIME
    )
    return CODE_INSTRUCTIONS.format(code=issued.code)


async def queue_approval_email(runtime: Runtime, session: AsyncSession, member: Member) -> None:
    text = APPROVAL_TEXT.format(
        instructions=await build_access_instructions(runtime, session, member),
        registration_number=member.registration_number,
    )
    await queue_email(runtime, session, member, "Sua filiação foi aprovada", text)


async def queue_rejection_email(
    runtime: Runtime, session: AsyncSession, application: MembershipApplication
) -> None:
    text = REJECTION_TEXT.format(reason=application.rejection_reason)
    await queue_email(runtime, session, application, "Sobre seu pedido de filiação", text)
