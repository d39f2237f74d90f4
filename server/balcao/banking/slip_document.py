"""What a printed slip says, row by row, in the order that the bank manuals prescribe."""

from dataclasses import dataclass
from datetime import date

from balcao.banking.accounts import (
    BankCode,
    CollectionAccount,
    Party,
    format_agency_and_beneficiary,
    format_nosso_numero,
)
from balcao.banking.amounts import format_amount
from balcao.banking.digital_line import DigitalLine
from balcao.brazil.identifiers import format_cnpj, format_cpf, format_postal_code

# Name and code with its check digit. Slips imported from a spreadsheet can be of any bank.
BANK_HEADINGS: dict[str | None, tuple[str, str]] = {
    "001": ("Banco do Brasil", "001-9"),
    "033": ("Santander", "033-7"),
    "041": ("Banrisul", "041-8"),
    "104": ("CAIXA", "104-0"),
    "237": ("Bradesco", "237-2"),
    "341": ("Itaú", "341-7"),
    "748": ("Sicredi", "748-X"),
    "756": ("Sicoob", "756-0"),
}
CAIXA_SUPPORT_LINES = (
    "SAC CAIXA: 0800 726 0101 (informações, reclamações, sugestões e elogios)",
    "Para pessoas com deficiência auditiva ou de fala: 0800 726 2492",
    "Ouvidoria: 0800 725 7474",
)


@dataclass(frozen=True)
class SlipDocument:
    """`account` and `nosso_numero` are None for a slip that another bank issued."""

    line: DigitalLine
    account: CollectionAccount | None
    nosso_numero: str | None
    beneficiary: Party
    payer: Party
    document_number: int
    issue_date: date
    due_date: date
    payment_place: str
    instructions: tuple[str, ...]


@dataclass(frozen=True)
class Cell:
    """A labelled box of `width` millimetres."""

    width: float
    label: str
    lines: tuple[str, ...] = ()
    is_emphasized: bool = False


def get_bank_heading(document: SlipDocument) -> tuple[str, str]:
    bank_code = document.line.bank_code
    return BANK_HEADINGS.get(bank_code, ("Boleto", bank_code or ""))


def get_support_lines(document: SlipDocument) -> tuple[str, ...]:
    return CAIXA_SUPPORT_LINES if document.line.bank_code == BankCode.CAIXA else ()


def build_cells(document: SlipDocument) -> dict[str, Cell]:
    issue_date = f"{document.issue_date:%d/%m/%Y}"
    agency, nosso_numero, wallet = _describe_account(document)
    beneficiary, payer = document.beneficiary, document.payer
    beneficiary_lines = _describe_party(beneficiary, f"CNPJ {format_cnpj(beneficiary.tax_id)}")
    return {
        "payment_place": Cell(140, "Local de pagamento", (document.payment_place,)),
        "due_date": Cell(50, "Vencimento", (f"{document.due_date:%d/%m/%Y}",), True),
        "beneficiary": Cell(140, "Beneficiário", beneficiary_lines),
        "agency": Cell(50, "Agência / Código do beneficiário", (agency,)),
        "issue_date": Cell(30, "Data do documento", (issue_date,)),
        "document_number": Cell(35, "Nº do documento", (f"{document.document_number:011d}",)),
        "kind": Cell(25, "Espécie doc.", ("RC",)),
        "acceptance": Cell(15, "Aceite", ("N",)),
        "processing_date": Cell(35, "Data do processamento", (issue_date,)),
        "nosso_numero": Cell(50, "Nosso número", (nosso_numero,)),
        "bank_use": Cell(30, "Uso do banco"),
        "wallet": Cell(20, "Carteira", (wallet,)),
        "currency": Cell(25, "Espécie moeda", ("R$",)),
        "quantity": Cell(30, "Qtde. moeda"),
        "unit_value": Cell(35, "Valor"),
        "amount": Cell(50, "(=) Valor do documento", (format_amount(document.line.amount),), True),
        "instructions": Cell(
            140, "Instruções (texto de responsabilidade do beneficiário)", document.instructions
        ),
        "discount": Cell(50, "(-) Desconto / Abatimento"),
        "interest": Cell(50, "(+) Juros / Multa"),
        "charged_amount": Cell(50, "(=) Valor cobrado"),
        "payer": Cell(140, "Pagador", _describe_party(payer, f"CPF {format_cpf(payer.tax_id)}")),
        "guarantor": Cell(50, "Beneficiário final"),
    }


def _describe_account(document: SlipDocument) -> tuple[str, str, str]:
    """Return the agency and beneficiary code, the nosso número and the wallet."""
    account = document.account
    if account is None or document.nosso_numero is None:
        return "", "", ""
    return (
        format_agency_and_beneficiary(account),
        format_nosso_numero(account, document.nosso_numero),
        "RG" if account.bank_code == BankCode.CAIXA else account.wallet,
    )


def _describe_party(party: Party, tax_id: str) -> tuple[str, str]:
    city = "/".join(filter(None, (party.city, party.state)))
    postal_code = party.postal_code and f"CEP {format_postal_code(party.postal_code)}"
    address_parts = (party.street_address, party.district, city, postal_code)
    return f"{party.name} - {tax_id}", " - ".join(filter(None, address_parts))
