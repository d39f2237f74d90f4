from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.security import APIKeyHeader

from balcao.auth.access_tokens import AccessClaims
from balcao.auth.dependencies import MemberBearer, lock_current_member
from balcao.core.dependencies import ClientAddress, CurrentRuntime, TransactionSession
from balcao.core.errors import UnauthenticatedError, declare_errors
from balcao.core.schemas import ItemList
from balcao.notifications import devices
from balcao.notifications.inbox import fetch_pending_pushes
from balcao.notifications.schemas import (
    DeviceCredential,
    DevicePreferences,
    DeviceRegistration,
    NotificationContent,
)
from balcao.rate_limits.errors import RateLimitedError
from balcao.rate_limits.service import RateLimit, enforce_rate_limit

# A mobile carrier puts many phones behind one address.
VISITOR_REGISTRATION_LIMIT = RateLimit("visitor_device", 1000, timedelta(hours=1))


class OptionalMemberBearer(MemberBearer):
    async def __call__(self, request: Request) -> AccessClaims | None:  # type: ignore[override]
        return await super().__call__(request) if "authorization" in request.headers else None


class DeviceTokenHeader(APIKeyHeader):
    async def __call__(self, request: Request) -> str:
        token = await super().__call__(request)
        if token is None:
            raise UnauthenticatedError
        return token


OptionalClaims = Annotated[AccessClaims | None, Depends(OptionalMemberBearer(auto_error=False))]
DeviceToken = Annotated[str, Depends(DeviceTokenHeader(name="X-Device-Token", auto_error=False))]

router = APIRouter(
    prefix="/devices", tags=["Devices"], responses=declare_errors(UnauthenticatedError)
)


@router.get("/current/notifications")
async def poll_notifications(
    token: DeviceToken, runtime: CurrentRuntime
) -> ItemList[NotificationContent]:
    """List the last week's unread notifications. The device skips those it already displayed."""
    pushes = await fetch_pending_pushes(runtime.database, token)
    return ItemList[NotificationContent](items=pushes)


@router.post("", status_code=201, responses=declare_errors(RateLimitedError))
async def create_device(
    registration: DeviceRegistration,
    claims: OptionalClaims,
    session: TransactionSession,
    client_address: ClientAddress,
) -> DeviceCredential:
    """Register a visitor's device or, with an access token, one that ends with that session."""
    if claims is None:
        await enforce_rate_limit(session, VISITOR_REGISTRATION_LIMIT, client_address)
    else:
        await lock_current_member(claims, session)
    return DeviceCredential(token=await devices.add_device(session, registration, claims))


@router.put("/current", status_code=204)
async def update_device(
    preferences: DevicePreferences, token: DeviceToken, session: TransactionSession
) -> None:
    await devices.set_device_enabled(session, token, enabled=preferences.enabled)


@router.delete("/current", status_code=204)
async def delete_device(token: DeviceToken, session: TransactionSession) -> None:
    await devices.delete_device(session, token)
