"""A media file can't make the decoder open a URL or a file that it names."""

import io
import struct
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import av
import pytest

from mediafiles.errors import InvalidMediaError
from mediafiles.videos import decode_poster
from tests.mediafiles.samples import build_video

HLS_PLAYLIST = "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n{target}\n#EXT-X-ENDLIST\n"
CONCAT_PLAYLIST = "ffconcat version 1.0\nfile {target}\n"
PLAYLISTS = {"hls": HLS_PLAYLIST, "concat": CONCAT_PLAYLIST}
PERMISSIVE_OPTIONS = {"protocol_whitelist": "file,http,tcp", "safe": "0"}
PARENT_BOX_TYPES = [b"moov", b"trak", b"mdia", b"minf", b"dinf", b"dref"]


@pytest.fixture
def recording_server():
    """An HTTP server on loopback that records the paths requested from it."""

    class RecordingHandler(BaseHTTPRequestHandler):
        def do_GET(self):
            server.requested_paths.append(self.path)
            self.send_error(404)

    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.requested_paths = []
        server.url = f"http://127.0.0.1:{server.server_port}/other.ts"
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def reference_movie(tmp_path):
    """A QuickTime movie whose own samples are blank, with an alias to a file that holds them."""
    video = build_video(container_format="mov")
    (tmp_path / "other.mov").write_bytes(video)
    movie = bytearray(video)
    samples_start, samples_end = movie.index(b"mdat") + 4, movie.rindex(b"moov") - 4
    movie[samples_start:samples_end] = bytes(samples_end - samples_start)

    # An alias record has 150 fixed bytes, then tagged fields. Tag 2 is the absolute path.
    path_field = struct.pack(">hH512s", 2, 512, bytes(tmp_path / "other.mov"))
    alias = bytes(150) + path_field + struct.pack(">hH", -1, 0)
    entry_start = movie.rindex(b"url ") - 4
    movie[entry_start : entry_start + 12] = (
        struct.pack(">I4sI", 12 + len(alias), b"alis", 0) + alias
    )
    for box_type in PARENT_BOX_TYPES:
        size_offset = movie.index(box_type, samples_end) - 4
        [size] = struct.unpack_from(">I", movie, size_offset)
        struct.pack_into(">I", movie, size_offset, size + len(alias))
    return io.BytesIO(movie)


def build_playlist(format_name, target):
    return io.BytesIO(PLAYLISTS[format_name].format(target=target).encode())


@pytest.mark.parametrize("format_name", PLAYLISTS)
def test_unrestricted_decoder_requests_the_url_in_a_playlist(recording_server, format_name):
    playlist = build_playlist(format_name, recording_server.url)

    with suppress(av.FFmpegError):
        av.open(playlist, format=format_name, container_options=PERMISSIVE_OPTIONS)

    assert "/other.ts" in recording_server.requested_paths


@pytest.mark.parametrize("format_name", PLAYLISTS)
def test_url_in_a_playlist_is_not_requested(recording_server, format_name):
    with pytest.raises(InvalidMediaError):
        decode_poster(build_playlist(format_name, recording_server.url))

    assert recording_server.requested_paths == []


def test_unrestricted_decoder_follows_a_reference_movie(reference_movie):
    options = {"enable_drefs": "1", "use_absolute_path": "1"}

    with av.open(reference_movie, container_options=options) as container:
        assert next(container.decode(video=0)).width == 64


def test_reference_movie_is_not_followed(reference_movie):
    with pytest.raises(InvalidMediaError):
        decode_poster(reference_movie)
