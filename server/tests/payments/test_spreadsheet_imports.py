from balcao.imports import execution
from tests.support.imports import list_outcomes

PARAMETERS = {"reference_month": "2027-01", "paid_at": "2027-01-18"}


def build_pix_file(*rows):
    return "\n".join(["Data;txid;Valor;EndToEndId", *rows])


def get_transaction_id(fee):
    return f"MENS202701{fee.number:011d}"


async def test_a_payroll_row_settles_the_fee_of_its_cpf_and_month(treasury, member, fee):
    content = f"CPF;Valor descontado\n{member.cpf};R$ 38,00"

    await treasury.imports.commit("payroll-payments", content, **PARAMETERS)

    assert (await treasury.get(f"/fees/{fee.id}"))["paidAt"] == "2027-01-18"


async def test_doubtful_payroll_rows_go_to_review(treasury, member, fee):
    rows = [f"{member.cpf};{amount}" for amount in ("30,00", "38,00", "38,00")]
    content = "\n".join(["CPF;Valor", *rows, "529.982.247-25;38,00"])

    await treasury.imports.commit("payroll-payments", content, **PARAMETERS)

    assert await treasury.list_review_reasons() == ["repeated", "short", "unmatched"]


async def test_importing_a_payroll_file_again_changes_nothing(treasury, member, fee):
    content = f"CPF;Valor\n{member.cpf};38,00\n{member.cpf};38,00"
    await treasury.imports.commit("payroll-payments", content, **PARAMETERS)

    second_import = await treasury.imports.commit("payroll-payments", content, **PARAMETERS)

    assert list_outcomes(second_import) == ["unchanged", "unchanged"]


async def test_a_preview_finds_a_repeat_in_a_later_batch(treasury, member, fee, monkeypatch):
    monkeypatch.setattr(execution, "BATCH_SIZE", 1)
    content = f"CPF;Valor\n{member.cpf};38,00\n{member.cpf};38,00"

    preview = await treasury.imports.preview("payroll-payments", content, **PARAMETERS)

    assert sorted(list_outcomes(preview)) == ["created", "review"]
    assert await treasury.get_fee_status(fee.id) == "open"


async def test_a_payroll_file_without_a_month_is_refused(treasury, member):
    preview = await treasury.imports.preview("payroll-payments", f"CPF;Valor\n{member.cpf};38,00")

    assert preview["job"]["errorCause"].startswith("A linha 2 não tem competência")


async def test_a_pix_receipt_settles_the_fee_and_withdraws_its_slip(treasury, fee, remittance):
    content = build_pix_file(f"19/01/2027 14:03;{get_transaction_id(fee).lower()};38,00;E1")

    await treasury.imports.commit("pix-payments", content)

    assert await treasury.get_fee_status(fee.id) == "paid"
    assert await treasury.list_slip_statuses(fee.id) == ["write_off_pending"]


async def test_an_overlapping_pix_report_adds_only_its_new_receipts(treasury, fee):
    first_row, second_row = (
        f"19/01/2027;{get_transaction_id(fee)};38,00;{id}" for id in ("E1", "E2")
    )
    await treasury.imports.commit("pix-payments", build_pix_file(first_row))

    await treasury.imports.commit("pix-payments", build_pix_file(second_row, first_row))

    assert await treasury.list_review_reasons() == ["repeated"]


async def test_a_pix_receipt_without_a_transaction_id_goes_to_review(treasury, fee):
    await treasury.imports.commit("pix-payments", build_pix_file("19/01/2027;;38,00;E1"))

    assert await treasury.list_review_reasons() == ["unmatched"]
