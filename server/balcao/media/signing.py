from itsdangerous import BadData, SignatureExpired, URLSafeTimedSerializer

from balcao.core.errors import NotFoundError
from balcao.media.errors import LinkExpiredError

SIGNED_URL_LIFETIME_SECONDS = 15 * 60


class UrlSigner:
    """Creates the expiring tokens of signed URLs. A token is valid only for its `purpose`."""

    def __init__(self, secret_key: str) -> None:
        self.serializer = URLSafeTimedSerializer(secret_key)

    def create_token(self, purpose: str, value: str) -> str:
        return self.serializer.dumps(value, salt=purpose)

    def read_token(self, purpose: str, token: str) -> str:
        try:
            value: str = self.serializer.loads(
                token, salt=purpose, max_age=SIGNED_URL_LIFETIME_SECONDS
            )
        except SignatureExpired as error:
            raise LinkExpiredError from error
        except BadData as error:
            raise NotFoundError("The URL's signature is invalid.") from error
        return value
