import asyncio
from decimal import Decimal

import pytest

from balcao.core.runtime import open_transaction
from balcao.payments.return_imports import import_return_file
from dev.bank import BankAction
from tests.support.treasury import build_return

PAID_ENTRIES = [("charge", "-38.00"), ("payment", "38.00")]


async def test_a_payment_settles_the_fee_and_balances_the_statement(
    treasury, remittance, member_client
):
    await treasury.answer(remittance)

    (fee,) = (await member_client.get("/fees")).json()["items"]
    assert (fee["status"], fee["paidAt"]) == ("paid", "2027-01-20")
    assert (await member_client.get("/statement")).json()["balance"] == "0.00"


async def test_registering_and_paying_in_one_file_notifies_only_the_payment(
    treasury, remittance, member_client
):
    await treasury.import_return(build_return(remittance, variations=[{"movement": "02"}, {}]))

    notifications = (await member_client.get("/notifications")).json()["items"]

    assert [notification["kind"] for notification in notifications] == ["fee_paid"]


async def test_the_import_reports_what_it_changed(treasury, remittance):
    variations = [{"movement": "02"}, {}, {"nosso_numero": ""}, {"movement": "28"}]
    job = await treasury.import_return(build_return(remittance, variations=variations))

    summary = await treasury.get(f"/return-imports/{job['result']['returnImportId']}")

    names = ("recordCount", "registeredCount", "paidCount", "reviewCount", "receivedAmount")
    assert [summary[name] for name in names] == [4, 1, 1, 1, "76.00"]


async def test_the_banks_interest_and_discount_become_entries(treasury, fee, remittance):
    amounts = {"interest": Decimal("0.76"), "discount": Decimal("3.00")}

    await treasury.answer(remittance, paid_amount=Decimal("35.76"), **amounts)

    assert await treasury.list_entries(fee.id) == [
        ("charge", "-38.00"),
        ("interest", "-0.76"),
        ("discount", "3.00"),
        ("payment", "35.76"),
    ]


async def test_a_file_saved_again_by_an_editor_is_recognized(treasury, remittance):
    content = build_return(remittance)
    await treasury.import_return(content)

    job = await treasury.import_return(content.replace(b"\r\n", b"\n"))

    assert job["result"]["isRepeated"] is True


async def test_concurrent_imports_of_one_file_pay_once(treasury, runtime, fee, remittance):
    async def import_file():
        async with open_transaction(runtime) as session:
            await import_return_file(session, build_return(remittance), "retorno.ret")

    await asyncio.gather(import_file(), import_file())

    assert await treasury.list_entries(fee.id) == PAID_ENTRIES
    assert await treasury.list_review_reasons() == []


async def test_an_online_payment_reported_again_in_the_daily_file_counts_once(
    treasury, fee, remittance
):
    await treasury.answer(remittance, movement="46")
    await treasury.answer(remittance, movement="06")

    assert await treasury.list_entries(fee.id) == PAID_ENTRIES
    assert await treasury.list_review_reasons() == []


@pytest.mark.parametrize(
    ("variations", "expected_reason", "expected_status"),
    [
        ([{"paid_amount": Decimal("37.99")}], "short", "open"),
        ([{"paid_amount": Decimal("38.01")}], "excess", "open"),
        ([{"nosso_numero": "14000000000000999"}], "unmatched", "open"),
        ([{}, {}], "repeated", "paid"),
    ],
)
async def test_a_doubtful_payment_goes_to_review(
    treasury, fee, remittance, variations, expected_reason, expected_status
):
    await treasury.import_return(build_return(remittance, variations=variations))

    assert await treasury.list_review_reasons() == [expected_reason]
    assert await treasury.get_fee_status(fee.id) == expected_status


async def test_equal_payments_without_a_nosso_numero_in_two_files_are_both_kept(
    treasury, remittance
):
    for number in (1, 2):
        content = build_return(
            remittance, variations=[{"nosso_numero": ""}], sequence_number=number
        )
        await treasury.import_return(content)

    assert await treasury.list_review_reasons() == ["unmatched", "unmatched"]


async def test_paying_a_replaced_slip_settles_the_fee_and_withdraws_the_new_slip(
    treasury, fee, remittance
):
    await treasury.post(f"/fees/{fee.id}/slip")

    await treasury.answer(remittance, movement="17")

    assert await treasury.list_slip_statuses(fee.id) == ["paid", "discarded"]


async def test_a_late_registration_does_not_restore_a_withdrawn_slip(treasury, fee, remittance):
    await treasury.pay_at_counter(fee.id)

    await treasury.answer(remittance, BankAction.REGISTER)

    assert await treasury.list_slip_statuses(fee.id) == ["write_off_pending"]


async def test_the_banks_reversal_reopens_the_fee(treasury, fee, remittance):
    await treasury.answer(remittance, movement="46")

    await treasury.answer(remittance, movement="47")

    assert await treasury.list_entries(fee.id) == [*PAID_ENTRIES, ("payment_reversal", "-38.00")]


async def test_the_banks_reversal_replaces_the_slip(treasury, fee, remittance):
    await treasury.import_return(build_return(remittance, variations=[{}, {"movement": "44"}]))

    assert await treasury.list_slip_statuses(fee.id) == ["write_off_pending", "pending"]


async def test_a_reversal_without_a_payment_goes_to_review_once(treasury, remittance):
    await treasury.answer(remittance, movement="47")
    await treasury.answer(remittance, movement="44")

    imports = await treasury.list_items("/return-imports")
    assert await treasury.list_review_reasons() == ["unmatched_reversal"]
    assert sorted(item["reviewCount"] for item in imports) == [0, 1]


async def test_an_applied_reversal_repeated_in_another_file_needs_no_review(treasury, remittance):
    await treasury.answer(remittance)
    for number in (2, 3):
        content = build_return(remittance, variations=[{"movement": "44"}], sequence_number=number)
        await treasury.import_return(content)

    assert await treasury.list_review_reasons() == []


async def test_an_unmatched_reversal_cannot_settle_a_fee(treasury, fee, remittance):
    await treasury.answer(remittance, movement="44")
    (item,) = await treasury.list_items("/payments")

    response = await treasury.post(f"/payments/{item['id']}/assign", feeId=str(fee.id))

    assert (response.status_code, await treasury.get_fee_status(fee.id)) == (409, "open")


async def test_a_reversal_reported_twice_reverses_one_of_two_payments(treasury, fee, remittance):
    for movement in ("46", "17", "47", "44"):
        await treasury.answer(remittance, movement=movement)

    assert await treasury.get_fee_status(fee.id) == "paid"


async def test_a_slip_reversed_and_paid_again_on_one_day_ends_paid(treasury, fee, remittance):
    await treasury.import_return(build_return(remittance, variations=[{}, {"movement": "44"}, {}]))

    assert await treasury.get_fee_status(fee.id) == "paid"
    assert await treasury.list_review_reasons() == []


async def test_a_truncated_file_is_refused_whole(treasury, fee, remittance):
    job = await treasury.import_return(build_return(remittance)[: 4 * 242])

    assert job["errorCause"] == (
        "Linha 4: o arquivo está incompleto; baixe-o de novo no banco. Nada foi importado."
    )
    assert await treasury.get_fee_status(fee.id) == "open"


async def test_another_accounts_file_is_refused(treasury, remittance):
    job = await treasury.import_return(build_return(remittance, beneficiary_code="111222"))

    assert job["errorCause"].startswith("Linha 1: o arquivo é de uma conta que não está")
