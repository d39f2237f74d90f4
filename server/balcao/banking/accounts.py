"""The account that slips are paid into, and each bank's numbering of them."""

from dataclasses import dataclass
from enum import StrEnum

from balcao.banking.check_digits import compute_modulo_11

CAIXA_REGISTERED_SELF_ISSUED = "14"


class BankCode(StrEnum):
    BANCO_DO_BRASIL = "001"
    CAIXA = "104"


@dataclass(frozen=True)
class CollectionAccount:
    """`beneficiary_code` is Caixa's código do beneficiário or Banco do Brasil's convênio.

    Only Banco do Brasil uses the account and wallet fields.
    """

    bank_code: BankCode
    agency: str
    agency_digit: str
    beneficiary_code: str
    account_number: str = ""
    account_digit: str = ""
    wallet: str = ""
    wallet_variation: str = ""


@dataclass(frozen=True)
class Party:
    """A slip's beneficiary or payer. `tax_id` is an unmasked CPF or CNPJ."""

    name: str
    tax_id: str
    street_address: str
    district: str
    postal_code: str
    city: str
    state: str


def build_nosso_numero(account: CollectionAccount, sequence_number: int) -> str:
    """Return the 17 digits by which the bank identifies a slip."""
    if account.bank_code == BankCode.CAIXA:
        return f"{CAIXA_REGISTERED_SELF_ISSUED}{sequence_number:015d}"
    return f"{account.beneficiary_code}{sequence_number:010d}"


def format_nosso_numero(account: CollectionAccount, nosso_numero: str) -> str:
    if account.bank_code == BankCode.CAIXA:
        return f"{nosso_numero}-{compute_modulo_11(nosso_numero)}"
    return nosso_numero


def format_agency_and_beneficiary(account: CollectionAccount) -> str:
    if account.bank_code == BankCode.CAIXA:
        code = account.beneficiary_code
        return f"{account.agency} / {code}-{compute_modulo_11(code)}"
    agency = f"{account.agency}-{account.agency_digit}"
    return f"{agency} / {account.account_number}-{account.account_digit}"


def build_free_field(account: CollectionAccount, nosso_numero: str) -> str:
    """Return barcode positions 20-44."""
    if account.bank_code == BankCode.BANCO_DO_BRASIL:
        return f"000000{nosso_numero}{account.wallet}"
    code = account.beneficiary_code
    beneficiary = code if len(code) == 7 else code + compute_modulo_11(code)
    modality, issuer, sequence = nosso_numero[0], nosso_numero[1], nosso_numero[2:]
    digits = f"{beneficiary}{sequence[:3]}{modality}{sequence[3:6]}{issuer}{sequence[6:]}"
    return digits + compute_modulo_11(digits)
