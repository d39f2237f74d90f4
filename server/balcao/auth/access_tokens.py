from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from balcao.core.clock import get_now
from balcao.core.errors import UnauthenticatedError
from balcao.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=10)
ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 8192


@dataclass(frozen=True)
class AccessClaims:
    member_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class AccessToken:
    claims: AccessClaims
    issued_at: datetime


def encode_access_token(settings: Settings, claims: AccessClaims) -> str:
    payload = {
        "sub": str(claims.member_id),
        "sid": str(claims.session_id),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessToken:
    decoded = verify_access_token(settings.secret_key.get_secret_value(), token)
    if get_now() >= decoded.issued_at + ACCESS_TOKEN_LIFETIME:
        raise UnauthenticatedError
    return decoded


# An app sends one token with every request for ten minutes. A refused token is not cached.
@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_access_token(secret_key: str, token: str) -> AccessToken:
    try:
        payload = jwt.decode(token, secret_key, [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return AccessToken(
        claims=AccessClaims(member_id=UUID(payload["sub"]), session_id=UUID(payload["sid"])),
        issued_at=datetime.fromtimestamp(payload["exp"], UTC) - ACCESS_TOKEN_LIFETIME,
    )
