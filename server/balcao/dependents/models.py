from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Record


class Kinship(StrEnum):
    SPOUSE = "spouse"
    CHILD = "child"
    STEPCHILD = "stepchild"
    PARENT = "parent"
    OTHER = "other"


class Dependent(Record):
    __tablename__ = "dependents"
    __table_args__ = (
        Index(
            "dependents_family_cpf_index",
            "member_id",
            "cpf",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    name: Mapped[str]
    birth_date: Mapped[date]
    kinship: Mapped[Kinship]
    cpf: Mapped[str | None]
    photo_path: Mapped[str | None]
    deleted_at: Mapped[datetime | None]
    """A deleted dependent keeps its row, because past appointments and requests name it."""
