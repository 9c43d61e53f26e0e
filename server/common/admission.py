import asyncio

from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest
from django.http.response import HttpResponseBase

from common.requests import Utf8Request


class QueueingAsgiHandler(ASGIHandler):
    """Runs MAX_CONCURRENT_REQUEST_COUNT views at once, and queues the other requests in order.

    Django would run them all, and a burst would time out in the database pool. Receiving the body
    and sending the response happen outside the limit, so slow clients hold nobody up.
    """

    request_class = Utf8Request

    def __init__(self) -> None:
        super().__init__()
        self._semaphore = asyncio.Semaphore(settings.MAX_CONCURRENT_REQUEST_COUNT)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        # Running the middleware in one sync_to_async call would save thread switches, but each
        # aborted request would then leak its database connection.
        async with self._semaphore:
            return await super().get_response_async(request)
