from uuid import UUID

from balcao.content_files.schemas import FileReference, UploadedFile
from balcao.core.schemas import ApiModel
from balcao.leaders.schemas import LeaderProfile
from balcao.pages.models import PageSlug
from balcao.rich_text.sanitizer import SanitizedHtml
from balcao.rich_text.schemas import Block


class PageSummary(ApiModel):
    id: UUID
    slug: PageSlug
    thumbnail_url: str | None
    pdf_url: str | None


class PageDetail(PageSummary):
    """`leaders` is empty except on the leadership page."""

    image_url: str | None
    body: list[Block]
    leaders: list[LeaderProfile]


class StaffPage(ApiModel):
    id: PageSlug
    body_html: str
    image: UploadedFile | None
    pdf: UploadedFile | None
    is_published: bool
    is_empty: bool


class PageInput(ApiModel):
    body_html: SanitizedHtml = ""
    image: FileReference | None = None
    pdf: FileReference | None = None
    is_published: bool
