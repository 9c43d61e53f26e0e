from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from captures.models import Capture
from changes.models import SyncedModel
from teams.models import Team

MAX_TAG_NAME_LENGTH = 30


def build_tag_key(name: str) -> str:
    """Names with the same key are one tag. The app applies the same rule."""
    return name.lower()


class Tag(SyncedModel):
    """Captures refer to a tag by id, so a rename, merge or deletion rewrites no capture."""

    entity_type = "tag"

    team = models.ForeignKey(Team, models.CASCADE, related_name="tags")
    name = models.CharField(max_length=MAX_TAG_NAME_LENGTH)
    key = models.TextField()
    merged_ids = ArrayField(models.UUIDField(), default=list)
    last_used_at = models.DateTimeField(default=timezone.now)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="tag_key_unique", fields=["team", "key"])]

    @property
    def all_ids(self) -> list[UUID]:
        """The id of this tag and the ids of the tags that were merged into it."""
        return [self.id, *self.merged_ids]


class CaptureTag(models.Model):
    capture = models.ForeignKey(
        Capture, models.CASCADE, related_name="capture_tags", db_index=False
    )
    # Not a foreign key: the row outlives a tag that is merged or deleted.
    tag_id = models.UUIDField()

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(name="capture_tag_unique", fields=["capture", "tag_id"])
        ]
