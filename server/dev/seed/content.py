"""News, benefits, locations, tour spaces and pages, from the texts in `assets/content/`."""

import tomllib
from datetime import timedelta
from io import BytesIO
from itertools import count
from typing import Any

from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate
from sqlalchemy import select

from balcao.benefits.models import Benefit
from balcao.categories.models import Category, CategoryKind
from balcao.content_files.models import ContentFile, FilePurpose
from balcao.content_files.service import store_file
from balcao.core.clock import get_now
from balcao.leaders.models import Leader
from balcao.locations.models import Location
from balcao.news.models import GalleryEntry, NewsArticle
from balcao.pages.models import PageSlug
from balcao.pages.service import get_page_record
from balcao.rich_text.parser import extract_plain_text
from balcao.tour.models import TourSpace
from dev.seed.assets import ASSETS_DIRECTORY
from dev.seed.demo import Demo


def read_entries(file_name: str, table_name: str) -> list[dict[str, Any]]:
    text = (ASSETS_DIRECTORY / "content" / f"{file_name}.toml").read_text(encoding="utf-8")
    entries: list[dict[str, Any]] = tomllib.loads(text)[table_name]
    return entries


async def store_asset(demo: Demo, purpose: FilePurpose, name: str) -> ContentFile:
    """Assets already have their served size, so they skip an upload's slow re-encoding."""
    (path,) = (ASSETS_DIRECTORY / f"{purpose}s").glob(f"{name}.*")
    return await store_file(demo.runtime.media, purpose, path.read_bytes(), path.suffix)


async def ensure_category(demo: Demo, kind: CategoryKind, name: str) -> Category:
    category = await demo.session.scalar(select(Category).filter_by(kind=kind, name=name))
    return category or Category(kind=kind, name=name, position=10)


async def seed_news(demo: Demo) -> None:
    entries = read_entries("news", "news")
    pictures = {
        entry["cover"]: await store_asset(demo, FilePurpose.PICTURE, entry["cover"])
        for entry in entries
    }
    for entry in entries:
        age_hours = entry.get("age_hours")
        gallery = [pictures[name] for name in entry.get("gallery", [])]
        demo.session.add(
            NewsArticle(
                category_record=await ensure_category(demo, CategoryKind.NEWS, entry["category"]),
                title=entry["title"],
                summary=entry["summary"],
                body_html=entry["body"],
                body_text=extract_plain_text(entry["body"]),
                cover=pictures[entry["cover"]],
                gallery_entries=[
                    GalleryEntry(position=index, image=image) for index, image in enumerate(gallery)
                ],
                published_at=None if age_hours is None else get_now() - timedelta(hours=age_hours),
            )
        )


async def seed_benefits(demo: Demo) -> None:
    for entry in read_entries("benefits", "benefits"):
        category = await ensure_category(demo, CategoryKind.BENEFIT, entry.pop("category"))
        logo = await store_asset(demo, FilePurpose.LOGO, entry.pop("logo"))
        demo.session.add(Benefit(**entry, category_record=category, logo=logo, is_published=True))


async def seed_locations(demo: Demo) -> None:
    locations = {
        entry["name"]: Location(**entry, city="Vale Sereno", state="SP", is_published=True)
        for entry in read_entries("organization", "locations")
    }
    demo.session.add_all(locations.values())
    await demo.session.flush()
    for position, entry in enumerate(read_entries("organization", "tour_spaces"), start=1):
        entry["location_id"] = locations[entry.pop("location")].id
        entry["panorama"] = await store_asset(demo, FilePurpose.PANORAMA, entry["panorama"])
        demo.session.add(TourSpace(**entry, position=position, is_published=True))


def render_bylaws() -> bytes:
    styles = getSampleStyleSheet()
    paragraphs = [
        Paragraph("Estatuto do Sindicato dos Comerciários de Vale Sereno", styles["Title"])
    ]
    article_numbers = count(1)
    for chapter in read_entries("organization", "bylaws_chapters"):
        paragraphs.append(Paragraph(chapter["title"], styles["Heading2"]))
        paragraphs += [
            Paragraph(f"<b>Art. {next(article_numbers)}.</b> {text}", styles["BodyText"])
            for text in chapter["articles"]
        ]
    output = BytesIO()
    SimpleDocTemplate(output, title="Estatuto").build(paragraphs)
    return output.getvalue()


async def seed_pages(demo: Demo) -> None:
    for position, entry in enumerate(read_entries("organization", "leaders"), start=1):
        entry["photo"] = await store_asset(demo, FilePurpose.PORTRAIT, entry["photo"])
        demo.session.add(Leader(**entry, position=position))
    for entry in read_entries("organization", "pages"):
        page = await get_page_record(demo.session, entry["slug"])
        page.body_html = entry["body"]
        if "picture" in entry:
            page.image = await store_asset(demo, FilePurpose.PICTURE, entry["picture"])
        if page.slug is PageSlug.BYLAWS:
            page.pdf = await store_file(
                demo.runtime.media, FilePurpose.DOCUMENT, render_bylaws(), ".pdf"
            )


async def seed_content(demo: Demo) -> None:
    for seed_step in (seed_news, seed_benefits, seed_locations, seed_pages):
        await seed_step(demo)
