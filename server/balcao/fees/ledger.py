"""The only writer of fee amounts and statement entries. Callers hold `lock_ledger`."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Subquery, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import ZERO
from balcao.core.bulk import generate_clustered_id, insert_rows, update_rows
from balcao.fees.models import EntryKind, Fee, FeeStatus, StatementEntry
from balcao.live.events import LiveTopic, publish_event
from balcao.members.models import PaymentMethod


class FeeBalance(NamedTuple):
    """A fee's state, read under the ledger lock. Lighter than `Fee`, for bulk work."""

    id: UUID
    member_id: UUID
    payment_method: PaymentMethod
    status: FeeStatus
    due_date: date
    amount: Decimal
    outstanding_amount: Decimal


BALANCE_COLUMNS = [getattr(Fee, name) for name in FeeBalance._fields]


class Entry(NamedTuple):
    kind: EntryKind
    amount: Decimal
    reason: str | None = None


@dataclass(frozen=True, slots=True)
class Posting:
    """Entries for one fee. A PAYMENT among them marks the fee paid on `entry_date`."""

    fee: Fee | FeeBalance
    entry_date: date
    entries: Sequence[Entry]


async def create_fees(
    session: AsyncSession, source: Subquery, charge_date: date | None
) -> list[FeeBalance]:
    """Create and charge the fees of `source` that do not exist yet.

    `source` has member_id, employer_id, payment_method, reference_month, due_date and amount.
    Without `charge_date`, each charge is dated the first day of its reference month.
    """
    fees = (
        insert(Fee)
        .from_select(
            ["id", "outstanding_amount", *source.c.keys()],
            select(generate_clustered_id(), source.c.amount.label("outstanding_amount"), source),
        )
        .on_conflict_do_nothing(index_elements=[Fee.member_id, Fee.reference_month])
        .returning(*BALANCE_COLUMNS, Fee.reference_month)
        .cte("new_fees")
    )
    entry_date = literal(charge_date) if charge_date else fees.c.reference_month
    kind = literal(EntryKind.CHARGE.value)
    charges = insert(StatementEntry).from_select(
        ["fee_id", "member_id", "entry_date", "kind", "amount"],
        select(fees.c.id, fees.c.member_id, entry_date, kind, -fees.c.outstanding_amount),
    )
    rows = await session.execute(
        select(*fees.c[FeeBalance._fields]).add_cte(charges.cte("charges"))
    )
    balances = [FeeBalance(*row) for row in rows]
    await publish_event(session, LiveTopic.FEES, *{fee.member_id for fee in balances})
    return balances


async def post_entries(session: AsyncSession, postings: Sequence[Posting]) -> None:
    """Append the entries and update their fees. A fee appears at most once in `postings`."""
    entry_rows = [
        {
            "fee_id": posting.fee.id,
            "member_id": posting.fee.member_id,
            "entry_date": posting.entry_date,
            **entry._asdict(),
        }
        for posting in postings
        for entry in posting.entries
        if entry.amount
    ]
    await insert_rows(session, StatementEntry, entry_rows)
    await update_rows(session, Fee, [compute_fee_values(posting) for posting in postings])
    await publish_event(session, LiveTopic.FEES, *{posting.fee.member_id for posting in postings})


def compute_fee_values(posting: Posting) -> dict[str, Any]:
    payment = next((entry for entry in posting.entries if entry.kind == EntryKind.PAYMENT), None)
    credit = sum(entry.amount for entry in posting.entries)
    return {
        "id": posting.fee.id,
        "outstanding_amount": posting.fee.outstanding_amount - credit,
        "paid_amount": payment.amount if payment else ZERO,
        "paid_at": posting.entry_date if payment else None,
    }
