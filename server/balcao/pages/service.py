from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.content_files.models import FilePurpose
from balcao.content_files.schemas import UploadedFile
from balcao.content_files.service import resolve_file
from balcao.leaders.schemas import LeaderProfile
from balcao.leaders.service import select_leaders
from balcao.pages.models import ContentPage, PageSlug
from balcao.pages.schemas import PageDetail, PageInput, StaffPage
from balcao.rich_text.parser import parse_blocks

DEFAULT_PRIVACY_POLICY = (Path(__file__).parent / "default_privacy_policy.html").read_text(
    encoding="utf-8"
)


async def get_page_record(session: AsyncSession, slug: PageSlug) -> ContentPage:
    return (await session.scalars(select(ContentPage).where(ContentPage.slug == slug))).one()


def get_body_html(page: ContentPage) -> str:
    if page.slug is PageSlug.PRIVACY and not page.body_html:
        return DEFAULT_PRIVACY_POLICY
    return page.body_html


async def build_page_detail(session: AsyncSession, page: ContentPage) -> PageDetail:
    is_leadership = page.slug is PageSlug.LEADERSHIP
    leaders = list(await session.scalars(select_leaders())) if is_leadership else []
    return PageDetail(
        id=page.id,
        slug=page.slug,
        thumbnail_url=page.image.thumbnail_url if page.image else None,
        image_url=page.image.url if page.image else None,
        pdf_url=page.pdf.url if page.pdf else None,
        body=parse_blocks(get_body_html(page)),
        leaders=[LeaderProfile.model_validate(leader) for leader in leaders],
    )


def has_content(detail: PageDetail) -> bool:
    return any([detail.body, detail.image_url, detail.pdf_url, detail.leaders])


async def find_public_page(session: AsyncSession, slug: PageSlug) -> PageDetail | None:
    """Return the page, or `None` if it is unpublished or empty."""
    page = await get_page_record(session, slug)
    detail = await build_page_detail(session, page)
    return detail if page.is_published and has_content(detail) else None


async def build_staff_page(session: AsyncSession, slug: PageSlug) -> StaffPage:
    page = await get_page_record(session, slug)
    return StaffPage(
        id=slug,
        body_html=get_body_html(page),
        image=UploadedFile.model_validate(page.image) if page.image else None,
        pdf=UploadedFile.model_validate(page.pdf) if page.pdf else None,
        is_published=page.is_published,
        is_empty=not has_content(await build_page_detail(session, page)),
    )


async def save_page(session: AsyncSession, slug: PageSlug, values: PageInput) -> None:
    page = await get_page_record(session, slug)
    page.body_html = values.body_html if parse_blocks(values.body_html) else ""
    # The app stores require a public privacy policy.
    page.is_published = values.is_published or slug is PageSlug.PRIVACY
    page.image = await resolve_file(session, values.image, FilePurpose.PICTURE)
    page.pdf = await resolve_file(session, values.pdf, FilePurpose.DOCUMENT)
