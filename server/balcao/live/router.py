"""The app's WebSocket. docs/notifications.md describes its messages."""

import asyncio
from contextlib import suppress
from uuid import UUID

from asyncpg import PostgresError
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from balcao.core.dependencies import get_app_runtime
from balcao.core.errors import UnauthenticatedError
from balcao.core.schemas import ApiModel
from balcao.live.events import LiveTopic
from balcao.live.hub import EventsMissedError, LiveHub, Subscription
from balcao.notifications.devices import get_device_member_id

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 30
CLOSE_UNAUTHENTICATED = 4401

router = APIRouter()


class AuthenticationMessage(ApiModel):
    device_token: str = Field(max_length=200)


async def receive_device_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(message.get("text") or "").device_token


async def authenticate_device(websocket: WebSocket, token: str) -> UUID | None:
    async with get_app_runtime(websocket).database.create_read_session() as session:
        return await get_device_member_id(session, token)


async def send_changes(websocket: WebSocket, subscription: Subscription, token: str) -> None:
    # The session can have ended between the first check and the subscription.
    await authenticate_device(websocket, token)
    await websocket.send_json({"type": "ready"})
    while True:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                topics = await subscription.wait_for_topics()
        except TimeoutError:
            await websocket.send_json({"type": "heartbeat"})
            continue
        if LiveTopic.SESSION in topics:
            await authenticate_device(websocket, token)
        for topic in topics - {LiveTopic.SESSION}:
            await websocket.send_json({"type": "changed", "topic": topic})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    raise WebSocketDisconnect


async def serve_device(websocket: WebSocket) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    token = await receive_device_token(websocket)
    with hub.subscribe(await authenticate_device(websocket, token)) as subscription:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(wait_for_disconnect(websocket))
            tasks.create_task(send_changes(websocket, subscription, token))


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = None
    try:
        await serve_device(websocket)
    except* (UnauthenticatedError, ValidationError):
        close_code = CLOSE_UNAUTHENTICATED
    except* (EventsMissedError, SQLAlchemyError, PostgresError, OSError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
