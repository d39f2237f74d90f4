"""Why the bank rejected a slip or an instruction (FEBRABAN note C047), in the staff's words."""

import textwrap

# Limited to the codes that both banks share and that our remittance fields can cause.
REJECTION_REASONS = {
    "01": "Código do banco inválido",
    "04": "Operação não permitida para a carteira",
    "05": "Código de movimento inválido",
    "06": "CNPJ do sindicato inválido",
    "07": "Agência, conta ou dígito inválido",
    "08": "Nosso número inválido",
    "09": "Nosso número já utilizado",
    "10": "Carteira inválida",
    "13": "Emissão do boleto pelo sindicato não autorizada",
    "14": "Entrega do boleto pelo sindicato não autorizada",
    "15": "Cobrança incompatível com o contrato",
    "16": "Data de vencimento inválida",
    "17": "Vencimento anterior à data de emissão",
    "18": "Vencimento fora do prazo aceito pelo banco",
    "20": "Valor inválido",
    "21": "Espécie do título inválida",
    "22": "Espécie do título não permitida para a carteira",
    "24": "Data de emissão inválida",
    "25": "Data de emissão posterior à entrada no banco",
    "26": "Código de juros inválido",
    "42": "Código de baixa inválido",
    "43": "Prazo de baixa inválido",
    "45": "Nome do sócio não informado",
    "46": "CPF do sócio inválido",
    "47": "Endereço do sócio não informado",
    "48": "CEP inválido",
    "49": "CEP não localizado",
    "50": "CEP atendido por banco correspondente",
    "51": "CEP incompatível com o estado",
    "52": "Estado (UF) inválido",
    "60": "Boleto não cadastrado no banco",
    "63": "Boleto já cadastrado no banco",
}


def describe_rejection(reason_codes: str) -> str:
    """Describe up to five two-character codes. "00" is filler."""
    codes = [code for code in textwrap.wrap(reason_codes, 2) if code != "00"]
    reasons = [
        f"{REJECTION_REASONS.get(code, 'Consulte o banco')} (código {code})" for code in codes
    ]
    return "; ".join(reasons) or "O banco não informou o motivo"
