"""Partners' access keys: 80 bits, written as four groups of four base32 characters."""

import base64
import hmac
import textwrap
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.brazil.text import remove_punctuation
from balcao.core.digests import compute_digest
from balcao.core.settings import Settings
from balcao.partners.errors import InvalidPartnerKeyError, PartnerKeyRequiredError
from balcao.partners.models import PartnerKey

KEY_BYTES = 10
GROUP_LENGTH = 4
# Base32 lacks these digits, so whoever types one means the letter that it resembles.
CONFUSABLE_DIGITS = str.maketrans("018", "OIB")


def derive_key(settings: Settings, key_id: UUID) -> str:
    """Derive the key from its id, so that a repeated request returns it without storing it."""
    secret = settings.secret_key.get_secret_value().encode()
    key_bytes = hmac.digest(secret, f"partner_key:{key_id}".encode(), "sha256")[:KEY_BYTES]
    return "-".join(textwrap.wrap(base64.b32encode(key_bytes).decode(), GROUP_LENGTH))


def compute_key_digest(key: str) -> bytes:
    return compute_digest(remove_punctuation(key).upper().translate(CONFUSABLE_DIGITS))


def add_partner_key(session: AsyncSession, settings: Settings, partner_name: str) -> PartnerKey:
    key_id = uuid4()
    key = derive_key(settings, key_id)
    partner_key = PartnerKey(
        id=key_id,
        partner_name=partner_name,
        key_digest=compute_key_digest(key),
        key_suffix=key[-GROUP_LENGTH:],
    )
    session.add(partner_key)
    return partner_key


async def authenticate_partner(session: AsyncSession, key: str | None) -> PartnerKey:
    if key is None:
        raise PartnerKeyRequiredError
    partner_key = await session.scalar(
        select(PartnerKey).filter_by(key_digest=compute_key_digest(key), revoked_at=None)
    )
    if partner_key is None:
        raise InvalidPartnerKeyError
    return partner_key
