import pytest

from tests.support.imports import list_causes, list_outcomes

HEADER = "CPF;Competência;Valor;Vencimento;Data do pagamento;Valor pago;Situação"


def build_file(member, *rows):
    return "\n".join([HEADER, *(f"{member.cpf};{row}" for row in rows)])


async def test_imports_paid_fees_and_arrears(treasury, member, member_client):
    content = build_file(member, "10/2026;35,00;10/11/2026;25/11/2026;35,70;", "11/2026;35,00;;;;")

    await treasury.imports.commit("fee-history", content)

    arrear, paid_fee = (await member_client.get("/fees")).json()["items"]
    assert (arrear["status"], arrear["dueDate"]) == ("overdue", "2026-12-15")
    assert await treasury.list_entries(paid_fee["id"]) == [
        ("charge", "-35.00"),
        ("interest", "-0.70"),
        ("payment", "35.70"),
    ]


async def test_importing_again_changes_nothing(treasury, member, member_client):
    content = build_file(member, "10/2026;35,00;;25/11/2026;;paga", "11/2026;35,00;;;;vencida")
    await treasury.imports.commit("fee-history", content)

    second_import = await treasury.imports.commit("fee-history", content)

    assert list_outcomes(second_import) == ["unchanged", "unchanged"]
    assert (await member_client.get("/statement")).json()["balance"] == "-35.00"


async def test_a_preview_stores_nothing(treasury, member):
    preview = await treasury.imports.preview("fee-history", build_file(member, "11/2026;35;;;;"))

    assert (list_outcomes(preview), await treasury.list_items("/fees")) == (["created"], [])


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("11/2026;35,00;;;;paga", "A mensalidade está paga, mas falta a data do pagamento."),
        ("01/2027;35,00;;;;", "O sócio já tem uma mensalidade de R$ 38,00 neste mês."),
        ("11/2026;0,00;;;;", "Valor: “0,00” é zero."),
    ],
)
async def test_rejects_a_row_that_it_would_have_to_guess(
    treasury, member, fee, row, expected_cause
):
    preview = await treasury.imports.preview("fee-history", build_file(member, row))

    assert list_causes(preview) == [expected_cause]
