import logging
import re
from contextvars import ContextVar

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"
# Query strings carry socket tokens and search positions; PostgreSQL's DETAIL quotes row values.
SENSITIVE_TEXT = re.compile(r'\?\S*[^\s"]|\nDETAIL:.*')

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        return SENSITIVE_TEXT.sub("", super().format(record))


def configure_logging() -> None:
    root_handler = logging.StreamHandler()
    logging.basicConfig(level=logging.INFO, handlers=[root_handler])
    set_redacting_formatter([root_handler])
    set_redacting_formatter(logging.getLogger("uvicorn").handlers)
    set_redacting_formatter(logging.getLogger("uvicorn.access").handlers)


def set_redacting_formatter(handlers: list[logging.Handler]) -> None:
    for handler in handlers:
        handler.setFormatter(RedactingFormatter(LOG_FORMAT))
