"""A member's own fees. Each read is one prebuilt statement."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Date,
    Integer,
    and_,
    bindparam,
    case,
    cast,
    exists,
    extract,
    func,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.digital_line import format_digital_line
from balcao.banking.pix import build_pix_payload
from balcao.core.bulk import AnySelect
from balcao.core.clock import get_union_today
from balcao.core.database import Database, fetch_rows
from balcao.core.errors import NotFoundError
from balcao.fees.columns import FEE_COLUMNS, IS_OVERDUE, OPEN
from balcao.fees.models import Fee
from balcao.fees.schemas import MemberFeeDetail, MemberFeeList, OutstandingFees, SlipState
from balcao.fees.transaction_ids import build_transaction_id
from balcao.media.signing import UrlSigner
from balcao.members.models import Employer, PaymentMethod
from balcao.payments.models import Payment, PaymentStatus
from balcao.slips.documents import get_slip_pdf_url
from balcao.slips.models import IS_CURRENT_SLIP, Slip, SlipStatus
from balcao.slips.queries import IS_PAYABLE
from balcao.treasury.models import TreasurySettings
from balcao.union.models import UnionSettings

STATES_WITH_PIX = {SlipState.PREPARING, SlipState.PAYABLE, SlipState.UNAVAILABLE}

IS_OWN = Fee.member_id == bindparam("member_id")
IS_PAYROLL = Fee.payment_method == PaymentMethod.PAYROLL
HAS_PAYMENT_IN_REVIEW = exists().where(
    Payment.fee_id == Fee.id, Payment.status == PaymentStatus.IN_REVIEW
)
SLIP_STATE = case(
    ((Fee.status != OPEN) | IS_PAYROLL, SlipState.NONE.value),
    (HAS_PAYMENT_IN_REVIEW, SlipState.PAYMENT_IN_REVIEW.value),
    (Slip.status != SlipStatus.REGISTERED, SlipState.PREPARING.value),
    (IS_PAYABLE, SlipState.PAYABLE.value),
    else_=SlipState.UNAVAILABLE.value,
)
SELECT_FEES = (
    select(
        *FEE_COLUMNS,
        SLIP_STATE.label("slip_state"),
        Slip.id.label("slip_id"),
        Slip.digital_line.label("slip_digital_line"),
        Slip.due_date.label("slip_due_date"),
        Slip.payable_until.label("slip_payable_until"),
    )
    .outerjoin_from(Fee, Slip, and_(Slip.fee_id == Fee.id, IS_CURRENT_SLIP))
    .where(IS_OWN)
)
SELECT_FEE_DETAIL = (
    SELECT_FEES.add_columns(
        Fee.number,
        Employer.name.label("employer_name"),
        TreasurySettings.pix_key,
        TreasurySettings.confirmation_business_days,
        UnionSettings.name.label("beneficiary_name"),
        UnionSettings.cnpj.label("beneficiary_cnpj"),
        UnionSettings.city,
    )
    .outerjoin_from(Fee, Employer, Employer.id == Fee.employer_id)
    .join_from(Fee, TreasurySettings, TreasurySettings.id == 1)
    .join_from(Fee, UnionSettings, UnionSettings.id == 1)
    .where(Fee.id == bindparam("fee_id"))
)
SELECT_OUTSTANDING = select(
    func.coalesce(func.sum(Fee.outstanding_amount), 0).label("total_amount"),
    func.coalesce(func.sum(Fee.outstanding_amount).filter(IS_PAYROLL), 0).label("payroll_amount"),
    func.count().label("fee_count"),
    func.count().filter(~IS_PAYROLL).label("payable_count"),
    func.count().filter(~IS_PAYROLL, IS_OVERDUE).label("overdue_count"),
).where(IS_OWN, Fee.status == OPEN)


def build_year_statement() -> AnySelect:
    """Select the member's years and outstanding totals beside each fee of the chosen year."""
    fee_year = cast(extract("year", Fee.reference_month), Integer)
    chosen_year = func.coalesce(bindparam("year", type_=Integer), func.max(fee_year))
    years = (
        select(func.array_agg(fee_year.distinct()).label("years"), chosen_year.label("year"))
        .where(IS_OWN)
        .subquery("years")
    )
    first_day = func.make_date(years.c.year, 1, 1, type_=Date)
    last_day = func.make_date(years.c.year, 12, 31, type_=Date)
    fees = SELECT_FEES.where(Fee.reference_month.between(first_day, last_day)).lateral("year_fees")
    outstanding = SELECT_OUTSTANDING.subquery("outstanding")
    return (
        select(years, outstanding, fees)
        .select_from(years.join(outstanding, true()).outerjoin(fees, true()))
        .order_by(fees.c.reference_month.desc())
    )


SELECT_YEAR = build_year_statement()


def get_fee_values(row: dict[str, Any], signer: UrlSigner) -> dict[str, Any]:
    """Return the row's values, without the slip's unless it can be paid."""
    if row["slip_state"] == SlipState.PAYABLE:
        return row | {"slip_pdf_url": get_slip_pdf_url(signer, row["slip_id"])}
    slip_names = ("slip_digital_line", "slip_pdf_url", "slip_due_date", "slip_payable_until")
    return row | dict.fromkeys(slip_names)


def build_outstanding(row: dict[str, Any]) -> OutstandingFees:
    return OutstandingFees.model_validate(row | {"amount": row["total_amount"]})


async def get_outstanding_fees(session: AsyncSession, member_id: UUID) -> OutstandingFees:
    parameters = {"member_id": member_id}
    [row] = await fetch_rows(session, SELECT_OUTSTANDING, parameters)
    return build_outstanding(row)


async def list_member_fees(
    database: Database, signer: UrlSigner, member_id: UUID, year: int | None
) -> MemberFeeList:
    parameters = {"member_id": member_id, "year": year}
    rows = await database.read_rows(SELECT_YEAR, parameters)
    return MemberFeeList.model_validate(
        {
            "items": [get_fee_values(row, signer) for row in rows if row["id"]],
            "year": rows[0]["year"] or get_union_today().year,
            "years": sorted(rows[0]["years"] or [], reverse=True),
            "outstanding": build_outstanding(rows[0]),
        }
    )


async def get_member_fee(
    session: AsyncSession, signer: UrlSigner, member_id: UUID, fee_id: UUID
) -> MemberFeeDetail:
    parameters = {"member_id": member_id, "fee_id": fee_id}
    rows = await fetch_rows(session, SELECT_FEE_DETAIL, parameters)
    if not rows:
        raise NotFoundError(f"The member has no fee with id {fee_id}.")
    values = get_fee_values(rows[0], signer)
    line = values["slip_digital_line"]
    return MemberFeeDetail(
        **values,
        slip_formatted_line=line and format_digital_line(line),
        pix_payload=build_fee_pix_payload(values),
    )


def build_fee_pix_payload(row: dict[str, Any]) -> str | None:
    if not (row["pix_key"] and row["city"] and row["slip_state"] in STATES_WITH_PIX):
        return None
    return build_pix_payload(
        key=row["pix_key"],
        merchant_name=row["beneficiary_name"],
        merchant_city=row["city"],
        amount=row["outstanding_amount"],
        txid=build_transaction_id(row["reference_month"], row["number"]),
    )
