from balcao.core.errors import ApiError


class RateLimitedError(ApiError):
    """Too many requests; retry after `retryAfter` seconds."""

    code = "rate_limited"
    status_code = 429


class AccountLockedError(ApiError):
    """Too many failed attempts; retry after `retryAfter` seconds."""

    code = "account_locked"
    status_code = 423


class InvalidCredentialsError(ApiError):
    """The identifier or the password is incorrect."""

    code = "invalid_credentials"
    status_code = 401
