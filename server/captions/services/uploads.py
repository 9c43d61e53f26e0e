from typing import IO

from captions.limits import MAX_DURATION_S
from captions.models import VoiceCaption
from captions.services.transcription import enqueue_transcription, mark_queued
from captures.changes import record_capture_change
from common.models import apply_changes
from mediafiles.containers import inspect_audio
from mediafiles.errors import check_limit
from mediafiles.isolation import run_isolated
from mediafiles.media_info import MediaInfo
from mediafiles.upload_handlers import UploadHandler


def _inspect_recording(voice_caption: VoiceCaption, file: IO[bytes]) -> MediaInfo:
    media_info = run_isolated(inspect_audio, file)
    check_limit("Audio duration in seconds", media_info.duration_s or 0, MAX_DURATION_S)
    return media_info


def _complete_recording_upload(voice_caption: VoiceCaption, media_info: MediaInfo) -> None:
    apply_changes(voice_caption, {"duration_s": max(1, round(media_info.duration_s or 0))})
    mark_queued(voice_caption)
    enqueue_transcription(voice_caption)


VOICE_CAPTION_UPLOAD_HANDLER: UploadHandler[VoiceCaption] = UploadHandler(
    inspect_file=_inspect_recording,
    complete_upload=_complete_recording_upload,
    publish_change=lambda voice_caption: record_capture_change(voice_caption.capture),
)
