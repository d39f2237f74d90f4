from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from balcao.core.runtime import Runtime, commit_unless_failed, get_after_commit_tasks


def get_app_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def provide_runtime(connection: HTTPConnection) -> Runtime:
    return get_app_runtime(connection)


async def provide_transaction_session(
    request: Request, background_tasks: BackgroundTasks
) -> AsyncIterator[AsyncSession]:
    runtime = get_app_runtime(request)
    async with commit_unless_failed(runtime) as session:
        yield session
    for task in get_after_commit_tasks(session):
        background_tasks.add_task(task, runtime)


async def provide_read_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with get_app_runtime(request).database.create_read_session() as session:
        yield session


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the IPv4 address or, since one subscriber holds all of it, the IPv6 /64 network."""
    host = connection.client.host if connection.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address.packed, 64), strict=False))


CurrentRuntime = Annotated[Runtime, Depends(provide_runtime)]
# The "function" scope commits and releases the connection before the response is sent.
TransactionSession = Annotated[AsyncSession, Depends(provide_transaction_session, scope="function")]
ReadSession = Annotated[AsyncSession, Depends(provide_read_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
