import base64
from uuid import UUID

import structlog
from sqlalchemy import bindparam, select

from balcao.cards.schemas import MembershipCard, MemberSnapshot
from balcao.cards.signing import SignedCard, create_qr_payload
from balcao.core.clock import get_union_offset_minutes
from balcao.core.errors import UnauthenticatedError
from balcao.core.runtime import Runtime
from balcao.media.store import MediaStore
from balcao.members.models import Employer, Member
from balcao.union.models import UnionSettings

logger = structlog.get_logger()

SELECT_CARD = (
    select(
        Member.id,
        Member.name,
        Member.registration_number,
        Employer.name.label("company"),
        Member.job_title,
        Member.card_expiry,
        Member.status,
        Member.member_since,
        Member.photo_path,
        select(UnionSettings.name).scalar_subquery().label("union_name"),
    )
    .outerjoin(Employer)
    .where(Member.id == bindparam("member_id"), Member.erased_at.is_(None))
)


def read_photo_data_uri(media: MediaStore, photo_path: str | None) -> str | None:
    if photo_path is None:
        return None
    try:
        # For about 10 KB, handing the read to a thread costs far more than the read.
        photo = media.get_file_path(photo_path).read_bytes()
    except OSError:
        # A card without its photo is more useful than no card.
        logger.exception("member_photo_unreadable", photo_path=photo_path)
        return None
    return f"data:image/jpeg;base64,{base64.b64encode(photo).decode()}"


async def build_card(runtime: Runtime, member_id: UUID) -> MembershipCard:
    rows = await runtime.database.read_rows(SELECT_CARD, {"member_id": member_id})
    if not rows:
        raise UnauthenticatedError("The access token's account was erased.")
    [row] = rows
    photo_url = read_photo_data_uri(runtime.media, row["photo_path"])
    signed_card = SignedCard(row["registration_number"], row["card_expiry"])
    return MembershipCard(
        member=MemberSnapshot(**row, photo_url=photo_url),
        qr_payload=create_qr_payload(runtime.settings, signed_card),
        union_name=row["union_name"],
        utc_offset_minutes=get_union_offset_minutes(),
    )
