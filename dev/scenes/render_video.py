"""Render video.mp4, a slow zoom into a scene: python render_video.py SCENE.jpg

The clip is committed so that `npm run demo` needs no video encoder.
"""

import sys
from pathlib import Path

import av
from PIL import Image

FRAME_RATE = 15
FRAME_COUNT = 3 * FRAME_RATE
FRAME_SIZE = (360, 480)
FINAL_MARGIN = 0.08


def render_video(scene_path: Path, output_path: Path) -> None:
    scene = Image.open(scene_path)
    with av.open(output_path, "w", options={"movflags": "faststart"}) as container:
        stream = container.add_stream("libx264", rate=FRAME_RATE, options={"crf": "30"})
        stream.codec_context.width, stream.codec_context.height = FRAME_SIZE
        for index in range(FRAME_COUNT):
            left, top = (edge * FINAL_MARGIN * index / FRAME_COUNT for edge in scene.size)
            box = (left, top, scene.width - left, scene.height - top)
            frame = av.VideoFrame.from_image(scene.resize(FRAME_SIZE, box=box))
            container.mux(stream.encode(frame))
        container.mux(stream.encode())


if __name__ == "__main__":
    render_video(Path(sys.argv[1]), Path(__file__).with_name("video.mp4"))
