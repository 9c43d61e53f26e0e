"""Sends and reads files as a client of the API does."""

import hashlib

from asgiref.sync import async_to_sync


def put_file(client, url, content, headers=None):
    return client.put(
        url,
        content,
        content_type="application/octet-stream",
        headers={"X-Content-MD5": hashlib.md5(content).hexdigest(), **(headers or {})},
    )


def put_part(client, url, content, start, end=None):
    """Send bytes [start, end) of `content`, by default up to its last byte."""
    part = content[start:end]
    content_range = f"bytes {start}-{start + len(part) - 1}/{len(content)}"
    return put_file(client, url, part, {"Content-Range": content_range})


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])
