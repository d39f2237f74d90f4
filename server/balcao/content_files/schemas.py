from uuid import UUID

from balcao.core.schemas import ApiModel


class FileReference(ApiModel):
    id: UUID


class UploadedFile(FileReference):
    url: str
    thumbnail_url: str
