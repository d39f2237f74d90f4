import pytest

from dev.fee_factories import create_fee
from tests.banking.samples import ARRECADACAO_LINE, CAIXA_LINE
from tests.support.imports import list_causes, list_outcomes


def build_file(member, line, month="01/2027"):
    return f"CPF;Competência;Linha digitável\n{member.cpf};{month};{line}"


@pytest.mark.parametrize("line", [CAIXA_LINE, ARRECADACAO_LINE])
async def test_an_imported_line_becomes_the_fees_slip(treasury, member, fee, member_client, line):
    await treasury.imports.commit("digital-lines", build_file(member, line))

    body = (await member_client.get(f"/fees/{fee.id}")).json()

    assert (body["slipDigitalLine"], body["slipDueDate"]) == (line, "2027-02-15")
    assert (await member_client.get(body["slipPdfUrl"])).content.startswith(b"%PDF")


async def test_importing_again_changes_nothing(treasury, member, fee):
    await treasury.imports.commit("digital-lines", build_file(member, CAIXA_LINE))

    second_import = await treasury.imports.commit("digital-lines", build_file(member, CAIXA_LINE))

    assert list_outcomes(second_import) == ["unchanged"]


async def test_rejects_a_line_for_another_amount(treasury, session, member):
    await create_fee(session, member, amount="38.01")

    preview = await treasury.imports.preview("digital-lines", build_file(member, CAIXA_LINE))

    assert list_causes(preview) == ["O boleto é de R$ 38,00, mas a mensalidade é de R$ 38,01."]


async def test_rejects_a_line_with_a_wrong_check_digit(treasury, member, fee):
    line = CAIXA_LINE.replace("4821", "4822")

    preview = await treasury.imports.preview("digital-lines", build_file(member, line))

    assert list_causes(preview) == [f"Linha digitável: “{line}” tem um dígito errado."]


async def test_rejects_a_line_that_belongs_to_another_fee(treasury, session, member, fee):
    await create_fee(session, member, reference_month="2026-12")
    await treasury.imports.commit("digital-lines", build_file(member, CAIXA_LINE))

    content = build_file(member, CAIXA_LINE, "12/2026")
    preview = await treasury.imports.preview("digital-lines", content)

    assert list_causes(preview) == ["Esta linha digitável já é de outra mensalidade."]
