from pydantic import Field

from balcao.brazil.fields import Cpf
from balcao.core.passwords import EnteredPassword, NewPassword
from balcao.core.schemas import ApiModel


class MemberCredentials(ApiModel):
    cpf: Cpf
    password: EnteredPassword


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class RefreshTokenInput(ApiModel):
    refresh_token: str = Field(max_length=200)


class AccessCodeRequest(ApiModel):
    cpf: Cpf


class AccessCodeRedemption(ApiModel):
    cpf: Cpf
    code: str = Field(pattern=r"^[0-9]{6}$")
    password: NewPassword
