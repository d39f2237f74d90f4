from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Record, compute_search_text


class PartnerKey(Record):
    """Lets a partner look members up by registration number."""

    __tablename__ = "partner_keys"

    partner_name: Mapped[str]
    search_name: Mapped[str] = mapped_column(compute_search_text("partner_name"))
    key_digest: Mapped[bytes] = mapped_column(unique=True)
    key_suffix: Mapped[str]
    """The key's last group of characters, by which staff and the partner identify it."""
    last_used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
