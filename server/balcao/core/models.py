"""The declarative base and the column types that every feature shares."""

import enum
import importlib
import pkgutil
from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import Computed, DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

import balcao
from balcao.core.clock import get_now


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_index",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(10, 2),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            validate_strings=True,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    def assign_values(self, values: Mapping[str, object]) -> None:
        for name, value in values.items():
            setattr(self, name, value)


class Record(Base):
    """A table with a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)


def compute_search_text(sql_expression: str) -> Computed:
    """Define a generated column that holds `sql_expression` as `normalize_search_text` would."""
    return Computed(
        f"lower(regexp_replace(normalize({sql_expression}, NFKD), '[\\u0300-\\u036f]', '', 'g'))",
        persisted=True,
    )


def import_all_models() -> None:
    """Complete `Base.metadata` in a process that does not import every router."""
    for module in pkgutil.walk_packages(balcao.__path__, prefix="balcao."):
        if module.name.endswith("models"):
            importlib.import_module(module.name)
