from uuid import UUID

from balcao.core.passwords import EnteredPassword, NewPassword
from balcao.core.schemas import ApiModel, Email, ShortText
from balcao.staff.models import StaffRole


class StaffCredentials(ApiModel):
    email: Email
    password: EnteredPassword


class StaffProfile(ApiModel):
    id: UUID
    name: str
    email: str
    role: StaffRole


class StaffAccountCreation(ApiModel):
    name: ShortText
    email: Email
    role: StaffRole
    password: NewPassword


class StaffAccountUpdate(ApiModel):
    name: ShortText
    email: Email
    role: StaffRole
    is_active: bool


class ManagedAccount(StaffProfile):
    is_active: bool


class StaffPasswordReset(ApiModel):
    password: NewPassword


class StaffPasswordChange(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword
