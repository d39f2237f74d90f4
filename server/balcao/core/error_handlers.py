"""Turns every exception into the API's `{code, message}` response."""

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from balcao.core import errors

logger = structlog.get_logger()

ERRORS_BY_STATUS_CODE: dict[int, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.PayloadTooLargeError,
}

# The first two characters of a SQLSTATE name its class.
ERRORS_BY_SQLSTATE_CLASS: dict[str, type[errors.ApiError]] = {
    "22": errors.ValidationFailedError,  # Data exception: NUL byte, number out of range.
    "23": errors.ConflictError,  # Integrity constraint violation.
    "40": errors.ConflictError,  # Deadlock.
    "08": errors.ServiceUnavailableError,  # Connection exception.
    "53": errors.ServiceUnavailableError,  # Insufficient resources.
    "57": errors.ServiceUnavailableError,  # Shutdown or startup.
}

CONNECTION_ERRORS = (ConnectionError, TimeoutError, PoolTimeoutError)
EXPECTED_EXCEPTIONS = (
    errors.ApiError,
    RequestValidationError,
    HTTPException,
    DBAPIError,
    asyncpg.PostgresError,
    *CONNECTION_ERRORS,
)


def build_error_response(error: errors.ApiError) -> JSONResponse:
    retry_after = error.body.retry_after
    return JSONResponse(
        error.body.model_dump(by_alias=True, exclude_none=True),
        status_code=error.status_code,
        headers=None if retry_after is None else {"Retry-After": str(retry_after)},
    )


def convert_validation_error(error: RequestValidationError) -> errors.ApiError:
    field_errors = {
        ".".join(str(part) for part in detail["loc"][1:]): detail["type"]
        for detail in error.errors()
    }
    return errors.ValidationFailedError(field_errors=field_errors)


def convert_database_error(error: DBAPIError | asyncpg.PostgresError) -> errors.ApiError:
    if isinstance(error, DBAPIError) and error.connection_invalidated:
        return errors.ServiceUnavailableError()
    cause = error.orig if isinstance(error, DBAPIError) else error
    sqlstate = getattr(cause, "sqlstate", None) or ""
    if sqlstate[:2] not in ERRORS_BY_SQLSTATE_CLASS:
        raise error
    logger.warning("database_error", sqlstate=sqlstate)
    return ERRORS_BY_SQLSTATE_CLASS[sqlstate[:2]]()


def convert_exception(exception: Exception) -> errors.ApiError:
    match exception:
        case errors.ApiError():
            return exception
        case RequestValidationError():
            return convert_validation_error(exception)
        case HTTPException():
            return ERRORS_BY_STATUS_CODE.get(exception.status_code, errors.ValidationFailedError)()
        case DBAPIError() | asyncpg.PostgresError():
            return convert_database_error(exception)
    logger.warning("database_unreachable", error_type=type(exception).__name__)
    return errors.ServiceUnavailableError()


async def handle_expected_exception(_request: Request, exception: Exception) -> JSONResponse:
    return build_error_response(convert_exception(exception))


async def handle_unexpected_exception(_request: Request, _exception: Exception) -> JSONResponse:
    return build_error_response(errors.InternalError())


def add_error_handlers(app: FastAPI) -> None:
    for exception_class in EXPECTED_EXCEPTIONS:
        app.add_exception_handler(exception_class, handle_expected_exception)
    app.add_exception_handler(Exception, handle_unexpected_exception)
