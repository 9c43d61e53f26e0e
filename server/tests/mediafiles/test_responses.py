import pytest
from django.http import Http404
from django.test import RequestFactory

from mediafiles.responses import build_file_response, build_stream_response
from mediafiles.storage import save_bytes
from tests.mediafiles.transfers import read_body

CONTENT = b"0123456789"


def request_file(headers=None, method="GET", **options):
    request = RequestFactory().generic(method, "/", headers=headers)
    key = save_bytes("video.mp4", CONTENT)
    return build_file_response(request, key=key, content_type="video/mp4", **options)


def test_file_is_streamed_asynchronously():
    response = request_file()

    assert (response.is_async, read_body(response)) == (True, CONTENT)


@pytest.mark.parametrize(
    ("byte_range", "expected_range", "expected_body"),
    [
        ("bytes=0-1", "bytes 0-1/10", b"01"),
        ("bytes=7-", "bytes 7-9/10", b"789"),
        ("bytes=-2", "bytes 8-9/10", b"89"),
        ("bytes=8-99", "bytes 8-9/10", b"89"),
    ],
)
def test_range_returns_206_with_its_bytes(byte_range, expected_range, expected_body):
    response = request_file({"Range": byte_range})

    assert (response.status_code, response["Content-Range"]) == (206, expected_range)
    assert read_body(response) == expected_body


@pytest.mark.parametrize("byte_range", ["bytes=10-", "bytes=-0", "bytes=5-2"])
def test_unsatisfiable_range_returns_416(byte_range):
    assert request_file({"Range": byte_range}).status_code == 416


@pytest.mark.parametrize("byte_range", ["bytes=-", "lines=1-2", "bytes=0-1,4-5"])
def test_unsupported_range_returns_the_whole_file(byte_range):
    assert request_file({"Range": byte_range}).status_code == 200


def test_range_of_an_outdated_etag_returns_the_whole_file():
    assert request_file({"Range": "bytes=0-1", "If-Range": '"outdated"'}).status_code == 200


def test_current_etag_returns_304():
    assert request_file({"If-None-Match": request_file()["ETag"]}).status_code == 304


def test_head_returns_the_length_and_no_body():
    response = request_file(method="HEAD")

    assert (response["Content-Length"], read_body(response)) == ("10", b"")


def test_shared_caches_may_not_keep_a_file():
    assert request_file()["Cache-Control"] == "private, no-cache"


@pytest.mark.parametrize(
    ("filename", "expected"),
    [
        ('../a"\r\n.pdf', 'attachment; filename="a .pdf"'),
        ("Façade.pdf", "attachment; filename*=utf-8''Fa%C3%A7ade.pdf"),
    ],
)
def test_filename_is_safe_in_content_disposition(filename, expected):
    assert request_file(filename=filename, as_attachment=True)["Content-Disposition"] == expected


def test_missing_file_raises_404():
    with pytest.raises(Http404):
        build_file_response(RequestFactory().get("/"), key="missing", content_type="image/jpeg")


def test_empty_chunk_does_not_end_a_stream():
    response = build_stream_response(
        [b"a", b"", b"b"], content_type="application/zip", filename="a.zip"
    )

    assert read_body(response) == b"ab"
