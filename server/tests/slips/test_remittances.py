import asyncio
from datetime import date
from io import BytesIO
from zipfile import ZipFile

from pypdf import PdfReader

from balcao.core.runtime import open_transaction
from balcao.slips.errors import NothingToRemitError
from balcao.slips.remittances import export_remittances
from dev.bank import BankAction
from dev.fee_factories import configure_treasury, create_fee

BANCO_DO_BRASIL = {
    "bankCode": "001",
    "agency": "2871",
    "agencyDigit": "X",
    "beneficiaryCode": "3141592",
    "accountNumber": "40817",
    "accountDigit": "3",
    "wallet": "17",
    "walletVariation": "019",
    "nextSlipNumber": 4821,
}


def list_instructions(remittance):
    """Return the movement, nosso número and due date of each P segment of a Caixa file."""
    lines = remittance.decode().splitlines()
    return [(line[15:17], line[40:57], line[77:85]) for line in lines if line[13] == "P"]


async def test_registers_each_pending_slip(remittance):
    assert list_instructions(remittance) == [("01", "14000000000000001", "15022027")]


async def test_a_slip_of_an_overdue_fee_gets_a_future_due_date(treasury, session, member):
    await create_fee(session, member, slip_state="preparing", due_date=date(2026, 12, 15))

    assert list_instructions(await treasury.export_remittance())[0][2] == "25012027"


async def test_a_stored_remittance_downloads_identically(treasury, session, member, remittance):
    member.name = "Outro Nome"
    await session.commit()
    (item,) = await treasury.list_items("/remittances")

    response = await treasury.client.get(f"/staff/remittances/{item['id']}/file")

    assert response.content == remittance


async def test_concurrent_exports_send_a_slip_once(runtime, fee):
    async def export():
        async with open_transaction(runtime) as session:
            return await export_remittances(session, runtime.media)

    results = await asyncio.gather(export(), export(), return_exceptions=True)

    assert {type(result) for result in results} == {list, NothingToRemitError}


async def test_a_fee_paid_another_way_is_written_off_in_the_next_remittance(
    treasury, fee, remittance
):
    await treasury.answer(remittance, BankAction.REGISTER)
    await treasury.pay_at_counter(fee.id)

    instructions = list_instructions(await treasury.export_remittance())

    assert instructions == [("02", "14000000000000001", "15022027")]


async def test_a_slip_that_was_never_sent_needs_no_write_off(treasury, fee):
    await treasury.pay_at_counter(fee.id)

    job = await treasury.finish_job(await treasury.post("/remittances"))

    assert job["errorCode"] == "nothing_to_remit"


async def test_a_rejected_slip_is_listed_with_the_banks_reason(treasury, remittance):
    await treasury.answer(remittance, BankAction.REJECT)

    (slip,) = await treasury.list_items("/slips", status="rejected")

    assert slip["rejectionReason"] == "CEP inválido (código 48)"


async def test_a_resent_slip_takes_a_new_nosso_numero(treasury, remittance):
    await treasury.answer(remittance, BankAction.REJECT)

    await treasury.post("/slips/resend", slipIds=None)

    instructions = list_instructions(await treasury.export_remittance())
    assert instructions == [("01", "14000000000000002", "15022027")]


async def test_voiding_a_remittance_queues_its_slips_again(treasury, fee, remittance):
    (item,) = await treasury.list_items("/remittances")

    await treasury.post(f"/remittances/{item['id']}/void")

    assert await treasury.list_slip_statuses(fee.id) == ["discarded", "pending"]


async def test_banco_do_brasil_slips_continue_the_configured_numbering(
    treasury, session, fee, member_client
):
    await configure_treasury(session, bankAccount=BANCO_DO_BRASIL)
    await session.commit()

    await treasury.answer(await treasury.export_remittance(), BankAction.REGISTER)

    line = (await member_client.get(f"/fees/{fee.id}")).json()["slipFormattedLine"]
    assert line == "00190.00009 03141.592000 00004.821179 5 17230000003800"


async def test_a_write_off_goes_to_the_previous_bank_after_a_change(
    treasury, session, fee, remittance
):
    await configure_treasury(session, bankAccount=BANCO_DO_BRASIL)
    await session.commit()
    await treasury.post(f"/fees/{fee.id}/slip")

    await treasury.finish_job(await treasury.post("/remittances"))

    items = (await treasury.list_items("/remittances"))[:2]
    assert {(item["fileName"], item["writeOffCount"]) for item in items} == {
        ("remessa-104-000002.rem", 1),
        ("remessa-001-000001.rem", 0),
    }


async def test_approval_samples_cover_every_general_check_digit(treasury):
    archive = ZipFile(BytesIO((await treasury.post("/remittances/approval-samples")).content))

    pages = PdfReader(BytesIO(archive.read("boletos-teste.pdf"))).pages
    lines = [page.extract_text().split("10496.")[1].split() for page in pages]

    assert {fields[3] for fields in lines} == set("123456789")
    assert b"REMESSA-TESTE" in archive.read("remessa-teste.rem")
