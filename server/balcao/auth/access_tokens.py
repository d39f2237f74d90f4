from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from balcao.core.clock import get_now
from balcao.core.errors import UnauthenticatedError
from balcao.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=10)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    member_id: UUID
    session_id: UUID


def encode_access_token(settings: Settings, claims: AccessClaims) -> str:
    payload = {
        "sub": str(claims.member_id),
        "sid": str(claims.session_id),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    try:
        payload = jwt.decode(token, settings.secret_key.get_secret_value(), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return AccessClaims(member_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))
