from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.schemas import ApiModel, UnionDateTime
from balcao.notifications.models import (
    Device,
    DevicePlatform,
    NoticeReadMarker,
    Notification,
    NotificationKind,
)


class ExportedNotification(ApiModel):
    created_at: UnionDateTime
    kind: NotificationKind
    read_at: UnionDateTime | None


class ExportedDevice(ApiModel):
    created_at: UnionDateTime
    platform: DevicePlatform
    enabled: bool
    last_seen_at: UnionDateTime


class NotificationsExport(ApiModel):
    notifications: list[ExportedNotification]
    devices: list[ExportedDevice]


async def export_member_data(session: AsyncSession, member_id: UUID) -> NotificationsExport:
    notifications = await session.scalars(
        select(Notification)
        .where(Notification.member_id == member_id)
        .order_by(Notification.created_at)
    )
    devices = await session.scalars(
        select(Device).where(Device.member_id == member_id).order_by(Device.created_at)
    )
    return NotificationsExport.model_validate(
        {"notifications": notifications.all(), "devices": devices.all()}
    )


async def erase_member_data(session: AsyncSession, member_id: UUID) -> None:
    for model in (Notification, NoticeReadMarker, Device):
        await session.execute(delete(model).where(model.member_id == member_id))
