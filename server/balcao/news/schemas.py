from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from balcao.content_files.schemas import FileReference, UploadedFile
from balcao.core.schemas import ApiModel, ItemList, LongText, ShortText, UnionDateTime
from balcao.news.models import NewsStatus
from balcao.rich_text.sanitizer import SanitizedHtml
from balcao.rich_text.schemas import Block

MAX_GALLERY_SIZE = 40


class NewsHeadline(ApiModel):
    id: UUID
    category_id: UUID
    category: str
    title: str
    summary: str | None


class NewsSummary(NewsHeadline):
    thumbnail_url: str | None
    cover_url: str | None
    published_at: UnionDateTime


class NewsFeed(ItemList[NewsSummary]):
    next_cursor: str | None


class NewsItem(NewsSummary):
    body: list[Block]
    gallery_urls: list[str]
    gallery_thumbnail_urls: list[str]


class StaffNewsArticle(NewsHeadline):
    """Complete in lists too, because the panel opens its edit form on the listed record."""

    cover: UploadedFile | None
    status: NewsStatus
    published_at: UnionDateTime | None
    body_html: str
    gallery: list[UploadedFile]


class NewsArticleInput(ApiModel):
    category_id: UUID
    title: ShortText
    summary: Annotated[LongText, Field(max_length=240)] | None = None
    body_html: SanitizedHtml = ""
    cover: FileReference | None = None
    gallery: Annotated[
        list[FileReference], Field(max_length=MAX_GALLERY_SIZE, default_factory=list)
    ]
    status: NewsStatus
    published_at: Annotated[AwareDatetime, Field(lt=datetime(2100, 1, 1, tzinfo=UTC))] | None = None
    """Read only when `status` is `scheduled`."""
