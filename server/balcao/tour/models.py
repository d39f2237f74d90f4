from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.content_files.models import ContentFile
from balcao.core.models import Record


class TourSpace(Record):
    __tablename__ = "tour_spaces"
    __table_args__ = (
        CheckConstraint("(panorama_id IS NULL) <> (external_url IS NULL)", name="one_source"),
    )

    name: Mapped[str]
    description: Mapped[str | None]
    external_url: Mapped[str | None]
    position: Mapped[int]
    is_published: Mapped[bool]
    location_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("locations.id", ondelete="SET NULL")
    )
    panorama_id: Mapped[UUID | None] = mapped_column(ForeignKey("content_files.id"))

    panorama: Mapped[ContentFile | None] = relationship(lazy="joined")

    @property
    def tour_url(self) -> str:
        return self.external_url or f"/portal/tour/?space={self.id}"

    @property
    def panorama_url(self) -> str | None:
        return self.panorama.url if self.panorama else None

    @property
    def thumbnail_url(self) -> str | None:
        return self.panorama.thumbnail_url if self.panorama else None
