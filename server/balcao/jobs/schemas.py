from typing import Any
from uuid import UUID

from pydantic import Field

from balcao.core.schemas import ApiModel, UnionDateTime
from balcao.jobs.models import JobStatus


class JobDetail(ApiModel):
    id: UUID
    status: JobStatus
    completed_count: int
    total_count: int | None
    result: dict[str, Any] | None
    error_code: str | None = Field(description="The `ErrorCode` of a failed job.")
    error_cause: str | None = Field(description="For `job_refused`, a sentence for staff.")
    created_at: UnionDateTime
    finished_at: UnionDateTime | None
