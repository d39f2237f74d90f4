"""Numbered pages, as the staff panel's lists use them."""

from dataclasses import dataclass
from typing import Annotated, Any, Generic

from fastapi import Depends, Query
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.schemas import ItemList, ItemT


class Page(ItemList[ItemT], Generic[ItemT]):
    total: int


@dataclass(frozen=True)
class PageRange:
    offset: int
    limit: int


async def get_page_range(
    page: Annotated[int, Query(ge=1, le=1_000_000)] = 1,
    per_page: Annotated[int, Query(alias="perPage", ge=1, le=200)] = 25,
) -> PageRange:
    return PageRange(offset=(page - 1) * per_page, limit=per_page)


Pagination = Annotated[PageRange, Depends(get_page_range)]


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page_range: PageRange,
    item_schema: type[ItemT],
) -> Page[ItemT]:
    """Run an ordered `statement` that selects one entity, or the columns of `item_schema`."""
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    total = await session.scalar(count_statement)
    result = await session.execute(statement.offset(page_range.offset).limit(page_range.limit))
    items = result.scalars().all() if len(result.keys()) == 1 else result.all()
    return Page[item_schema].model_validate({"items": items, "total": total})  # type: ignore[valid-type]
