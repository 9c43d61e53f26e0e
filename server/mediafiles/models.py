from typing import ClassVar
from uuid import UUID

from django.db import models

from mediafiles.fields import StorageKeyField


class UploadState(models.TextChoices):
    PENDING = "pending"
    UPLOADING = "uploading"
    UPLOADED = "uploaded"


class UploadedFile(models.Model):
    """A row whose file arrives later, through mediafiles.uploads."""

    team_id: UUID
    # False if the first PUT, and not the request that creates the row, supplies size_bytes.
    is_size_declared: ClassVar[bool] = True

    size_bytes = models.PositiveBigIntegerField(default=0)
    received_bytes = models.PositiveBigIntegerField(default=0)
    upload_state = models.CharField(max_length=9, choices=UploadState, default=UploadState.PENDING)
    received_at = models.DateTimeField(null=True)
    sha256 = models.CharField(max_length=64, blank=True)
    md5 = models.CharField(max_length=32, blank=True)
    content_type = models.CharField(max_length=100, blank=True)
    storage_key = StorageKeyField()

    class Meta:
        abstract = True

    @property
    def is_uploaded(self) -> bool:
        return self.upload_state == UploadState.UPLOADED


class UploadPart(models.Model):
    """Bytes [start, end) of an incomplete upload. Consecutive parts may overlap."""

    model_label = models.CharField(max_length=100)
    record_id = models.UUIDField()
    start = models.PositiveBigIntegerField()
    end = models.PositiveBigIntegerField()
    storage_key = StorageKeyField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["record_id", "model_label", "end"], name="upload_part_unique_end"
            )
        ]


class FileDeletion(models.Model):
    """A stored file that no row refers to any more, and that a task has yet to delete."""

    key = models.CharField(max_length=255)
