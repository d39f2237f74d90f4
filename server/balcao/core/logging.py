"""JSON lines on standard output, without personal data or secrets."""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo

logger = structlog.get_logger()


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Format the types and frames of an exception chain. A message can quote a request's values."""
    sections = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        frames = "".join(traceback.format_tb(error.__traceback__))
        sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{frames}")
        error = error.exceptions[0] if isinstance(error, BaseExceptionGroup) else error.__cause__
    return "Caused by ".join(sections)


class LibraryLogHandler(logging.Handler):
    """Logs where a library warned. Only uvicorn's text is kept: a parser's can quote a file."""

    def emit(self, record: logging.LogRecord) -> None:
        is_uvicorn = record.name.startswith("uvicorn")
        logger.log(
            record.levelno,
            record.getMessage().strip() if is_uvicorn else "library_warning",
            source=f"{record.name}:{record.lineno}",
            exc_info=record.exc_info,
        )


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(format_exception_without_message),
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    logging.basicConfig(level=logging.WARNING, handlers=[LibraryLogHandler()], force=True)
    logging.captureWarnings(True)
