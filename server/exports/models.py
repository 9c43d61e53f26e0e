import secrets
from datetime import datetime, timedelta

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User
from common.filenames import sanitize_file_name
from documents.models import FileJob, JobState
from exports.naming import PROJECT_NAME_MAX_LENGTH, build_project_stem
from projects.models import Project
from teams.models import Membership

EXPORT_RETENTION = timedelta(days=7)
TOKEN_BYTE_COUNT = 24


class ExportScope(models.TextChoices):
    PROJECT = "project"
    ALL = "all"


class PendingFileKind(models.TextChoices):
    ATTACHMENT = "attachment"
    VOICE_CAPTION = "voiceCaption"
    ANNOTATION = "annotation"


def generate_export_token() -> str:
    return secrets.token_hex(TOKEN_BYTE_COUNT)


def compute_expiry() -> datetime:
    return timezone.now() + EXPORT_RETENTION


class ExportJob(FileJob):
    content_type = "application/zip"

    scope = models.CharField(max_length=7, choices=ExportScope)
    project = models.ForeignKey(Project, models.CASCADE, null=True, related_name="+")
    requested_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    # Null once the requester has left the team, which ends the link even if they join again.
    membership = models.ForeignKey(Membership, models.SET_NULL, null=True, related_name="+")
    with_internal = models.BooleanField(default=False)
    token = models.CharField(
        max_length=2 * TOKEN_BYTE_COUNT, unique=True, default=generate_export_token
    )
    expires_at = models.DateTimeField(default=compute_expiry)
    # [{"id", "kind", "name"}] of the files, other than originals, that are not uploaded yet.
    excluded_files = models.JSONField(default=list)
    # What the finished ZIP holds.
    capture_ids = ArrayField(models.UUIDField(), default=list)
    attachment_ids = ArrayField(models.UUIDField(), default=list)
    capture_count = models.PositiveIntegerField(null=True)
    missing_file_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="export_project_matches_scope",
                condition=models.Q(scope="all") ^ models.Q(project__isnull=False),
            )
        ]

    @property
    def file_name(self) -> str:
        team_stem = sanitize_file_name(self.team.name, max_length=PROJECT_NAME_MAX_LENGTH)
        stem = build_project_stem(self.project) if self.project else team_stem
        return f"{stem} {self.local_created_at:%Y-%m-%d}.zip"

    @property
    def project_title(self) -> str | None:
        return (self.project.address or self.project.name) if self.project else None

    @property
    def url(self) -> str | None:
        return f"{settings.PUBLIC_URL}/e/{self.token}" if self.state == JobState.READY else None
