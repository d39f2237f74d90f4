from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from balcao.core.schemas import ApiModel, ShortText, UnionDateTime
from balcao.imports.models import ImportStep
from balcao.imports.rows import RowOutcome
from balcao.jobs.schemas import JobDetail


class ImportColumn(ApiModel):
    name: str
    label: str
    is_required: bool
    hint: str


class ImportParameter(ImportColumn):
    input_type: Literal["date", "month"]


class ImportLimits(ApiModel):
    max_file_size: int = Field(description="In bytes.")
    max_row_count: int


class ImportKindDetail(ApiModel):
    name: str
    title: str
    description: str
    notes: list[str]
    columns: list[ImportColumn]
    parameters: list[ImportParameter]
    limits: ImportLimits
    extensions: list[str]


class FileColumn(ApiModel):
    header: str
    examples: list[str]


class FileLayout(ApiModel):
    header_row_number: int
    columns: list[FileColumn]
    sheet_name: str | None
    skipped_sheet_names: list[str]


class ImportCounts(ApiModel):
    created: int
    updated: int
    unchanged: int
    review: int
    rejected: int


class ImportSampleRow(ApiModel):
    row_number: int
    outcome: RowOutcome
    summary: str
    detail: str


class ImportListItem(ApiModel):
    id: UUID
    kind: str
    file_name: str
    staff_name: str
    created_at: UnionDateTime
    step: ImportStep
    job: JobDetail
    counts: ImportCounts | None
    is_expired: bool


class ImportDetail(ImportListItem):
    layout: FileLayout | None
    mapping: dict[str, int]
    parameters: dict[str, str]
    sample_rows: list[ImportSampleRow]


class ImportMappingInput(ApiModel):
    mapping: dict[ShortText, Annotated[int, Field(ge=0)]] = Field(
        description="A column's name to the index of the file's column."
    )
    parameters: dict[ShortText, ShortText] = Field(default_factory=dict)
