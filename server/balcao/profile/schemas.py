from datetime import date

from pydantic import Field, computed_field

from balcao.brazil.address import Address, AddressInput
from balcao.brazil.fields import Phone
from balcao.brazil.persons import WorkerBirthDate
from balcao.core.passwords import EnteredPassword, NewPassword
from balcao.core.schemas import ApiModel, Email


class MemberProfile(ApiModel):
    name: str
    cpf: str
    birth_date: date | None
    phone: str | None
    email: str | None
    address: Address
    photo_path: str | None = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def has_photo(self) -> bool:
        return self.photo_path is not None


class ProfileInput(ApiModel):
    birth_date: WorkerBirthDate
    phone: Phone
    email: Email | None
    address: AddressInput
    current_password: EnteredPassword | None = Field(
        default=None, description="Required when `email` changes."
    )


class PasswordReplacement(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword


class PhotoUpload(ApiModel):
    upload_url: str = Field(description="Takes a PUT with the multipart field `file`.")
