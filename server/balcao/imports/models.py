from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.core.models import Record
from balcao.jobs.models import Job
from balcao.staff.models import StaffAccount


class ImportStep(StrEnum):
    MAPPING = "mapping"
    PREVIEW = "preview"
    COMMIT = "commit"


class FileImport(Record):
    """One uploaded file on its way through the steps. `job` is the work of the current step."""

    __tablename__ = "file_imports"
    __table_args__ = (Index(None, "created_at"),)

    kind: Mapped[str]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_accounts.id"))
    file_name: Mapped[str]
    file_path: Mapped[str | None]
    """`None` once the file, and every copy of its cells below, has expired."""
    step: Mapped[ImportStep] = mapped_column(default=ImportStep.MAPPING)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    layout: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    mapping: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    parameters: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    counts: Mapped[dict[str, int] | None] = mapped_column(JSONB(none_as_null=True))
    sample_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    rejected_rows_path: Mapped[str | None]
    expires_at: Mapped[datetime]

    # Joined, so that a poll reads the job's status and its results from one snapshot.
    job: Mapped[Job] = relationship(lazy="joined", innerjoin=True)
    staff: Mapped[StaffAccount] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_expired(self) -> bool:
        return self.file_path is None

    @property
    def staff_name(self) -> str:
        return self.staff.name
