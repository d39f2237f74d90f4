"""Professionals and procedures."""

from sqlalchemy import any_, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.clinic.errors import SpecialtyLockedError
from balcao.clinic.models import Procedure, Professional, Slot
from balcao.clinic.schemas import ProcedureInput, ProfessionalInput
from balcao.media.cleanup import delete_file_after_commit
from balcao.media.images import ImageFormat, reencode_image
from balcao.media.store import MediaStore

PHOTO_FORMAT = ImageFormat(160, 160, crop=True, encoding="WEBP")


async def apply_changes(
    session: AsyncSession,
    record: Professional | Procedure,
    changes: ProfessionalInput | ProcedureInput,
) -> None:
    slot_refers_to_record = (Slot.professional_id == record.id) | (
        literal(record.id) == any_(Slot.procedure_ids)
    )
    if changes.specialty != record.specialty and await session.scalar(
        select(exists().where(slot_refers_to_record))
    ):
        raise SpecialtyLockedError
    record.assign_values(dict(changes))


async def set_professional_photo(
    session: AsyncSession, media: MediaStore, professional: Professional, content: bytes
) -> None:
    photo = await reencode_image(content, PHOTO_FORMAT)
    delete_file_after_commit(session, professional.photo_path)
    professional.photo_path = await media.save(photo, PHOTO_FORMAT.suffix, "public")
