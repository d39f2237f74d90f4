from typing import Annotated
from uuid import UUID

from balcao.brazil.fields import create_validator
from balcao.content_files.schemas import FileReference, UploadedFile
from balcao.core.ordering import Position
from balcao.core.schemas import ApiModel, ShortText, WebAddress


class TourSpaceFields(ApiModel):
    id: UUID
    name: str
    description: str | None


class TourSpaceSummary(TourSpaceFields):
    """`tourUrl` is the portal's viewer, relative to the API, or another site's https address."""

    tour_url: str
    panorama_url: str | None
    thumbnail_url: str | None


class StaffTourSpace(TourSpaceFields):
    location_id: UUID | None
    panorama: UploadedFile | None
    external_url: str | None
    position: int
    is_published: bool


class TourSpaceInput(ApiModel):
    name: ShortText
    description: ShortText | None = None
    location_id: UUID | None = None
    panorama: FileReference | None = None
    external_url: (
        Annotated[
            WebAddress, create_validator(lambda url: url.startswith("https://"), "https_required")
        ]
        | None
    ) = None
    position: Position
    is_published: bool
