import re
from decimal import Decimal

from balcao.imports.columns import Column
from balcao.members.models import MemberStatus, PaymentMethod
from balcao.members.registration_numbers import REGISTRATION_NUMBER_PATTERN
from balcao.spreadsheets import cells, dates
from balcao.spreadsheets.errors import CellError
from balcao.spreadsheets.money import parse_money

# The export writes the first spelling of each value.
STATUS_SPELLINGS = {
    MemberStatus.ACTIVE: ("Ativo", "Ativa"),
    MemberStatus.SUSPENDED: ("Suspenso", "Suspensa"),
    MemberStatus.CANCELLED: (
        *("Cancelado", "Cancelada", "Inativo", "Inativa", "Desligado", "Desligada"),
        *("Desfiliado", "Desfiliada"),
    ),
}
PAYMENT_METHOD_SPELLINGS = {
    PaymentMethod.SLIP: ("Boleto", "Boleto bancário", "Carnê"),
    PaymentMethod.PAYROLL: ("Desconto em folha", "Folha", "Em folha", "Folha de pagamento"),
}


def parse_registration_number(text: str) -> str:
    registration_number = cells.parse_code(text).upper()
    if not re.fullmatch(REGISTRATION_NUMBER_PATTERN, registration_number):
        raise CellError("deve ter até 20 letras, números, pontos, traços ou barras")
    return registration_number


def parse_fee_amount(text: str) -> Decimal:
    amount = parse_money(text)
    if amount == 0:
        raise CellError("é zero; deixe em branco para cobrar a mensalidade padrão")
    return amount


MEMBER_COLUMNS = (
    Column(
        "name",
        "Nome",
        cells.parse_person_name,
        ("Nome completo", "Nome do sócio", "Nome do associado", "Sócio", "Associado", "Filiado"),
        hint="Necessário para cadastrar um sócio novo.",
    ),
    Column(
        "cpf",
        "CPF",
        cells.parse_cpf,
        ("CPF do sócio", "CPF do associado", "Nº do CPF", "Número do CPF"),
        is_required=True,
    ),
    Column(
        "registration_number",
        "Matrícula",
        parse_registration_number,
        ("Nº de matrícula", "Número de matrícula", "Matrícula sindical", "Matr.", "Inscrição"),
        hint="Em branco, o sócio novo recebe o próximo número.",
    ),
    Column(
        "birth_date",
        "Data de nascimento",
        dates.parse_birth_date,
        ("Nascimento", "Data nasc.", "Dt. nascimento", "Dt. nasc.", "Nasc."),
    ),
    Column("email", "E-mail", cells.parse_email, ("Endereço de e-mail", "Correio eletrônico")),
    Column(
        "phone",
        "Celular",
        cells.parse_phone,
        ("Telefone celular", "WhatsApp", "Cel.", "Telefone", "Fone", "Tel."),
    ),
    Column(
        "employer_name",
        "Empresa",
        synonyms=("Empregador", "Nome da empresa", "Razão social", "Local de trabalho", "Loja"),
        hint="Uma empresa que ainda não existe é cadastrada.",
    ),
    Column("employer_cnpj", "CNPJ da empresa", cells.parse_cnpj, ("CNPJ", "CNPJ do empregador")),
    Column("job_title", "Cargo", synonyms=("Função", "Profissão", "Ocupação")),
    Column(
        "admission_date",
        "Data de admissão",
        dates.parse_past_date,
        ("Admissão", "Dt. admissão", "Data adm."),
    ),
    Column(
        "member_since",
        "Data de filiação",
        dates.parse_past_date,
        ("Sócio desde", "Associado desde", "Data de associação", "Dt. filiação"),
    ),
    Column(
        "card_expiry",
        "Validade da carteirinha",
        dates.parse_date,
        ("Validade", "Validade da carteira", "Validade do cartão", "Data de validade"),
        hint="Em branco, a carteirinha nova vale por um ano.",
    ),
    Column(
        "status",
        "Situação",
        cells.create_choice_parser(STATUS_SPELLINGS),
        ("Status", "Situação do sócio"),
        hint="Ativo, suspenso ou cancelado. Vale só para sócios novos.",
    ),
    Column(
        "payment_method",
        "Forma de pagamento",
        cells.create_choice_parser(PAYMENT_METHOD_SPELLINGS),
        ("Pagamento", "Tipo de pagamento", "Forma de cobrança", "Forma pgto."),
        hint="Boleto ou desconto em folha.",
    ),
    Column(
        "fee_amount",
        "Valor da mensalidade",
        parse_fee_amount,
        ("Mensalidade", "Mensalidade individual"),
        hint="Só para quem não paga a mensalidade padrão.",
    ),
    Column("postal_code", "CEP", cells.parse_postal_code, ("Código postal",)),
    Column("street", "Logradouro", synonyms=("Rua", "Endereço", "End.")),
    Column(
        "number",
        "Número",
        synonyms=("Nº", "Núm.", "Nro.", "Número da casa"),
        companions=("street", "postal_code"),
    ),
    Column("complement", "Complemento", synonyms=("Compl.",)),
    Column("district", "Bairro"),
    Column("city", "Cidade", synonyms=("Município",)),
    Column("state", "UF", cells.parse_state, ("Estado",)),
)
