"""What staff do with a request: start it, then finish it with a file or reject it."""

import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from balcao.audit.service import record_audit
from balcao.core.clock import get_now, get_union_today
from balcao.core.errors import NotFoundError
from balcao.core.runtime import Runtime
from balcao.declarations.document import DeclarationDocument, render_declaration
from balcao.declarations.errors import DeclarationStatusChangedError
from balcao.declarations.models import DeclarationRequest, DeclarationStatus, DeclarationType
from balcao.declarations.templates import Subject, fill_template
from balcao.declarations.verification import generate_verification_code
from balcao.live.events import LiveTopic, publish_event
from balcao.members.models import Member
from balcao.notifications.models import NotificationKind
from balcao.notifications.service import notify_member
from balcao.staff.models import StaffAccount
from balcao.union.service import get_union_settings

SELECT_REQUESTS = select(DeclarationRequest).options(
    joinedload(DeclarationRequest.member, innerjoin=True).joinedload(Member.employer),
    joinedload(DeclarationRequest.dependent),
)

AUDIT_DESCRIPTIONS = {
    DeclarationStatus.IN_PROGRESS: "Iniciou um pedido de declaração",
    DeclarationStatus.READY: "Emitiu uma declaração",
    DeclarationStatus.REJECTED: "Recusou um pedido de declaração",
}
NOTIFICATION_KINDS = {
    DeclarationStatus.READY: NotificationKind.DECLARATION_READY,
    DeclarationStatus.REJECTED: NotificationKind.DECLARATION_REJECTED,
}


async def get_request(
    session: AsyncSession, request_id: UUID, *, for_update: bool = False
) -> DeclarationRequest:
    statement = SELECT_REQUESTS.where(DeclarationRequest.id == request_id)
    if for_update:
        statement = statement.with_for_update(of=DeclarationRequest)
    request = await session.scalar(statement)
    if request is None:
        raise NotFoundError(f"No declaration request has id {request_id}.")
    return request


async def lock_request(
    session: AsyncSession, request_id: UUID, expected_status: DeclarationStatus
) -> DeclarationRequest:
    """Lock the request, so that of two concurrent clerks the second finds it changed."""
    request = await get_request(session, request_id, for_update=True)
    if request.status is not expected_status:
        raise DeclarationStatusChangedError(
            f"The request's status is {request.status}, not {expected_status}."
        )
    return request


async def change_status(
    session: AsyncSession,
    staff: StaffAccount,
    request: DeclarationRequest,
    status: DeclarationStatus,
) -> None:
    request.status = status
    request.updated_at = get_now()
    request.clerk_name = staff.name
    record_audit(session, staff, AUDIT_DESCRIPTIONS[status], member_id=request.member_id)
    await publish_event(session, LiveTopic.DECLARATIONS, request.member_id)
    if status in NOTIFICATION_KINDS:
        await notify_member(session, NOTIFICATION_KINDS[status], request.member_id, request.id)


async def start_request(session: AsyncSession, staff: StaffAccount, request_id: UUID) -> None:
    request = await lock_request(session, request_id, DeclarationStatus.SUBMITTED)
    request.started_at = get_now()
    await change_status(session, staff, request, DeclarationStatus.IN_PROGRESS)


async def reject_request(
    session: AsyncSession, staff: StaffAccount, request_id: UUID, reason: str
) -> None:
    request = await lock_request(session, request_id, DeclarationStatus.IN_PROGRESS)
    request.rejection_reason = reason
    await change_status(session, staff, request, DeclarationStatus.REJECTED)


async def attach_document(
    runtime: Runtime, session: AsyncSession, staff: StaffAccount, request_id: UUID, pdf: bytes
) -> None:
    request = await lock_request(session, request_id, DeclarationStatus.IN_PROGRESS)
    request.file_path = await runtime.media.save(pdf, ".pdf")
    await change_status(session, staff, request, DeclarationStatus.READY)


async def build_draft_text(session: AsyncSession, request_id: UUID) -> str:
    request = await get_request(session, request_id)
    declaration_type = await session.get_one(DeclarationType, request.type_id)
    union = await get_union_settings(session)
    subject = Subject(request.member, request.dependent, union.name)
    return fill_template(declaration_type.template, subject)


async def issue_document(
    runtime: Runtime, request: DeclarationRequest, document: DeclarationDocument
) -> None:
    pdf = await asyncio.to_thread(render_declaration, document)
    request.file_path = await runtime.media.save(pdf, ".pdf")
    request.verification_code = document.verification_code
    request.issued_text = document.text


async def generate_document(
    runtime: Runtime, session: AsyncSession, staff: StaffAccount, request_id: UUID, text: str
) -> None:
    request = await lock_request(session, request_id, DeclarationStatus.IN_PROGRESS)
    document = DeclarationDocument(
        union=await get_union_settings(session),
        title=request.type,
        text=text,
        issue_date=get_union_today(),
        clerk_name=staff.name,
        verification_code=generate_verification_code(),
        public_url=runtime.settings.public_url,
    )
    await issue_document(runtime, request, document)
    await change_status(session, staff, request, DeclarationStatus.READY)
