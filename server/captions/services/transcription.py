import logging
from uuid import UUID

from activity.models import ActivityType
from captions.errors import FailureReason, TranscriptionError
from captions.models import TranscribeState, VoiceCaption
from captions.selectors import list_queued_voice_captions
from captions.services.capture_caption import refresh_capture_caption
from captures.changes import record_capture_change
from captures.models import MAX_CAPTION_LENGTH
from captures.services.activity import record_capture_activity
from changes.services import lock_team
from common.jobs import enqueue_on_commit
from common.leases import build_reset_fields, claim_job, list_stalled_jobs
from common.models import apply_changes
from mediafiles.storage import open_file

logger = logging.getLogger(__name__)


def mark_queued(voice_caption: VoiceCaption) -> None:
    changes = {"transcribe_state": TranscribeState.QUEUED, "failure_reason": None}
    apply_changes(voice_caption, changes | build_reset_fields())


def enqueue_transcription(voice_caption: VoiceCaption) -> None:
    # The tasks module imports this one.
    from captions.tasks import transcribe_voice_caption_task

    enqueue_on_commit(transcribe_voice_caption_task, str(voice_caption.id))


def requeue_stalled_transcriptions() -> None:
    for voice_caption in list_stalled_jobs(list_queued_voice_captions()):
        enqueue_transcription(voice_caption)


def transcribe_captions_missing_model(*, language: str) -> int:
    """Transcribe, in this process, what failed with model_missing, and return the count."""
    waiting = VoiceCaption.objects.filter(
        language=language, failure_reason=FailureReason.MODEL_MISSING
    )
    rows = list(waiting.values_list("id", "team_id"))
    for voice_caption_id, team_id in rows:
        with lock_team(team_id):
            if voice_caption := waiting.filter(id=voice_caption_id).first():
                mark_queued(voice_caption)
                record_capture_change(voice_caption.capture)
        transcribe_voice_caption(voice_caption_id=voice_caption_id)
    return len(rows)


def transcribe_voice_caption(*, voice_caption_id: UUID) -> None:
    """An unexpected error leaves the caption queued, for another attempt when the lease ends."""
    voice_caption = claim_transcription(voice_caption_id)
    if voice_caption is None:
        return
    try:
        text = _attempt_transcription(voice_caption)
    except TranscriptionError as error:
        logger.warning("Could not transcribe voice caption %s: %s", voice_caption_id, error)
        save_failure(voice_caption, error.reason)
    else:
        save_transcript(voice_caption, text[:MAX_CAPTION_LENGTH])


def claim_transcription(voice_caption_id: UUID) -> VoiceCaption | None:
    return claim_job(list_queued_voice_captions(), voice_caption_id)


def _attempt_transcription(voice_caption: VoiceCaption) -> str:
    if voice_caption.has_exhausted_attempts:
        message = f"None of {voice_caption.max_attempt_count} attempts finished"
        raise TranscriptionError(FailureReason.SERVER_ERROR, message)
    # Imported here so that API processes do not load the engines' native libraries.
    from captions.speech.pipeline import transcribe_file

    with open_file(voice_caption.storage_key) as file:
        return transcribe_file(file, voice_caption.language)


def save_transcript(claimed: VoiceCaption, text: str) -> None:
    with lock_team(claimed.team_id):
        voice_caption = list_queued_voice_captions().filter(id=claimed.id).first()
        if voice_caption is None:
            return
        apply_changes(voice_caption, {"transcribe_state": TranscribeState.DONE, "text": text})
        refresh_capture_caption(capture=voice_caption.capture, added_text=text)
        record_capture_change(voice_caption.capture)
        record_capture_activity(
            capture=voice_caption.capture,
            actor_id=voice_caption.author_id,
            activity_type=ActivityType.CAPTION_ADDED,
            details={"voiceCaptionId": str(voice_caption.id)},
        )


def save_failure(claimed: VoiceCaption, reason: FailureReason) -> None:
    with lock_team(claimed.team_id):
        voice_caption = list_queued_voice_captions().filter(id=claimed.id).first()
        if voice_caption is None:
            return
        changes = {"transcribe_state": TranscribeState.FAILED, "failure_reason": reason}
        apply_changes(voice_caption, changes)
        record_capture_change(voice_caption.capture)
