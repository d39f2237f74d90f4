from fastapi import APIRouter
from sqlalchemy import select

from balcao.core.dependencies import TransactionSession
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.idempotency.dependencies import Idempotency
from balcao.notifications import notices
from balcao.notifications.inbox import IS_NOTICE, NEWEST_FIRST
from balcao.notifications.models import Notification
from balcao.notifications.schemas import AudienceSize, NoticeInput, StaffNotice
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(
    prefix="/notices", tags=["Notices"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)]
)


@router.get("")
async def list_sent_notices(
    session: TransactionSession, page_range: Pagination
) -> Page[StaffNotice]:
    statement = select(Notification).where(IS_NOTICE).order_by(*NEWEST_FIRST)
    return await fetch_page(session, statement, page_range, StaffNotice)


@router.get("/audience")
async def get_notice_audience(session: TransactionSession) -> AudienceSize:
    return await notices.measure_audience(session)


@router.post("", status_code=201)
async def send_notice(
    notice_input: NoticeInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> StaffNotice:
    notice = await idempotency.create_once(
        Notification, staff.id, lambda: notices.send_notice(session, staff, notice_input)
    )
    return StaffNotice.model_validate(notice)
