from io import BytesIO

from common.admission import QueueingAsgiHandler


def test_charset_that_is_no_text_encoding_is_ignored():
    headers = [(b"content-type", b"application/json; charset=zlib")]
    scope = {"method": "GET", "path": "/library", "query_string": b"search=%41", "headers": headers}

    request, _ = QueueingAsgiHandler().create_request(scope, BytesIO())

    assert request.GET["search"] == "A"
