from django.contrib.postgres.fields import ArrayField
from django.db import models

from teams.models import Team


class PendingResend(models.Model):
    """A batch of entities that phones must pull again, because a user whom they name changed."""

    team = models.ForeignKey(Team, models.CASCADE, related_name="+")
    entity_type = models.CharField(max_length=32)
    row_ids = ArrayField(models.UUIDField())
