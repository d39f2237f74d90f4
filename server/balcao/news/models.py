from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.categories.models import CategoryColumns
from balcao.content_files.models import ContentFile
from balcao.core.clock import get_now
from balcao.core.models import Record, compute_search_text
from balcao.rich_text.parser import parse_blocks
from balcao.rich_text.schemas import Block


class NewsStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"


class GalleryEntry(Record):
    __tablename__ = "news_gallery_entries"

    article_id: Mapped[UUID] = mapped_column(
        ForeignKey("news_articles.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    image_id: Mapped[UUID] = mapped_column(ForeignKey("content_files.id"))

    image: Mapped[ContentFile] = relationship(lazy="joined", innerjoin=True)


class NewsArticle(CategoryColumns, Record):
    __tablename__ = "news_articles"
    __table_args__ = (Index(None, "published_at", "id"),)

    title: Mapped[str]
    summary: Mapped[str | None]
    body_html: Mapped[str]
    body_text: Mapped[str] = mapped_column(deferred=True)
    search_text: Mapped[str] = mapped_column(
        compute_search_text("title || ' ' || coalesce(summary, '') || ' ' || body_text"),
        deferred=True,
    )
    published_at: Mapped[datetime | None]
    """`None` for a draft; in the future for a scheduled article."""
    cover_id: Mapped[UUID | None] = mapped_column(ForeignKey("content_files.id"))

    cover: Mapped[ContentFile | None] = relationship(lazy="joined")
    gallery_entries: Mapped[list[GalleryEntry]] = relationship(
        lazy="selectin", order_by=GalleryEntry.position, cascade="all, delete-orphan"
    )

    @property
    def status(self) -> NewsStatus:
        if self.published_at is None:
            return NewsStatus.DRAFT
        return NewsStatus.SCHEDULED if self.published_at > get_now() else NewsStatus.PUBLISHED

    @property
    def cover_url(self) -> str | None:
        return self.cover.url if self.cover else None

    @property
    def thumbnail_url(self) -> str | None:
        return self.cover.thumbnail_url if self.cover else None

    @property
    def body(self) -> list[Block]:
        return parse_blocks(self.body_html)

    @property
    def gallery(self) -> list[ContentFile]:
        return [entry.image for entry in self.gallery_entries]

    @property
    def gallery_urls(self) -> list[str]:
        return [image.url for image in self.gallery]

    @property
    def gallery_thumbnail_urls(self) -> list[str]:
        return [image.thumbnail_url for image in self.gallery]
