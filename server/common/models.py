import uuid
from collections.abc import Mapping
from typing import Any

from django.db import models


class Locale(models.TextChoices):
    EN = "en"
    ES = "es"
    FR = "fr"


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class AttemptCounter(models.Model):
    key_hash = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)


def apply_changes(instance: models.Model, values: Mapping[str, Any]) -> list[str]:
    """Saves the `values` that differ from those of `instance`, and returns their field names."""
    changed_fields = [name for name, value in values.items() if getattr(instance, name) != value]
    for name in changed_fields:
        setattr(instance, name, values[name])
    instance.save(update_fields=changed_fields)
    return changed_fields
