from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema, computed_field, with_config
from typing_extensions import TypedDict

from balcao.clinic.models import Specialty
from balcao.core.schemas import ApiModel, ItemList, ShortText, UnionDateTime
from balcao.media.store import get_public_url


class ProfessionalInput(ApiModel):
    name: ShortText
    specialty: Specialty
    practice_area: ShortText | None = None
    active: bool = True


class ProfessionalProfile(ApiModel):
    id: UUID
    name: str
    specialty: Specialty
    practice_area: str | None
    active: bool
    photo_path: str | None = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        return get_public_url(self.photo_path) if self.photo_path else None


class BookableProfessional(ProfessionalProfile):
    next_free_at: UnionDateTime | None


class ProcedureInput(ApiModel):
    name: ShortText
    specialty: Specialty
    duration_min: int = Field(ge=5, le=480)
    active: bool = True


class ProcedureDetail(ApiModel):
    id: UUID
    name: str
    specialty: Specialty
    duration_min: int
    active: bool


# A response holds hundreds of these, and a dictionary of strings is far cheaper than a model.
@with_config(ApiModel.model_config)
class FreeSlot(TypedDict):
    id: Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]
    starts_at: Annotated[str, WithJsonSchema({"type": "string", "format": "date-time"})]


FreeSlotList = ItemList[FreeSlot]
