from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.content_files.models import ContentFile
from balcao.core.models import Record


class PageSlug(StrEnum):
    LEADERSHIP = "leadership"
    HISTORY = "history"
    HEADQUARTERS = "headquarters"
    BYLAWS = "bylaws"
    PRIVACY = "privacy"


class ContentPage(Record):
    """The migration inserts one row per `PageSlug`; staff only edit them."""

    __tablename__ = "pages"

    slug: Mapped[PageSlug] = mapped_column(unique=True)
    body_html: Mapped[str]
    is_published: Mapped[bool]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("content_files.id"))
    pdf_id: Mapped[UUID | None] = mapped_column(ForeignKey("content_files.id"))

    image: Mapped[ContentFile | None] = relationship(lazy="joined", foreign_keys=image_id)
    pdf: Mapped[ContentFile | None] = relationship(lazy="joined", foreign_keys=pdf_id)
