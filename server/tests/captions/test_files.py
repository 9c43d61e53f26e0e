from django.utils import timezone

from captions.limits import MAX_DURATION_S
from common.models import apply_changes
from tests.captions.factories import FailedVoiceCaptionFactory, VoiceCaptionFactory
from tests.captions.samples import SPOKEN_TEXT, build_silence, encode_audio, read_recording
from tests.mediafiles.transfers import put_file, put_part, read_body
from tests.replies import get_error


def get_file_path(voice_caption):
    return f"/voice-captions/{voice_caption.id}/file"


def test_upload_corrects_the_declared_duration(upload_voice_caption):
    voice_caption = upload_voice_caption(duration_s=40)

    assert voice_caption.duration_s == 2


def test_audio_sent_in_parts_is_transcribed(member_client, capture):
    voice_caption = VoiceCaptionFactory(capture=capture)
    put_part(member_client, get_file_path(voice_caption), read_recording(), 0, 5000)

    put_part(member_client, get_file_path(voice_caption), read_recording(), 5000)

    assert member_client.get(f"/voice-captions/{voice_caption.id}").json()["text"] == SPOKEN_TEXT


def test_file_that_is_not_audio_is_refused(member_client, capture):
    voice_caption = VoiceCaptionFactory(capture=capture, size_bytes=9)

    response = put_file(member_client, get_file_path(voice_caption), b"not audio")

    assert get_error(response) == (422, "invalid_media")


def test_audio_over_the_duration_limit_is_refused(member_client, capture):
    content = encode_audio(build_silence(duration_s=MAX_DURATION_S + 1))
    voice_caption = VoiceCaptionFactory(capture=capture, size_bytes=len(content))

    response = put_file(member_client, get_file_path(voice_caption), content)

    assert get_error(response) == (413, "too_large")


def test_only_the_author_can_upload_the_audio(admin_client, capture):
    voice_caption = VoiceCaptionFactory(capture=capture)

    response = put_file(admin_client, get_file_path(voice_caption), read_recording())

    assert get_error(response) == (403, "permission_denied")


def test_audio_stays_playable_after_a_failed_transcription(viewer_client, capture):
    voice_caption = FailedVoiceCaptionFactory(capture=capture)

    response = viewer_client.get(get_file_path(voice_caption))

    assert (response["Content-Type"], read_body(response)) == ("audio/mp4", read_recording())


def test_audio_that_has_not_arrived_returns_404(member_client, capture):
    response = member_client.get(get_file_path(VoiceCaptionFactory(capture=capture)))

    assert get_error(response) == (404, "not_found")


def test_audio_of_a_capture_in_the_trash_returns_404(member_client, capture):
    voice_caption = FailedVoiceCaptionFactory(capture=capture)
    apply_changes(capture, {"deleted_at": timezone.now()})

    response = member_client.get(get_file_path(voice_caption))

    assert get_error(response) == (404, "not_found")
