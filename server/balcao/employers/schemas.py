from uuid import UUID

from balcao.brazil.fields import Cnpj
from balcao.core.schemas import ApiModel, ShortText


class EmployerInput(ApiModel):
    name: ShortText
    cnpj: Cnpj | None = None


class StaffEmployer(ApiModel):
    id: UUID
    name: str
    cnpj: str | None


class EmployerSummary(StaffEmployer):
    active_member_count: int
