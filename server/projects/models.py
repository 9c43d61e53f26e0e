from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User
from changes.models import SyncedModel
from teams.models import MAX_PHONE_LENGTH, Team

MAX_NAME_LENGTH = 80
MAX_ADDRESS_LENGTH = 300
MAX_CUSTOMER_NAME_LENGTH = 120
MAX_CLAIM_NUMBER_LENGTH = 60
MAX_NOTES_LENGTH = 2000


class ProjectStatus(models.TextChoices):
    ACTIVE = "active"
    ARCHIVED = "archived"


class Project(SyncedModel):
    entity_type = "project"
    user_lookups = ("created_by",)

    team = models.ForeignKey(Team, models.CASCADE, related_name="projects")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH, blank=True)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    status = models.CharField(max_length=8, choices=ProjectStatus, default=ProjectStatus.ACTIVE)
    customer_name = models.CharField(max_length=MAX_CUSTOMER_NAME_LENGTH, blank=True)
    customer_phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    claim_number = models.CharField(max_length=MAX_CLAIM_NUMBER_LENGTH, blank=True)
    loss_date = models.DateField(null=True)
    notes = models.TextField(blank=True)
    cover_capture_id = models.UUIDField(null=True)
    # Projects that were merged into this one. A phone that was offline may still name them.
    merged_project_ids = ArrayField(models.UUIDField(), default=list)
    content_version = models.BigIntegerField(default=0)
    created_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    # The captures app maintains these columns, so that listing projects reads no captures.
    capture_count = models.PositiveIntegerField(default=0)
    last_capture_at = models.DateTimeField(null=True)
    displayed_cover_id = models.UUIDField(null=True)
    displayed_cover_rendition_key = models.CharField(max_length=255, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="project_pin_is_complete",
                condition=models.Q(lat__isnull=True, lng__isnull=True)
                | models.Q(lat__isnull=False, lng__isnull=False),
            )
        ]
        indexes = [
            models.Index(name="project_page_idx", fields=["team", "created_at", "id"]),
            models.Index(
                name="project_deleted_idx",
                fields=["team"],
                condition=models.Q(deleted_at__isnull=False),
            ),
        ]
