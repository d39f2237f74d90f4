from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.content_files.conversion import IMAGE_FORMATS, create_thumbnail
from balcao.content_files.errors import UnknownFileError
from balcao.content_files.models import ContentFile, FilePurpose
from balcao.content_files.schemas import FileReference
from balcao.media.images import MAX_IMAGE_BYTES, reencode_image
from balcao.media.store import MediaStore
from balcao.media.uploads import read_pdf_upload, read_upload


async def store_file(
    media: MediaStore, purpose: FilePurpose, content: bytes, suffix: str
) -> ContentFile:
    """Save `content`, which is already in its served format, and return its unsaved record."""
    thumbnail = await create_thumbnail(content, purpose)
    return ContentFile(
        purpose=purpose,
        path=await media.save(content, suffix, "public"),
        thumbnail_path=await media.save(thumbnail, ".webp", "public") if thumbnail else None,
    )


async def store_upload(media: MediaStore, purpose: FilePurpose, upload: UploadFile) -> ContentFile:
    if purpose is FilePurpose.DOCUMENT:
        return await store_file(media, purpose, await read_pdf_upload(upload), ".pdf")
    image_format = IMAGE_FORMATS[purpose]
    content = await reencode_image(await read_upload(upload, MAX_IMAGE_BYTES), image_format)
    return await store_file(media, purpose, content, image_format.suffix)


async def resolve_file(
    session: AsyncSession, reference: FileReference | None, purpose: FilePurpose
) -> ContentFile | None:
    if reference is None:
        return None
    file = await session.get(ContentFile, reference.id)
    if file is None or file.purpose is not purpose:
        raise UnknownFileError(f"No {purpose} upload has id {reference.id}.")
    return file
