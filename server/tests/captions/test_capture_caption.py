from captions.services.transcription import claim_transcription, save_transcript
from captures.models import MAX_CAPTION_LENGTH
from tests.captions.factories import QueuedVoiceCaptionFactory
from tests.captions.samples import SPOKEN_TEXT


def add_transcript(capture, text):
    voice_caption = QueuedVoiceCaptionFactory(capture=capture)
    save_transcript(voice_caption, text)
    return voice_caption


def type_caption(client, capture, text):
    assert client.patch(f"/captures/{capture.id}", {"caption": text}).status_code == 200


def read_caption(capture):
    capture.refresh_from_db()
    return capture.caption


def test_transcript_fills_an_empty_caption(upload_voice_caption, capture):
    upload_voice_caption()

    assert read_caption(capture) == SPOKEN_TEXT


def test_caption_typed_before_the_upload_is_kept(upload_voice_caption, member_client, capture):
    type_caption(member_client, capture, "Kitchen leak")

    voice_caption = upload_voice_caption()

    assert (read_caption(capture), voice_caption.text) == ("Kitchen leak", SPOKEN_TEXT)


def test_caption_typed_during_the_transcription_is_kept(member_client, capture):
    claimed = claim_transcription(QueuedVoiceCaptionFactory(capture=capture).id)
    type_caption(member_client, capture, "Kitchen leak")

    save_transcript(claimed, "late transcript")

    assert read_caption(capture) == "Kitchen leak"


def test_transcripts_are_listed_in_recording_order(capture):
    earlier_recording = QueuedVoiceCaptionFactory(capture=capture)
    add_transcript(capture, "second")

    save_transcript(earlier_recording, "first")

    assert read_caption(capture) == "first\nsecond"


def test_identical_transcripts_are_listed_once(capture):
    add_transcript(capture, "loose gutter")

    add_transcript(capture, "loose gutter")

    assert read_caption(capture) == "loose gutter"


def test_cleared_transcript_does_not_return(member_client, capture):
    add_transcript(capture, "wrong words")
    type_caption(member_client, capture, "")

    add_transcript(capture, "loose gutter")

    assert read_caption(capture) == "loose gutter"


def test_transcripts_stop_at_the_caption_length_limit(capture):
    add_transcript(capture, "a" * 1500)

    add_transcript(capture, "b" * 1500)

    assert len(read_caption(capture)) == MAX_CAPTION_LENGTH


def test_deletion_removes_only_its_own_transcript(member_client, capture):
    voice_caption = add_transcript(capture, "first")
    add_transcript(capture, "second")

    member_client.delete(f"/voice-captions/{voice_caption.id}")

    assert read_caption(capture) == "second"


def test_deletion_keeps_a_corrected_caption(member_client, capture):
    voice_caption = add_transcript(capture, "lose gutter")
    type_caption(member_client, capture, "loose gutter")

    member_client.delete(f"/voice-captions/{voice_caption.id}")

    assert read_caption(capture) == "loose gutter"
