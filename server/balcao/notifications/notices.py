from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.service import record_audit
from balcao.core.database import add_record
from balcao.core.errors import ValidationFailedError
from balcao.core.runtime import run_after_commit
from balcao.members.models import Member
from balcao.news.models import NewsArticle, NewsStatus
from balcao.notifications.delivery import deliver_pending_notifications
from balcao.notifications.inbox import IS_IN_MEMBER_AUDIENCE
from balcao.notifications.models import Device, NoticeAudience, Notification, NotificationKind
from balcao.notifications.schemas import AudienceSize, NoticeInput
from balcao.staff.models import StaffAccount

COUNT_MEMBERS = select(func.count()).select_from(Member).where(IS_IN_MEMBER_AUDIENCE)
COUNT_VISITORS = select(func.count()).select_from(Device).where(Device.member_id.is_(None))
COUNT_REACHABLE_MEMBERS = COUNT_MEMBERS.where(
    exists().where(Device.member_id == Member.id, Device.enabled_at.is_not(None))
)


async def measure_audience(session: AsyncSession) -> AudienceSize:
    result = await session.execute(
        select(
            COUNT_MEMBERS.scalar_subquery().label("member_count"),
            COUNT_REACHABLE_MEMBERS.scalar_subquery().label("reachable_member_count"),
            COUNT_VISITORS.scalar_subquery().label("visitor_count"),
        )
    )
    return AudienceSize.model_validate(result.one())


async def check_news_published(session: AsyncSession, article_id: UUID) -> None:
    article = await session.get(NewsArticle, article_id)
    if article is None or article.status is not NewsStatus.PUBLISHED:
        raise ValidationFailedError(field_errors={"newsItemId": "news_not_published"})


async def send_notice(
    session: AsyncSession, staff: StaffAccount, notice_input: NoticeInput
) -> Notification:
    if notice_input.news_item_id is not None:
        await check_news_published(session, notice_input.news_item_id)
    audience_size = (await session.scalars(COUNT_MEMBERS)).one()
    if notice_input.audience is NoticeAudience.EVERYONE:
        audience_size += (await session.scalars(COUNT_VISITORS)).one()
    notice = Notification(
        kind=NotificationKind.NOTICE,
        title=notice_input.title,
        body=notice_input.body,
        audience=notice_input.audience,
        audience_size=audience_size,
        target_id=notice_input.news_item_id,
        sender_name=staff.name,
    )
    await add_record(session, notice)
    record_audit(session, staff, f"Enviou o aviso “{notice.title}”")
    run_after_commit(session, deliver_pending_notifications)
    return notice
