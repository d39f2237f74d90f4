from uuid import UUID

from pydantic import Field

from balcao.core.schemas import ApiModel, ItemList, LongText, ShortText, UnionDateTime
from balcao.notifications.models import DevicePlatform, NoticeAudience, NotificationKind


class NotificationContent(ApiModel):
    id: UUID
    created_at: UnionDateTime
    kind: NotificationKind
    target_id: UUID | None
    title: str | None = Field(description="Only a notice has text; clients translate other kinds.")
    body: str | None


class InboxItem(NotificationContent):
    is_read: bool


class InboxPage(ItemList[InboxItem]):
    next_cursor: UUID | None


class InboxReadInput(ApiModel):
    newest_id: UUID = Field(description="The newest notification that the member has seen.")


class DevicePreferences(ApiModel):
    enabled: bool


class DeviceRegistration(DevicePreferences):
    platform: DevicePlatform


class DeviceCredential(ApiModel):
    token: str


class NoticeInput(ApiModel):
    title: ShortText
    body: LongText
    audience: NoticeAudience
    news_item_id: UUID | None = None


class StaffNotice(ApiModel):
    id: UUID
    created_at: UnionDateTime
    title: str
    body: str
    audience: NoticeAudience
    audience_size: int
    sender_name: str | None
    target_id: UUID | None


class AudienceSize(ApiModel):
    member_count: int = Field(description="Members whose inbox receives a notice.")
    reachable_member_count: int = Field(description="Those with notifications on in some device.")
    visitor_count: int = Field(description="Devices without a signed-in member.")
