from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.categories.errors import (
    CategoryInUseError,
    DuplicateCategoryError,
    UnknownCategoryError,
)
from balcao.categories.models import Category, CategoryKind
from balcao.categories.schemas import CategoryInput
from balcao.core.database import add_record, translate_constraint_errors


def select_categories(kind: CategoryKind | None) -> Select[Category]:
    statement = select(Category).order_by(
        Category.kind.desc(), Category.position, Category.search_name
    )
    return statement.where(Category.kind == kind) if kind else statement


async def resolve_category(
    session: AsyncSession, category_id: UUID, kind: CategoryKind
) -> Category:
    category = await session.get(Category, category_id)
    if category is None or category.kind is not kind:
        raise UnknownCategoryError(f"No {kind} category has id {category_id}.")
    return category


async def save_category(
    session: AsyncSession, category: Category, values: CategoryInput
) -> Category:
    """Save the name and position. A category's kind is fixed at creation."""
    category.name = values.name
    category.position = values.position
    with translate_constraint_errors({"categories_kind_search_name_key": DuplicateCategoryError}):
        return await add_record(session, category)


async def delete_unused_category(session: AsyncSession, category: Category) -> None:
    await session.delete(category)
    foreign_keys = ["news_articles_category_id_fkey", "benefits_category_id_fkey"]
    with translate_constraint_errors(dict.fromkeys(foreign_keys, CategoryInUseError)):
        await session.flush()
