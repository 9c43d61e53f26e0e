import asyncio

from common.admission import QueueingAsgiHandler


async def test_request_above_the_limit_waits_for_its_turn(settings, monkeypatch):
    settings.MAX_CONCURRENT_REQUEST_COUNT = 1
    handler = QueueingAsgiHandler()
    events = []

    async def record_request(request):
        events.append(f"start {request}")
        await asyncio.sleep(0)
        events.append(f"end {request}")

    monkeypatch.setattr("common.admission.sync_to_async", lambda get_response: record_request)

    await asyncio.gather(handler.get_response_async("a"), handler.get_response_async("b"))

    assert events == ["start a", "end a", "start b", "end b"]
