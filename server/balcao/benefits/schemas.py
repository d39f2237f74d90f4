from typing import Annotated
from uuid import UUID

from pydantic import Field

from balcao.brazil.fields import Phone
from balcao.content_files.schemas import FileReference, UploadedFile
from balcao.core.schemas import ApiModel, LongText, ShortText


class BenefitSummary(ApiModel):
    id: UUID
    category_id: UUID
    category: str
    partner_name: str
    discount: str
    logo_url: str | None


class BenefitDetail(BenefitSummary):
    description: str
    conditions: str | None
    address: str | None
    phone: str | None


class StaffBenefit(BenefitDetail):
    logo: UploadedFile | None
    is_published: bool


class BenefitInput(ApiModel):
    category_id: UUID
    partner_name: ShortText
    discount: Annotated[ShortText, Field(max_length=60)]
    description: LongText
    conditions: LongText | None = None
    address: ShortText | None = None
    phone: Phone | None = None
    logo: FileReference | None = None
    is_published: bool
