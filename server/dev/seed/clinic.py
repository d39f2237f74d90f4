from dataclasses import dataclass
from datetime import time, timedelta
from uuid import uuid4

from balcao.appointments.models import Appointment, AppointmentStatus
from balcao.clinic.catalog import set_professional_photo
from balcao.clinic.models import Procedure, Professional, Slot, Specialty
from balcao.core.clock import combine_in_union_zone, get_now, get_union_today
from balcao.core.database import add_record
from balcao.members.models import Member, MemberStatus
from dev.seed.assets import read_portrait
from dev.seed.demo import Demo

SLOT_TIMES = [time(8), time(8, 30), time(9, 30), time(10), time(11, 30), time(14), time(15, 30)]
PROCEDURES = {
    "Avaliação odontológica": (Specialty.DENTAL, 20),
    "Limpeza dental": (Specialty.DENTAL, 30),
    "Restauração": (Specialty.DENTAL, 30),
    "Consulta clínica": (Specialty.MEDICAL, 20),
    "Retorno com exames": (Specialty.MEDICAL, 15),
    "Consulta pediátrica": (Specialty.MEDICAL, 30),
    "Consulta ginecológica": (Specialty.MEDICAL, 30),
}


@dataclass(frozen=True)
class Roster:
    name: str
    practice_area: str
    portrait: str
    weekdays: set[int]
    procedure_names: list[str]


DENTAL = ["Limpeza dental", "Avaliação odontológica", "Restauração"]
GENERAL = ["Consulta clínica", "Retorno com exames"]
ROSTERS = [
    Roster("Dra. Helena Prado", "Clínica odontológica", "helena", {1, 2, 3}, DENTAL),
    Roster("Dr. André Siqueira", "Clínica odontológica", "man-4", {0, 4, 5}, DENTAL),
    Roster("Dr. Marcos Vieira", "Clínica geral", "man-5", {0, 1, 2, 3, 4, 6}, GENERAL),
    Roster("Dra. Lívia Castro", "Pediatria", "woman-5", {1, 3}, ["Consulta pediátrica"]),
    Roster("Dra. Regina Sato", "Ginecologia", "woman-6", {2, 4}, ["Consulta ginecológica"]),
]


async def seed_roster(demo: Demo, roster: Roster, procedures: dict[str, Procedure]) -> list[Slot]:
    offered = [procedures[name] for name in roster.procedure_names]
    professional = Professional(
        name=roster.name, practice_area=roster.practice_area, specialty=offered[0].specialty
    )
    portrait = read_portrait(roster.portrait)
    await set_professional_photo(demo.session, demo.runtime.media, professional, portrait)
    await add_record(demo.session, professional)
    days = [get_union_today() + timedelta(days=offset) for offset in range(-21, 45)]
    return [
        Slot(
            id=uuid4(),
            professional_id=professional.id,
            procedure_ids=[procedure.id for procedure in offered],
            starts_at=(starts_at := combine_in_union_zone(day, start_time)),
            ends_at=starts_at + timedelta(minutes=30),
            booked=0,
        )
        for day in days
        if day.weekday() in roster.weekdays
        for start_time in SLOT_TIMES
    ]


def book_slot(demo: Demo, member: Member, slot: Slot) -> Appointment:
    is_over = slot.starts_at < combine_in_union_zone(get_union_today())
    appointment = Appointment(
        member_id=member.id,
        slot_id=slot.id,
        procedure_id=slot.procedure_ids[0],
        status=AppointmentStatus.ATTENDED if is_over else AppointmentStatus.SCHEDULED,
    )
    slot.booked = 1
    demo.session.add(appointment)
    return appointment


def find_slot(slots: list[Slot], days_ahead: int, start_time: time) -> Slot:
    earliest = combine_in_union_zone(get_union_today() + timedelta(days=days_ahead))
    return next(
        slot for slot in slots if slot.starts_at > earliest and slot.starts_at.time() == start_time
    )


def book_for_active_member(demo: Demo, dental_slots: list[Slot], general_slots: list[Slot]) -> None:
    member = demo.members_by_scenario["active"]
    for_child = book_slot(demo, member, find_slot(dental_slots, 3, time(9, 30)))
    for_child.patient_dependent_id = demo.dependents_by_first_name["Lucas"].id
    book_slot(demo, member, find_slot(general_slots, 11, time(14)))
    book_slot(demo, member, find_slot(dental_slots, -20, time(10)))
    missed = book_slot(demo, member, find_slot(general_slots, -9, time(8)))
    missed.status = AppointmentStatus.MISSED
    missed.patient_dependent_id = demo.dependents_by_first_name["Paulo"].id


def book_for_other_members(demo: Demo, slots: list[Slot]) -> None:
    """Book one appointment for each active member, in the days around today."""
    members = [member for member in demo.other_members if member.status is MemberStatus.ACTIVE]
    near_slots = [
        slot
        for slot in slots
        if not slot.booked and timedelta(-2) < slot.starts_at - get_now() < timedelta(days=12)
    ]
    for member, slot in zip(members, demo.random.sample(near_slots, len(members)), strict=True):
        book_slot(demo, member, slot)


async def seed_clinic(demo: Demo) -> None:
    procedures = {
        name: await add_record(
            demo.session, Procedure(name=name, specialty=specialty, duration_min=duration_min)
        )
        for name, (specialty, duration_min) in PROCEDURES.items()
    }
    slots_by_roster = [await seed_roster(demo, roster, procedures) for roster in ROSTERS]
    all_slots = [slot for slots in slots_by_roster for slot in slots]
    demo.session.add_all(all_slots)
    await demo.session.flush()
    book_for_active_member(demo, dental_slots=slots_by_roster[0], general_slots=slots_by_roster[2])
    book_for_other_members(demo, all_slots)
