"""Statements over many rows that bind one array per column, whatever the row count."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Enum,
    Row,
    Select,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    cast,
    column,
    func,
    insert,
    literal,
    select,
    text,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from balcao.core.clock import get_now
from balcao.core.models import Base, Record

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
Rows = Sequence[Mapping[str, Any]]


def bind_array(attribute: InstrumentedAttribute[Any], values: Iterable[Any]) -> ColumnElement[Any]:
    item_type = Text() if isinstance(attribute.type, Enum | Text) else attribute.type
    return literal(list(values), ARRAY(item_type))


def match_any(attribute: InstrumentedAttribute[Any], values: Iterable[Any]) -> ColumnElement[bool]:
    """Like `in_`, without its limit of 32,767 parameters."""
    return attribute == any_(bind_array(attribute, values))


def unnest_rows(model: type[Base], rows: Rows) -> TableValuedAlias:
    """Return non-empty `rows`, whose keys name attributes of `model`, as a table expression."""
    attributes = [getattr(model, name) for name in rows[0]]
    arrays = [bind_array(item, (row[item.key] for row in rows)) for item in attributes]
    columns = [column(attribute.key, attribute.type) for attribute in attributes]
    return func.unnest(*arrays).table_valued(*columns).render_derived()


async def insert_rows(session: AsyncSession, model: type[Base], rows: Rows) -> None:
    """Insert `rows` in order. A Python default is computed once, so pass any `id`."""
    if rows:
        source = select(unnest_rows(model, rows))
        await session.execute(insert(model).from_select(list(rows[0]), source))


async def update_rows(session: AsyncSession, model: type[Record], rows: Rows) -> None:
    """Set the other keys of each of `rows` on the record with its `id`."""
    if rows:
        source = unnest_rows(model, rows)
        values = {name: source.c[name] for name in rows[0] if name != "id"}
        await session.execute(
            update(model).where(model.id == source.c.id).values(values),
            execution_options={"synchronize_session": False},
        )


def generate_clustered_id() -> ColumnElement[UUID]:
    """Generate a random UUID per row whose first 32 bits are the statement's time in seconds.

    A bulk insert then appends to the indexes on the id, instead of changing most of their pages.
    """
    prefix = f"{int(get_now().timestamp()):08x}"
    return cast(func.overlay(cast(func.gen_random_uuid(), Text), prefix, 1), Uuid)


async def analyze_tables(session: AsyncSession, *models: type[Base]) -> None:
    """Refresh planner statistics after a bulk write.

    Autovacuum waits until a tenth of a table has changed. Until then the planner expects no rows
    with a new value, such as a month, and can choose a quadratic join.
    """
    await session.execute(text(f"ANALYZE {', '.join(model.__tablename__ for model in models)}"))
