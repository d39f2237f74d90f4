from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from balcao.core.models import Record, compute_search_text


class CategoryKind(StrEnum):
    NEWS = "news"
    BENEFIT = "benefit"


class Category(Record):
    __tablename__ = "categories"
    __table_args__ = (UniqueConstraint("kind", "search_name"),)

    kind: Mapped[CategoryKind]
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(compute_search_text("name"))
    position: Mapped[int]


class CategoryColumns:
    """Adds a required category to a model."""

    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"), index=True)

    @declared_attr
    def category_record(self) -> Mapped[Category]:
        return relationship(Category, lazy="joined", innerjoin=True)

    @property
    def category(self) -> str:
        return self.category_record.name
