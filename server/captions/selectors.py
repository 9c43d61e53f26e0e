from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from captions.models import TranscribeState, VoiceCaption
from captures.selectors import list_live_captures


def get_voice_caption(*, team_id: UUID, voice_caption_id: UUID) -> VoiceCaption:
    """Return the voice caption even if its capture is in the trash."""
    return get_object_or_404(VoiceCaption, team_id=team_id, id=voice_caption_id)


def get_live_voice_caption(*, team_id: UUID, voice_caption_id: UUID) -> VoiceCaption:
    return get_object_or_404(
        VoiceCaption, id=voice_caption_id, capture__in=list_live_captures(team_id=team_id)
    )


def list_queued_voice_captions() -> QuerySet[VoiceCaption]:
    return VoiceCaption.objects.filter(transcribe_state=TranscribeState.QUEUED)
