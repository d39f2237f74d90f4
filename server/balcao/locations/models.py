from enum import StrEnum

from sqlalchemy.orm import Mapped, relationship

from balcao.brazil.address import AddressColumns
from balcao.core.models import Record
from balcao.tour.models import TourSpace


class LocationKind(StrEnum):
    HEADQUARTERS = "headquarters"
    BRANCH = "branch"
    LEISURE = "leisure"


class Location(AddressColumns, Record):
    __tablename__ = "locations"

    name: Mapped[str]
    kind: Mapped[LocationKind]
    lat: Mapped[float]
    lng: Mapped[float]
    phone: Mapped[str]
    hours: Mapped[str]
    is_published: Mapped[bool]

    tour_spaces: Mapped[list[TourSpace]] = relationship(
        lazy="raise", viewonly=True, order_by=TourSpace.position
    )

    @property
    def tour_url(self) -> str | None:
        return next((space.tour_url for space in self.tour_spaces if space.is_published), None)
