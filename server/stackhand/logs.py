"""Logging with request ids, and without passwords, tokens or patron data."""

import logging
import traceback
from contextvars import ContextVar

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

# These log URLs, which contain patron barcodes, or exception messages.
DISABLED_LOGGERS = ("celery.app.trace", "httpx", "uvicorn.access")

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


class RedactingFormatter(logging.Formatter):
    """Logs the class and stack of an exception but not its message, which can quote data."""

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        if record.exc_info and record.exc_info[1]:
            record.exc_text = _describe_exception(record.exc_info[1])
        return super().format(record)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("stackhand").setLevel(logging.INFO)
    # During a broker outage, this logger warns with five stack traces a second.
    logging.getLogger("celery.worker.consumer.consumer").setLevel(logging.ERROR)
    for name in DISABLED_LOGGERS:
        logging.getLogger(name).disabled = True


def _describe_exception(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    description = f"{stack}{type(error).__module__}.{type(error).__qualname__}"
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    descriptions = [_describe_exception(cause) for cause in causes if cause]
    return "\nCaused by:\n".join([description, *descriptions])
