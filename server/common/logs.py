import logging
import re
import time
import uuid
from collections.abc import Callable
from contextvars import ContextVar

from django.http import HttpRequest, HttpResponse

logger = logging.getLogger("request")

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")

# The path segment after each of these prefixes is a link slug or a token.
SECRET_PATH_SEGMENT = re.compile(r"(/(?:g|e|r|join)/)[^/\s'\"]+")


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = current_request_id.get()
        return True


class RedactingFormatter(logging.Formatter):
    """Removes secrets from the request paths that Django quotes in its own messages."""

    def format(self, record: logging.LogRecord) -> str:
        return SECRET_PATH_SEGMENT.sub(r"\1[redacted]", super().format(record))


class RequestLogMiddleware:
    """Gives each request an id, and logs it by its route pattern instead of its path."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        request_id = uuid.uuid4().hex
        current_request_id.set(request_id)
        start_time = time.monotonic()
        response = self.get_response(request)
        response["X-Request-Id"] = request_id
        logger.info(
            "method=%s route=%s status=%d duration_ms=%d",
            request.method,
            request.resolver_match.route if request.resolver_match else "-",
            response.status_code,
            (time.monotonic() - start_time) * 1000,
        )
        return response
