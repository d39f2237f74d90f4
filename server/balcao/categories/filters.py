from typing import Annotated
from uuid import UUID

from fastapi import Query

CategoryFilter = Annotated[UUID | None, Query(alias="categoryId")]
