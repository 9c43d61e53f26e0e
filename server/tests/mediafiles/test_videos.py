import errno
import io

import av
import pytest

from mediafiles.containers import inspect_audio, open_media
from mediafiles.errors import InvalidMediaError
from mediafiles.transcoding import is_browser_playable, transcode_to_h264
from mediafiles.videos import decode_poster, inspect_video
from tests.mediafiles.samples import RED, build_audio, build_video


def build_hdr_video(transfer):
    options = {"color_trc": transfer, "color_primaries": "bt2020", "colorspace": "bt2020nc"}
    return build_video(pixel_format="yuv420p10le", codec_options=options)


@pytest.fixture
def transcode_video(tmp_path):
    def transcode_bytes(content):
        transcode_to_h264(io.BytesIO(content), tmp_path / "playback.mp4")
        return io.BytesIO((tmp_path / "playback.mp4").read_bytes())

    return transcode_bytes


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_type"),
    [
        ("mp4", "libx264", "video/mp4"),
        ("mov", "libx264", "video/quicktime"),
        ("webm", "libvpx", "video/webm"),
    ],
)
def test_content_type_is_detected(container_format, codec, expected_type):
    video = build_video(container_format=container_format, codec=codec)

    assert inspect_video(io.BytesIO(video)).content_type == expected_type


def test_duration_is_measured_when_the_header_has_none():
    video = build_video(
        duration_s=2, container_format="webm", codec="libvpx", container_options={"live": "1"}
    )

    assert inspect_video(io.BytesIO(video)).duration_s == pytest.approx(2, abs=0.15)


@pytest.mark.parametrize("container_options", [{}, {"movflags": "faststart"}])
def test_truncated_video_is_refused(container_options):
    video = build_video(container_options=container_options)

    with pytest.raises(InvalidMediaError):
        inspect_video(io.BytesIO(video[:-20]))


@pytest.mark.parametrize(
    "playlist",
    [
        "ffconcat version 1.0\nfile other.mp4\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.mp4\n#EXT-X-ENDLIST\n",
    ],
)
def test_playlist_that_names_another_file_is_refused(playlist, tmp_path, monkeypatch):
    (tmp_path / "other.mp4").write_bytes(build_video())
    monkeypatch.chdir(tmp_path)

    with pytest.raises(InvalidMediaError):
        decode_poster(io.BytesIO(playlist.encode()))


@pytest.mark.parametrize(
    ("rotation", "marker_position"), [(0, (4, 4)), (90, (4, 60)), (180, (60, 44)), (-90, (44, 4))]
)
def test_poster_is_upright_in_true_colors(rotation, marker_position):
    poster = decode_poster(io.BytesIO(build_video(rotation=rotation)))

    assert poster.getpixel(marker_position) == pytest.approx(RED, abs=8)


@pytest.mark.parametrize("transfer", ["arib-std-b67", "smpte2084"])
def test_hdr_video_needs_and_gets_a_playable_copy(transcode_video, transfer):
    video = build_hdr_video(transfer)

    assert not is_browser_playable(io.BytesIO(video))
    assert is_browser_playable(transcode_video(video))


def test_playback_copy_is_rotated_once(transcode_video):
    playback = transcode_video(build_video(codec="mpeg4", rotation=-90))

    assert decode_poster(playback).getpixel((44, 4)) == pytest.approx(RED, abs=12)


def test_playback_copy_keeps_the_audio(transcode_video):
    playback = transcode_video(build_video(codec="mpeg4", duration_s=2, has_audio=True))

    assert inspect_audio(playback).duration_s == pytest.approx(2, abs=0.2)


def test_aac_recording_is_detected():
    assert inspect_audio(io.BytesIO(build_audio())).content_type == "audio/mp4"


def test_file_without_audio_is_refused_as_audio():
    with pytest.raises(InvalidMediaError):
        inspect_audio(io.BytesIO(build_video()))


def test_full_disk_is_not_reported_as_invalid_media():
    with pytest.raises(OSError, match="No space"), open_media(io.BytesIO(build_video())):
        raise av.error.OSError(errno.ENOSPC, "No space left on device")
