from captures.models import CaptureKind

MAX_SIZE_BYTES: dict[str, int] = {
    CaptureKind.PHOTO: 100_000_000,
    CaptureKind.VIDEO: 2_000_000_000,
}
# Five minutes, plus the time that a recorder takes to stop.
MAX_VIDEO_DURATION_S = 305
