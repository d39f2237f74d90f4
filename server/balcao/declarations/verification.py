"""The code that is printed on a generated declaration and proves that it is authentic."""

import secrets
from textwrap import wrap

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.brazil.text import remove_punctuation
from balcao.core.errors import NotFoundError
from balcao.declarations.models import DeclarationRequest
from balcao.declarations.schemas import VerifiedDeclaration
from balcao.union.service import get_union_settings

# Without 0, 1, I and O, which are misread on paper. 20 characters hold 100 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 20


def format_code(characters: str) -> str:
    return "-".join(wrap(characters, 4))


def generate_verification_code() -> str:
    return format_code("".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)))


async def verify_declaration(session: AsyncSession, typed_code: str) -> VerifiedDeclaration:
    code = format_code(remove_punctuation(typed_code).upper())
    request = await session.scalar(
        select(DeclarationRequest).where(DeclarationRequest.verification_code == code)
    )
    if request is None or request.issued_text is None:
        raise NotFoundError("No declaration has this verification code.")
    return VerifiedDeclaration(
        union_name=(await get_union_settings(session)).name,
        type=request.type,
        text=request.issued_text,
        issued_at=request.updated_at,
    )
