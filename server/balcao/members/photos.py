from sqlalchemy.ext.asyncio import AsyncSession

from balcao.live.events import LiveTopic, publish_event
from balcao.media.cleanup import delete_file_after_commit
from balcao.media.images import ImageFormat, reencode_image
from balcao.media.store import MediaStore
from balcao.members.models import Member

# The photo travels inside every card response, on prepaid data.
MEMBER_PHOTO_FORMAT = ImageFormat(320, 320, crop=True, quality=75)


async def set_member_photo(
    session: AsyncSession, media: MediaStore, member: Member, content: bytes
) -> None:
    photo = await reencode_image(content, MEMBER_PHOTO_FORMAT)
    delete_file_after_commit(session, member.photo_path)
    member.photo_path = await media.save(photo, MEMBER_PHOTO_FORMAT.suffix)
    await publish_event(session, LiveTopic.CARD, member.id)


async def remove_member_photo(session: AsyncSession, member: Member) -> None:
    delete_file_after_commit(session, member.photo_path)
    member.photo_path = None
    await publish_event(session, LiveTopic.CARD, member.id)
