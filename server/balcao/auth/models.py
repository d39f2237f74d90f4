from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Base, Record


class MemberSession(Record):
    """One sign-in on one device."""

    __tablename__ = "member_sessions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_digest: Mapped[bytes] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("member_sessions.id", ondelete="CASCADE"), index=True
    )
    generation: Mapped[int]
    """One more than the generation of the token that was exchanged for this one."""


class CodeChannel(StrEnum):
    EMAIL = "email"
    FRONT_DESK = "front_desk"


class AccessCode(Base):
    """A code that sets a password. One per channel, so an e-mail never voids a printed code."""

    __tablename__ = "access_codes"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    channel: Mapped[CodeChannel] = mapped_column(primary_key=True)
    code_digest: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
