from datetime import datetime, timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from changes.models import SyncedModel
from common.models import LeasedJob, UuidModel
from common.times import convert_to_utc_offset
from mediafiles.fields import StorageKeyField
from mediafiles.models import UploadedFile, UploadState
from projects.models import Project
from teams.models import Team

TRASH_RETENTION = timedelta(days=30)
MAX_AREA_LENGTH = 80
MAX_CAPTION_LENGTH = 2000
MAX_COMMENT_LENGTH = 2000

IS_UPLOADED_AND_LIVE = Q(upload_state=UploadState.UPLOADED, deleted_at__isnull=True)


class CaptureKind(models.TextChoices):
    PHOTO = "photo"
    VIDEO = "video"


class CaptureSource(models.TextChoices):
    CAMERA = "camera"
    IMPORT = "import"


class CaptureStage(models.TextChoices):
    BEFORE = "before"
    DURING = "during"
    AFTER = "after"


class Capture(SyncedModel, UploadedFile):
    entity_type = "capture"
    is_project_scoped = True
    user_lookups = ("author", "comments__author")

    team = models.ForeignKey(Team, models.CASCADE, related_name="captures")
    project = models.ForeignKey(Project, models.CASCADE, related_name="captures")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    kind = models.CharField(max_length=5, choices=CaptureKind)
    source = models.CharField(max_length=6, choices=CaptureSource, default=CaptureSource.CAMERA)
    taken_at = models.DateTimeField()
    utc_offset_minutes = models.SmallIntegerField(default=0)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    is_location_mocked = models.BooleanField(default=False)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    duration_s = models.PositiveIntegerField(null=True)

    # Not foreign keys: a capture stays valid when its item or its before photo is gone.
    checklist_item_id = models.UUIDField(null=True)
    before_capture_id = models.UUIDField(null=True)
    area = models.CharField(max_length=MAX_AREA_LENGTH, blank=True)
    stage = models.CharField(max_length=6, choices=CaptureStage, null=True)  # noqa: DJ001
    is_internal = models.BooleanField(default=False)
    caption = models.TextField(blank=True)
    is_caption_typed = models.BooleanField(default=False)
    annotation = models.ForeignKey("Annotation", models.SET_NULL, null=True, related_name="+")

    # These renditions show no annotation. A video's preview is its poster.
    preview_key = StorageKeyField()
    print_copy_key = StorageKeyField()
    thumbnail_key = StorageKeyField()
    jpeg_key = StorageKeyField()
    playback_key = StorageKeyField()
    is_original_playable = models.BooleanField(default=False)

    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["team", "taken_at", "id"],
                condition=IS_UPLOADED_AND_LIVE,
                name="capture_team_taken_at",
            ),
            models.Index(
                fields=["project", "taken_at", "id"],
                condition=IS_UPLOADED_AND_LIVE,
                name="capture_project_taken_at",
            ),
            models.Index(
                fields=["team", "deleted_at", "id"],
                condition=Q(deleted_at__isnull=False),
                name="capture_team_deleted_at",
            ),
            models.Index(
                fields=["checklist_item_id"],
                condition=Q(checklist_item_id__isnull=False),
                name="capture_checklist_item",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(lat=None, lng=None) | Q(lat__isnull=False, lng__isnull=False),
                name="capture_has_both_coordinates_or_none",
            )
        ]

    @property
    def local_taken_at(self) -> datetime:
        """`taken_at` with the UTC offset of the job site."""
        return convert_to_utc_offset(self.taken_at, self.utc_offset_minutes)

    @property
    def rendered_annotation(self) -> "Annotation | None":
        """The current annotation, once its preview and thumbnail exist."""
        return self.annotation if self.annotation and self.annotation.preview_key else None

    @property
    def rendition_key(self) -> str | None:
        """The id of the annotation or capture that the preview and thumbnail were made from."""
        if not self.preview_key:
            return None
        return str((self.rendered_annotation or self).id)


class Annotation(UuidModel, UploadedFile):
    """One immutable save of a photo's markup. The uploaded file is its flattened copy."""

    is_size_declared = False

    team = models.ForeignKey(Team, models.CASCADE, related_name="+")
    capture = models.ForeignKey(Capture, models.CASCADE, related_name="annotations")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    layer = models.JSONField()
    preview_key = StorageKeyField()
    print_copy_key = StorageKeyField()
    thumbnail_key = StorageKeyField()
    created_at = models.DateTimeField(default=timezone.now)


class Comment(UuidModel):
    capture = models.ForeignKey(Capture, models.CASCADE, related_name="comments")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    text = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at", "id"]


class RenditionKind(models.TextChoices):
    IMAGES = "images"
    PLAYBACK = "playback"


FIRST_LEASE_DURATIONS: dict[str, timedelta] = {
    RenditionKind.IMAGES: timedelta(minutes=1),
    RenditionKind.PLAYBACK: timedelta(minutes=20),
}


class RenditionJob(LeasedJob):
    """Renditions that a capture, or one of its annotations, lacks. Success deletes the row."""

    max_attempt_count = 10

    capture = models.ForeignKey(Capture, models.CASCADE, related_name="rendition_jobs")
    annotation = models.ForeignKey(Annotation, models.CASCADE, null=True, related_name="+")
    kind = models.CharField(max_length=8, choices=RenditionKind)
    failure_reason = models.TextField(blank=True)

    def __str__(self) -> str:
        return f"{self.kind} of capture {self.capture_id}"

    @property
    def lease_duration(self) -> timedelta:
        """Doubles with each attempt, so that the attempts outlast a long storage outage."""
        return FIRST_LEASE_DURATIONS[self.kind] * 2**self.attempt_count
