"""The demo's last two months go through billing, a remittance and return files, on past dates."""

from dataclasses import replace
from datetime import date, time, timedelta
from decimal import Decimal

import time_machine
from sqlalchemy import select, update

from balcao.banking.cnab.return_file import ReturnEvent, ReturnFile
from balcao.brazil.identifiers import format_cpf
from balcao.core.clock import combine_in_union_zone, get_now, get_union_today
from balcao.fees.billing import issue_fees
from balcao.fees.fields import add_months
from balcao.fees.ledger import FeeBalance
from balcao.members.models import Member, PaymentMethod
from balcao.notifications.models import Notification, NotificationKind
from balcao.payments.intake import IncomingPayment
from balcao.payments.models import PaymentSource
from balcao.payments.return_imports import import_return_file
from balcao.slips.models import Slip
from balcao.slips.remittances import export_remittances
from dev.bank import BankAction, answer_remittance, write_return_file
from dev.fee_factories import configure_treasury
from dev.seed.demo import Demo
from dev.seed.fee_history import (
    build_payment,
    choose_payment_date,
    is_scenario_fee,
    receive_payments,
    seed_fee_history,
    select_month_fees,
)

# The day after the previous fee's due date, so that one fee is open and one overdue on any day.
BILLING_DAY = 16
HISTORY_MONTH_COUNT = 24
REJECTED_SLIP_COUNT = 2


def travel_to(day: date) -> time_machine.travel:
    return time_machine.travel(min(combine_in_union_zone(day, time(10)), get_now()))


async def import_events(demo: Demo, file: ReturnFile, events: list[ReturnEvent]) -> None:
    sequence_number = file.generation_date.timetuple().tm_yday
    content = write_return_file(replace(file, events=events, sequence_number=sequence_number))
    await import_return_file(demo.session, content, f"retorno-{file.generation_date:%d-%m}.ret")


async def register_slips(demo: Demo, remittance: bytes, rejected_numbers: set[str]) -> None:
    today = get_union_today()
    registrations = answer_remittance(remittance, BankAction.REGISTER, today)
    rejections = answer_remittance(remittance, BankAction.REJECT, today)
    events = [
        rejection if rejection.nosso_numero in rejected_numbers else registration
        for registration, rejection in zip(registrations.events, rejections.events, strict=True)
    ]
    await import_events(demo, registrations, events)


async def pay_slips(demo: Demo, remittance: bytes, fees_by_number: dict[str, FeeBalance]) -> None:
    """Pay the slips of `fees_by_number`: the first one short, and the last one twice."""
    file = answer_remittance(remittance, BankAction.PAY, get_union_today())
    events = [
        replace(event, occurrence_date=choose_payment_date(demo, fee))
        for event in file.events
        if (fee := fees_by_number.get(event.nosso_numero))
    ]
    events[0] = replace(events[0], paid_amount=events[0].paid_amount - 8)
    await import_events(demo, file, [*events, events[-1]])


async def pay_payroll_fees(demo: Demo, fees: list[FeeBalance]) -> None:
    """Every employer but one passes the fees on."""
    payroll_fees = [fee for fee in fees if fee.payment_method == PaymentMethod.PAYROLL]
    members = [await demo.session.get_one(Member, fee.member_id) for fee in payroll_fees]
    scenario_employer_id = demo.members_by_scenario["payroll"].employer_id
    late_employer_id = next(m.employer_id for m in members if m.employer_id != scenario_employer_id)
    payments = [
        build_payment(demo, fee, f"CPF {format_cpf(member.cpf)}")
        for fee, member in zip(payroll_fees, members, strict=True)
        if member.employer_id != late_employer_id
    ]
    await receive_payments(demo, PaymentSource.PAYROLL, payments)


async def seed_month(
    demo: Demo, month: date, paid_share: float, rejected_count: int
) -> list[FeeBalance]:
    with travel_to(month.replace(day=BILLING_DAY)):
        fees = await issue_fees(demo.session, await select_month_fees(demo, month))
        (remittance,) = await export_remittances(demo.session, demo.runtime.media)
        content = await demo.runtime.media.read(remittance.media_path)
        other_fees = {fee.id: fee for fee in fees if not is_scenario_fee(demo, fee)}
        slips = await demo.session.execute(
            select(Slip.nosso_numero, Slip.fee_id).where(Slip.fee_id.in_(other_fees))
        )
        fees_by_number = {str(number): other_fees[fee_id] for number, fee_id in slips}
        numbers = demo.random.sample(sorted(fees_by_number), len(fees_by_number))
        await register_slips(demo, content, set(numbers[:rejected_count]))
    paid_numbers = numbers[-int(len(numbers) * paid_share) :]
    with travel_to(fees[0].due_date + timedelta(days=1)):
        await pay_slips(demo, content, {number: fees_by_number[number] for number in paid_numbers})
    return fees


async def seed_fees(demo: Demo) -> None:
    await configure_treasury(demo.session)
    today = get_union_today()
    open_month = add_months(today, 0 if today.day >= BILLING_DAY else -1)
    overdue_month = add_months(open_month, -1)
    months = [add_months(overdue_month, offset) for offset in range(-HISTORY_MONTH_COUNT, 0)]
    await seed_fee_history(demo, months)
    overdue_fees = await seed_month(demo, overdue_month, paid_share=0.85, rejected_count=0)
    await pay_payroll_fees(demo, overdue_fees)
    await seed_month(demo, open_month, paid_share=0.55, rejected_count=REJECTED_SLIP_COUNT)
    reference = "Pix sem identificador, de José Carlos Moreira"
    unmatched_payment = IncomingPayment("demo", reference, None, today, Decimal("38.00"))
    await receive_payments(demo, PaymentSource.PIX, [unmatched_payment])
    fee_kinds = [NotificationKind.FEE_SLIP_ISSUED, NotificationKind.FEE_PAID]
    await demo.session.execute(
        update(Notification)
        .where(Notification.kind.in_(fee_kinds))
        .values(read_at=get_now(), delivered_at=get_now())
    )
