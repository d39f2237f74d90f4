from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.categories.models import CategoryKind
from balcao.categories.service import resolve_category
from balcao.content_files.models import FilePurpose
from balcao.content_files.service import resolve_file
from balcao.core.clock import get_now
from balcao.core.database import add_record
from balcao.core.errors import ValidationFailedError
from balcao.news.models import GalleryEntry, NewsArticle, NewsStatus
from balcao.news.schemas import NewsArticleInput
from balcao.rich_text.parser import extract_plain_text


def choose_publication_time(article: NewsArticle, values: NewsArticleInput) -> datetime | None:
    if values.status is NewsStatus.DRAFT:
        return None
    if values.status is NewsStatus.PUBLISHED:
        return article.published_at if article.status is NewsStatus.PUBLISHED else get_now()
    # An unchanged time is accepted even if it passed while the form was open.
    if values.published_at and (
        values.published_at > get_now() or values.published_at == article.published_at
    ):
        return values.published_at
    raise ValidationFailedError(field_errors={"publishedAt": "schedule_in_past"})


async def save_article(
    session: AsyncSession, article: NewsArticle, values: NewsArticleInput
) -> NewsArticle:
    article.published_at = choose_publication_time(article, values)
    article.title = values.title
    article.summary = values.summary
    article.body_html = values.body_html
    article.body_text = extract_plain_text(values.body_html)
    article.category_record = await resolve_category(session, values.category_id, CategoryKind.NEWS)
    article.cover = await resolve_file(session, values.cover, FilePurpose.PICTURE)
    article.gallery_entries = [
        GalleryEntry(position=index, image=await resolve_file(session, image, FilePurpose.PICTURE))
        for index, image in enumerate(values.gallery)
    ]
    return await add_record(session, article)
