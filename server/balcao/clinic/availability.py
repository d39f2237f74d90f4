"""What a member can book."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, and_, any_, bindparam, cast, exists, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.clinic.models import Procedure, Professional, ScheduleBlock, Slot, Specialty
from balcao.clinic.schemas import BookableProfessional, FreeSlotList, ProcedureDetail
from balcao.core.clock import format_timestamp, get_now, union_zone
from balcao.core.database import Database

BOOKING_NOTICE = timedelta(hours=2)
LISTING_HORIZON = timedelta(days=90)

BLOCK_COVERS_SLOT = and_(
    ScheduleBlock.professional_id == Slot.professional_id,
    ScheduleBlock.starts_at < Slot.ends_at,
    ScheduleBlock.ends_at > Slot.starts_at,
)
SLOT_IS_BLOCKED = exists().where(BLOCK_COVERS_SLOT).correlate(Slot)
SLOT_OFFERS_PROCEDURE = and_(Procedure.active, Procedure.id == any_(Slot.procedure_ids))
SLOT_FITS_PROCEDURE = extract("epoch", Slot.ends_at - Slot.starts_at) >= Procedure.duration_min * 60
SLOT_IS_FREE_FOR_PROCEDURE = and_(
    Slot.booked < Slot.capacity,
    Slot.starts_at > bindparam("earliest_start"),
    Slot.starts_at < bindparam("latest_start"),
    ~SLOT_IS_BLOCKED,
    SLOT_OFFERS_PROCEDURE,
    SLOT_FITS_PROCEDURE,
)

FREE_SLOTS = (
    select(Slot.id, Slot.starts_at)
    .join(Professional)
    .join(Procedure, SLOT_IS_FREE_FOR_PROCEDURE)
    .where(
        Professional.id == bindparam("professional_id"),
        Professional.active,
        Procedure.id == bindparam("procedure_id"),
    )
    .subquery()
)
SLOT_ORDER = (FREE_SLOTS.c.starts_at, FREE_SLOTS.c.id)
# Hundreds of slots decode several times faster as two arrays of plain values than as rows.
SELECT_FREE_SLOTS = select(
    func.array_agg(cast(FREE_SLOTS.c.id, Text)).aggregate_order_by(*SLOT_ORDER).label("ids"),
    func.array_agg(func.date_part("epoch", FREE_SLOTS.c.starts_at))
    .aggregate_order_by(*SLOT_ORDER)
    .label("start_timestamps"),
)

NEXT_FREE_AT = (
    select(Slot.starts_at)
    .join(Procedure, SLOT_IS_FREE_FOR_PROCEDURE)
    .where(Slot.professional_id == Professional.id)
    .order_by(Slot.starts_at)
    .limit(1)
    .scalar_subquery()
    .label("next_free_at")
)


def get_listing_window() -> dict[str, datetime]:
    now = get_now()
    return {"earliest_start": now + BOOKING_NOTICE, "latest_start": now + LISTING_HORIZON}


async def find_free_slots(
    database: Database, professional_id: UUID, procedure_id: UUID
) -> FreeSlotList:
    parameters = {"professional_id": professional_id, "procedure_id": procedure_id}
    [row] = await database.read_rows(SELECT_FREE_SLOTS, {**parameters, **get_listing_window()})
    slots = zip(row["ids"] or (), row["start_timestamps"] or (), strict=True)
    zone = union_zone.get()
    return FreeSlotList(
        items=[
            {"id": slot_id, "starts_at": format_timestamp(timestamp, zone)}
            for slot_id, timestamp in slots
        ]
    )


async def find_bookable_professionals(
    session: AsyncSession, specialty: Specialty | None
) -> list[BookableProfessional]:
    statement = (
        select(*Professional.__table__.columns, NEXT_FREE_AT)
        .where(Professional.active)
        .order_by(NEXT_FREE_AT, Professional.name)
    )
    if specialty:
        statement = statement.where(Professional.specialty == specialty)
    rows = await session.execute(statement, get_listing_window())
    return [BookableProfessional.model_validate(row) for row in rows]


async def find_bookable_procedures(
    session: AsyncSession, specialty: Specialty | None, professional_id: UUID | None
) -> list[ProcedureDetail]:
    statement = select(Procedure).where(Procedure.active).order_by(Procedure.name)
    if specialty:
        statement = statement.where(Procedure.specialty == specialty)
    if professional_id:
        has_free_slot = exists().where(
            Slot.professional_id == professional_id, SLOT_IS_FREE_FOR_PROCEDURE
        )
        statement = statement.where(has_free_slot.correlate(Procedure))
    procedures = await session.scalars(statement, get_listing_window())
    return [ProcedureDetail.model_validate(procedure) for procedure in procedures]
