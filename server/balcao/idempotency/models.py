from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Base


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    request_digest: Mapped[bytes] = mapped_column(primary_key=True)
    record_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]
