from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from activity.models import Activity
from captions.errors import FailureReason
from captions.models import VoiceCaption
from captions.services.transcription import (
    claim_transcription,
    save_failure,
    save_transcript,
)
from captions.tasks import requeue_stalled_transcriptions_task, transcribe_voice_caption_task
from common.leases import STALL_TIMEOUT
from tests.captions.factories import (
    FailedVoiceCaptionFactory,
    QueuedVoiceCaptionFactory,
    TranscribedVoiceCaptionFactory,
    VoiceCaptionFactory,
)
from tests.captions.samples import SPOKEN_TEXT, build_silence, encode_audio


@pytest.fixture
def requeue_after(time_machine, run_commit_hooks):
    def run_periodic_task(delay):
        time_machine.move_to(timezone.now() + delay + timedelta(seconds=1))
        with run_commit_hooks():
            requeue_stalled_transcriptions_task()

    return run_periodic_task


def read_outcome(voice_caption):
    voice_caption.refresh_from_db()
    return voice_caption.transcribe_state, voice_caption.failure_reason


def test_transcript_adds_a_feed_entry(upload_voice_caption, capture, member):
    upload_voice_caption()

    entries = Activity.objects.values_list("type", "ref_id", "actor_id")
    assert list(entries) == [("caption_added", capture.id, member.user_id)]


def test_repeated_task_changes_nothing(upload_voice_caption, capture):
    voice_caption = upload_voice_caption()
    expected_version = capture.version

    transcribe_voice_caption_task(str(voice_caption.id))

    capture.refresh_from_db()
    assert capture.version == expected_version


def test_silent_audio_fails_with_silence(upload_voice_caption):
    voice_caption = upload_voice_caption(encode_audio(build_silence(duration_s=2)))

    assert read_outcome(voice_caption) == ("failed", "silence")


@pytest.mark.parametrize("language", ["es", "fr"])
def test_language_without_a_model_fails_with_model_missing(upload_voice_caption, language):
    voice_caption = upload_voice_caption(language=language)

    assert read_outcome(voice_caption) == ("failed", "model_missing")


def test_undecodable_stored_audio_fails_with_damaged_audio():
    voice_caption = QueuedVoiceCaptionFactory(content=b"not audio")

    transcribe_voice_caption_task(str(voice_caption.id))

    assert read_outcome(voice_caption) == ("failed", "damaged_audio")


def test_retry_transcribes_a_failed_caption(member_client, capture):
    voice_caption = FailedVoiceCaptionFactory(
        capture=capture, attempt_count=VoiceCaption.max_attempt_count
    )

    member_client.post(f"/voice-captions/{voice_caption.id}/retry")

    assert (read_outcome(voice_caption), voice_caption.text) == (("done", None), SPOKEN_TEXT)


def test_retry_before_the_upload_changes_nothing(member_client, capture):
    voice_caption = VoiceCaptionFactory(capture=capture)

    response = member_client.post(f"/voice-captions/{voice_caption.id}/retry")

    assert response.json()["voiceCaptions"][0]["transcribeState"] == "pending"


def test_periodic_task_recovers_a_lost_task_message(requeue_after):
    voice_caption = QueuedVoiceCaptionFactory()

    requeue_after(STALL_TIMEOUT)

    assert read_outcome(voice_caption) == ("done", None)


def test_periodic_task_recovers_from_a_killed_worker(requeue_after):
    voice_caption = claim_transcription(QueuedVoiceCaptionFactory().id)

    requeue_after(voice_caption.lease_duration + STALL_TIMEOUT)

    assert read_outcome(voice_caption) == ("done", None)


def test_periodic_task_recovers_from_a_storage_outage(requeue_after, storage):
    voice_caption = QueuedVoiceCaptionFactory()
    storage.is_broken = True
    assert transcribe_voice_caption_task.delay(str(voice_caption.id)).failed()
    storage.is_broken = False

    requeue_after(voice_caption.lease_duration + STALL_TIMEOUT)

    assert read_outcome(voice_caption) == ("done", None)


def test_transcription_fails_after_the_last_attempt(requeue_after):
    voice_caption = QueuedVoiceCaptionFactory(attempt_count=VoiceCaption.max_attempt_count)

    requeue_after(STALL_TIMEOUT)

    assert read_outcome(voice_caption) == ("failed", "server_error")


def test_leased_transcription_cannot_be_claimed():
    voice_caption = claim_transcription(QueuedVoiceCaptionFactory().id)

    assert claim_transcription(voice_caption.id) is None


def test_deleted_voice_caption_cannot_be_claimed():
    assert claim_transcription(uuid4()) is None


def test_late_failure_does_not_replace_a_transcript():
    voice_caption = TranscribedVoiceCaptionFactory()

    save_failure(voice_caption, FailureReason.SERVER_ERROR)

    assert read_outcome(voice_caption) == ("done", None)


def test_transcript_of_a_deleted_recording_is_discarded(member_client, capture):
    claimed = claim_transcription(QueuedVoiceCaptionFactory(capture=capture).id)
    member_client.delete(f"/voice-captions/{claimed.id}")

    save_transcript(claimed, "late transcript")

    capture.refresh_from_db()
    assert capture.caption == ""
