import asyncio

from django.core.handlers.asgi import ASGIHandler

from common.admission import QueueingAsgiHandler


async def test_request_above_the_limit_waits_for_its_turn(settings, monkeypatch):
    settings.MAX_CONCURRENT_REQUEST_COUNT = 1
    handler = QueueingAsgiHandler()
    events = []

    async def record_request(self, request):
        events.append(f"start {request}")
        await asyncio.sleep(0)
        events.append(f"end {request}")

    monkeypatch.setattr(ASGIHandler, "get_response_async", record_request)

    await asyncio.gather(handler.get_response_async("a"), handler.get_response_async("b"))

    assert events == ["start a", "end a", "start b", "end b"]
