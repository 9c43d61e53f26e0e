from typing import IO

import av
from av.container import InputContainer
from av.filter import Graph
from PIL import Image

from mediafiles.containers import (
    check_not_truncated,
    get_demuxer_name,
    measure_duration_s,
    open_media,
)
from mediafiles.errors import InvalidMediaError
from mediafiles.media_info import MP4_CONTENT_TYPE, MediaInfo

# Keyed by counterclockwise degrees, as the display matrix reports them.
ROTATION_FILTERS = {
    90: [("transpose", "cclock")],
    180: [("hflip", ""), ("vflip", "")],
    270: [("transpose", "clock")],
}

# Transfer characteristics, as numbered by ITU-T H.273.
PQ_TRANSFER = 16
HLG_TRANSFER = 18
HDR_FILTERS = {
    PQ_TRANSFER: [("scale", "out_transfer=bt709:out_primaries=bt709:intent=perceptual")],
    # The HLG curve is designed to look right on a standard display; only its gamut differs.
    HLG_TRANSFER: [("colorspace", "all=bt709:itrc=bt2020-10:iprimaries=bt2020:format=yuv420p")],
}


def inspect_video(file: IO[bytes]) -> MediaInfo:
    """Check that `file` is a complete video. The size is left to the worker, which decodes."""
    check_not_truncated(file)
    with open_media(file) as container:
        if not container.streams.video or not container.streams.video[0].codec_context:
            raise InvalidMediaError("The file holds no decodable video stream")
        if not any(packet.size for packet in container.demux(video=0)):
            raise InvalidMediaError("The video stream holds no frame")
        duration_s = measure_duration_s(container)
        return MediaInfo(_get_video_content_type(container), duration_s=duration_s)


def _get_video_content_type(container: InputContainer) -> str:
    demuxer_name = get_demuxer_name(container)
    if demuxer_name == "matroska":
        return "video/webm"
    if demuxer_name != "mov":
        raise InvalidMediaError(f"Video container {demuxer_name} is not MP4, MOV or WebM")
    is_quicktime = container.metadata.get("major_brand", "").strip() == "qt"
    return "video/quicktime" if is_quicktime else MP4_CONTENT_TYPE


def decode_poster(file: IO[bytes]) -> Image.Image:
    """Return the first frame of the video: full size, upright and in standard dynamic range."""
    with open_media(file) as container:
        frame = decode_first_frame(container)
        graph = build_display_graph(frame, (frame.width, frame.height))
        graph.vpush(frame)
        return graph.vpull().to_image()


def decode_first_frame(container: InputContainer) -> av.VideoFrame:
    frame = next(container.decode(video=0), None)
    if frame is None:
        raise InvalidMediaError("The video stream holds no frame")
    return frame


def build_display_graph(frame: av.VideoFrame, size: tuple[int, int]) -> Graph:
    """Return a graph that scales frames like `frame` to `size`, in upright 8-bit BT.709."""
    # 4:2:0 chroma subsampling needs even dimensions.
    width, height = (max(2, edge - edge % 2) for edge in size)
    filters = [
        ("scale", f"{width}:{height}:out_color_matrix=bt709:out_range=tv"),
        *HDR_FILTERS.get(frame.color_trc, []),
        ("format", "pix_fmts=yuv420p:color_spaces=bt709:color_ranges=tv"),
        *ROTATION_FILTERS.get(frame.rotation % 360, []),
    ]
    graph = Graph()
    graph.link_nodes(
        graph.add_buffer(template=frame, time_base=frame.time_base),
        *(graph.add(name, arguments) for name, arguments in filters),
        graph.add("buffersink"),
    ).configure()
    return graph
