import base64
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.cards.signing import get_signing_key, verify_qr_payload
from balcao.core.clock import get_now, get_union_today
from balcao.core.runtime import Runtime
from balcao.core.settings import Settings
from balcao.media.store import MediaStore
from balcao.members.models import Member, MemberStatus
from balcao.members.schemas import is_registration_number
from balcao.members.search import list_number_spellings
from balcao.partners.keys import authenticate_partner
from balcao.partners.schemas import CardCheck, CardCheckResult, CardHolder, CardPublicKey
from balcao.rate_limits.service import RateLimit, enforce_rate_limit

# Bounds how much of the registry one key can enumerate.
NUMBER_LOOKUPS = RateLimit("partner_lookup", max_attempts=1000, window=timedelta(days=1))
# The DER header of an Ed25519 SubjectPublicKeyInfo (RFC 8410).
PUBLIC_KEY_DER_PREFIX = bytes.fromhex("302a300506032b6570032100")


async def find_holder(session: AsyncSession, registration_numbers: list[str]) -> Member | None:
    """Return the member with the first of `registration_numbers` that exists."""
    return await session.scalar(
        select(Member)
        .where(Member.registration_number.in_(registration_numbers), Member.erased_at.is_(None))
        .order_by(Member.registration_number != registration_numbers[0])
        .limit(1)
    )


def get_live_result(member: Member) -> CardCheckResult:
    if member.status is not MemberStatus.ACTIVE:
        return CardCheckResult(member.status)
    is_expired = member.card_expiry < get_union_today()
    return CardCheckResult.EXPIRED if is_expired else CardCheckResult.VALID


def build_card_check(media: MediaStore, member: Member | None) -> CardCheck:
    if member is None:
        return CardCheck(result=CardCheckResult.NOT_FOUND, checked_at=get_now())
    holder = CardHolder(
        name=member.name,
        registration_number=member.registration_number,
        card_expiry=member.card_expiry,
        photo_url=member.photo_path and media.get_signed_url(member.photo_path),
    )
    return CardCheck(result=get_live_result(member), holder=holder, checked_at=get_now())


async def look_up_number(session: AsyncSession, number: str, key: str | None) -> Member | None:
    partner_key = await authenticate_partner(session, key)
    await enforce_rate_limit(session, NUMBER_LOOKUPS, str(partner_key.id))
    partner_key.last_used_at = get_now()
    return await find_holder(session, list_number_spellings(number))


async def check_code(
    runtime: Runtime, session: AsyncSession, code: str, key: str | None
) -> CardCheck:
    """Check a QR payload, which its signature authorizes, or a number, which `key` authorizes."""
    if is_registration_number(code):
        member = await look_up_number(session, code, key)
    elif card := verify_qr_payload(runtime.settings, code):
        member = await find_holder(session, [card.registration_number])
    else:
        return CardCheck(result=CardCheckResult.NOT_AUTHENTIC, checked_at=get_now())
    return build_card_check(runtime.media, member)


def encode_public_key(settings: Settings) -> CardPublicKey:
    key_bytes = bytes(get_signing_key(settings).verify_key)
    encoded_der = base64.b64encode(PUBLIC_KEY_DER_PREFIX + key_bytes).decode()
    pem = f"-----BEGIN PUBLIC KEY-----\n{encoded_der}\n-----END PUBLIC KEY-----"
    return CardPublicKey(hex=key_bytes.hex(), pem=pem)
