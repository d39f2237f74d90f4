from typing import Annotated
from uuid import UUID

from pydantic import Field

from balcao.categories.models import CategoryKind
from balcao.core.ordering import Position
from balcao.core.schemas import ApiModel, ShortText


class CategoryChip(ApiModel):
    id: UUID
    name: str


class StaffCategory(CategoryChip):
    kind: CategoryKind
    position: int


class CategoryInput(ApiModel):
    kind: CategoryKind
    name: Annotated[ShortText, Field(max_length=40)]
    position: Position
