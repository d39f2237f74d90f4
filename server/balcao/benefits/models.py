from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.categories.models import CategoryColumns
from balcao.content_files.models import ContentFile
from balcao.core.models import Record, compute_search_text


class Benefit(CategoryColumns, Record):
    __tablename__ = "benefits"

    partner_name: Mapped[str]
    discount: Mapped[str]
    description: Mapped[str]
    conditions: Mapped[str | None]
    address: Mapped[str | None]
    phone: Mapped[str | None]
    is_published: Mapped[bool]
    search_text: Mapped[str] = mapped_column(
        compute_search_text("partner_name || ' ' || discount || ' ' || description"), deferred=True
    )
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("content_files.id"))

    logo: Mapped[ContentFile | None] = relationship(lazy="joined")

    @property
    def logo_url(self) -> str | None:
        return self.logo.url if self.logo else None
