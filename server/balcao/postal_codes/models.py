from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Base


class PostalCodeEntry(Base):
    """The address of a postal code. A single-code town has neither street nor district."""

    __tablename__ = "postal_codes"
    __table_args__ = (CheckConstraint("code ~ '^[0-9]{8}$'", name="code"),)

    code: Mapped[str] = mapped_column(primary_key=True)
    street: Mapped[str | None]
    district: Mapped[str | None]
    city: Mapped[str]
    state: Mapped[str]
