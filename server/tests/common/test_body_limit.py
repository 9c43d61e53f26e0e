import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from tests.concurrency import TIMEOUT_S

pytestmark = pytest.mark.django_db(transaction=True)

MEBIBYTE = 1024 * 1024


async def get_status(method, path, *, content_length=None, chunks=()):
    headers = [] if content_length is None else [(b"content-length", b"%d" % content_length)]
    scope = {"type": "http", "method": method, "path": path, "headers": headers}
    communicator = ApplicationCommunicator(application, scope)
    for index, chunk in enumerate(chunks, start=1):
        has_more = index < len(chunks)
        await communicator.send_input(
            {"type": "http.request", "body": chunk, "more_body": has_more}
        )
    response_start = await communicator.receive_output(TIMEOUT_S)
    await communicator.wait(TIMEOUT_S)
    return response_start["status"]


async def test_json_over_1_mib_is_refused_before_its_body_arrives():
    assert await get_status("POST", "/projects", content_length=MEBIBYTE + 1) == 413


async def test_file_over_32_mib_is_refused_before_its_body_arrives():
    assert await get_status("PUT", "/team/logo", content_length=32 * MEBIBYTE + 1) == 413


async def test_body_with_no_declared_length_is_refused_at_the_limit():
    assert await get_status("POST", "/projects", chunks=[bytes(MEBIBYTE), b"x"]) == 413


async def test_file_over_1_mib_reaches_authentication():
    assert await get_status("PUT", "/team/logo", chunks=[bytes(2 * MEBIBYTE)]) == 401


async def test_unwritable_temporary_disk_returns_503(monkeypatch, tmp_path):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path / "missing"))

    assert await get_status("PUT", "/team/logo", chunks=[bytes(MEBIBYTE)]) == 503
