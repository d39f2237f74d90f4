from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.content_files.models import ContentFile
from balcao.core.models import Record


class Leader(Record):
    __tablename__ = "leaders"

    name: Mapped[str]
    role: Mapped[str]
    position: Mapped[int]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("content_files.id"))

    photo: Mapped[ContentFile | None] = relationship(lazy="joined")

    @property
    def photo_url(self) -> str | None:
        return self.photo.url if self.photo else None
