from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Base, Record, compute_search_text


class StaffRole(StrEnum):
    ADMINISTRATOR = "administrator"
    FRONT_DESK = "front_desk"
    CLINIC = "clinic"
    TREASURY = "treasury"
    COMMUNICATIONS = "communications"


class StaffAccount(Record):
    __tablename__ = "staff_accounts"

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    search_text: Mapped[str] = mapped_column(compute_search_text("name || ' ' || email"))
    role: Mapped[StaffRole]
    password_hash: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_digest: Mapped[bytes] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_accounts.id"), index=True)
    expires_at: Mapped[datetime]
