from datetime import date
from uuid import UUID

from pydantic import Field

from balcao.brazil.fields import Cpf
from balcao.brazil.persons import PersonName
from balcao.core.schemas import ApiModel, PastOrPresentDate
from balcao.dependents.models import Kinship


class DependentInput(ApiModel):
    name: PersonName
    birth_date: PastOrPresentDate
    kinship: Kinship
    cpf: Cpf | None = None


class DependentDetail(ApiModel):
    id: UUID
    name: str
    birth_date: date
    kinship: Kinship
    cpf: str | None
    photo_url: str | None


class SavedDependent(DependentDetail):
    photo_upload_url: str = Field(description="Takes a PUT with the multipart field `file`.")
