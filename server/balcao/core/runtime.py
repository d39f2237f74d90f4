"""The resources of one server process, and transactions on them."""

from collections.abc import AsyncIterator, Awaitable, Callable, MutableMapping
from contextlib import asynccontextmanager
from typing import Any

from cachetools import TTLCache
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.database import Database
from balcao.core.settings import Settings
from balcao.mail.mailer import Mailer
from balcao.media.signing import UrlSigner
from balcao.media.store import MediaStore, delete_saved_files_on_error
from balcao.middleware.public_cache import create_response_cache
from balcao.notifications.gateway import PushGateway


class Runtime:
    def __init__(self, settings: Settings, mailer: Mailer, push_gateway: PushGateway) -> None:
        self.settings = settings
        self.mailer = mailer
        self.push_gateway = push_gateway
        self.database = Database(settings)
        self.url_signer = UrlSigner(settings.secret_key.get_secret_value())
        self.media = MediaStore(settings.media_directory, self.url_signer)
        self.response_cache = create_response_cache()
        self.settings_cache: MutableMapping[str, Any] = TTLCache(maxsize=16, ttl=1)

    def clear_caches(self) -> None:
        self.response_cache.clear()
        self.settings_cache.clear()


AfterCommitTask = Callable[[Runtime], Awaitable[None]]


def run_after_commit(session: AsyncSession, task: AfterCommitTask) -> None:
    """Run `task` once, after the request or job that owns `session` has committed."""
    tasks = get_after_commit_tasks(session)
    if task not in tasks:
        tasks.append(task)


def get_after_commit_tasks(session: AsyncSession) -> list[AfterCommitTask]:
    tasks: list[AfterCommitTask] = session.info.setdefault("after_commit_tasks", [])
    return tasks


@asynccontextmanager
async def commit_unless_failed(runtime: Runtime) -> AsyncIterator[AsyncSession]:
    """Provide a session. If the block raises, roll it back and delete the files saved in it."""
    async with runtime.database.create_session() as session:
        with delete_saved_files_on_error():
            yield session
            await session.flush()
        await session.commit()


@asynccontextmanager
async def open_transaction(runtime: Runtime) -> AsyncIterator[AsyncSession]:
    """Provide a job or command with a session that commits unless the block raises."""
    async with commit_unless_failed(runtime) as session:
        yield session
    for task in get_after_commit_tasks(session):
        await task(runtime)
