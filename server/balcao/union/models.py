from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from balcao.brazil.address import AddressColumns
from balcao.core.models import Base


class UnionSettings(AddressColumns, Base):
    """The single row that describes the union. The first migration inserts it."""

    __tablename__ = "union_settings"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    cnpj: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    whatsapp: Mapped[str | None]
    website_url: Mapped[str | None]
    instagram_url: Mapped[str | None]
    facebook_url: Mapped[str | None]
    termination_approval_url: Mapped[str | None]
    complaint_url: Mapped[str | None]
    time_zone: Mapped[str]
