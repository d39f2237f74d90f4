from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_now
from balcao.core.database import RecordT, get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.digests import compute_digest
from balcao.idempotency.models import IdempotencyKey

KEY_LIFETIME = timedelta(days=7)


@dataclass(frozen=True)
class IdempotentRequest:
    session: AsyncSession
    fingerprint: str | None
    """The request's key, path and body; `None` without an Idempotency-Key header."""

    async def create_once(
        self, model: type[RecordT], caller_id: UUID | None, create: Callable[[], Awaitable[RecordT]]
    ) -> RecordT:
        """Return the record that this request already created, or else call `create`."""
        if self.fingerprint is None:
            return await create()
        key = await self.lock_key(compute_digest(f"{caller_id} {self.fingerprint}"))
        if key.record_id is not None:
            return await get_record(self.session, model, key.record_id)
        record = await create()
        await self.session.flush()
        key.record_id = record.id
        return record

    async def lock_key(self, request_digest: bytes) -> IdempotencyKey:
        """Insert or lock the key's row. A concurrent repeat waits here for the first to finish."""
        expires_at = get_now() + KEY_LIFETIME
        keys = await self.session.scalars(
            insert(IdempotencyKey)
            .values(request_digest=request_digest, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=[IdempotencyKey.request_digest], set_={"expires_at": expires_at}
            )
            .returning(IdempotencyKey)
        )
        return keys.one()


async def get_idempotent_request(
    request: Request,
    session: TransactionSession,
    # Clients add the header in their transport, so generated endpoints omit it.
    idempotency_key: Annotated[str | None, Header(max_length=200, include_in_schema=False)] = None,
) -> IdempotentRequest:
    if idempotency_key is None:
        return IdempotentRequest(session, None)
    body = await request.body()
    return IdempotentRequest(session, f"{idempotency_key} {request.url.path} {body!r}")


Idempotency = Annotated[IdempotentRequest, Depends(get_idempotent_request)]
