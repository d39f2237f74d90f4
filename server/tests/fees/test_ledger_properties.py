"""Applies seeded random sequences of operations, and checks the books after each operation."""

import random
from contextlib import suppress
from decimal import Decimal

import pytest
from sqlalchemy import select, text

from balcao.core.clock import get_union_today
from balcao.core.errors import ApiError
from balcao.core.runtime import open_transaction
from balcao.fees import adjustments
from balcao.fees.billing import bill_month
from balcao.fees.models import EntryKind, Fee
from balcao.fees.staff_schemas import BillingPeriod, FeeAdjustment, FeeCancellation
from balcao.payments import service
from balcao.payments.models import Payment
from balcao.payments.return_imports import import_return_file
from balcao.payments.schemas import CounterPayment, PaymentAssignment
from balcao.slips.remittances import export_remittances
from dev.bank import BankAction
from dev.factories import create_member
from tests.support.treasury import build_return

OPERATION_COUNT = 50
# Each branch selects the ids of the rows that break one rule.
SELECT_VIOLATIONS = text("""
    WITH books AS (
        SELECT fees.*,
            (SELECT sum(amount) FROM statement_entries WHERE fee_id = fees.id) AS entry_sum,
            (SELECT coalesce(sum(amount), 0) FROM statement_entries
                WHERE fee_id = fees.id AND kind IN ('payment', 'payment_reversal')) AS received,
            (SELECT amount FROM payments WHERE fee_id = fees.id AND status = 'applied') AS applied
        FROM fees
    )
    SELECT 'outstanding amount' FROM books WHERE entry_sum <> -outstanding_amount
    UNION SELECT 'open status' FROM books WHERE (status = 'open') <> (entry_sum < 0)
    UNION SELECT 'paid status' FROM books WHERE (status = 'paid') <> (applied IS NOT NULL)
    UNION SELECT 'paid amount' FROM books
        WHERE received <> paid_amount OR received <> coalesce(applied, 0)
    UNION SELECT 'slip amount' FROM slips JOIN fees ON fees.id = fee_id
        WHERE slips.status IN ('sent', 'registered') AND slips.amount <> outstanding_amount
    UNION SELECT 'slip of a closed fee' FROM slips JOIN fees ON fees.id = fee_id
        WHERE slips.status = 'pending' AND fees.status <> 'open'
    UNION SELECT 'totals' WHERE
        (SELECT (sum(fee_count), sum(outstanding_amount), sum(paid_amount)) FROM fee_totals)
        <> (SELECT (count(*), sum(outstanding_amount), sum(paid_amount)) FROM fees)
""")
COUNT_RECORDS = text("SELECT (SELECT count(*) FROM payments), count(*) FROM statement_entries")


class Operations:
    def __init__(self, runtime, seed):
        self.runtime = runtime
        self.random = random.Random(seed)
        self.remittances = []
        self.return_files = []

    def choose_amount(self):
        return self.random.choice([Decimal("38.00"), Decimal(self.random.randint(1, 5000)) / 100])

    async def choose_id(self, session, model, *order):
        ids = (await session.scalars(select(model.id).order_by(*order))).all()
        return self.random.choice(ids) if ids else None

    async def choose_fee_id(self, session):
        return await self.choose_id(session, Fee, Fee.number)

    async def choose_payment_id(self, session):
        return await self.choose_id(session, Payment, Payment.created_at, Payment.import_key)

    async def issue(self, session):
        month = f"2026-{self.random.randint(1, 6):02d}"
        await bill_month(session, BillingPeriod(reference_month=month))
        (remittance,) = await export_remittances(session, self.runtime.media)
        self.remittances.append(await self.runtime.media.read(remittance.media_path))

    async def import_return(self, session):
        variation = self.random.choice(
            [{}, {"paid_amount": self.choose_amount()}, {"movement": "44"}, {"movement": "02"}]
        )
        remittance = self.random.choice(self.remittances)
        number = len(self.return_files)
        content = build_return(remittance, BankAction.PAY, [variation], sequence_number=number)
        self.return_files.append(content)
        await import_return_file(session, content, "retorno.ret")

    async def import_again(self, session):
        counts = (await session.execute(COUNT_RECORDS)).one()
        await import_return_file(session, self.random.choice(self.return_files), "retorno.ret")
        assert (await session.execute(COUNT_RECORDS)).one() == counts

    async def pay(self, session):
        payment = CounterPayment(
            fee_id=await self.choose_fee_id(session),
            amount=self.choose_amount(),
            paid_at=get_union_today(),
            difference_reason="Acordo",
        )
        await service.record_counter_payment(session, payment)

    async def adjust(self, session):
        kind = self.random.choice([EntryKind.INTEREST, EntryKind.DISCOUNT])
        adjustment = FeeAdjustment(kind=kind, amount=self.choose_amount(), reason="Acordo")
        await adjustments.adjust_fee(session, await self.choose_fee_id(session), adjustment)

    async def cancel(self, session):
        cancellation = FeeCancellation(kind=EntryKind.WAIVER, reason="Afastamento")
        await adjustments.cancel_fee(session, await self.choose_fee_id(session), cancellation)

    async def reopen(self, session):
        await adjustments.reopen_fee(session, await self.choose_fee_id(session), "Engano")

    async def reverse(self, session):
        if payment_id := await self.choose_payment_id(session):
            await service.reverse_payment(session, payment_id, "Engano")

    async def assign(self, session):
        fee_id = await self.choose_fee_id(session)
        if payment_id := await self.choose_payment_id(session):
            assignment = PaymentAssignment(fee_id=fee_id, difference_reason="Acordo")
            await service.assign_payment(session, payment_id, assignment)

    def build_sequence(self):
        fee_operations = [self.issue, self.pay, self.adjust, self.cancel, self.reopen]
        payment_operations = [self.import_return, self.import_again, self.reverse, self.assign]
        operations = self.random.choices(fee_operations + payment_operations, k=OPERATION_COUNT)
        return [self.issue, self.import_return, *operations]


@pytest.mark.parametrize("seed", range(3))
async def test_balances_equal_their_entries_and_agree_with_statuses(
    treasury, session, runtime, seed
):
    for _ in range(2):
        await create_member(session)

    for operation in Operations(runtime, seed).build_sequence():
        # An operation that does not apply to the chosen record is refused and rolled back.
        with suppress(ApiError):
            async with open_transaction(runtime) as transaction:
                await operation(transaction)

        assert (await session.scalars(SELECT_VIOLATIONS)).all() == [], operation.__name__
