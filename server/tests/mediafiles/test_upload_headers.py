import pytest

from common.errors import ApiError
from mediafiles.upload_headers import UploadHeaders, parse_upload_headers

MD5 = "ab" * 16
HEADERS = {"Content-Length": "10", "X-Content-MD5": MD5.upper()}


def test_body_without_content_range_is_the_whole_file():
    assert parse_upload_headers(HEADERS) == UploadHeaders(0, 10, 10, MD5)


def test_content_range_locates_the_body():
    headers = {**HEADERS, "Content-Range": "bytes 5-14/20"}

    assert parse_upload_headers(headers) == UploadHeaders(5, 15, 20, MD5)


@pytest.mark.parametrize(
    ("headers", "expected_code"),
    [
        ({"X-Content-MD5": MD5}, "length_required"),
        ({**HEADERS, "Content-Length": "0"}, "empty_file"),
        ({"Content-Length": "10"}, "validation_error"),
        ({**HEADERS, "Content-Range": "bytes 0-4/20"}, "validation_error"),
        ({**HEADERS, "Content-Range": "bytes 15-24/20"}, "validation_error"),
        ({**HEADERS, "Content-Range": "bytes 0-9/*"}, "validation_error"),
    ],
)
def test_invalid_headers_are_refused(headers, expected_code):
    with pytest.raises(ApiError, match=expected_code):
        parse_upload_headers(headers)
