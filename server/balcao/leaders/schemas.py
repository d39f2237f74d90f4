from uuid import UUID

from balcao.content_files.schemas import FileReference, UploadedFile
from balcao.core.ordering import Position
from balcao.core.schemas import ApiModel, ShortText


class LeaderProfile(ApiModel):
    id: UUID
    name: str
    role: str
    photo_url: str | None


class StaffLeader(LeaderProfile):
    photo: UploadedFile | None
    position: int


class LeaderInput(ApiModel):
    name: ShortText
    role: ShortText
    photo: FileReference | None = None
    position: Position
