from datetime import datetime
from typing import ClassVar

from django.db import models
from django.utils import timezone

from common.models import LeasedJob, Locale, UuidModel
from common.times import convert_to_utc_offset
from mediafiles.fields import StorageKeyField
from teams.models import Team


class JobState(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


UNFINISHED_STATES = [JobState.QUEUED, JobState.RUNNING]


class JobFailureReason(models.TextChoices):
    NO_PHOTOS = "no_photos", "Every chosen capture was deleted, moved or marked team-only"
    FILE_UNREADABLE = "file_unreadable", "A source file is missing or cannot be decoded"
    STORAGE_UNAVAILABLE = "storage_unavailable", "The storage is full or does not answer"
    INTERRUPTED = "interrupted", "The worker stopped during each attempt"
    INTERNAL_ERROR = "internal_error", "An unexpected error, which the server log holds"


class FileJob(UuidModel, LeasedJob):
    """A background job that makes one file: the base of Report and ExportJob."""

    content_type: ClassVar[str]

    team = models.ForeignKey(Team, models.CASCADE, related_name="+")
    language = models.CharField(max_length=2, choices=Locale)
    region = models.CharField(max_length=3, blank=True)
    utc_offset_minutes = models.SmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    # [{"id": UUID, "taken_at": ISO 8601 in site time}] of the captures not uploaded yet.
    excluded_captures = models.JSONField(default=list)
    excluded_internal_count = models.PositiveIntegerField(default=0)

    state = models.CharField(max_length=7, choices=JobState, default=JobState.QUEUED, db_index=True)
    progress = models.FloatField(default=0)
    failure_reason = models.CharField(max_length=20, choices=JobFailureReason, blank=True)

    storage_key = StorageKeyField()
    size_bytes = models.PositiveBigIntegerField(null=True)

    class Meta:
        abstract = True

    @property
    def file_name(self) -> str:
        raise NotImplementedError

    @property
    def local_created_at(self) -> datetime:
        """`created_at` with the requester's UTC offset."""
        return convert_to_utc_offset(self.created_at, self.utc_offset_minutes)

    @property
    def excluded_capture_ids(self) -> list[str]:
        return [capture["id"] for capture in self.excluded_captures]
