from enum import StrEnum

from sqlalchemy.orm import Mapped

from balcao.core.models import Record
from balcao.media.store import get_public_url


class FilePurpose(StrEnum):
    PICTURE = "picture"
    LOGO = "logo"
    PORTRAIT = "portrait"
    PANORAMA = "panorama"
    DOCUMENT = "document"


class ContentFile(Record):
    """An immutable public upload. Forms upload it first, then save a reference to it."""

    __tablename__ = "content_files"

    purpose: Mapped[FilePurpose]
    path: Mapped[str]
    thumbnail_path: Mapped[str | None]

    @property
    def url(self) -> str:
        return get_public_url(self.path)

    @property
    def thumbnail_url(self) -> str:
        return get_public_url(self.thumbnail_path or self.path)
