"""The demo's older fees, as if imported from the union's previous system."""

from datetime import date, timedelta

from sqlalchemy import Subquery

from balcao.core.clock import get_union_today
from balcao.fees.billing import IS_ACTIVE, get_amount_expression, select_new_fees
from balcao.fees.ledger import FeeBalance, create_fees
from balcao.fees.staff_schemas import BillingPeriod
from balcao.members.models import Member
from balcao.payments.intake import IncomingPayment, PaymentIntake
from balcao.payments.models import PaymentSource
from balcao.treasury.settings import get_treasury_settings
from dev.seed.demo import Demo


async def select_month_fees(demo: Demo, month: date) -> Subquery:
    settings = await get_treasury_settings(demo.session)
    period = BillingPeriod(reference_month=month)
    was_member = Member.member_since < month
    return select_new_fees(settings, period, get_amount_expression(settings), IS_ACTIVE, was_member)


def is_scenario_fee(demo: Demo, fee: FeeBalance) -> bool:
    return fee.member_id in {member.id for member in demo.members_by_scenario.values()}


def choose_payment_date(demo: Demo, fee: FeeBalance) -> date:
    return min(fee.due_date - timedelta(days=demo.random.randint(3, 12)), get_union_today())


def build_payment(demo: Demo, fee: FeeBalance, reference: str) -> IncomingPayment:
    return IncomingPayment(str(fee.id), reference, fee, choose_payment_date(demo, fee), fee.amount)


async def receive_payments(
    demo: Demo, source: PaymentSource, payments: list[IncomingPayment]
) -> None:
    intake = PaymentIntake(demo.session, source)
    await intake.classify(payments, settled_fee_ids=set())
    await intake.store(payments)


async def seed_fee_history(demo: Demo, months: list[date]) -> None:
    payments = []
    for index, month in enumerate(months):
        unpaid_share = 0.004 * index
        fees = await create_fees(demo.session, await select_month_fees(demo, month), None)
        payments += [
            build_payment(demo, fee, "Sistema anterior")
            for fee in fees
            if is_scenario_fee(demo, fee) or demo.random.random() >= unpaid_share
        ]
    await receive_payments(demo, PaymentSource.HISTORY, payments)
