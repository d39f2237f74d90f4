from balcao.core.errors import ApiError


class InvalidRefreshTokenError(ApiError):
    """The refresh token is unknown, revoked or expired."""

    code = "invalid_refresh_token"
    status_code = 401


class InvalidAccessCodeError(ApiError):
    """The code is incorrect, expired, used or out of attempts."""

    code = "invalid_access_code"
