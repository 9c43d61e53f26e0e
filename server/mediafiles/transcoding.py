from pathlib import Path
from typing import IO

import av
from av.container import InputContainer, OutputContainer
from av.filter import Graph

from mediafiles.containers import get_demuxer_name, open_media
from mediafiles.videos import build_display_graph, decode_first_frame

BROWSER_PIXEL_FORMATS = {"yuv420p", "yuvj420p"}
PLAYBACK_SHORT_EDGE_PX = 720
AUDIO_SAMPLE_RATE_HZ = 48_000
DEFAULT_FRAME_RATE = 30
H264_OPTIONS = {
    "preset": "veryfast",
    "crf": "24",
    "colorspace": "bt709",
    "color_primaries": "bt709",
    "color_trc": "bt709",
}


def is_browser_playable(file: IO[bytes]) -> bool:
    """Return whether `file` is 8-bit H.264 with AAC or no audio, in MP4 or MOV."""
    with open_media(file) as container:
        video = container.streams.video[0].codec_context
        audio_stream = _find_audio_stream(container)
        return (
            get_demuxer_name(container) == "mov"
            and video.name == "h264"
            and video.pix_fmt in BROWSER_PIXEL_FORMATS
            and (audio_stream is None or audio_stream.codec_context.name == "aac")
        )


def _find_audio_stream(container: InputContainer) -> av.AudioStream | None:
    # iPhones add a spatial audio stream for which FFmpeg has no decoder.
    return next((stream for stream in container.streams.audio if stream.codec_context), None)


def transcode_to_h264(file: IO[bytes], output_path: Path) -> None:
    """Write an upright MP4 that every browser plays, without the metadata of `file`."""
    with open_media(file) as container:
        first_frame = decode_first_frame(container)
    scale = min(1, PLAYBACK_SHORT_EDGE_PX / min(first_frame.width, first_frame.height))
    size = (round(first_frame.width * scale), round(first_frame.height * scale))
    graph = build_display_graph(first_frame, size)
    graph.vpush(first_frame)
    output_frame = graph.vpull()

    with (
        open_media(file) as container,
        av.open(output_path, "w", "mp4", container_options={"movflags": "faststart"}) as output,
    ):
        _add_h264_stream(output, container.streams.video[0], output_frame)
        _transcode_frames(container, output, graph)


def _add_h264_stream(output: OutputContainer, source: av.VideoStream, frame: av.VideoFrame) -> None:
    stream = output.add_stream("libx264", source.average_rate or DEFAULT_FRAME_RATE, H264_OPTIONS)
    stream.codec_context.width = frame.width
    stream.codec_context.height = frame.height
    # Phones record at a variable frame rate, which only the source's time base can represent.
    stream.codec_context.time_base = source.time_base


def _transcode_frames(container: InputContainer, output: OutputContainer, graph: Graph) -> None:
    source_streams: list[av.VideoStream | av.AudioStream] = [container.streams.video[0]]
    if audio_stream := _find_audio_stream(container):
        source_streams.append(audio_stream)
        output.add_stream("aac", AUDIO_SAMPLE_RATE_HZ, layout="stereo")
    for frame in container.decode(*source_streams):
        if isinstance(frame, av.VideoFrame):
            graph.vpush(frame)
            output.mux(output.streams.video[0].encode(graph.vpull()))
        elif isinstance(frame, av.AudioFrame):
            output.mux(output.streams.audio[0].encode(frame))
    output.mux(output.streams.video[0].encode(None))
    if audio_stream:
        output.mux(output.streams.audio[0].encode(None))
