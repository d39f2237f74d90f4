"""API errors. A subclass's docstring is its default message; its `code` joins `ErrorCode`."""

from collections import defaultdict
from typing import Any, ClassVar

from balcao.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    retry_after: int | None = None
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    code: ClassVar[str]
    status_code: ClassVar[int] = 422
    field: ClassVar[str | None] = None
    """The request field under which a form shows this error."""

    def __init__(
        self,
        message: str | None = None,
        *,
        retry_after: int | None = None,
        field_errors: dict[str, str] | None = None,
    ) -> None:
        self.body = ErrorResponse(
            code=self.code,
            message=message or self.__doc__ or self.code,
            retry_after=retry_after,
            field_errors={self.field: self.code} if self.field else field_errors,
        )
        super().__init__(self.body.message)


def declare_errors(*errors: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` from the errors that it raises."""
    codes_by_status: defaultdict[int, list[str]] = defaultdict(list)
    for error in errors:
        codes_by_status[error.status_code].append(error.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


class ValidationFailedError(ApiError):
    """The request has invalid values."""

    code = "validation_failed"


class UnauthenticatedError(ApiError):
    """The credential is missing, invalid or expired."""

    code = "unauthenticated"
    status_code = 401


class ForbiddenError(ApiError):
    """The account's role does not allow this operation."""

    code = "forbidden"
    status_code = 403


class NotFoundError(ApiError):
    """The resource does not exist."""

    code = "not_found"
    status_code = 404


class MethodNotAllowedError(ApiError):
    """The path does not support this method."""

    code = "method_not_allowed"
    status_code = 405


class ConflictError(ApiError):
    """The request conflicts with another record or a concurrent change."""

    code = "conflict"
    status_code = 409


class PayloadTooLargeError(ApiError):
    """The request body exceeds the size limit."""

    code = "payload_too_large"
    status_code = 413


class InternalError(ApiError):
    """The server failed unexpectedly."""

    code = "internal_error"
    status_code = 500


class ServiceUnavailableError(ApiError):
    """The database is unavailable."""

    code = "service_unavailable"
    status_code = 503
