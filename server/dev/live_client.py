"""The app's side of the WebSocket, for tests and benchmarks."""

import asyncio
import json

from websockets import ClientConnection, ConnectionClosed, connect
from websockets.frames import CloseCode

TIMEOUT_SECONDS = 60


async def receive_topic(connection: ClientConnection) -> str:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (message := json.loads(await connection.recv()))["type"] != "changed":
            continue
    return str(message["topic"])


async def connect_device(address: str, device_token: str) -> ClientConnection:
    """Return a ready connection, trying again while the server asks for that."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            connection = await connect(f"ws://{address}/live", open_timeout=None, proxy=None)
            await connection.send(json.dumps({"deviceToken": device_token}))
            try:
                await connection.recv()
            except ConnectionClosed:
                if connection.close_code != CloseCode.TRY_AGAIN_LATER:
                    raise
            else:
                return connection
