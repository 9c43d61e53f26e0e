from typing import Any
from uuid import UUID

from activity.services import delete_activities
from captions.limits import MAX_DURATION_S, MAX_SIZE_BYTES
from captions.models import TranscribeState, VoiceCaption
from captions.selectors import get_voice_caption
from captions.services.capture_caption import refresh_capture_caption
from captions.services.transcription import enqueue_transcription, mark_queued
from captures.changes import record_capture_change
from captures.models import Capture
from captures.selectors import get_editable_capture
from changes.services import lock_team
from mediafiles.deletion import delete_with_files
from mediafiles.errors import check_declared_size, check_limit
from projects.selectors import get_writable_project
from teams.models import Membership
from teams.permissions import check_is_author_or_admin


def create_voice_caption(
    *, membership: Membership, fields: dict[str, Any]
) -> tuple[VoiceCaption, bool]:
    """Return the voice caption with the id in `fields`, and whether this call created it."""
    team_id = membership.team_id
    check_declared_size(fields["size_bytes"], MAX_SIZE_BYTES)
    check_limit("durationS", fields.get("duration_s") or 0, MAX_DURATION_S)

    with lock_team(team_id):
        if VoiceCaption.objects.filter(id=fields["id"]).exists():
            return get_voice_caption(team_id=team_id, voice_caption_id=fields["id"]), False
        capture = get_editable_capture(team_id=team_id, capture_id=fields["capture_id"])
        get_writable_project(team_id=team_id, project_id=capture.project_id)
        voice_caption = VoiceCaption.objects.create(
            team_id=team_id, author_id=membership.user_id, **fields
        )
        record_capture_change(capture)
    return voice_caption, True


def retry_transcription(*, team_id: UUID, voice_caption_id: UUID) -> Capture:
    """Queue a failed transcription again. In any other state, change nothing."""
    with lock_team(team_id):
        voice_caption = get_voice_caption(team_id=team_id, voice_caption_id=voice_caption_id)
        capture = get_editable_capture(team_id=team_id, capture_id=voice_caption.capture_id)
        if voice_caption.transcribe_state == TranscribeState.FAILED:
            mark_queued(voice_caption)
            enqueue_transcription(voice_caption)
            record_capture_change(capture)
    return capture


def delete_voice_caption(*, membership: Membership, voice_caption_id: UUID) -> None:
    with lock_team(membership.team_id):
        rows = VoiceCaption.objects.filter(id=voice_caption_id)
        if not rows.exists():
            return
        voice_caption = get_voice_caption(
            team_id=membership.team_id, voice_caption_id=voice_caption_id
        )
        check_is_author_or_admin(membership, voice_caption.author_id)
        capture = voice_caption.capture
        delete_with_files(rows)
        refresh_capture_caption(capture=capture)
        record_capture_change(capture)
        delete_activities(
            team_id=capture.team_id,
            ref_ids=[capture.id],
            details={"voiceCaptionId": str(voice_caption_id)},
        )
