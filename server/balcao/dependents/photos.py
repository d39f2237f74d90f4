from sqlalchemy.ext.asyncio import AsyncSession

from balcao.dependents.models import Dependent
from balcao.live.events import LiveTopic, publish_event
from balcao.media.cleanup import delete_file_after_commit
from balcao.media.images import ImageFormat, reencode_image
from balcao.media.store import MediaStore

# Even random noise stays under 300 KB at this size and quality.
DEPENDENT_PHOTO_FORMAT = ImageFormat(512, 512, crop=True, quality=75)


async def remove_dependent_photo(session: AsyncSession, dependent: Dependent) -> None:
    delete_file_after_commit(session, dependent.photo_path)
    dependent.photo_path = None
    await publish_event(session, LiveTopic.DEPENDENTS, dependent.member_id)


async def set_dependent_photo(
    session: AsyncSession, media: MediaStore, dependent: Dependent, content: bytes
) -> None:
    photo = await reencode_image(content, DEPENDENT_PHOTO_FORMAT)
    await remove_dependent_photo(session, dependent)
    dependent.photo_path = await media.save(photo, DEPENDENT_PHOTO_FORMAT.suffix)
