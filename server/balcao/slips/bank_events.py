"""Applies a return file's registrations, rejections and write-offs. Callers hold `lock_ledger`.

An event applies only to a slip in a status that expects it, so a late or repeated file is harmless.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.cnab.reason_codes import describe_rejection
from balcao.banking.cnab.return_file import ReturnEvent
from balcao.core.bulk import match_any, unnest_rows
from balcao.fees.notifications import publish_fee_changes
from balcao.slips.lifecycle import set_slip_status
from balcao.slips.models import Slip, SlipStatus

WITHDRAWN_STATUSES = (SlipStatus.WRITE_OFF_PENDING, SlipStatus.WRITE_OFF_SENT)


def match_slips(account_id: UUID, events: Sequence[ReturnEvent]) -> ColumnElement[bool]:
    nosso_numeros = (event.nosso_numero for event in events)
    return and_(Slip.bank_account_id == account_id, match_any(Slip.nosso_numero, nosso_numeros))


async def register_slips(
    session: AsyncSession, account_id: UUID, events: Sequence[ReturnEvent]
) -> list[UUID]:
    """Return the ids of the fees whose slips became payable."""
    is_sent = Slip.status == SlipStatus.SENT
    return await set_slip_status(
        session, SlipStatus.REGISTERED, match_slips(account_id, events), is_sent
    )


async def reject_slips(
    session: AsyncSession, account_id: UUID, events: Sequence[ReturnEvent]
) -> int:
    is_listed = match_slips(account_id, events)
    await record_rejection_reasons(session, account_id, events)
    await set_slip_status(
        session, SlipStatus.DISCARDED, is_listed, Slip.status.in_(WITHDRAWN_STATUSES)
    )
    is_sent = Slip.status == SlipStatus.SENT
    return len(await set_slip_status(session, SlipStatus.REJECTED, is_listed, is_sent))


async def record_rejection_reasons(
    session: AsyncSession, account_id: UUID, events: Sequence[ReturnEvent]
) -> None:
    if not events:
        return
    rows = [
        {
            "nosso_numero": item.nosso_numero,
            "rejection_reason": describe_rejection(item.reason_codes),
        }
        for item in events
    ]
    reasons = unnest_rows(Slip, rows)
    await session.execute(
        update(Slip)
        .where(Slip.bank_account_id == account_id, Slip.nosso_numero == reasons.c.nosso_numero)
        .where(Slip.status.in_([SlipStatus.SENT, *WITHDRAWN_STATUSES]))
        .values(rejection_reason=reasons.c.rejection_reason),
        execution_options={"synchronize_session": False},
    )


async def write_off_slips(
    session: AsyncSession, account_id: UUID, events: Sequence[ReturnEvent]
) -> int:
    is_at_bank = Slip.status.in_([SlipStatus.SENT, SlipStatus.REGISTERED, *WITHDRAWN_STATUSES])
    fee_ids = await set_slip_status(
        session, SlipStatus.WRITTEN_OFF, match_slips(account_id, events), is_at_bank
    )
    await publish_fee_changes(session, fee_ids)
    return len(fee_ids)
