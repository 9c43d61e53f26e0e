from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from captions.errors import FailureReason
from captures.models import Capture
from common.models import LeasedJob, Locale, UuidModel
from mediafiles.models import UploadedFile
from teams.models import Team


class TranscribeState(models.TextChoices):
    PENDING = "pending"
    QUEUED = "queued"
    DONE = "done"
    FAILED = "failed"


class VoiceCaption(UuidModel, UploadedFile, LeasedJob):
    team = models.ForeignKey(Team, models.CASCADE, related_name="+")
    capture = models.ForeignKey(Capture, models.CASCADE, related_name="voice_captions")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    language = models.CharField(max_length=2, choices=Locale)
    duration_s = models.PositiveSmallIntegerField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    transcribe_state = models.CharField(
        max_length=7, choices=TranscribeState, default=TranscribeState.PENDING
    )
    text = models.TextField(null=True)  # noqa: DJ001
    failure_reason = models.CharField(max_length=20, choices=FailureReason, null=True)  # noqa: DJ001

    class Meta:
        ordering = ["created_at", "id"]
        indexes = [
            models.Index(
                fields=["available_at"],
                condition=Q(transcribe_state=TranscribeState.QUEUED),
                name="voice_caption_queued",
            )
        ]
