"""The remittance fields that differ between banks, keyed by start position."""

from dataclasses import dataclass

from balcao.banking.accounts import BankCode, CollectionAccount
from balcao.banking.cnab.records import encode_number


@dataclass(frozen=True)
class BankLayout:
    file_header: dict[int, str]
    batch_header: dict[int, str]
    segment_p: dict[int, str]
    file_trailer: dict[int, str]
    nosso_numero_position: int
    has_batch_totals: bool


def build_bank_layout(account: CollectionAccount, *, is_test: bool) -> BankLayout:
    if account.bank_code == BankCode.CAIXA:
        return _build_caixa_layout(account, is_test)
    return _build_banco_do_brasil_layout(account, is_test)


def _build_caixa_layout(account: CollectionAccount, is_test: bool) -> BankLayout:
    agency = encode_number(account.agency, 5) + account.agency_digit
    code = account.beneficiary_code
    has_long_code = len(code) == 7
    return BankLayout(
        file_header={
            33: "0" * 20,
            53: agency,
            59: code.ljust(14, "0"),
            103: "CAIXA ECONOMICA FEDERAL",
            164: "107" if has_long_code else "101",  # layout version
            192: "REMESSA-TESTE" if is_test else "REMESSA-PRODUCAO",
        },
        batch_header={
            12: "00",
            14: "067" if has_long_code else "060",  # layout version
            34: code.ljust(20, "0"),
            54: agency,
            60: ("" if has_long_code else code).ljust(14, "0"),
        },
        segment_p={
            18: agency,
            24: code.ljust(17, "0"),
            58: "11220",  # simple wallet, registered, book entry, issued and sent by the union
            106: "0",
        },
        file_trailer={},
        nosso_numero_position=41,
        has_batch_totals=True,
    )


def _build_banco_do_brasil_layout(account: CollectionAccount, is_test: bool) -> BankLayout:
    agreement = (
        f"{encode_number(account.beneficiary_code, 9)}0014"
        f"{account.wallet}{account.wallet_variation}"
    )
    agency_and_account = (
        f"{encode_number(account.agency, 5)}{account.agency_digit}"
        f"{encode_number(account.account_number, 12)}{account.account_digit}"
    )
    return BankLayout(
        file_header={
            33: agreement,
            53: agency_and_account,
            103: "BANCO DO BRASIL S.A.",
            164: "083",
        },
        batch_header={
            14: "042",
            34: agreement,
            52: "TS" if is_test else "",
            54: agency_and_account,
        },
        segment_p={
            18: agency_and_account,
            58: "71222",  # simple wallet 17, registered, book entry, issued and sent by the union
        },
        file_trailer={30: "0" * 6},
        nosso_numero_position=38,
        has_batch_totals=False,
    )
