"""Devices and their credentials, which only read pending notifications and live events."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.auth.access_tokens import AccessClaims
from balcao.core.clock import get_now
from balcao.core.digests import compute_digest
from balcao.core.errors import UnauthenticatedError
from balcao.core.runtime import Runtime, open_transaction
from balcao.notifications.models import Device
from balcao.notifications.schemas import DeviceRegistration

VISITOR_DEVICE_IDLE_LIFETIME = timedelta(days=180)


async def add_device(
    session: AsyncSession, registration: DeviceRegistration, claims: AccessClaims | None
) -> str:
    """Create a device and return its token. It replaces any device of the same session."""
    token = secrets.token_urlsafe(32)
    if claims is not None:
        await session.execute(delete(Device).where(Device.session_id == claims.session_id))
    session.add(
        Device(
            token_digest=compute_digest(token),
            member_id=claims.member_id if claims else None,
            session_id=claims.session_id if claims else None,
            platform=registration.platform,
            enabled_at=get_now() if registration.enabled else None,
            last_seen_at=get_now(),
        )
    )
    return token


async def get_device_member_id(session: AsyncSession, token: str) -> UUID | None:
    """Return the member of the device with `token`, or `None` for a visitor's device."""
    result = await session.execute(
        select(Device.member_id).where(Device.token_digest == compute_digest(token))
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthenticatedError
    return row[0]


async def set_device_enabled(session: AsyncSession, token: str, *, enabled: bool) -> None:
    now = get_now()
    device_id = await session.scalar(
        update(Device)
        .where(Device.token_digest == compute_digest(token))
        .values(
            enabled_at=func.coalesce(Device.enabled_at, now) if enabled else None, last_seen_at=now
        )
        .returning(Device.id)
    )
    if device_id is None:
        raise UnauthenticatedError


async def delete_device(session: AsyncSession, token: str) -> None:
    await session.execute(delete(Device).where(Device.token_digest == compute_digest(token)))


async def delete_idle_visitor_devices(runtime: Runtime) -> None:
    """A member's device needs no such cleanup: it is deleted with its session."""
    async with open_transaction(runtime) as session:
        await session.execute(
            delete(Device).where(
                Device.member_id.is_(None),
                Device.last_seen_at < get_now() - VISITOR_DEVICE_IDLE_LIFETIME,
            )
        )
