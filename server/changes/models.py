import uuid
from typing import ClassVar

from django.db import models

from common.models import UuidModel


class SyncedModel(UuidModel):
    """An entity that phones replicate. It has `team_id`, and `project_id` if project-scoped."""

    entity_type: ClassVar[str]
    entity_id_field: ClassVar[str] = "id"
    is_project_scoped: ClassVar[bool] = False
    # Lookups to the users whom the entity names. Renaming or deleting one resends the entity.
    user_lookups: ClassVar[tuple[str, ...]] = ()

    version = models.BigIntegerField(default=0, editable=False)

    class Meta:
        abstract = True

    @property
    def entity_id(self) -> uuid.UUID:
        return getattr(self, self.entity_id_field)


class ChangeCounter(models.Model):
    """A team's last version. Writers lock this row, so version order is commit order."""

    team_id = models.UUIDField(primary_key=True)
    version = models.BigIntegerField(default=0)
    # The last version that the restored backup held. Phones send their later changes again.
    epoch_start_version = models.BigIntegerField(default=0, db_default=0)


class SyncChange(models.Model):
    """The latest change of one entity in one scope. `project_id` is null in the team scope."""

    team_id = models.UUIDField()
    project_id = models.UUIDField(null=True)
    entity_type = models.CharField(max_length=32)
    entity_id = models.UUIDField()
    version = models.BigIntegerField()
    is_deleted = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="sync_change_entity_unique",
                fields=["team_id", "project_id", "entity_type", "entity_id"],
                nulls_distinct=False,
            )
        ]
        indexes = [
            models.Index(name="sync_change_scope_idx", fields=["team_id", "project_id", "version"])
        ]


class SyncEpoch(models.Model):
    """The single row that identifies this database's history. A restore replaces `value`."""

    value = models.UUIDField(default=uuid.uuid4)
