import uuid
from collections.abc import Mapping
from datetime import timedelta
from typing import Any, ClassVar

from django.db import models
from django.utils import timezone


class Locale(models.TextChoices):
    EN = "en"
    ES = "es"
    FR = "fr"


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class LeasedJob(models.Model):
    """A row that a worker processes through common.leases."""

    max_attempt_count: ClassVar[int] = 3

    attempt_count = models.PositiveSmallIntegerField(default=0)
    # The time from which a worker may claim the unfinished job. None means never.
    available_at = models.DateTimeField(null=True, default=timezone.now)

    class Meta:
        abstract = True

    @property
    def lease_duration(self) -> timedelta:
        """How long an attempt may run, or pause between renewals, before it is presumed dead."""
        return timedelta(minutes=3)

    @property
    def has_exhausted_attempts(self) -> bool:
        return self.attempt_count > self.max_attempt_count


class AttemptCounter(models.Model):
    key_hash = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)


def apply_changes(instance: models.Model, values: Mapping[str, Any]) -> list[str]:
    """Save the `values` that differ from those of `instance`, and return their field names."""
    changed_fields = [name for name, value in values.items() if getattr(instance, name) != value]
    for name in changed_fields:
        setattr(instance, name, values[name])
    instance.save(update_fields=changed_fields)
    return changed_fields
