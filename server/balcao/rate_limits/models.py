from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Base


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
