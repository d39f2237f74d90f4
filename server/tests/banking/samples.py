from dataclasses import replace
from datetime import UTC, date, datetime
from decimal import Decimal

from balcao.banking.accounts import BankCode, CollectionAccount, Party
from balcao.banking.cnab.remittance import RemittanceHeader, RemittanceMovement, SlipInstruction

CAIXA = CollectionAccount(BankCode.CAIXA, "0342", "7", "654321")
CAIXA_WITH_LONG_CODE = replace(CAIXA, beneficiary_code="1654321")
BANCO_DO_BRASIL = CollectionAccount(
    BankCode.BANCO_DO_BRASIL, "2871", "X", "3141592", "40817", "3", "17", "019"
)
CAIXA_LINE = "10496543281900010004000000482141117230000003800"
ARRECADACAO_LINE = "866600000008380011222334320270215009000000048215"

UNION = Party(
    "Sindicato dos Comerciários de Vale Sereno",
    "11222333000181",
    "Rua do Comércio, 120",
    "Centro",
    "13990000",
    "Vale Sereno",
    "SP",
)
PAYER = Party(
    "Conceição d'Ávila",
    "01234567890",
    "Rua São João, 5",
    "Jardim Primavera",
    "01399020",
    "Itu",
    "SP",
)
INSTRUCTION = SlipInstruction(
    movement=RemittanceMovement.REGISTER,
    nosso_numero="14000000000004821",
    document_number=77,
    amount=Decimal("38.05"),
    issue_date=date(2027, 1, 20),
    due_date=date(2027, 2, 15),
    write_off_days=60,
    payer=PAYER,
)


def build_header(account=CAIXA, is_test=False):
    return RemittanceHeader(account, UNION, 12, datetime(2027, 1, 20, 9, 30, tzinfo=UTC), is_test)
