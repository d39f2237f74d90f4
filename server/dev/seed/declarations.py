from datetime import timedelta

from sqlalchemy import select

from balcao.core.clock import convert_to_union_zone, get_now
from balcao.declarations.document import DeclarationDocument
from balcao.declarations.models import DeclarationRequest, DeclarationStatus, DeclarationType
from balcao.declarations.verification import generate_verification_code
from balcao.declarations.workflow import build_draft_text, issue_document
from balcao.dependents.models import Dependent
from balcao.members.models import Member
from balcao.notifications.models import NotificationKind
from balcao.staff.models import StaffRole
from balcao.union.service import get_union_settings
from dev.seed.demo import Demo
from dev.seed.notifications import add_notification

QUEUE_NOTES = [
    "Para o desconto na faculdade.",
    None,
    "O RH da loja pediu até sexta-feira.",
    "Preciso para o processo de aposentadoria.",
    None,
    "Para apresentar na ótica conveniada.",
]


async def add_request(
    demo: Demo,
    member: Member,
    declaration_type: DeclarationType,
    age: timedelta,
    notes: str | None,
    dependent: Dependent | None = None,
) -> DeclarationRequest:
    request = DeclarationRequest(
        member=member,
        dependent=dependent,
        type_id=declaration_type.id,
        type=declaration_type.name,
        notes=notes,
        created_at=get_now() - age,
        updated_at=get_now() - age,
    )
    demo.session.add(request)
    await demo.session.flush()
    return request


def advance_request(demo: Demo, request: DeclarationRequest, status: DeclarationStatus) -> None:
    request.status = status
    request.clerk_name = demo.staff[StaffRole.FRONT_DESK].name
    request.started_at = request.updated_at = request.created_at + timedelta(minutes=95)
    if status is not DeclarationStatus.IN_PROGRESS:
        request.updated_at += timedelta(minutes=40)


async def finish_request(demo: Demo, request: DeclarationRequest) -> None:
    text = await build_draft_text(demo.session, request.id)
    union = await get_union_settings(demo.session)
    advance_request(demo, request, DeclarationStatus.READY)
    document = DeclarationDocument(
        union=union,
        title=request.type,
        text=text,
        issue_date=convert_to_union_zone(request.updated_at).date(),
        clerk_name=demo.staff[StaffRole.FRONT_DESK].name,
        verification_code=generate_verification_code(),
        public_url=demo.runtime.settings.public_url,
    )
    await issue_document(demo.runtime, request, document)


async def seed_active_member_requests(demo: Demo, types: list[DeclarationType]) -> None:
    member = demo.members_by_scenario["active"]
    membership_type, benefit_type, _, attendance_type = types

    ready = await add_request(demo, member, membership_type, timedelta(days=1), "Para o banco.")
    await finish_request(demo, ready)
    add_notification(demo, NotificationKind.DECLARATION_READY, ready.id, ready.updated_at)

    son = demo.dependents_by_first_name["Lucas"]
    notes = "Para o desconto na escola de idiomas."
    started = await add_request(demo, member, benefit_type, timedelta(hours=5), notes, son)
    advance_request(demo, started, DeclarationStatus.IN_PROGRESS)

    rejected = await add_request(demo, member, attendance_type, timedelta(days=19), None)
    rejected.rejection_reason = "Faltou informar o dia e o horário em que você esteve no sindicato."
    advance_request(demo, rejected, DeclarationStatus.REJECTED)
    add_notification(demo, NotificationKind.DECLARATION_REJECTED, rejected.id, rejected.updated_at)


async def seed_declarations(demo: Demo) -> None:
    statement = select(DeclarationType).order_by(DeclarationType.created_at)
    types = list(await demo.session.scalars(statement))
    await seed_active_member_requests(demo, types)
    for index, notes in enumerate(QUEUE_NOTES):
        age = timedelta(hours=70 - 12 * index)
        request = await add_request(demo, demo.other_members[index], types[index % 3], age, notes)
        if index == 0:
            advance_request(demo, request, DeclarationStatus.IN_PROGRESS)
