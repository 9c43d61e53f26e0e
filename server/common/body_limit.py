"""Caps request bodies in front of Django, which reads a whole body before authentication."""

import json
import logging
from collections.abc import Awaitable, Callable
from typing import Any

from django.conf import settings

logger = logging.getLogger(__name__)

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

FILE_ROUTE_SUFFIXES = ("/file", "/logo")


class BodyLimitMiddleware:
    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        limit_bytes = _get_limit_bytes(scope)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > limit_bytes:
            await _send_refusal(send, limit_bytes)
            return

        received_bytes = 0
        has_responded = False

        # A body in chunked transfer encoding has no Content-Length, so its bytes are counted.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= limit_bytes:
                return message
            await _send_refusal(send, limit_bytes)
            return {"type": "http.disconnect"}

        async def send_response(message: Message) -> None:
            nonlocal has_responded
            has_responded = True
            await send(message)

        try:
            await self.application(scope, receive_within_limit, send_response)
        except OSError:
            # Django writes the body to a temporary file outside of its exception handling.
            if has_responded:
                raise
            logger.exception("The request body could not be stored")
            await _send_error(send, 503, "service_unavailable", "The temporary disk is unavailable")


def is_file_upload(method: str, path: str) -> bool:
    return method == "PUT" and path.endswith(FILE_ROUTE_SUFFIXES)


def _get_limit_bytes(scope: Message) -> int:
    if is_file_upload(scope["method"], scope["path"]):
        return settings.MAX_FILE_BODY_BYTES
    return settings.MAX_JSON_BODY_BYTES


async def _send_refusal(send: Send, limit_bytes: int) -> None:
    await _send_error(send, 413, "too_large", f"The request body exceeds {limit_bytes} bytes")


async def _send_error(send: Send, status_code: int, code: str, message: str) -> None:
    body = json.dumps({"code": code, "message": message}).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
