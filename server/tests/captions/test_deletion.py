from activity.models import Activity
from captions.models import VoiceCaption
from tests.captions.factories import TranscribedVoiceCaptionFactory
from tests.captures.factories import CaptureFactory
from tests.replies import get_error


def test_deletion_removes_the_stored_audio(member_client, capture, storage):
    voice_caption = TranscribedVoiceCaptionFactory(capture=capture)

    member_client.delete(f"/voice-captions/{voice_caption.id}")

    assert not storage.exists(voice_caption.storage_key)


def test_deletion_removes_the_feed_entry(member_client, upload_voice_caption):
    voice_caption = upload_voice_caption()

    member_client.delete(f"/voice-captions/{voice_caption.id}")

    assert not Activity.objects.exists()


def test_repeated_deletion_returns_204(member_client, capture):
    path = f"/voice-captions/{TranscribedVoiceCaptionFactory(capture=capture).id}"
    member_client.delete(path)

    response = member_client.delete(path)

    assert response.status_code == 204


def test_member_cannot_delete_the_recording_of_a_teammate(member_client, capture, admin):
    voice_caption = TranscribedVoiceCaptionFactory(capture=capture, author=admin.user)

    response = member_client.delete(f"/voice-captions/{voice_caption.id}")

    assert get_error(response) == (403, "permission_denied")


def test_admin_can_delete_any_recording(admin_client, capture):
    voice_caption = TranscribedVoiceCaptionFactory(capture=capture)

    admin_client.delete(f"/voice-captions/{voice_caption.id}")

    assert not VoiceCaption.objects.exists()


def test_account_deletion_resends_the_capture_without_the_speaker(
    member_client, admin_client, member, admin, project
):
    capture = CaptureFactory(project=project, author=admin.user)
    TranscribedVoiceCaptionFactory(capture=capture, author=member.user)

    member_client.delete("/me")

    (change,) = admin_client.get("/sync", {"projectId": project.id}).json()["changes"]
    assert change["entity"]["voiceCaptions"][0]["authorId"] is None
