"""Routes the events of every process to the WebSockets of this worker."""

import asyncio
import math
from collections import defaultdict
from collections.abc import Callable, Iterator, MutableMapping
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

import asyncpg
import structlog
from cachetools import TTLCache

from balcao.auth.access_tokens import ACCESS_TOKEN_LIFETIME
from balcao.core.clock import get_now
from balcao.live.events import CHANNEL, LiveEvent, LiveTopic

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 10
DATABASE_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class EventsMissedError(Exception):
    """The hub is not listening to PostgreSQL, so a subscriber can have missed events."""


class Subscription:
    """The topics that changed since the last read. A set, so a slow client uses bounded memory."""

    def __init__(self) -> None:
        self.changed_topics: set[LiveTopic] = set()
        self.has_update = asyncio.Event()
        self.is_interrupted = False

    def add_topic(self, topic: LiveTopic) -> None:
        self.changed_topics.add(topic)
        self.has_update.set()

    def interrupt(self) -> None:
        self.is_interrupted = True
        self.has_update.set()

    async def wait_for_topics(self) -> set[LiveTopic]:
        await self.has_update.wait()
        if self.is_interrupted:
            raise EventsMissedError
        self.has_update.clear()
        topics, self.changed_topics = self.changed_topics, set()
        return topics


class LiveHub:
    def __init__(self, database_url: str, clear_caches: Callable[[], None]) -> None:
        self.database_url = database_url
        self.clear_caches = clear_caches
        self.is_listening = asyncio.Event()
        # Visitors share the key `None`.
        self.subscriptions: defaultdict[UUID | None, set[Subscription]] = defaultdict(set)
        self.listening_since = get_now()
        # Members with a recent `SESSION` event. Only expiry evicts, once their tokens are invalid.
        self.signed_out_members: MutableMapping[UUID, bool] = TTLCache(
            maxsize=math.inf, ttl=2 * ACCESS_TOKEN_LIFETIME.total_seconds()
        )

    def can_session_have_ended(self, member_id: UUID, since: datetime) -> bool:
        """Whether a session of `member_id` ended lately, or an event after `since` was missed."""
        has_every_event = self.is_listening.is_set() and self.listening_since <= since
        return not has_every_event or member_id in self.signed_out_members

    @contextmanager
    def subscribe(self, member_id: UUID | None) -> Iterator[Subscription]:
        if not self.is_listening.is_set():
            raise EventsMissedError
        subscription = Subscription()
        self.subscriptions[member_id].add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[member_id].remove(subscription)
            if not self.subscriptions[member_id]:
                del self.subscriptions[member_id]

    def dispatch_event(self, event: LiveEvent) -> None:
        if event.member_ids is None:
            # Clients refetch at once, and must not get a public response from before the event.
            self.clear_caches()
        elif event.topic is LiveTopic.SESSION:
            self.signed_out_members.update(dict.fromkeys(event.member_ids, True))
        for member_id in self.subscriptions if event.member_ids is None else event.member_ids:
            for subscription in self.subscriptions.get(member_id, ()):
                subscription.add_topic(event.topic)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                logger.warning("live_listener_failed", error_type=type(error).__name__)
            self.is_listening.clear()
            for subscriptions in self.subscriptions.values():
                for subscription in subscriptions:
                    subscription.interrupt()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self.database_url,
            timeout=DATABASE_TIMEOUT_SECONDS,
            command_timeout=DATABASE_TIMEOUT_SECONDS,
            server_settings={"application_name": "balcao-live"},
        )
        try:
            await connection.add_listener(CHANNEL, self.handle_notify)
            self.listening_since = get_now()
            self.is_listening.set()
            await wait_until_disconnected(connection)
        finally:
            connection.terminate()

    def handle_notify(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        self.dispatch_event(LiveEvent.model_validate_json(payload))


async def wait_until_disconnected(connection: asyncpg.Connection) -> None:
    disconnected = asyncio.Event()
    connection.add_termination_listener(lambda _connection: disconnected.set())
    while not disconnected.is_set():
        try:
            await asyncio.wait_for(disconnected.wait(), PING_INTERVAL_SECONDS)
        except TimeoutError:
            # Only a query reveals a connection that the network dropped silently.
            await connection.execute("SELECT 1")
