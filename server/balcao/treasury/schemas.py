import re
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from balcao.banking.accounts import BankCode
from balcao.banking.pix import normalize_pix_key
from balcao.core.schemas import ApiModel, PositiveMoney, ShortText
from balcao.fees.fields import Money, ReferenceMonth

CAIXA_BENEFICIARY_CODE = re.compile(r"[0-9]{6}|(1[1-9]|[2-9][0-9])[0-9]{5}")
BANCO_DO_BRASIL_AGREEMENT = re.compile(r"[1-9][0-9]{6}")


def validate_pix_key(text: str) -> str:
    key = normalize_pix_key(text)
    if key is None:
        raise PydanticCustomError(
            "invalid_pix_key", "Expected a CNPJ, CPF, e-mail, phone with +55, or random key."
        )
    return key


class BankAccountFields(ApiModel):
    """The account and wallet fields apply to Banco do Brasil only, which requires them."""

    bank_code: BankCode
    agency: Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]
    agency_digit: Annotated[str, StringConstraints(pattern=r"^[0-9Xx]$", to_upper=True)]
    beneficiary_code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6,7}$")] = Field(
        description="Caixa's código do beneficiário, or Banco do Brasil's seven-digit convênio."
    )
    account_number: Annotated[str, StringConstraints(pattern=r"^[0-9]{0,12}$")] = ""
    account_digit: Annotated[str, StringConstraints(pattern=r"^[0-9Xx]?$", to_upper=True)] = ""
    wallet: Annotated[str, StringConstraints(pattern=r"^(17)?$")] = ""
    wallet_variation: Annotated[str, StringConstraints(pattern=r"^([0-9]{3})?$")] = ""
    next_slip_number: int = Field(1, ge=1, le=2_000_000_000, description="Never decreases.")
    next_remittance_number: int = Field(1, ge=1, le=900_000, description="Never decreases.")

    @model_validator(mode="after")
    def check_fields_of_bank(self) -> Self:
        is_caixa = self.bank_code == BankCode.CAIXA
        pattern = CAIXA_BENEFICIARY_CODE if is_caixa else BANCO_DO_BRASIL_AGREEMENT
        if not pattern.fullmatch(self.beneficiary_code):
            raise PydanticCustomError("invalid_beneficiary_code", "beneficiaryCode is invalid.")
        account = (self.account_number, self.account_digit, self.wallet, self.wallet_variation)
        if not is_caixa and not all(account):
            raise PydanticCustomError(
                "incomplete_bank_account", "Bank 001 requires the account and wallet fields."
            )
        return self


class TreasurySettingsFields(ApiModel):
    standard_fee_amount: PositiveMoney | None
    due_day: int = Field(ge=1, le=31, description="A shorter month uses its last day.")
    is_due_next_month: bool
    write_off_days: int = Field(ge=1, le=999)
    confirmation_business_days: int = Field(ge=1, le=30)
    payment_place: ShortText
    pix_key: Annotated[ShortText, AfterValidator(validate_pix_key)] | None
    bank_account: BankAccountFields | None


class MonthTotals(ApiModel):
    """Totals of the fees of one reference month, without the cancelled ones."""

    reference_month: ReferenceMonth
    fee_count: int
    billed_amount: Money
    received_amount: Money
    open_amount: Money
    overdue_amount: Money


class EmployerArrears(ApiModel):
    employer_id: UUID | None
    employer_name: str | None
    fee_count: int
    overdue_amount: Money
    payroll_amount: Money = Field(description="The part that the employer has not passed on.")


class TreasuryDashboard(ApiModel):
    months: list[MonthTotals]
    overdue_amount: Money
    overdue_fee_count: int
    employers: list[EmployerArrears] = Field(description="The largest arrears first.")


class TreasuryWorkload(ApiModel):
    pending_slip_count: int
    pending_write_off_count: int
    sent_slip_count: int
    rejected_slip_count: int
    review_payment_count: int
